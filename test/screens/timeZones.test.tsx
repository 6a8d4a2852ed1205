import { screen } from '@testing-library/react-native';

import { advanceTime, getControl, pressControls, suspendUntil } from '@test/actions';
import { buildEntry } from '@test/builders';
import { renderApp } from '@test/renderApp';
import { setTimeZone } from '@test/timeZone';

test.each([
  ['Europe/Stockholm', '2027-01-09T00:30:00+01:00', 'Saturday 9 January'],
  ['America/Los_Angeles', '2027-01-08T23:30:00-08:00', 'Friday 8 January'],
])('in %s an entry at %s lands on %s', async (timeZone, now, expectedDate) => {
  setTimeZone(timeZone);
  await renderApp({ now });
  await pressControls(/^Log type 4/, 'Save');
  expect(getControl(`${expectedDate}, 1 entry, Type 4`)).toBeOnTheScreen();
});

describe('an entry at 07:00 in Sydney, after the phone moves to Stockholm', () => {
  const OCCURRED_AT = '2027-01-08T07:00:00+11:00';

  async function logAndChangeZone() {
    setTimeZone('Australia/Sydney');
    const services = await renderApp({ now: OCCURRED_AT });
    await pressControls(/^Log type 4/, 'Save');
    setTimeZone('Europe/Stockholm');
    await suspendUntil('2027-01-08T22:00:00+01:00');
    return services;
  }

  test('keeps its date and time', async () => {
    await logAndChangeZone();
    expect(getControl('Friday 8 January, 1 entry, Type 4')).toBeOnTheScreen();
    expect(screen.getByText('07:00')).toBeOnTheScreen();
  });

  test('keeps occurredAt when it is saved unchanged', async () => {
    const { store } = await logAndChangeZone();
    await pressControls(/^07:00/, 'Save');
    expect(await store.list('entries')).toMatchObject([
      { occurredAt: OCCURRED_AT, updatedAt: '2027-01-08T22:00:00+01:00' },
    ]);
  });
});

test('History reaches an entry whose local date is tomorrow', async () => {
  await renderApp({
    entries: [buildEntry({ occurredAt: '2027-01-09T00:10:00+11:00' })],
    url: '/history',
  });
  await pressControls(/^Saturday 9 January/);
  expect(screen.getByText('00:10')).toBeOnTheScreen();
});

test('Today left open from 23:59 to 00:01 shows the new day', async () => {
  await renderApp({ now: '2027-01-08T23:59:00+01:00', entries: [buildEntry()] });
  await advanceTime(120_000);
  expect(screen.getByText('Saturday 9 January')).toBeOnTheScreen();
  expect(screen.getByText('No entries yet today')).toBeOnTheScreen();
});

test('Today resumed the next morning shows the new day', async () => {
  await renderApp();
  await suspendUntil('2027-01-09T07:00:00+01:00');
  expect(screen.getByText('Saturday 9 January')).toBeOnTheScreen();
});

test('at 00:10 an entry can be logged for yesterday 23:50', async () => {
  const { store } = await renderApp({ now: '2027-01-09T00:10:00+01:00' });
  await pressControls(
    /^Log type 4/,
    /^Date and time/,
    'Previous day',
    /^Time,/,
    'Hour 23',
    'Minute 50',
    'Done',
    'Save',
  );
  expect(await store.list('entries')).toMatchObject([{ occurredAt: '2027-01-08T23:50:00+01:00' }]);
});

test('Day Context left open over midnight keeps its date', async () => {
  const { store } = await renderApp({ now: '2027-01-08T23:59:00+01:00', url: '/day-context' });
  await advanceTime(120_000);
  await pressControls('Save');
  expect(await store.list('dayContexts')).toMatchObject([{ date: '2027-01-08' }]);
});
