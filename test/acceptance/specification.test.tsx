import { screen } from '@testing-library/react-native';

import { GUIDES } from '@/data/guides';
import { GUIDE_IDS } from '@/domain/guides';
import {
  advanceTime,
  getControl,
  listRenderedText,
  pressControls,
  selectOption,
  typeText,
} from '@test/actions';
import { buildDayContext, buildEntries, buildEntryHoursAgo, buildReminder } from '@test/builders';
import { findEnglishText } from '@test/localeText';
import { renderApp } from '@test/renderApp';

/** Triggers S1, A1, A2, T1, T2 and T3. */
const SYMPTOMATIC_WEEK = {
  entries: [
    ...[140, 135, 130].map((hours) =>
      buildEntryHoursAgo(hours, { bristolType: 1, straining: true }),
    ),
    ...[100, 98, 76].map((hours) =>
      buildEntryHoursAgo(hours, { bristolType: 7, symptoms: ['fever'] }),
    ),
  ],
  dayContexts: ['2027-01-04', '2027-01-05'].map((date) =>
    buildDayContext({ date, stress: 5, waterGlasses: 3 }),
  ),
};

test('1. a fresh install without a network reaches the empty Today', async () => {
  const fetchSpy = jest
    .spyOn(globalThis, 'fetch')
    .mockRejectedValue(new Error('Network is unreachable'));
  await renderApp({ settings: null });

  await pressControls('Next', 'Next', 'I understand', 'Continue');

  expect(screen.getByText('No entries yet today')).toBeOnTheScreen();
  expect(screen.queryByText(/Could not/)).toBeNull();
  expect(fetchSpy).not.toHaveBeenCalled();
});

test('2. logging type 4 lists one entry and shows a toast', async () => {
  await renderApp();

  await pressControls('Log movement', /^Type 4,/, 'Save');

  expect(screen.getAllByRole('button', { name: /^14:20, Type 4/ })).toHaveLength(1);
  expect(screen.getByText('Entry saved')).toBeOnTheScreen();
});

test('3. a time tomorrow disables Save and shows an inline error', async () => {
  await renderApp();

  await pressControls(/^Log type 4/, /^Date and time/, 'Next day');

  expect(getControl('Save')).toBeDisabled();
  expect(
    screen.getByRole('alert', { name: 'The time cannot be later than now' }),
  ).toBeOnTheScreen();
});

test('4. red blood opens the Safety sheet, the banner and an S1 without a dismiss control', async () => {
  await renderApp();

  await pressControls(/^Log type 4/, 'Red blood', 'Save');
  expect(screen.getByText('Please have this checked')).toBeOnTheScreen();

  await pressControls('Close');
  expect(screen.getByText('You logged a warning sign')).toBeOnTheScreen();

  await pressControls('Coach');
  expect(screen.getByText(/On 8 January you logged red blood/)).toBeOnTheScreen();
  expect(screen.queryByText('Hide for 7 days')).toBeNull();
});

test('5. three type-7 entries within 24 hours list A1', async () => {
  await renderApp();

  await pressControls(/^Log type 7/, 'Save', /^Log type 7/, 'Save', /^Log type 7/, 'Save', 'Coach');

  expect(screen.getByText('A run of loose stools')).toBeOnTheScreen();
});

test('6. two entries in range show the Trends empty state', async () => {
  await renderApp({ entries: buildEntries(2) });

  await pressControls('Trends');

  expect(screen.getByText('Log a few more entries to see trends.')).toBeOnTheScreen();
});

test('7. a personal input keeps its value when Day Context is reopened', async () => {
  await renderApp();
  await pressControls('Settings', 'Personal inputs', 'Add personal input');
  await typeText('Name', 'Coffee');
  await pressControls('Save', 'Back', 'Today');

  await pressControls('Day context', 'Increase coffee', 'Increase coffee', 'Save', 'Day context');

  expect(screen.getByLabelText('Coffee, 2')).toHaveTextContent('2');
});

test('8. denied notifications show the notice and the settings button, and disable toggles', async () => {
  await renderApp({
    reminders: [buildReminder()],
    beforeLaunch: ({ notifications }) => (notifications.permission = 'blocked'),
  });

  await pressControls('Settings', 'Reminders');

  expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
  expect(getControl('Open settings')).toBeEnabled();
  expect(getControl('Reminder at 08:00')).toBeDisabled();
});

test('9. a reminder set 2 minutes ahead delivers the neutral text', async () => {
  const { notifications, clock } = await renderApp();
  await pressControls(
    'Settings',
    'Reminders',
    'Add reminder',
    /^Time,/,
    'Hour 14',
    'Minute 20',
    'One minute later',
    'One minute later',
    'Done',
  );
  await typeText('Label (optional)', 'Bowel diary');
  await pressControls('Save');

  await advanceTime(120_000);
  notifications.deliverDue(clock.getNow());

  expect(notifications.delivered).toMatchObject([{ title: 'Time for a check-in' }]);
});

describe('10. after switching to Swedish', () => {
  async function switchToSwedish(records) {
    await renderApp(records);
    await pressControls('Settings');
    await selectOption('Language', 'Svenska');
  }

  test('every tab is in Swedish', async () => {
    await switchToSwedish(SYMPTOMATIC_WEEK);

    for (const tab of ['Idag', 'Trender', 'Coach', 'Guider', 'Inställningar']) {
      await pressControls(tab);
      expect(screen.getByRole('heading', { name: tab })).toBeOnTheScreen();
      expect(findEnglishText(listRenderedText())).toEqual([]);
    }
  });

  test.each(GUIDE_IDS)('the guide %s is in Swedish', async (guideId) => {
    const { title, body } = GUIDES.sv[guideId];
    const [, firstHeading] = body.match(/## (.+)/);
    await switchToSwedish({});

    await pressControls('Guider', title);

    expect(screen.getByRole('heading', { name: firstHeading })).toBeOnTheScreen();
    expect(findEnglishText(listRenderedText())).toEqual([]);
  });

  test('the safety, attention and tip messages are in Swedish', async () => {
    await switchToSwedish(SYMPTOMATIC_WEEK);

    await pressControls('Coach');

    expect(screen.getAllByRole('heading').map((heading) => heading.props.children)).toEqual([
      'Coach',
      'Kontakta vården idag',
      'Lös avföring flera gånger',
      'Inget registrerat på några dagar',
      'Avföringen har varit hård',
      'Gör det lättare på toaletten',
      'Stress kan spela in',
    ]);
  });

  test('the praise message is in Swedish', async () => {
    await switchToSwedish({ entries: buildEntries(5) });

    await pressControls('Coach');

    expect(
      screen.getByText(/5 av 5 registreringar sedan den 2 januari var av typ 3–4/),
    ).toBeOnTheScreen();
  });
});

test('11. Delete all data returns to Onboarding and leaves Trends empty', async () => {
  await renderApp({ entries: buildEntries(3) });
  await pressControls('Trends');
  expect(screen.getByText('Movements per day')).toBeOnTheScreen();

  await pressControls('Settings', 'Delete all data');
  await typeText(/to confirm/, 'DELETE');
  await pressControls('Delete everything');
  expect(screen.getByText('Your log stays with you')).toBeOnTheScreen();

  await pressControls('Next', 'Next', 'I understand', 'Continue', 'Trends');
  expect(screen.getByRole('progressbar', { name: '0 of 3' })).toBeOnTheScreen();
});

test('12. the same logs on two installs give identical coach messages', async () => {
  await renderApp({ ...SYMPTOMATIC_WEEK, url: '/coach' });
  const firstInstallText = listRenderedText();
  screen.unmount();

  const entries = SYMPTOMATIC_WEEK.entries
    .toReversed()
    .map((entry, index) => ({ ...entry, id: `other-${index}` }));
  await renderApp({ ...SYMPTOMATIC_WEEK, entries, url: '/coach' });

  expect(screen.getAllByText('Why:')).toHaveLength(6);
  expect(listRenderedText()).toEqual(firstInstallText);
});
