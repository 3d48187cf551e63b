import type { NavigationState } from '@react-navigation/native';
import { useRef } from 'react';

import { useToast } from '../state/toast';

/** Opening a screen ends the last action's toast. Going back keeps it, as a form does after Save. */
export function useDismissToastOnPush(): (state: NavigationState | undefined) => void {
  const { dismissToast } = useToast();
  const previousIndexRef = useRef(0);
  return (state) => {
    const index = state?.index ?? 0;
    if (index > previousIndexRef.current) dismissToast();
    previousIndexRef.current = index;
  };
}
