import { Mutex } from 'async-mutex';

import type { Services } from '../ports/services';
import { listReminders } from '../store/queries/reminders';
import { runQuery } from '../store/run-query';
import { clearMarker, hasMarker, type Marker, setMarker } from './storage/markers';
import type { TaskContext } from './task-context';

/** `blocked` means switched on, but without the system's permission. */
export type ReminderStatus = 'off' | 'on' | 'blocked';

/** Not a setting: like the pending notifications, it belongs to this phone. */
const MARKER: Marker = 'reminders-enabled';

/** Keeps a sync in progress from scheduling after reminders were switched off. */
const mutex = new Mutex();

export function areRemindersEnabled({ files }: Services): Promise<boolean> {
  return hasMarker(files, MARKER);
}

/** Resolves to `off` if the permission is refused. The next sync schedules the notifications. */
export async function enableReminders({ files, notifier }: Services): Promise<ReminderStatus> {
  if (!(await notifier.requestPermission())) return 'off';
  await mutex.runExclusive(() => setMarker(files, MARKER));
  return 'on';
}

export function disableReminders({ files, notifier }: Services): Promise<ReminderStatus> {
  return mutex.runExclusive(async (): Promise<ReminderStatus> => {
    // In this order, an interruption cannot leave notifications pending while switched off.
    await notifier.removeAll();
    await clearMarker(files, MARKER);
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
