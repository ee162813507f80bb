import { createContext, use, useMemo } from 'react';
import type { Context } from 'core/plan/learner';

export const RuleContext = createContext<Context | null>(null);

/** What a rule says of the learner's progress, worked out again only when that changes. */
export function useRule<Value>(rule: (context: Context) => Value): Value {
  const context = use(RuleContext);
  if (!context) throw new Error('useRule needs to be under Launch');
  return useMemo(() => rule(context), [rule, context]);
}
