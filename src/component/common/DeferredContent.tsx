import { type ReactNode, useDeferredValue } from 'react';

/** Mounts `children` after its parent has been painted, in a render that input can interrupt. */
export function DeferredContent({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) && children;
}
