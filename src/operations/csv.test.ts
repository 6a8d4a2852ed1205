import * as fc from 'fast-check';

import { addDays } from '@/domain/dates';
import { LANGUAGES } from '@/domain/records';
import { diaryArbitrary, PROPERTY_OPTIONS } from '@test/arbitraries';
import { buildEntries, buildEntry, buildSettings } from '@test/builders';
import { createSqliteTestServices, createTestServices, getSharedText } from '@test/services';

import { importEntries, previewCsv, shareCsv } from './csv';

const TWO_IDENTICAL_ROWS = 'Date,Type\n2027-01-08 08:00,4\n2027-01-08 08:00,4';

async function importText(services, csvText, onProgress) {
  return importEntries(services, await previewCsv(services, csvText), onProgress);
}

async function listDrafts({ store }) {
  return (await store.list('entries')).map(({ id, createdAt, updatedAt, ...draft }) => draft);
}

test('entries survive export and import', async () => {
  await fc.assert(
    fc.asyncProperty(
      diaryArbitrary,
      fc.constantFrom(...LANGUAGES),
      async ({ entries }, language) => {
        const source = await createTestServices({
          entries,
          settings: [buildSettings({ language })],
        });
        const target = await createTestServices();
        fc.pre(entries.length > 0);
        await shareCsv(source, 'entries');
        await importText(target, getSharedText(source));
        expect(await listDrafts(target)).toEqual(await listDrafts(source));
      },
    ),
    { ...PROPERTY_OPTIONS, numRuns: 300 },
  );
});

test('two movements in one minute both survive', async () => {
  const services = await createTestServices();
  await importText(services, TWO_IDENTICAL_ROWS);
  expect(await services.store.count('entries')).toBe(2);
});

test('importing a file twice adds nothing', async () => {
  const services = await createTestServices();
  await importText(services, TWO_IDENTICAL_ROWS);
  expect(await importText(services, TWO_IDENTICAL_ROWS)).toMatchObject({
    newEntries: [],
    duplicateCount: 2,
  });
});

test('one stored entry matches one row, by local minute and type', async () => {
  const services = await createTestServices({
    entries: [buildEntry({ occurredAt: '2027-01-08T08:00:42+11:00' })],
  });
  expect(await importText(services, TWO_IDENTICAL_ROWS)).toMatchObject({
    newEntries: [{ lineNumber: 3 }],
    duplicateCount: 1,
  });
});

test('rejects the rows beyond 20 a day', async () => {
  const services = await createTestServices({ entries: buildEntries(19) });
  expect((await importText(services, TWO_IDENTICAL_ROWS)).rejectedRows).toEqual([
    { lineNumber: 3, errorCode: 'dailyEntryLimit' },
  ]);
});

test('writes 10,000 entries in batches and reports progress after each', async () => {
  const rows = Array.from(
    { length: 10_000 },
    (_, index) => `${addDays('1999-01-01', index)} 08:00,4`,
  );
  const services = await createSqliteTestServices();
  const onProgress = jest.fn();

  await importText(services, ['Date,Type', ...rows].join('\n'), onProgress);

  expect(services.connection.statementCount).toBeLessThan(100);
  expect(onProgress).toHaveBeenCalledTimes(40);
  expect(onProgress).toHaveBeenLastCalledWith(1);
});
