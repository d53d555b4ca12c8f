import {type ReactNode, useDeferredValue} from 'react';

/**
 * Keeps a large first render out of the tap that caused it. The tap is answered at once, and the
 * children are then rendered in slices that a further touch can interrupt.
 */
export function AfterFirstFrame({children}: {children: ReactNode}) {
  return useDeferredValue(true, false) ? children : null;
}
