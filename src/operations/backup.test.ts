import * as fc from 'fast-check';

import { parseBackup } from '@/domain/backup/backupFile';
import { diaryArbitrary, PROPERTY_OPTIONS } from '@test/arbitraries';
import { TODAY } from '@test/builders';
import { buildPickedFile, createSqliteTestServices, getSharedText } from '@test/services';

import { restoreBackup, shareBackup } from './backup';
import { deleteAllData } from './deleteAllData';
import { loadSnapshot } from './loadRecords';
import { pickTextFile } from './pickTextFile';
import { simulateDiary } from '../../dev/demo/simulateDiary';

async function runRoundTrip(services) {
  await shareBackup(services);
  await deleteAllData(services);
  services.files.pickFile.mockResolvedValue(buildPickedFile(getSharedText(services)));
  const { text } = await pickTextFile(services);
  return restoreBackup(services, parseBackup(text));
}

test('backup, delete all and restore reproduce the diary', async () => {
  await fc.assert(
    fc.asyncProperty(diaryArbitrary, async (diary) => {
      const services = await createSqliteTestServices(diary);
      const expected = await loadSnapshot(services.store);
      await runRoundTrip(services);
      expect(await loadSnapshot(services.store)).toEqual({
        ...expected,
        settings: expect.anything(),
      });
    }),
    PROPERTY_OPTIONS,
  );
});

test('restores ten years of 20 entries a day with 280 three-byte characters in each note', async () => {
  const diary = simulateDiary({
    seed: 1,
    endDate: TODAY,
    dayCount: 3653,
    entriesPerDay: 100,
    inputCount: 20,
    missingContextShare: 0,
    entryNote: '€'.repeat(280),
  });
  const services = await createSqliteTestServices(diary);

  await runRoundTrip(services);

  expect(await services.store.count('entries')).toBe(73_060);
  expect(await services.store.count('personalInputValues')).toBe(73_060);
});
