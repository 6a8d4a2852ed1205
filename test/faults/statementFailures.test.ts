import { parseBackup } from '@/domain/backup/backupFile';
import { parseEntriesCsv } from '@/domain/csv/parseEntriesCsv';
import { createPersonalInputValue } from '@/domain/personalInputs';
import { restoreBackup, shareBackup } from '@/operations/backup';
import { dismissRule, restoreRule } from '@/operations/coachDismissals';
import { importEntries } from '@/operations/csv';
import { saveDayContext, setNoMovement } from '@/operations/dayContexts';
import { deleteAllData } from '@/operations/deleteAllData';
import { deleteEntry, saveEntry } from '@/operations/entries';
import { loadSnapshot } from '@/operations/loadRecords';
import { deletePersonalInput, savePersonalInput } from '@/operations/personalInputs';
import { deleteReminder, saveReminder } from '@/operations/reminders';
import { rescheduleReminders } from '@/operations/rescheduleReminders';
import { completeOnboarding } from '@/operations/settings';
import { createSqliteStore } from '@/services/store/sqliteStore';
import {
  buildDayContext,
  buildEntry,
  buildPersonalInput,
  buildReminder,
  NOW,
  TODAY,
} from '@test/builders';
import { readFixture } from '@test/readFixture';
import { createSqliteTestServices } from '@test/services';
import { openSqlJsConnection } from '@test/sqlJsConnection';

const OPERATIONS = {
  saveEntry: (services) => saveEntry(services, buildEntry({ id: 'new' })),
  deleteEntry: (services) => deleteEntry(services, 'entry'),
  saveDayContext: (services) =>
    saveDayContext(services, { ...buildDayContext({ stress: 5 }), countByInputId: { input: 9 } }),
  setNoMovement: (services) => setNoMovement(services, { date: '2027-01-01', noMovement: true }),
  savePersonalInput: (services) =>
    savePersonalInput(services, buildPersonalInput({ id: 'new', name: 'Tea' })),
  deletePersonalInput: (services) => deletePersonalInput(services, 'input'),
  saveReminder: (services) => saveReminder(services, buildReminder({ id: 'new' })),
  deleteReminder: (services) => deleteReminder(services, 'reminder'),
  dismissRule: (services) => dismissRule(services, 'T1'),
  restoreRule: (services) => restoreRule(services, 'P1'),
  restoreBackup: (services) => restoreBackup(services, parseBackup(readFixture('backup-v1.json'))),
  importEntries: (services) =>
    importEntries(services, parseEntriesCsv(readFixture('csv/poopify.csv'), { now: NOW })),
  rescheduleReminders,
  completeOnboarding,
  shareBackup,
  deleteAllData,
};

async function createSeededServices() {
  const services = await createSqliteTestServices({
    entries: [buildEntry({ id: 'entry' })],
    dayContexts: [buildDayContext()],
    personalInputs: [buildPersonalInput({ id: 'input' })],
    personalInputValues: [createPersonalInputValue(TODAY, 'input', 1)],
    reminders: [buildReminder({ id: 'reminder' })],
    coachDismissals: [{ ruleId: 'P1', dismissedUntil: NOW }],
  });
  let idCount = 0;
  services.notifications.permission = 'granted';
  services.connection.statementCount = 0;
  return { ...services, createId: () => `created-${(idCount += 1)}` };
}

describe.each(Object.entries(OPERATIONS))(
  'when any one statement of %s fails',
  (_name, runOperation) => {
    async function checkEachFailure(checkState) {
      const reference = await createSeededServices();
      await runOperation(reference);
      const { statementCount } = reference.connection;
      const states = [
        await loadSnapshot((await createSeededServices()).store),
        await loadSnapshot(reference.store),
      ];
      expect(states[1]).not.toEqual(states[0]);

      for (let statementNumber = 1; statementNumber <= statementCount; statementNumber += 1) {
        const services = await createSeededServices();
        services.connection.failingStatementNumber = statementNumber;
        await expect(runOperation(services)).rejects.toThrow('Injected failure');
        await checkState(services, states);
      }
    }

    test('the database is wholly as before or wholly as after', () =>
      checkEachFailure(async ({ store }, states) =>
        expect(states).toContainEqual(await loadSnapshot(store)),
      ));

    test('a retry succeeds', () =>
      checkEachFailure(async (services, [, expected]) => {
        const { createId } = await createSeededServices();
        await runOperation({ ...services, createId });
        expect(await loadSnapshot(services.store)).toEqual(expected);
      }));
  },
);

test('a failed migration statement leaves no table, and a retry succeeds', async () => {
  const reference = await openSqlJsConnection();
  await createSqliteStore(async () => reference).count('entries');

  // The last statement is the count itself.
  for (let statementNumber = 1; statementNumber < reference.statementCount; statementNumber += 1) {
    const connection = await openSqlJsConnection();
    connection.failingStatementNumber = statementNumber;
    const store = createSqliteStore(async () => connection);

    await expect(store.count('entries')).rejects.toThrow('Injected failure');
    expect(await connection.getAllAsync('SELECT name FROM sqlite_master', [])).toEqual([]);
    expect(await store.count('entries')).toBe(0);
  }
});
