import { useDeferredValue, type PropsWithChildren, type ReactNode } from 'react';

/** Defers rendering its children until after the first paint, unless `when` is false. */
export function AfterPaint({ when = true, children }: PropsWithChildren<{ when?: boolean }>): ReactNode {
  return useDeferredValue(true, !when) ? children : null;
}
