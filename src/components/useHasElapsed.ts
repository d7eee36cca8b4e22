import { useEffect, useState } from 'react';

/** Returns true from `delayMs` after the component has mounted. */
export function useHasElapsed(delayMs: number): boolean {
  const [hasElapsed, setHasElapsed] = useState(false);

  useEffect(() => {
    const timeoutId = setTimeout(() => setHasElapsed(true), delayMs);
    return () => clearTimeout(timeoutId);
  }, [delayMs]);

  return hasElapsed;
}
