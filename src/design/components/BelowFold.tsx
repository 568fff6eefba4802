import { useDeferredValue, type PropsWithChildren, type ReactNode } from 'react';

/** Draws its children after the first paint, so that what is in view does not wait for them. */
export function BelowFold({ when = true, children }: PropsWithChildren<{ when?: boolean }>): ReactNode {
  return useDeferredValue(true, !when) && children;
}
