import type { LocalNotification, Notifier } from '../../src/ports/notifier';

export interface TestNotifier extends Notifier {
  isPermitted: boolean;
  pending: readonly LocalNotification[];
}

/** Holds the pending notifications and never delivers one. */
export function createTestNotifier(): TestNotifier {
  const notifier: TestNotifier = {
    isPermitted: true,
    pending: [],
    hasPermission: () => Promise.resolve(notifier.isPermitted),
    requestPermission: () => notifier.hasPermission(),
    openSystemSettings: () => Promise.resolve(),
    replacePending: (notifications) => {
      notifier.pending = notifications;
      return Promise.resolve();
    },
    removeAll: () => notifier.replacePending([]),
    subscribeToTaps: () => () => undefined,
  };
  return notifier;
}
