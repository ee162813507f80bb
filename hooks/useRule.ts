import { useDeferredValue, useMemo } from 'react';
import type { Context } from 'core/plan/learner';
import { selectContext } from 'store/progress/selectors';
import { useServices } from './useServices';
import { useAppSelector } from './useStore';

/** What a rule says of the learner's progress, worked out again after the tap that changed it has been answered. */
export function useRule<Value>(rule: (context: Context) => Value): Value {
  const { bank } = useServices();
  const context = useDeferredValue(
    useAppSelector(state => selectContext(state, bank)),
  );
  return useMemo(() => rule(context), [rule, context]);
}
