import {
  useDeferredValue,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { RuleContext } from 'hooks/useRule';
import { useServices } from 'hooks/useServices';
import { useAppSelector } from 'hooks/useStore';
import { selectContext } from 'store/progress/selectors';

/** Passes a change of progress on to the screens once the tap that made it has been answered. */
export function RuleProvider({ children }: PropsWithChildren): ReactElement {
  const { bank } = useServices();
  const context = useAppSelector(state => selectContext(state, bank));
  return (
    <RuleContext value={useDeferredValue(context)}>{children}</RuleContext>
  );
}
