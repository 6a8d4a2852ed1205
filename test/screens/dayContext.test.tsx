import { fireEvent, screen } from '@testing-library/react-native';

import { createPersonalInputValue } from '@/domain/personalInputs';
import { advanceTime, getControl, pressControls, selectOption, typeText } from '@test/actions';
import { buildDayContext, buildPersonalInput, buildPersonalInputs, TODAY } from '@test/builders';
import { renderApp } from '@test/renderApp';

const url = '/day-context';

test('stores every field of the form', async () => {
  const { store } = await renderApp({ url });
  await pressControls(
    'Increase water',
    'Increase fibre-rich meals',
    'Decrease fibre-rich meals',
    'Yes',
  );
  await selectOption('Sleep', '7.5 h');
  await selectOption('Stress', '4 · High');
  await typeText('Exercise, minutes', '42');
  await typeText('Medications', 'Iron');
  await typeText('Day note', 'Beans');
  await pressControls('Save');
  expect(await store.get('dayContexts', TODAY)).toMatchObject({
    waterGlasses: 1,
    fibreMeals: 0,
    sleepHours: 7.5,
    stress: 4,
    exerciseMin: 42,
    period: 'yes',
    medsNote: 'Iron',
    note: 'Beans',
  });
});

test('stores null for untouched and cleared numbers', async () => {
  const { store } = await renderApp({
    url,
    dayContexts: [buildDayContext({ waterGlasses: 0, stress: 2 })],
  });
  await pressControls('Decrease water');
  await selectOption('Stress', 'Not recorded');
  await pressControls('Save');
  expect(await store.get('dayContexts', TODAY)).toEqual(buildDayContext());
});

test('a held stepper repeats until it is released', async () => {
  await renderApp({ url });
  fireEvent(getControl('Increase water'), 'longPress');
  await advanceTime(110);
  await advanceTime(110);
  fireEvent(getControl('Increase water'), 'pressOut');
  await advanceTime(1000);
  expect(screen.getByLabelText('Water, 3 glasses')).toBeOnTheScreen();
});

test.each(['601', '1.5'])('exercise minutes of %s disable Save with an error', async (text) => {
  await renderApp({ url });
  await typeText('Exercise, minutes', text);
  expect(screen.getByText('Enter a whole number from 0 to 600')).toBeOnTheScreen();
  expect(getControl('Save')).toBeDisabled();
});

test('5 glasses show as 1,250 ml and stay 5 after saving', async () => {
  const { store } = await renderApp({
    settings: { waterUnit: 'ml' },
    dayContexts: [buildDayContext({ waterGlasses: 5 })],
  });
  expect(screen.getByText('1,250 ml')).toBeOnTheScreen();
  await pressControls('Day context');
  expect(screen.getByLabelText('Water, 1,250 ml')).toBeOnTheScreen();
  await pressControls('Save');
  expect(await store.get('dayContexts', TODAY)).toMatchObject({ waterGlasses: 5 });
});

test('a failed write of the values stores no day context and keeps the form', async () => {
  const { store } = await renderApp({ url, personalInputs: [buildPersonalInput()] });
  const { runTransaction } = store;
  const putMany = () => Promise.reject(new Error('Write failed'));
  store.runTransaction = (task) =>
    runTransaction((transaction) => task({ ...transaction, putMany }));

  await pressControls('Increase coffee', 'Save');

  expect([await store.count('dayContexts'), await store.count('personalInputValues')]).toEqual([
    0, 0,
  ]);
  expect(screen.getByText('Could not save, try again')).toBeOnTheScreen();
  expect(screen.getByLabelText('Coffee, 1 cups')).toBeOnTheScreen();
});

test('"Same as last time" fills in the medications', async () => {
  await renderApp({
    url,
    dayContexts: [buildDayContext({ date: '2026-06-01', medsNote: 'Iron' })],
  });
  await pressControls('Same as last time');
  expect(screen.getByLabelText('Medications')).toHaveDisplayValue('Iron');
});

test('adding a personal input keeps the contents of the form', async () => {
  await renderApp({ url });
  await pressControls('Increase water', 'Add personal input');
  await typeText('Name', 'Tea');
  await pressControls('Save');
  expect(screen.getByLabelText('Tea, 0')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Water, 1/)).toBeOnTheScreen();
});

describe('Personal Inputs', () => {
  const RECORDS = {
    personalInputs: [buildPersonalInput({ id: 'coffee' })],
    dayContexts: [buildDayContext()],
    personalInputValues: [createPersonalInputValue(TODAY, 'coffee', 2)],
  };

  test('adds a suggestion with one tap', async () => {
    await renderApp({ url: '/personal-inputs' });
    await pressControls('Add Coffee');
    expect(getControl('Coffee, cups')).toBeOnTheScreen();
  });

  test.each([
    ['  ', 'Enter a name'],
    ['coffee', /already have an input with this name/],
  ])('the name %j shows an error', async (name, expectedError) => {
    await renderApp({ ...RECORDS, url: '/personal-input' });
    await typeText('Name', name);
    await pressControls('Save');
    expect(screen.getByRole('alert', { name: expectedError })).toBeOnTheScreen();
  });

  test('archiving hides the counter', async () => {
    await renderApp({ ...RECORDS, url: '/personal-input?id=coffee' });
    await pressControls('Archive', 'Day context');
    expect(screen.queryByLabelText('Increase coffee')).toBeNull();
  });

  test('restoring shows the counter with its value', async () => {
    await renderApp({ ...RECORDS, url: '/personal-inputs' });
    await pressControls(/^Coffee/, 'Archive', /^Coffee/, 'Restore', 'Back', 'Day context');
    expect(screen.getByLabelText('Coffee, 2 cups')).toBeOnTheScreen();
  });

  test('the deletion sheet states the number of values', async () => {
    await renderApp({ ...RECORDS, url: '/personal-input?id=coffee' });
    await pressControls('Delete input');
    expect(screen.getByText(/^Its 1 recorded value is deleted too/)).toBeOnTheScreen();
  });

  test('disables adding at 20 active inputs', async () => {
    await renderApp({ personalInputs: buildPersonalInputs(20), url: '/personal-inputs' });
    expect(getControl('Add personal input')).toBeDisabled();
  });
});
