import { type ReactNode, useState } from 'react';

import { Button } from '../../ui/button';
import { TextInput } from '../../ui/forms/text-field';
import { Dialog } from '../../ui/overlays/dialog';

const CONFIRMATION_WORD = 'DELETE';

interface DeleteAllDialogProps {
  onDismissed: (isConfirmed: boolean) => void;
}

export function DeleteAllDialog({ onDismissed }: DeleteAllDialogProps): ReactNode {
  const [text, setText] = useState('');
  const [answer, setAnswer] = useState<'confirmed' | 'cancelled' | null>(null);

  return (
    <Dialog
      title="Delete all data?"
      message="This deletes every record, receipt photo, PDF and safety copy on this phone. It can't be undone. Backups that you saved elsewhere are not deleted."
      visible={answer === null}
      onClose={() => setAnswer(answer ?? 'cancelled')}
      onDismissed={() => onDismissed(answer === 'confirmed')}
    >
      <TextInput
        label={`Type ${CONFIRMATION_WORD} to confirm`}
        autoCapitalize="characters"
        autoCorrect={false}
        value={text}
        onChange={setText}
      />
      <Button
        label="Delete everything"
        variant="destructive"
        disabled={text.trim().toUpperCase() !== CONFIRMATION_WORD}
        onPress={() => setAnswer(answer ?? 'confirmed')}
      />
    </Dialog>
  );
}
