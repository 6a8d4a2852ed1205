import {
  extractClockTime,
  extractLocalDate,
  getIsoWeekday,
  getMinuteOfDay,
  type Timestamp,
} from '@/domain/dates';
import type {
  NotificationPermission,
  NotificationScheduler,
  WeeklyNotification,
} from '@/services/notifications/NotificationScheduler';

export type FakeNotificationScheduler = NotificationScheduler & {
  permission: NotificationPermission;
  /** A refusal gives `blocked` on iOS, and `requestable` the first time on Android 13 or later. */
  permissionAfterPrompt: NotificationPermission;
  promptCount: number;
  settingsOpenCount: number;
  channelName: string | null;
  scheduled: Map<string, WeeklyNotification>;
  delivered: WeeklyNotification[];
  /** Delivers the notifications that are scheduled for the minute of `now`. */
  deliverDue(now: Timestamp): void;
  tapNotification(): void;
};

export function createFakeNotificationScheduler(): FakeNotificationScheduler {
  const tapListeners = new Set<() => void>();
  return {
    permission: 'requestable',
    permissionAfterPrompt: 'granted',
    promptCount: 0,
    settingsOpenCount: 0,
    channelName: null,
    scheduled: new Map(),
    delivered: [],

    async getPermission() {
      return this.permission;
    },
    async requestPermission() {
      if (this.permission !== 'requestable') return;
      this.promptCount += 1;
      this.permission = this.permissionAfterPrompt;
    },
    async openSystemSettings() {
      this.settingsOpenCount += 1;
    },
    async configure(channelName) {
      this.channelName = channelName;
    },
    async schedule(notification) {
      this.scheduled.set(notification.id, notification);
    },
    async listScheduledIds() {
      return [...this.scheduled.keys()];
    },
    async cancel(id) {
      this.scheduled.delete(id);
    },
    async clear() {
      this.scheduled.clear();
      this.delivered = [];
    },
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },

    deliverDue(now) {
      const dueNotifications = [...this.scheduled.values()].filter(
        (notification) =>
          notification.isoWeekday === getIsoWeekday(extractLocalDate(now)) &&
          getMinuteOfDay(notification) === getMinuteOfDay(extractClockTime(now)),
      );
      this.delivered.push(...dueNotifications);
    },
    tapNotification() {
      this.delivered.pop();
      tapListeners.forEach((listener) => listener());
    },
  };
}
