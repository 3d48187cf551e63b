import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  getAllScheduledNotificationsAsync,
  getLastNotificationResponse,
  getNotificationChannelAsync,
  getPermissionsAsync,
  PermissionStatus,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import type { LocalNotification, Notifier } from '../ports/notifier';

const ANDROID_CHANNEL_ID = 'reminders';

const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: false,
  shouldSetBadge: false,
};

/** Uses no push function: those need the network, and throw in Expo Go on Android. */
export function createNotifier(): Notifier {
  // After a force stop, Android still lists the pending notifications but has dropped their alarms.
  let hasScheduledSinceLaunch = false;

  // Applies only the difference, so that a suspension part-way does not lose the unchanged ones.
  async function replacePending(notifications: readonly LocalNotification[]): Promise<void> {
    const pendingIds = (await getAllScheduledNotificationsAsync()).map(
      ({ identifier }) => identifier,
    );
    const obsoleteIds = pendingIds.filter(
      (pendingId) => !notifications.some(({ id }) => id === pendingId),
    );
    for (const id of obsoleteIds) await cancelScheduledNotificationAsync(id);

    // A phone-to-phone transfer can copy the setting without the channel.
    await createChannel();
    for (const notification of notifications) {
      const isScheduled = hasScheduledSinceLaunch && pendingIds.includes(notification.id);
      if (!isScheduled) await scheduleNotification(notification);
    }
    hasScheduledSinceLaunch = true;
  }

  return {
    hasPermission,
    requestPermission,
    openSystemSettings: () => Linking.openSettings(),
    replacePending,
    removeAll,
    subscribeToTaps,
  };
}

async function hasPermission(): Promise<boolean> {
  // From Android 13, only `status` reflects the app's notification switch; `granted` does not.
  const { status } = await getPermissionsAsync();
  return status === PermissionStatus.GRANTED && !(await isChannelBlocked());
}

async function isChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await getNotificationChannelAsync(ANDROID_CHANNEL_ID);
  return channel?.importance === AndroidImportance.NONE;
}

async function requestPermission(): Promise<boolean> {
  await createChannel();
  await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  return hasPermission();
}

/** For an existing channel, Android keeps the user's choices. */
async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: 'Reminders',
    importance: AndroidImportance.DEFAULT,
  });
}

async function scheduleNotification(notification: LocalNotification): Promise<void> {
  const { id, deliverAt, title, body, payload } = notification;
  // iOS rejects a time that has passed.
  if (deliverAt.getTime() <= Date.now()) return;
  await scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: { payload } },
    // Without the exact-alarm permission, Android 12 and later use an inexact alarm.
    trigger: {
      type: SchedulableTriggerInputTypes.DATE,
      date: deliverAt,
      channelId: ANDROID_CHANNEL_ID,
    },
  });
}

async function removeAll(): Promise<void> {
  await cancelAllScheduledNotificationsAsync();
  await dismissAllNotificationsAsync();
  clearLastNotificationResponse();
}

function subscribeToTaps(listener: (payload: unknown) => void): () => void {
  // Both platforms store a response before they emit it, and keep it until it is cleared.
  function reportLastTap(): void {
    const response = getLastNotificationResponse();
    if (!response) return;
    clearLastNotificationResponse();
    listener(response.notification.request.content.data?.payload);
  }

  // Without a handler, a notification that arrives in the foreground is dropped.
  setNotificationHandler({ handleNotification: () => Promise.resolve(FOREGROUND_BEHAVIOR) });
  const subscription = addNotificationResponseReceivedListener(reportLastTap);
  reportLastTap();
  return () => subscription.remove();
}
