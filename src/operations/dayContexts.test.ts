import { createPersonalInputValue } from '@/domain/personalInputs';
import { buildDayContext, buildPersonalInput, getTimestampHoursAgo, TODAY } from '@test/builders';
import { createTestServices } from '@test/services';

import { loadDayContextForm, saveDayContext, setNoMovement } from './dayContexts';

const FORM_VALUES = { ...buildDayContext(), countByInputId: {} };

describe('loadDayContextForm', () => {
  test.each([
    ['yes', 'no'],
    ['no', 'no'],
    ['na', 'na'],
  ])('after period %s the form starts at %s', async (period, expected) => {
    const { store } = await createTestServices({
      dayContexts: [buildDayContext({ date: '2027-01-01', period })],
    });
    expect((await loadDayContextForm(store, TODAY)).initialValues.period).toBe(expected);
  });

  test('a "No movement" mark does not reset the initial period', async () => {
    const services = await createTestServices({
      dayContexts: [
        buildDayContext({
          date: '2027-01-01',
          period: 'yes',
          updatedAt: getTimestampHoursAgo(100),
        }),
      ],
    });
    await setNoMovement(services, { date: TODAY, noMovement: true });
    expect((await loadDayContextForm(services.store, TODAY)).initialValues.period).toBe('no');
  });

  test('returns the latest non-empty medications before the date', async () => {
    const dayContexts = ['Old', 'Iron', '', 'Same day', 'Later'].map((medsNote, index) =>
      buildDayContext({ date: `2027-01-0${index + 1}`, medsNote }),
    );
    const { store } = await createTestServices({ dayContexts });
    expect((await loadDayContextForm(store, '2027-01-04')).previousMedsNote).toBe('Iron');
  });
});

describe('saveDayContext', () => {
  test('stores 0 for an untouched active input', async () => {
    const services = await createTestServices({ personalInputs: [buildPersonalInput()] });
    await saveDayContext(services, FORM_VALUES);
    expect(await services.store.list('personalInputValues')).toMatchObject([{ count: 0 }]);
  });

  test('keeps the value of an archived input', async () => {
    const services = await createTestServices({
      dayContexts: [buildDayContext()],
      personalInputs: [buildPersonalInput({ id: 'coffee', archived: true })],
      personalInputValues: [createPersonalInputValue(TODAY, 'coffee', 3)],
    });
    await saveDayContext(services, FORM_VALUES);
    expect(await services.store.list('personalInputValues')).toMatchObject([{ count: 3 }]);
  });

  test('keeps noMovement', async () => {
    const services = await createTestServices({
      dayContexts: [buildDayContext({ noMovement: true })],
    });
    await saveDayContext(services, FORM_VALUES);
    expect(await services.store.get('dayContexts', TODAY)).toMatchObject({ noMovement: true });
  });
});

test.each([
  [null, []],
  [3, [{ stress: 3, noMovement: false }]],
])('clearing noMovement on a day with stress %s leaves %j', async (stress, expected) => {
  const services = await createTestServices({
    dayContexts: [buildDayContext({ stress, noMovement: true })],
  });
  await setNoMovement(services, { date: TODAY, noMovement: false });
  expect(await services.store.list('dayContexts')).toMatchObject(expected);
});
