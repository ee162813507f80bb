import {
  useDeferredValue,
  type PropsWithChildren,
  type ReactNode,
} from 'react';

/** Mounts its children just after the frame that answers a tap, in a render that the next tap can interrupt. */
export function Deferred({ children }: PropsWithChildren): ReactNode {
  return useDeferredValue(true, false) && children;
}
