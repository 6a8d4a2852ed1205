import * as fc from 'fast-check';

import { parseBackup } from '@/domain/backup/backupFile';
import { ValidationError } from '@/domain/errors';
import { restoreBackup } from '@/operations/backup';
import { importEntries, previewCsv } from '@/operations/csv';
import { PROPERTY_OPTIONS } from '@test/arbitraries';
import { readFixture } from '@test/readFixture';
import { createSqliteTestServices } from '@test/services';

const FUZZ_OPTIONS = { ...PROPERTY_OPTIONS, numRuns: 500 };

/** Replaces up to three short slices of `text`. */
function createMutationArbitrary(text) {
  const insertion = fc.constantFrom(
    '',
    '"',
    ',',
    ';',
    '\n',
    '\0',
    '9',
    '0',
    '-',
    '{',
    ']',
    'null',
    '\uD83C',
    '\\u0000',
  );
  const edit = fc.tuple(fc.noBias(fc.nat(text.length)), fc.nat(3), insertion);
  return fc
    .array(edit, { minLength: 1, maxLength: 3 })
    .map((edits) =>
      edits.reduce(
        (result, [index, length, inserted]) =>
          result.slice(0, index) + inserted + result.slice(index + length),
        text,
      ),
    );
}

test('a mutated backup is rejected with a reason or restored whole', async () => {
  await fc.assert(
    fc.asyncProperty(createMutationArbitrary(readFixture('backup-v1.json')), async (text) => {
      const services = await createSqliteTestServices();
      const restoreText = async () => restoreBackup(services, parseBackup(text));

      const [{ reason }] = await Promise.allSettled([restoreText()]);

      expect(await services.store.count('entries')).toBe(reason instanceof ValidationError ? 0 : 2);
    }),
    FUZZ_OPTIONS,
  );
});

test('a mutated CSV file stores exactly the entries of its preview', async () => {
  const textArbitrary = fc
    .constantFrom('poop-tracker', 'bristol-stool-chart', 'spreadsheet-sv', 'bowelmove')
    .chain((name) => createMutationArbitrary(readFixture(`csv/${name}.csv`)));
  await fc.assert(
    fc.asyncProperty(textArbitrary, async (text) => {
      const services = await createSqliteTestServices();
      const preview = await previewCsv(services, text);
      fc.pre(preview.status === 'parsed');

      await importEntries(services, preview);

      expect(await services.store.count('entries')).toBe(preview.plan.newEntries.length);
    }),
    FUZZ_OPTIONS,
  );
});
