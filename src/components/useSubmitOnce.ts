import { useRef } from 'react';

/**
 * Guards `submit` against repeated taps. Calls are ignored while it runs, and permanently once it
 * has resolved to true.
 */
export function useSubmitOnce<Arguments extends unknown[]>(
  submit: (...submitArguments: Arguments) => Promise<boolean>,
): (...submitArguments: Arguments) => void {
  const isLocked = useRef(false);

  return (...submitArguments) => {
    if (isLocked.current) return;
    isLocked.current = true;
    void submit(...submitArguments).then((didSucceed) => {
      isLocked.current = didSucceed;
    });
  };
}
