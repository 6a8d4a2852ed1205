import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { DAYS_PER_WEEK } from '@/domain/dates';

import type { NotificationScheduler } from './NotificationScheduler';

const CHANNEL_ID = 'reminders';

export const expoNotificationScheduler: NotificationScheduler = {
  async getPermission() {
    const { status, canAskAgain } = await Notifications.getPermissionsAsync();
    if (status === 'granted') return 'granted';
    // Android 13 and later report `denied` before the first prompt, so `canAskAgain` decides.
    return canAskAgain ? 'requestable' : 'blocked';
  },

  async requestPermission() {
    await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  },

  openSystemSettings: () => Linking.openSettings(),

  async configure(channelName) {
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        // Android shows no banner for a silent notification.
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });
    if (Platform.OS === 'android') {
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name: channelName,
        importance: Notifications.AndroidImportance.HIGH,
      });
    }
  },

  async schedule({ id, title, isoWeekday, hour, minute }) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, sound: true },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.WEEKLY,
        channelId: CHANNEL_ID,
        // expo-notifications numbers weekdays from Sunday = 1; isoWeekday uses Monday = 1.
        weekday: (isoWeekday % DAYS_PER_WEEK) + 1,
        hour,
        minute,
      },
    });
  },

  async listScheduledIds() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.map((request) => request.identifier);
  },

  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

  async clear() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },

  subscribeToTaps(listener) {
    function handleTap(): void {
      // An uncleared response would be reported again to the next subscriber.
      Notifications.clearLastNotificationResponse();
      listener();
    }
    if (Notifications.getLastNotificationResponse()) handleTap();
    const subscription = Notifications.addNotificationResponseReceivedListener(handleTap);
    return () => subscription.remove();
  },
};
