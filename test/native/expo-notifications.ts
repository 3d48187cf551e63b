// expo-notifications on an in-memory notification center.
import { Platform } from 'react-native';

export { PermissionStatus } from 'expo';
export const AndroidImportance = { NONE: 2, DEFAULT: 5 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };

function createNotificationCenter() {
  return {
    permissionStatus: 'undetermined',
    /** The user's answer to the system's prompt. */
    promptAnswer: 'granted',
    channels: new Map(),
    pending: new Map(),
    delivered: [],
    lastResponse: null,
    responseListeners: new Set(),
  };
}

export const notificationCenter = createNotificationCenter();

export function resetNotificationCenter() {
  Object.assign(notificationCenter, createNotificationCenter());
}

export function listPendingRequests() {
  return [...notificationCenter.pending.values()].sort(
    (first, second) => first.trigger.date - second.trigger.date,
  );
}

/** Delivers the earliest pending notification that has this title, and returns its request. */
export function deliverNotification(title: string) {
  const request = listPendingRequests().find(({ content }) => content.title === title);
  notificationCenter.pending.delete(request.identifier);
  notificationCenter.delivered.push(request);
  return request;
}

export function tapNotification(request) {
  notificationCenter.lastResponse = { notification: { request } };
  for (const listener of notificationCenter.responseListeners) {
    listener(notificationCenter.lastResponse);
  }
}

export const getPermissionsAsync = jest.fn(async () => ({
  status: notificationCenter.permissionStatus,
}));

export const requestPermissionsAsync = jest.fn(async () => {
  if (notificationCenter.permissionStatus === 'undetermined') {
    notificationCenter.permissionStatus = notificationCenter.promptAnswer;
  }
  return { status: notificationCenter.permissionStatus };
});

export const getNotificationChannelAsync = jest.fn(
  async (id) => notificationCenter.channels.get(id) ?? null,
);

export const setNotificationChannelAsync = jest.fn(async (id, channel) => {
  if (!notificationCenter.channels.has(id)) notificationCenter.channels.set(id, channel);
});

export const getAllScheduledNotificationsAsync = jest.fn(async () => listPendingRequests());

export const scheduleNotificationAsync = jest.fn(async (request) => {
  if (request.trigger.date > new Date()) {
    notificationCenter.pending.set(request.identifier, request);
  } else if (Platform.OS === 'ios') throw new Error('time interval must be greater than 0');
});

export const cancelScheduledNotificationAsync = jest.fn(async (id) => {
  notificationCenter.pending.delete(id);
});

export const cancelAllScheduledNotificationsAsync = jest.fn(async () => {
  notificationCenter.pending.clear();
});

export const dismissAllNotificationsAsync = jest.fn(async () => {
  notificationCenter.delivered = [];
});

export const setNotificationHandler = jest.fn();

export const getLastNotificationResponse = jest.fn(() => notificationCenter.lastResponse);

export const clearLastNotificationResponse = jest.fn(() => {
  notificationCenter.lastResponse = null;
});

export const addNotificationResponseReceivedListener = jest.fn((listener) => {
  notificationCenter.responseListeners.add(listener);
  return { remove: () => notificationCenter.responseListeners.delete(listener) };
});
