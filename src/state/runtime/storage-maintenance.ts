import { useEffect } from 'react';
import { AppState } from 'react-native';
import { subscribeKey } from 'valtio/utils';

import { verifyStructureOnce } from '../../store/integrity';
import { maintainStorage } from '../../tasks/storage/maintain-storage';
import { runAfterNextFrame } from './next-frame';
import { type Runtime, useRuntime } from './runtime';

/** Longer than the pause between two taps on a rent day. */
const IDLE_DELAY_MS = 2000;

/** Checks the database once the first screen is drawn, and keeps the safety copies up to date. */
export function useStorageMaintenance(): void {
  const runtime = useRuntime();
  useEffect(() => runAfterNextFrame(() => checkDatabase(runtime)), [runtime]);
  useEffect(() => scheduleMaintenance(runtime), [runtime]);
}

function checkDatabase(runtime: Runtime): void {
  void runInBackground(runtime, () => verifyStructureOnce(runtime.store));
}

/** Runs after launch and after changes, once idle, and on leaving the app. Returns the cleanup. */
function scheduleMaintenance(runtime: Runtime): () => void {
  const { state } = runtime;
  let idleTimer: ReturnType<typeof setTimeout> | undefined;
  let copiedChangeCount = 0;

  function runMaintenance(shouldUpdateDailyCopy: boolean): void {
    void runInBackground(runtime, async () => {
      const { changeCount } = state;
      await maintainStorage(runtime, { shouldUpdateDailyCopy });
      if (shouldUpdateDailyCopy) copiedChangeCount = changeCount;
      state.safetyCopyRevision += 1;
    });
  }
  function restartIdleTimer(): void {
    clearTimeout(idleTimer);
    idleTimer = setTimeout(() => runMaintenance(false), IDLE_DELAY_MS);
  }

  restartIdleTimer();
  const unsubscribe = subscribeKey(state, 'changeCount', restartIdleTimer);
  const subscription = AppState.addEventListener('change', (status) => {
    if (status === 'background') runMaintenance(state.changeCount > copiedChangeCount);
  });
  return () => {
    clearTimeout(idleTimer);
    unsubscribe();
    subscription.remove();
  };
}

/** Only damage is shown to the user. After any other failure, the next run tries again. */
async function runInBackground(
  { session }: Runtime,
  task: () => void | Promise<void>,
): Promise<void> {
  try {
    await task();
  } catch (error) {
    console.warn(error);
    session.reportError(error);
  }
}
