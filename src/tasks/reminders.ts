import { Mutex } from 'async-mutex';

import type { Services } from '../ports/services';
import { listReminders } from '../store/queries/reminders';
import { runQuery } from '../store/run-query';
import type { TaskContext } from './task-context';

/** `blocked` means switched on, but without the system's permission. */
export type ReminderStatus = 'off' | 'on' | 'blocked';

/**
 * An empty file that exists while reminders are switched on. Like the pending notifications, and
 * unlike a row, it belongs to this phone and outlives a recovery that replaces the database.
 */
const MARKER_FILE_NAME = 'reminders-enabled';

/** Keeps a sync in progress from scheduling after reminders were switched off. */
const mutex = new Mutex();

export async function areRemindersEnabled({ files }: Services): Promise<boolean> {
  return (await files.openFile(MARKER_FILE_NAME)) !== null;
}

/** Resolves to `off` if the permission is refused. The next sync schedules the notifications. */
export async function enableReminders({ files, notifier }: Services): Promise<ReminderStatus> {
  if (!(await notifier.requestPermission())) return 'off';
  await mutex.runExclusive(() => files.writeFile(MARKER_FILE_NAME, []));
  return 'on';
}

export function disableReminders({ files, notifier }: Services): Promise<ReminderStatus> {
  return mutex.runExclusive(async (): Promise<ReminderStatus> => {
    // In this order, an interruption cannot leave notifications pending while switched off.
    await notifier.removeAll();
    await files.deleteFile(MARKER_FILE_NAME);
    return 'off';
  });
}

/** Makes the pending notifications match the ledger. */
export function syncReminders({ services, store }: TaskContext): Promise<ReminderStatus> {
  return mutex.runExclusive(async (): Promise<ReminderStatus> => {
    if (!(await areRemindersEnabled(services))) return 'off';
    const hasPermission = await services.notifier.hasPermission();
    // Without the permission nothing stays pending, since it would be stale once that is restored.
    const reminders = hasPermission ? runQuery(store, listReminders) : [];
    await services.notifier.replacePending(
      reminders.map(({ target, ...content }) => ({ ...content, payload: target })),
    );
    return hasPermission ? 'on' : 'blocked';
  });
}
