import { useEffect, useRef, useState } from 'react';

export const DOUBLE_TAP_WINDOW_MS = 700;

interface TapGuard {
  /** True while taps are ignored. */
  isLocked: boolean;
  runOnce: (action: () => void) => void;
}

/** For a control whose next target moves under the finger: a double tap must act only once. */
export function useTapGuard(): TapGuard {
  const [isLocked, setIsLocked] = useState(false);
  // Two taps can arrive before the next render, so the guard cannot rely on state alone.
  const isLockedRef = useRef(false);

  // The window opens after the action has rendered, so that a slow phone cannot use it up.
  useEffect(() => {
    if (!isLocked) return;
    const unlockTimer = setTimeout(() => {
      isLockedRef.current = false;
      setIsLocked(false);
    }, DOUBLE_TAP_WINDOW_MS);
    return () => clearTimeout(unlockTimer);
  }, [isLocked]);

  function runOnce(action: () => void): void {
    if (isLockedRef.current) return;
    isLockedRef.current = true;
    setIsLocked(true);
    action();
  }

  return { isLocked, runOnce };
}
