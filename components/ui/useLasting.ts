import { useEffect, useState } from 'react';

const NOTICEABLE_MS = 200;

/** True once a wait has lasted long enough to be noticed, so that quick work flashes no spinner. */
export function useLasting(waiting: boolean): boolean {
  const [lasted, setLasted] = useState(false);
  useEffect(() => {
    if (!waiting) return;
    const timer = setTimeout(() => setLasted(true), NOTICEABLE_MS);
    return () => {
      clearTimeout(timer);
      setLasted(false);
    };
  }, [waiting]);
  return waiting && lasted;
}
