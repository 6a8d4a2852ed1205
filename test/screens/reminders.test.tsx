import { act, screen } from '@testing-library/react-native';

import { flushUpdates, getControl, pressControls, selectOption, setAppState } from '@test/actions';
import { buildReminder, buildReminders } from '@test/builders';
import { renderApp } from '@test/renderApp';

function renderWithNotifications(schedulerState, options = {}) {
  return renderApp({
    url: '/reminders',
    reminders: [buildReminder()],
    beforeLaunch: ({ notifications }) => Object.assign(notifications, schedulerState),
    ...options,
  });
}

test('does not ask for permission at launch', async () => {
  const { notifications } = await renderWithNotifications({ permission: 'requestable' });
  expect(notifications.promptCount).toBe(0);
});

test('asks for permission when a reminder is switched on', async () => {
  const { notifications } = await renderWithNotifications(
    { permission: 'requestable' },
    { reminders: [buildReminder({ enabled: false })] },
  );
  await pressControls('Reminder at 08:00');
  expect([notifications.promptCount, notifications.scheduled.size]).toEqual([1, 1]);
});

test.each(['blocked', 'requestable'])(
  'a refusal that leaves the permission %s disables the toggles',
  async (permissionAfterPrompt) => {
    await renderWithNotifications({ permissionAfterPrompt }, { reminders: [] });
    await pressControls('Add reminder', 'Save');
    expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
    expect(getControl('Reminder at 21:00')).toBeDisabled();
  },
);

test('the notice opens the system settings', async () => {
  const { notifications } = await renderWithNotifications({ permission: 'blocked' });
  await pressControls('Open settings');
  expect(notifications.settingsOpenCount).toBe(1);
});

test('schedules on return from granting permission', async () => {
  const { notifications } = await renderWithNotifications({ permission: 'blocked' });
  notifications.permission = 'granted';
  await setAppState('active');
  expect(notifications.scheduled.size).toBe(1);
  expect(screen.getByText(/Next: Monday 11 January/)).toBeOnTheScreen();
});

test.each([
  ['switching off', ['Reminder at 08:00']],
  ['deleting', [/^08:00/, 'Delete reminder', 'Delete']],
])('%s a reminder cancels its notifications', async (_description, controlNames) => {
  const { notifications } = await renderWithNotifications({ permission: 'granted' });
  expect(notifications.scheduled.size).toBe(1);
  await pressControls(...controlNames);
  expect(notifications.scheduled.size).toBe(0);
});

test('editing a reminder replaces its notifications', async () => {
  const { notifications } = await renderWithNotifications({ permission: 'granted' });
  await pressControls(/^08:00/, '18:00', 'Sunday', 'Monday', 'Save');
  expect([...notifications.scheduled.values()]).toMatchObject([{ isoWeekday: 7, hour: 18 }]);
});

test('a language change translates the notification and the channel', async () => {
  const { notifications } = await renderWithNotifications(
    { permission: 'granted' },
    { url: '/settings' },
  );
  await selectOption('Language', 'Svenska');
  expect([...notifications.scheduled.values()]).toMatchObject([
    { title: 'Dags för en avstämning' },
  ]);
  expect(notifications.channelName).toBe('Påminnelser');
});

test('a scheduling failure is shown and keeps the reminder', async () => {
  const schedule = () => Promise.reject(new Error('Scheduling failed'));
  await renderWithNotifications({ permission: 'granted', schedule }, { reminders: [] });
  await pressControls('Add reminder', 'Save');
  expect(screen.getByText('Reminders may not arrive')).toBeOnTheScreen();
  expect(getControl('Reminder at 21:00')).toBeChecked();
});

test('requires at least one weekday', async () => {
  await renderWithNotifications({});
  await pressControls(/^08:00/, 'Monday');
  expect(getControl('Save')).toBeDisabled();
});

test('disables adding at 5 reminders', async () => {
  await renderWithNotifications({}, { reminders: buildReminders(5) });
  expect(getControl('Add reminder')).toBeDisabled();
});

test.each([[['Settings']], [['Settings', 'Reminders']]])(
  'a tapped notification opens Today from %j',
  async (controlNames) => {
    const { notifications, getPathname } = await renderApp();
    await pressControls(...controlNames);
    act(() => notifications.tapNotification());
    await flushUpdates();
    expect(getPathname()).toBe('/');
  },
);

test('the tap that launched the app opens Today', async () => {
  const { getPathname } = await renderWithNotifications({
    subscribeToTaps: (listener) => listener(),
  });
  expect(getPathname()).toBe('/');
});

test('a tapped notification asks before discarding an unfinished form', async () => {
  const { notifications } = await renderApp();
  await pressControls(/^Log type 4/, 'Gas');
  act(() => notifications.tapNotification());
  await flushUpdates();
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
