import { screen } from '@testing-library/react-native';

import { getControl, pressControls, suspendUntil } from '@test/actions';
import { buildDayContext, buildEntries, buildEntryHoursAgo } from '@test/builders';
import { renderApp } from '@test/renderApp';

const url = '/coach';
const HARD_ENTRIES = buildEntries(3, { bristolType: 1 });

test.each([
  [0, 'Nothing logged yet'],
  [1, 'Nothing to flag'],
])('with %i entries the empty state is %s', async (entryCount, expectedTitle) => {
  await renderApp({ url, entries: buildEntries(entryCount) });
  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

test('A2 shows when the last entry is 10 days old', async () => {
  await renderApp({ url, entries: [buildEntryHoursAgo(240)] });
  expect(screen.getByText(/Your last entry was 10 days ago, on 29 December/)).toBeOnTheScreen();
});

test('the rules run again on return to the foreground', async () => {
  await renderApp({ url, entries: [buildEntryHoursAgo(71)] });
  await suspendUntil('2027-01-08T15:20:00+01:00');
  expect(screen.getByText('No entries for a few days')).toBeOnTheScreen();
});

test('T1 follows the water unit', async () => {
  await renderApp({
    url,
    entries: HARD_ENTRIES,
    dayContexts: [buildDayContext({ waterGlasses: 5 })],
    settings: { waterUnit: 'ml' },
  });
  expect(screen.getByText(/You recorded 1,250 ml of water a day/)).toBeOnTheScreen();
});

test.each(['Hydration', 'Fibre'])('T1 opens the %s guide with its disclaimer', async (title) => {
  await renderApp({ url, entries: HARD_ENTRIES });
  await pressControls(title);
  expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
  expect(screen.getByText(/does not replace a doctor/)).toBeOnTheScreen();
});

test('a dismissed message is hidden', async () => {
  await renderApp({ url, entries: HARD_ENTRIES });
  await pressControls('Hide for 7 days');
  expect(screen.queryByText('Stools have been hard')).toBeNull();
  expect(screen.getByText('1 hidden message')).toBeOnTheScreen();
});

test.each([[['Undo']], [['Show', 'Restore']]])(
  '%j brings a dismissed message back',
  async (controlNames) => {
    await renderApp({ url, entries: HARD_ENTRIES });
    await pressControls('Hide for 7 days', ...controlNames);
    expect(getControl('Hide for 7 days')).toBeOnTheScreen();
  },
);

test('Today shows only the first message', async () => {
  await renderApp({ entries: [...HARD_ENTRIES, ...buildEntries(3, { bristolType: 7 })] });
  expect(screen.getByText('A run of loose stools')).toBeOnTheScreen();
  expect(screen.queryByText('Stools have been hard')).toBeNull();
});
