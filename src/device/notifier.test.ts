import {
  AndroidImportance,
  getPermissionsAsync,
  requestPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { Platform } from 'react-native';

import {
  listPendingRequests,
  notificationCenter,
  tapNotification,
} from '../../test/native/expo-notifications';
import { createNotifier } from './notifier';

const FUTURE_TIME = new Date('2100-01-01T09:00');

function createNotification(id, deliverAt = FUTURE_TIME) {
  return { id, deliverAt, title: 'Title', body: 'Body', payload: 'Arrears' };
}

const listScheduledIds = () =>
  scheduleNotificationAsync.mock.calls.map(([request]) => request.identifier);

describe('the permission', () => {
  test('is requested for alerts and sounds, without a badge', async () => {
    expect(await createNotifier().requestPermission()).toBe(true);
    expect(requestPermissionsAsync).toHaveBeenCalledWith({
      ios: { allowAlert: true, allowSound: true },
    });
  });

  test("is missing when it is granted but the app's notifications are disabled", async () => {
    getPermissionsAsync.mockResolvedValueOnce({ granted: true, status: 'denied' });

    expect(await createNotifier().hasPermission()).toBe(false);
  });

  test('is missing on Android when the channel is blocked', async () => {
    notificationCenter.channels.set('reminders', { importance: AndroidImportance.NONE });

    expect(await createNotifier().requestPermission()).toBe(Platform.OS !== 'android');
  });
});

describe('replacePending', () => {
  test('schedules a notification with a date trigger', async () => {
    await createNotifier().replacePending([createNotification('a')]);

    expect(listPendingRequests()).toEqual([
      {
        identifier: 'a',
        content: { title: 'Title', body: 'Body', sound: true, data: { payload: 'Arrears' } },
        trigger: { type: 'date', date: FUTURE_TIME, channelId: 'reminders' },
      },
    ]);
  });

  test('creates the channel on Android only', async () => {
    await createNotifier().replacePending([createNotification('a')]);

    expect([...notificationCenter.channels.keys()]).toEqual(
      Platform.select({ android: ['reminders'], ios: [] }),
    );
  });

  test('applies only the difference', async () => {
    const notifier = createNotifier();
    await notifier.replacePending([createNotification('a'), createNotification('b')]);

    await notifier.replacePending([createNotification('b'), createNotification('c')]);

    expect([...notificationCenter.pending.keys()]).toEqual(['b', 'c']);
    expect(listScheduledIds()).toEqual(['a', 'b', 'c']);
  });

  test('schedules everything again after a launch, which may follow a force stop', async () => {
    await createNotifier().replacePending([createNotification('a')]);

    await createNotifier().replacePending([createNotification('a')]);

    expect(listScheduledIds()).toEqual(['a', 'a']);
  });

  test('skips a time that has passed', async () => {
    await createNotifier().replacePending([
      createNotification('a', new Date()),
      createNotification('b'),
    ]);

    expect(listScheduledIds()).toEqual(['b']);
  });
});

describe('subscribeToTaps', () => {
  test('reports the tap that launched the app only once', () => {
    const listener = jest.fn();
    tapNotification({ content: { data: { payload: 'Arrears' } } });

    createNotifier().subscribeToTaps(listener);
    createNotifier().subscribeToTaps(listener);

    expect(listener.mock.calls).toEqual([['Arrears']]);
  });

  test('has a notification shown while the app is in the foreground', async () => {
    createNotifier().subscribeToTaps(jest.fn());

    const [{ handleNotification }] = setNotificationHandler.mock.lastCall;
    expect(await handleNotification()).toMatchObject({ shouldShowBanner: true });
  });
});
