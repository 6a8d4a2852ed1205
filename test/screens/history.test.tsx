import { screen } from '@testing-library/react-native';

import { getControl, pressControls } from '@test/actions';
import { buildEntryOnDate } from '@test/builders';
import { renderApp } from '@test/renderApp';

test('the week strip opens that day', async () => {
  await renderApp({ entries: [buildEntryOnDate('2027-01-05', { note: 'Tuesday note' })] });
  await pressControls(/^Tuesday 5 January/);
  expect(screen.getByText('Tuesday note')).toBeOnTheScreen();
});

test('Add logs an entry on the chosen date', async () => {
  await renderApp({ url: '/history' });
  await pressControls(/^Sunday 3 January/, 'Add', /^Type 2,/, 'Save');
  expect(getControl('Sunday 3 January, 1 entry, Type 2')).toBeChecked();
});

test('Day context opens for the chosen date', async () => {
  const { store } = await renderApp({ url: '/history?date=2026-11-02' });
  await pressControls('Day context', 'Increase water', 'Save');
  expect(await store.list('dayContexts')).toMatchObject([{ date: '2026-11-02', waterGlasses: 1 }]);
});

test('marks a day that has a red flag', async () => {
  await renderApp({
    url: '/history',
    entries: [buildEntryOnDate('2027-01-05', { symptoms: ['fever'] })],
  });
  expect(getControl('Tuesday 5 January, 1 entry, Type 4, Warning sign')).toBeOnTheScreen();
});

test('the year view opens a month five years back', async () => {
  await renderApp({ url: '/history', entries: [buildEntryOnDate('2022-03-15')] });
  await pressControls(
    'Year',
    ...Array(5).fill('Previous year'),
    'March 2022, 1 entry',
    /^Tuesday 15 March/,
  );
  expect(screen.getByText('Type 4 · Smooth')).toBeOnTheScreen();
});

test('a day marked "No movement" differs from a day that was not logged', async () => {
  await renderApp({ url: '/history?date=2027-01-06' });
  await pressControls('Mark as no movement');
  expect(getControl('Wednesday 6 January, No movement')).toBeOnTheScreen();
  expect(getControl('Thursday 7 January, Not logged')).toBeOnTheScreen();
});

test('marking "No movement" on Today says when to seek care', async () => {
  await renderApp();
  await pressControls('Mark as no movement');
  expect(screen.getByText(/Seek care at once if/)).toBeOnTheScreen();
});
