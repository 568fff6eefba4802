import { useDeferredValue, type PropsWithChildren, type ReactNode } from 'react';

interface Props {
  when?: boolean;
  /** Drawn until then. */
  first?: ReactNode;
}

/** Draws its children after the first paint, so that what matters most does not wait for them. */
export function AfterPaint({ when = true, first, children }: PropsWithChildren<Props>): ReactNode {
  return useDeferredValue(true, !when) ? children : first;
}
