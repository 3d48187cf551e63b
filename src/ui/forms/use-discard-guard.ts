import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import type { RefObject } from 'react';

import { useConfirm } from '../overlays/question';

export const DISCARD_CONFIRMATION = {
  title: 'Discard your changes?',
  message: 'What you entered has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

/** Asks before the screen is left with unsaved changes, unless it is being left by saving. */
export function useDiscardGuard(isDirty: boolean, isSavingRef: RefObject<boolean>): void {
  const navigation = useNavigation();
  const confirm = useConfirm();

  async function leaveIfAllowed(action: NavigationAction): Promise<void> {
    if (isSavingRef.current || (await confirm(DISCARD_CONFIRMATION))) navigation.dispatch(action);
  }
  usePreventRemove(isDirty, ({ data }) => void leaveIfAllowed(data.action));
}
