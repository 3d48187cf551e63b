import type { CommandOutcome } from '../../state/runtime/command-hook';
import { useToast } from '../../state/toast';
import type { SubmitOutcome } from '../../ui/forms/form-screen';
import { useAppNavigation } from '../routes';

/** After a successful command, closes the form and offers Undo. A failure stays in the form. */
export function useFinishForm(): (
  outcome: CommandOutcome<unknown>,
  successMessage: string,
) => SubmitOutcome {
  const navigation = useAppNavigation();
  const { showUndoable } = useToast();
  return (outcome, successMessage) => {
    if (outcome.ok) {
      showUndoable(outcome, successMessage);
      navigation.goBack();
    }
    return outcome;
  };
}
