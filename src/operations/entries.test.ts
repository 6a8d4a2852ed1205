import { buildEntries, buildEntry, buildEntryOnDate, NOW } from '@test/builders';
import { createTestServices } from '@test/services';

import { saveEntry } from './entries';

test('rejects a time in the future', async () => {
  await expect(
    saveEntry(await createTestServices(), buildEntryOnDate('2027-01-09')),
  ).rejects.toMatchObject({ code: 'futureTime' });
});

test('stores only the first of two concurrent saves on a day with 19 entries', async () => {
  const services = await createTestServices({ entries: buildEntries(19) });
  const results = await Promise.allSettled([
    saveEntry(services, buildEntry()),
    saveEntry(services, buildEntry()),
  ]);
  expect(results).toMatchObject([{ status: 'fulfilled' }, { reason: { code: 'dailyEntryLimit' } }]);
});

test('updates one of 20 entries', async () => {
  const entries = buildEntries(20);
  const services = await createTestServices({ entries });
  await saveEntry(services, { ...entries[0], bristolType: 1 });
  expect(await services.store.get('entries', entries[0].id)).toMatchObject({ bristolType: 1 });
});

test('rejects moving an entry to a full day', async () => {
  const entry = buildEntryOnDate('2027-01-01');
  const services = await createTestServices({ entries: [entry, ...buildEntries(20)] });
  await expect(saveEntry(services, { ...entry, occurredAt: NOW })).rejects.toMatchObject({
    code: 'dailyEntryLimit',
  });
});

test('keeps createdAt and sets updatedAt on an update', async () => {
  const createdAt = '2027-01-01T08:00:00+01:00';
  const entry = buildEntry({ createdAt, updatedAt: createdAt });
  expect(await saveEntry(await createTestServices({ entries: [entry] }), entry)).toMatchObject({
    createdAt,
    updatedAt: NOW,
  });
});
