import { fireEvent, screen } from '@testing-library/react-native';

import { createRange, listDates } from '@/domain/dates';
import { createPersonalInputValue } from '@/domain/personalInputs';
import * as chartLayout from '@/utils/chartLayout';
import { getControl, pressControls } from '@test/actions';
import {
  buildDayContext,
  buildEntries,
  buildEntryOnDate,
  buildPersonalInput,
  TODAY,
} from '@test/builders';
import { renderApp } from '@test/renderApp';

const url = '/trends';
const DATES = listDates(createRange(TODAY, 21));

/** With 30 days, each day is 10 points wide. */
function layOutChart() {
  const plot = screen.getByTestId('daily-chart-plot');
  fireEvent(plot, 'layout', { nativeEvent: { layout: { width: 300 } } });
  return plot;
}

test('the chart has a spoken summary', async () => {
  await renderApp({ url, entries: [...buildEntries(2), ...buildEntries(1, { bristolType: 7 })] });
  await pressControls('7 days');
  expect(
    screen.getByRole('adjustable', { name: /3 entries in 7 days\. Typical: 2, Loose: 1/ }),
  ).toBeOnTheScreen();
});

test('a touched day shows its counts and opens in History', async () => {
  await renderApp({
    url,
    entries: [...buildEntries(2), buildEntryOnDate('2026-12-11', { bristolType: 1 })],
  });
  fireEvent(layOutChart(), 'responderGrant', { nativeEvent: { locationX: 15 } });
  await pressControls('Friday 11 December, Hard: 1, History');
  expect(screen.getByText('Type 1 · Pellets')).toBeOnTheScreen();
});

test('dragging over the chart does not render the bars again', async () => {
  await renderApp({ url, entries: buildEntries(3) });
  const layoutSpy = jest.spyOn(chartLayout, 'layoutStackedBars');
  const plot = layOutChart();

  for (const locationX of [5, 150, 999])
    fireEvent(plot, 'responderMove', { nativeEvent: { locationX } });

  expect(getControl(/^Friday 8 January/)).toBeOnTheScreen();
  expect(layoutSpy).toHaveBeenCalledTimes(1);
});

test.each([
  [2, 0],
  [3, 1],
])(
  '%i entries in the preceding range give %i comparisons of the average',
  async (entryCount, expectedCount) => {
    const precedingEntries = buildEntries(entryCount, {
      occurredAt: '2026-11-10T08:00:00+01:00',
      bristolType: 2,
    });
    await renderApp({ url, entries: [...buildEntries(3), ...precedingEntries] });
    expect(screen.queryAllByText(/2\.0 the 30 days before/)).toHaveLength(expectedCount);
  },
);

test('a factor comparison states both means, both day counts and the difference', async () => {
  await renderApp({
    url,
    settings: { waterUnit: 'ml' },
    entries: buildEntries(3, { bristolType: 1 }),
    dayContexts: DATES.slice(-5).map((date) =>
      buildDayContext({ date, waterGlasses: date === TODAY ? 2 : 6 }),
    ),
  });
  expect(screen.getByText('500 against 1,500 ml 1 day against 4 days')).toBeOnTheScreen();
  expect(screen.getByText('−1,000')).toBeOnTheScreen();
});

test('says that more days are needed when no factor can be tested', async () => {
  await renderApp({ url, entries: buildEntries(3) });
  expect(screen.getByText('More days are needed')).toBeOnTheScreen();
});

test('describes a next-day pattern in plain words', async () => {
  const cupCounts = DATES.map((_, index) => (index % 4 < 2 ? 0 : 3));
  await renderApp({
    url,
    personalInputs: [buildPersonalInput({ id: 'coffee' })],
    dayContexts: DATES.map((date) => buildDayContext({ date })),
    personalInputValues: DATES.map((date, index) =>
      createPersonalInputValue(date, 'coffee', cupCounts[index]),
    ),
    entries: DATES.map((date, index) =>
      buildEntryOnDate(date, { bristolType: cupCounts[index - 1] ? 6 : 3 }),
    ),
  });
  for (const text of [
    'Looser the day after more coffee',
    '3.0',
    'after 0 cups',
    '6.0',
    'after 3 cups',
    /over 20 days/,
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});
