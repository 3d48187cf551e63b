import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { subscribeKey } from 'valtio/utils';

import { isReminderTarget, type ReminderTarget } from '../ledger/charges/reminders';
import {
  areRemindersEnabled,
  disableReminders,
  enableReminders,
  type ReminderStatus,
  syncReminders,
} from '../tasks/reminders';
import { SAVE_FAILED_MESSAGE } from './runtime/failure';
import { useFocusedState } from './runtime/focused-state';
import { type Runtime, useRuntime } from './runtime/runtime';
import { createTaskHook } from './runtime/task-hook';

/** Keeps the sync off the path of a tap and of start-up, and merges a run of changes into one. */
export const SYNC_DELAY_MS = 1500;

export const useSetRemindersEnabled = createTaskHook(
  async ({ services, state }: Runtime, isEnabled: boolean) => {
    const status = await (isEnabled ? enableReminders(services) : disableReminders(services));
    state.reminderStatus = status;
    return status;
  },
  SAVE_FAILED_MESSAGE,
);

export const useOpenSystemSettings = createTaskHook(
  ({ services }: Runtime) => services.notifier.openSystemSettings(),
  "Couldn't open your phone's settings. Open them from the home screen.",
);

export function useReminderStatus(): ReminderStatus {
  return useFocusedState('reminderStatus');
}

/** Loads the stored setting and, while it is on, keeps the notifications up to date. */
export function useReminderSync(): void {
  const runtime = useRuntime();
  const isEnabled = useReminderStatus() !== 'off';

  useEffect(() => {
    loadStatus(runtime).catch(console.warn);
  }, [runtime]);
  useEffect(() => (isEnabled ? startSync(runtime) : undefined), [runtime, isEnabled]);
}

export function useReminderTapListener(listener: (target: ReminderTarget) => void): void {
  const { notifier } = useRuntime().services;
  const isEnabled = useReminderStatus() !== 'off';
  const handleTap = useEffectEvent((payload: unknown) => {
    if (isReminderTarget(payload)) listener(payload);
  });

  useEffect(() => {
    if (isEnabled) return notifier.subscribeToTaps((payload) => handleTap(payload));
  }, [notifier, isEnabled]);
}

async function loadStatus({ services, state }: Runtime): Promise<void> {
  if (await areRemindersEnabled(services)) state.reminderStatus = 'on';
}

/** Syncs after each revision: a write, a restore, a new day or a return to the foreground. */
function startSync(runtime: Runtime): () => void {
  let syncTimer: ReturnType<typeof setTimeout> | undefined;

  function scheduleSync(): void {
    clearTimeout(syncTimer);
    syncTimer = setTimeout(runSync, SYNC_DELAY_MS);
  }
  function runSync(): void {
    clearTimeout(syncTimer);
    syncTimer = undefined;
    // After a failure, the next revision tries again.
    syncReminders(runtime).then((status) => {
      runtime.state.reminderStatus = status;
    }, console.warn);
  }

  scheduleSync();
  const unsubscribe = subscribeKey(runtime.state, 'revision', scheduleSync);
  // Timers stop in the background, where a reminder for a charge just paid would stay pending.
  const subscription = AppState.addEventListener('change', (status) => {
    if (status !== 'active' && syncTimer !== undefined) runSync();
  });
  return () => {
    clearTimeout(syncTimer);
    unsubscribe();
    subscription.remove();
  };
}
