import { useEffect, useRef, useState } from 'react';

export const DOUBLE_TAP_WINDOW_MS = 600;

interface TapGuard {
  /** True while taps are ignored. */
  isLocked: boolean;
  runOnce: (action: () => void) => void;
}

/** For a control whose next target moves under the finger: a double tap must act only once. */
export function useTapGuard(): TapGuard {
  const [isLocked, setIsLocked] = useState(false);
  const unlockTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(unlockTimerRef.current), []);

  function runOnce(action: () => void): void {
    if (unlockTimerRef.current !== undefined) return;
    action();
    setIsLocked(true);
    unlockTimerRef.current = setTimeout(() => {
      unlockTimerRef.current = undefined;
      setIsLocked(false);
    }, DOUBLE_TAP_WINDOW_MS);
  }

  return { isLocked, runOnce };
}
