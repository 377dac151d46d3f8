import { type ReactNode, useDeferredValue } from 'react';

/** Mounts `children` in a low-priority render after the parent's first commit. For content outside the viewport. */
export function Deferred({ children }: { children: ReactNode }) {
  const isMounted = useDeferredValue(true, false);
  return isMounted && children;
}
