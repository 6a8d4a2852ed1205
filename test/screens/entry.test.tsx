import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { flushUpdates, getControl, pressControls, pressAndroidBack, typeText } from '@test/actions';
import { buildEntries, buildEntry, buildEntryHoursAgo } from '@test/builders';
import { renderApp } from '@test/renderApp';

test('stores every field of the form', async () => {
  const { store } = await renderApp();
  await pressControls(/^Log type 6/, 'Strong', 'Yes', 'Gas', 'Mucus', /^Date and time/, '1 h ago');
  await typeText('Note', 'After lunch');
  await pressControls('Save');
  expect(await store.list('entries')).toMatchObject([
    {
      occurredAt: '2027-01-08T13:20:00+01:00',
      bristolType: 6,
      urgency: 'strong',
      straining: true,
      symptoms: ['gas', 'mucus'],
      note: 'After lunch',
    },
  ]);
});

test('disables Save until a type is chosen', async () => {
  await renderApp({ url: '/entry' });
  expect(getControl('Save')).toBeDisabled();
});

test('counts the characters of the note', async () => {
  await renderApp({ url: '/entry' });
  await typeText('Note', 'ab🍞');
  expect(screen.getByText('4/280')).toBeOnTheScreen();
});

test('a double tap saves once', async () => {
  const { store } = await renderApp({ url: '/entry?bristolType=4' });
  fireEvent.press(getControl('Save'));
  fireEvent.press(getControl('Save'));
  await flushUpdates();
  expect(await store.count('entries')).toBe(1);
});

describe('a failed write', () => {
  async function failSave() {
    const services = await renderApp({ url: '/entry?bristolType=4' });
    await typeText('Note', 'Unsaved');
    services.store.failNextWrite();
    await pressControls('Save');
    return services;
  }

  test('is shown in the form and announced', async () => {
    await failSave();
    expect(screen.getByRole('alert', { name: 'Could not save, try again' })).toBeOnTheScreen();
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Could not save, try again',
    );
  });

  test('keeps the contents for a retry', async () => {
    const { store } = await failSave();
    await pressControls('Save');
    expect(await store.list('entries')).toMatchObject([{ note: 'Unsaved' }]);
  });
});

test('blocks a 21st entry with a message that links to Safety', async () => {
  const { getPathname } = await renderApp({
    entries: buildEntries(20),
    url: '/entry?bristolType=4',
  });
  await pressControls('Save');
  expect(screen.getByText(/already has 20 entries/)).toBeOnTheScreen();
  await pressControls('Read safety guidance');
  expect(getPathname()).toBe('/safety');
});

test('editing the time re-sorts the list', async () => {
  await renderApp({ entries: [buildEntry({ bristolType: 1 }), buildEntryHoursAgo(1)] });
  await pressControls(/^14:20/, /^Date and time/, '3 h ago', 'Save');
  expect(screen.getAllByText(/^Type \d/).map(({ children }) => children[0])).toEqual([
    'Type 4 · Smooth',
    'Type 1 · Pellets',
  ]);
});

test('the month grid moves an entry to another date', async () => {
  const { store } = await renderApp({ entries: [buildEntry()] });
  await pressControls(
    /^14:20/,
    /^Date and time/,
    /^Date,/,
    'Previous month',
    'Thursday 24 December',
    'Save',
  );
  expect(await store.list('entries')).toMatchObject([{ occurredAt: '2026-12-24T14:20:00+01:00' }]);
});

test('the time picker follows a 12-hour device', async () => {
  await renderApp({
    beforeLaunch: ({ deviceLocale }) =>
      deviceLocale.getPreferences.mockReturnValue({
        language: 'en',
        uses24HourClock: false,
        firstWeekday: 7,
      }),
  });
  await pressControls(
    /^Log type 4/,
    /^Date and time/,
    'Time, 2:20 PM',
    'AM',
    'Hour 12',
    'Done',
    'Save',
  );
  expect(screen.getByText('12:20 AM')).toBeOnTheScreen();
});

test.each([
  ['Cancel', 1],
  ['Delete', 0],
])('%s in the deletion sheet leaves %i entries', async (choice, expectedCount) => {
  const { store } = await renderApp({ entries: [buildEntry()] });
  await pressControls(/^14:20/, 'Delete entry', choice);
  expect(await store.count('entries')).toBe(expectedCount);
});

test.each([
  [['Close'], '/'],
  [['Gas', 'Close', 'Keep editing'], '/entry'],
  [['Gas', 'Close', 'Discard'], '/'],
])('pressing %j ends on %s', async (controlNames, expectedPathname) => {
  const { getPathname } = await renderApp();
  await pressControls(/^Log type 4/, ...controlNames);
  expect(getPathname()).toBe(expectedPathname);
});

if (Platform.OS === 'android') {
  test('the back button asks before discarding changes', async () => {
    await renderApp();
    await pressControls(/^Log type 4/, 'Gas');
    await pressAndroidBack();
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('the back button closes a sheet and leaves the form open', async () => {
    await renderApp({ entries: [buildEntry()] });
    await pressControls(/^14:20/, 'Delete entry');
    await pressAndroidBack();
    expect(getControl('Delete entry')).toBeOnTheScreen();
  });
}

test('the Safety sheet names what was logged and how soon to act', async () => {
  await renderApp();
  await pressControls(/^Log type 4/, 'Black, tarry stool', 'Cramping', 'Save');
  expect(screen.getByText('Call local emergency services')).toBeOnTheScreen();
  expect(screen.getByText(/you logged black, tarry stool and cramping/)).toBeOnTheScreen();
});

test('the banner opens Safety for a red flag that is 167 hours old', async () => {
  const { getPathname } = await renderApp({
    entries: [buildEntry(), buildEntryHoursAgo(167, { symptoms: ['fever'] })],
  });
  await pressControls('You logged a warning sign');
  expect(getPathname()).toBe('/safety');
});
