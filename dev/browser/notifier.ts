import type { LocalNotification, Notifier } from '../../src/ports/notifier';

/** `setTimeout` runs its callback at once for a longer delay. */
const MAX_TIMEOUT_MS = 2 ** 31 - 1;

/** The web cannot schedule a notification, so timers deliver them while the page is open. */
export function createNotifier(): Notifier {
  const tapListeners = new Set<(payload: unknown) => void>();
  const deliveredNotifications: Notification[] = [];
  let timers: number[] = [];

  function deliverNotification({ id, title, body, payload }: LocalNotification): void {
    const notification = new Notification(title, { body, tag: id });
    notification.addEventListener('click', () => {
      notification.close();
      window.focus();
      for (const listener of tapListeners) listener(payload);
    });
    deliveredNotifications.push(notification);
  }

  function replacePending(notifications: readonly LocalNotification[]): Promise<void> {
    for (const timer of timers) window.clearTimeout(timer);
    timers = notifications.flatMap((notification) => {
      const delay = notification.deliverAt.getTime() - Date.now();
      if (delay > MAX_TIMEOUT_MS) return [];
      return window.setTimeout(() => deliverNotification(notification), delay);
    });
    return Promise.resolve();
  }

  const isSupported = 'Notification' in window;
  return {
    hasPermission: () => Promise.resolve(isSupported && Notification.permission === 'granted'),
    requestPermission: async () =>
      isSupported && (await Notification.requestPermission()) === 'granted',
    openSystemSettings: () => {
      window.alert('In a browser, allow notifications from the icon beside the address.');
      return Promise.resolve();
    },
    replacePending,
    removeAll: () => {
      for (const notification of deliveredNotifications.splice(0)) notification.close();
      return replacePending([]);
    },
    subscribeToTaps: (listener) => {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
  };
}
