import {
  buildDayContext,
  buildEntries,
  buildEntry,
  buildEntryOnDate,
  buildPersonalInput,
  buildPersonalInputs,
  buildReminder,
  buildReminders,
  buildSettings,
  buildSnapshot,
  NOW,
  TODAY,
} from '@test/builders';

import { createPersonalInputValue } from '../personalInputs';
import { planRestore } from './planRestore';

// As text these sort in the opposite order to their instants.
const EARLIER = '2027-01-08T20:00:00+11:00';
const LATER = '2027-01-08T10:00:00-08:00';

function createPlan(stored, incoming) {
  return planRestore(
    buildSnapshot(stored),
    { createdAt: NOW, tables: buildSnapshot(incoming) },
    () => 'new-id',
  );
}

describe('entries', () => {
  test.each([
    [EARLIER, 0],
    [NOW, 0],
    [LATER, 1],
  ])('a copy updated at %s gives %i writes', (updatedAt, expectedCount) => {
    const entry = buildEntry();
    expect(
      createPlan({ entries: [entry] }, { entries: [{ ...entry, updatedAt }] }).writes.entries,
    ).toHaveLength(expectedCount);
  });

  test('leaves out an addition beyond 20 a day', () => {
    const [first, second] = buildEntries(2);
    expect(createPlan({ entries: buildEntries(19) }, { entries: [first, second] }).entries).toEqual(
      { added: [first], updated: [], overLimit: [second] },
    );
  });

  test('leaves out an update that moves an entry to a full day', () => {
    const entry = buildEntryOnDate('2027-01-01');
    const moved = { ...entry, occurredAt: NOW, updatedAt: LATER };
    expect(
      createPlan({ entries: [entry, ...buildEntries(20)] }, { entries: [moved] }).entries.overLimit,
    ).toEqual([moved]);
  });
});

describe('personal inputs', () => {
  const buildDay = (input, count, updatedAt = NOW) => ({
    personalInputs: [input],
    dayContexts: [buildDayContext({ updatedAt })],
    personalInputValues: [createPersonalInputValue(TODAY, input.id, count)],
  });

  test('match by name, ignoring case', () => {
    const { writes } = createPlan(
      { personalInputs: [buildPersonalInput({ id: 'stored' })] },
      buildDay(buildPersonalInput({ name: 'COFFEE' }), 2),
    );
    expect(writes).toMatchObject({
      personalInputs: [],
      personalInputValues: [{ personalInputId: 'stored', count: 2 }],
    });
  });

  test('match by id after a rename', () => {
    const input = buildPersonalInput();
    expect(
      createPlan({ personalInputs: [{ ...input, name: 'Espresso' }] }, { personalInputs: [input] })
        .writes.personalInputs,
    ).toEqual([]);
  });

  test('get a new id when another input matches theirs by name', () => {
    const stored = [buildPersonalInput({ id: 'a', name: 'Tea' })];
    const incoming = [
      buildPersonalInput({ id: 'a', name: 'Coffee' }),
      buildPersonalInput({ id: 'b', name: 'Tea' }),
    ];
    expect(
      createPlan({ personalInputs: stored }, { personalInputs: incoming }).writes.personalInputs,
    ).toMatchObject([{ id: 'new-id', name: 'Coffee' }]);
  });

  test('beyond 20 active are archived with their values', () => {
    const { writes } = createPlan(
      { personalInputs: buildPersonalInputs(20) },
      buildDay(buildPersonalInput(), 2),
    );
    expect(writes).toMatchObject({
      personalInputs: [{ name: 'Coffee', archived: true }],
      personalInputValues: [{ count: 2 }],
    });
  });

  test.each([
    [EARLIER, []],
    [LATER, [{ count: 3 }]],
  ])('a value from a day context updated at %s writes %j', (updatedAt, expectedValues) => {
    const input = buildPersonalInput();
    expect(
      createPlan(buildDay(input, 1), buildDay(input, 3, updatedAt)).writes.personalInputValues,
    ).toMatchObject(expectedValues);
  });
});

describe('reminders', () => {
  test('skips one with the schedule of a stored reminder', () => {
    expect(
      createPlan({ reminders: [buildReminder()] }, { reminders: [buildReminder()] }).writes
        .reminders,
    ).toEqual([]);
  });

  test('leaves out a sixth', () => {
    const reminders = [buildReminder({ hour: 20 }), buildReminder({ hour: 21 })];
    expect(createPlan({ reminders: buildReminders(4) }, { reminders }).reminders).toMatchObject({
      added: [{ hour: 20 }],
      overLimit: [{ hour: 21 }],
    });
  });
});

test('takes the display settings and not the app lock', () => {
  const settings = [
    buildSettings({ language: 'sv', waterUnit: 'ml', theme: 'dark', appLockEnabled: true }),
  ];
  expect(createPlan({}, { settings }).settingsChanges).toEqual({
    language: 'sv',
    waterUnit: 'ml',
    theme: 'dark',
    lastBackupAt: NOW,
  });
});
