import type { Reminder } from '@/domain/records';
import { createTranslator } from '@/locales/translator';
import type {
  NotificationPermission,
  WeeklyNotification,
} from '@/services/notifications/NotificationScheduler';
import type { Services } from '@/services/Services';
import { createTaskQueue } from '@/utils/taskQueue';

import { loadSettings, updateSettings } from './settings';

export type RescheduleOptions = {
  /** Shows the system prompt if an enabled reminder lacks permission. */
  mayPrompt?: boolean;
};

/** Serializes every change to the operating system's schedule. */
export const enqueueScheduleChange = createTaskQueue();

/** Makes the scheduled notifications equal to the stored reminders. Idempotent. */
export function rescheduleReminders(
  services: Services,
  { mayPrompt = false }: RescheduleOptions = {},
): Promise<NotificationPermission> {
  const { store, notifications } = services;
  return enqueueScheduleChange(async () => {
    const t = createTranslator((await loadSettings(services)).language);
    // Android shows the permission prompt only after a channel exists.
    await notifications.configure(t('reminders.title'));

    const enabledReminders = (await store.list('reminders')).filter(({ enabled }) => enabled);
    if (mayPrompt && enabledReminders.length > 0) await requestPermission(services);
    const permission = await getPermission(services);

    const activeReminders = permission === 'granted' ? enabledReminders : [];
    const title = t('reminders.notificationText');
    await replaceSchedule(
      services,
      activeReminders.flatMap((reminder) => createNotifications(reminder, title)),
    );
    await storeNotificationIds(services);
    return permission;
  });
}

/** Android reports a first refusal exactly as it reports a fresh install, so the app records it. */
async function getPermission(services: Services): Promise<NotificationPermission> {
  const permission = await services.notifications.getPermission();
  const { notificationPermissionRequested } = await loadSettings(services);
  return permission === 'requestable' && notificationPermissionRequested ? 'blocked' : permission;
}

async function requestPermission(services: Services): Promise<void> {
  if ((await getPermission(services)) !== 'requestable') return;
  await services.notifications.requestPermission();
  await updateSettings(services, { notificationPermissionRequested: true });
}

function createNotifications(
  { id, weekdays, hour, minute }: Reminder,
  title: string,
): WeeklyNotification[] {
  return weekdays.map((isoWeekday) => ({
    id: `${id}:${isoWeekday}`,
    title,
    isoWeekday,
    hour,
    minute,
  }));
}

async function replaceSchedule(
  { notifications }: Services,
  expected: WeeklyNotification[],
): Promise<void> {
  const expectedIds = new Set(expected.map(({ id }) => id));
  for (const id of await notifications.listScheduledIds()) {
    if (!expectedIds.has(id)) await notifications.cancel(id);
  }
  // Existing ids are scheduled again, because an Android alarm does not follow a time zone change.
  for (const notification of expected) await notifications.schedule(notification);
}

async function storeNotificationIds({ store, notifications }: Services): Promise<void> {
  const scheduledIds = (await notifications.listScheduledIds()).sort();
  // The reminders are read again, so that an edit made during scheduling is not overwritten.
  await store.runTransaction(async (transaction) => {
    for (const reminder of await transaction.list('reminders')) {
      const osNotificationIds = scheduledIds.filter((id) => id.startsWith(`${reminder.id}:`));
      if (osNotificationIds.join() === reminder.osNotificationIds.join()) continue;
      await transaction.put('reminders', { ...reminder, osNotificationIds });
    }
  });
}
