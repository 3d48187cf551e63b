import type { ReactNode } from 'react';

import { Stack } from '../layout';
import { Text } from '../text';
import { ModalFrame, type ModalProps } from './modal-frame';

interface DialogProps extends ModalProps {
  message?: string;
  cancelLabel?: string;
  /** The earliest moment to navigate, share or open another dialog. */
  onDismissed?: () => void;
  /** Inputs and buttons. The cancel button follows them. */
  children?: ReactNode;
}

/** A dialog with content of its own. For a plain question, use `useAskQuestion` or `useConfirm`. */
export function Dialog({ message, children, ...modalProps }: DialogProps): ReactNode {
  return (
    <ModalFrame placement="center" {...modalProps}>
      <Stack gap="lg">
        {message ? <Text tone="muted">{message}</Text> : null}
        <Stack gap="sm">{children}</Stack>
      </Stack>
    </ModalFrame>
  );
}
