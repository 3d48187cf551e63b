import { subscribeKey } from 'valtio/utils';

import type { RuntimeState } from './runtime';

/** Runs `callback` once no action of the current toast is on offer, which may be immediately. */
export function runWhenUndoExpires(state: Pick<RuntimeState, 'toast'>, callback: () => void): void {
  const actions = state.toast?.actions ?? [];
  if (actions.length === 0) {
    callback();
    return;
  }
  const unsubscribe = subscribeKey(state, 'toast', (toast) => {
    // A failed Undo moves to an error toast, from where it can be retried.
    if (toast?.actions.some((action) => actions.includes(action))) return;
    unsubscribe();
    callback();
  });
}
