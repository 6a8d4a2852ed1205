import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { expoNotificationScheduler as scheduler } from './expoNotificationScheduler';

// The package cannot be imported under the Android preset, which lacks its native modules.
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { WEEKLY: 'weekly' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

test.each([
  [1, 2],
  [6, 7],
  [7, 1],
])('ISO weekday %i reaches expo-notifications as weekday %i', async (isoWeekday, weekday) => {
  await scheduler.schedule({ id: 'id', title: 'Title', isoWeekday, hour: 8, minute: 7 });
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'id',
    content: { title: 'Title', sound: true },
    trigger: { type: 'weekly', channelId: 'reminders', weekday, hour: 8, minute: 7 },
  });
});

test.each([
  ['granted', true, 'granted'],
  ['undetermined', true, 'requestable'],
  ['denied', true, 'requestable'],
  ['denied', false, 'blocked'],
])('status %s with canAskAgain %s is %s', async (status, canAskAgain, expected) => {
  Notifications.getPermissionsAsync.mockResolvedValue({ status, canAskAgain });
  expect(await scheduler.getPermission()).toBe(expected);
});

test('creates the named channel on Android only', async () => {
  await scheduler.configure('Påminnelser');
  expect(Notifications.setNotificationChannelAsync.mock.calls).toMatchObject(
    Platform.OS === 'android' ? [['reminders', { name: 'Påminnelser' }]] : [],
  );
});

test('shows a banner in the foreground', async () => {
  await scheduler.configure('Reminders');
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
  expect(await handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldPlaySound: true,
  });
});

test('clear cancels and dismisses everything', async () => {
  await scheduler.clear();
  expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalledTimes(1);
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
});

test('reports and clears the tap that launched the app', () => {
  const listener = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValueOnce({ actionIdentifier: 'default' });
  scheduler.subscribeToTaps(listener);
  expect(listener).toHaveBeenCalledTimes(1);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});

test('opens the system settings', async () => {
  await scheduler.openSystemSettings();
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
