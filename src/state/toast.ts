import { useMemo } from 'react';
import { ref, useSnapshot } from 'valtio';

import type { CommandOutcome } from './runtime/command-hook';
import { type RuntimeState, type Toast, type ToastAction, useRuntime } from './runtime/runtime';
import type { TaskOutcome } from './runtime/task-hook';

export interface ToastControls {
  showSuccess: (message: string, actions?: readonly ToastAction[]) => void;
  showError: (message: string) => void;
  /** Shows the message of a failed task, and nothing for any other outcome. */
  showFailure: (outcome: TaskOutcome<unknown> | null) => void;
  /** Shows `message` with "Undo" after a successful command, or the error after a failed one. */
  showUndoable: (
    outcome: CommandOutcome<unknown>,
    message: string,
    extraActions?: readonly ToastAction[],
  ) => void;
  dismissToast: () => void;
}

export function useToast(): ToastControls {
  const { state } = useRuntime();
  return useMemo(() => createToastControls(state), [state]);
}

export function useCurrentToast(): Toast | null {
  return useSnapshot(useRuntime().state).toast;
}

export function createToastControls(state: RuntimeState): ToastControls {
  const showSuccess: ToastControls['showSuccess'] = (message, actions = []) => {
    state.toast = ref<Toast>({ message, tone: 'success', actions });
  };
  const showError: ToastControls['showError'] = (message) => {
    state.toast = ref<Toast>({ message, tone: 'error', actions: [] });
  };

  function createUndoAction(undo: () => CommandOutcome<unknown>): ToastAction {
    const action: ToastAction = {
      label: 'Undo',
      onPress: () => {
        // A second tap can arrive after the toast was replaced but before the next render.
        if (!state.toast?.actions.includes(action)) return;
        const outcome = undo();
        if (outcome.ok) {
          showSuccess('Undone');
        } else {
          state.toast = ref<Toast>({ message: outcome.message, tone: 'error', actions: [action] });
        }
      },
    };
    return action;
  }

  return {
    showSuccess,
    showError,
    showFailure: (outcome) => {
      if (outcome?.ok === false) showError(outcome.message);
    },
    showUndoable: (outcome, message, extraActions = []) => {
      if (outcome.ok) showSuccess(message, [createUndoAction(outcome.undo), ...extraActions]);
      else showError(outcome.message);
    },
    dismissToast: () => {
      state.toast = null;
    },
  };
}
