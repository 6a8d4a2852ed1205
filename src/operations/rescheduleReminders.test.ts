import { buildReminder } from '@test/builders';
import { createTestServices } from '@test/services';

import { deleteAllData } from './deleteAllData';
import { saveReminder } from './reminders';
import { rescheduleReminders } from './rescheduleReminders';

const REMINDER = buildReminder({ id: 'morning', weekdays: [1, 2, 3, 4, 5, 6] });

async function createPermittedServices() {
  const services = await createTestServices({ reminders: [REMINDER] });
  services.notifications.permission = 'granted';
  return services;
}

/** Runs `operation` while a reschedule is waiting for its first `schedule` call. */
async function runDuringReschedule(services, operation) {
  const { notifications } = services;
  const schedule = notifications.schedule.bind(notifications);
  let operationResult;
  jest.spyOn(notifications, 'schedule').mockImplementationOnce(async (notification) => {
    operationResult = operation();
    await new Promise(setImmediate);
    await schedule(notification);
  });
  await rescheduleReminders(services);
  await operationResult;
}

test('six launches leave a Monday–Saturday reminder with six notifications', async () => {
  const services = await createPermittedServices();
  for (let launchIndex = 0; launchIndex < 6; launchIndex += 1) await rescheduleReminders(services);
  expect(services.notifications.scheduled.size).toBe(6);
});

test('overlapping reschedules around an edit leave only the edited schedule', async () => {
  const services = await createPermittedServices();
  await runDuringReschedule(services, async () => {
    await saveReminder(services, { ...REMINDER, weekdays: [7] });
    await rescheduleReminders(services);
  });
  expect(await services.notifications.listScheduledIds()).toEqual(['morning:7']);
});

test('stores the notification ids on the reminder', async () => {
  const services = await createPermittedServices();
  await rescheduleReminders(services);
  expect((await services.store.get('reminders', 'morning')).osNotificationIds).toEqual(
    [1, 2, 3, 4, 5, 6].map((weekday) => `morning:${weekday}`),
  );
});

test('cancels the notifications when permission is withdrawn', async () => {
  const services = await createPermittedServices();
  await rescheduleReminders(services);
  services.notifications.permission = 'blocked';
  await rescheduleReminders(services);
  expect(services.notifications.scheduled.size).toBe(0);
});

test('deleting all data during a reschedule leaves no notification', async () => {
  const services = await createPermittedServices();
  await runDuringReschedule(services, () => deleteAllData(services));
  expect(services.notifications.scheduled.size).toBe(0);
});
