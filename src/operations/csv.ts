import type { DateOrder } from '@/domain/csv/parseDate';
import { parseEntriesCsv, type InvalidCsv, type ParsedCsv } from '@/domain/csv/parseEntriesCsv';
import { planImport, type ImportPlan } from '@/domain/csv/planImport';
import { serializeDaysCsv, serializeEntriesCsv } from '@/domain/csv/serializeCsv';
import { extractLocalDate, findEnclosingRange } from '@/domain/dates';
import { getEntryDate } from '@/domain/entries';
import { entrySchema } from '@/domain/records';
import { createTranslator } from '@/locales/translator';
import type { Services } from '@/services/Services';
import type { StoreAccess } from '@/services/store/Store';

import { loadSnapshot } from './loadRecords';
import { loadSettings } from './settings';
import { writeSnapshot, type ProgressListener } from './writeSnapshot';

export type CsvExportKind = 'entries' | 'days';

export type CsvPreview =
  | (ParsedCsv & { plan: ImportPlan })
  | { status: 'ambiguousDateOrder'; csvText: string }
  | InvalidCsv;

export async function shareCsv(services: Services, kind: CsvExportKind): Promise<void> {
  const { store, files, clock } = services;
  const settings = await loadSettings(services);
  const t = createTranslator(settings.language);
  const text =
    kind === 'entries'
      ? serializeEntriesCsv(await store.list('entries'), settings.language)
      : serializeDaysCsv(await store.runTransaction(loadSnapshot), settings);
  const baseName = t(`fileNames.${kind}`, { date: extractLocalDate(clock.getNow()) });
  await files.shareText({ baseName, extension: 'csv', text });
}

export async function previewCsv(
  { store, clock }: Services,
  csvText: string,
  dateOrder?: DateOrder,
): Promise<CsvPreview> {
  const result = parseEntriesCsv(csvText, { now: clock.getNow(), dateOrder });
  if (result.status === 'invalid') return result;
  if (result.status === 'ambiguousDateOrder') return { ...result, csvText };
  return { ...result, plan: await loadImportPlan(store, result) };
}

async function loadImportPlan(store: StoreAccess, parsedCsv: ParsedCsv): Promise<ImportPlan> {
  const range = findEnclosingRange(parsedCsv.entries.map(getEntryDate));
  return planImport(parsedCsv, range ? await store.list('entries', { range }) : []);
}

/** Plans again inside the transaction, because the store can change after the preview. */
export function importEntries(
  { store, clock, createId }: Services,
  parsedCsv: ParsedCsv,
  onProgress?: ProgressListener,
): Promise<ImportPlan> {
  return store.runTransaction(async (transaction) => {
    const plan = await loadImportPlan(transaction, parsedCsv);
    const now = clock.getNow();
    const entries = plan.newEntries.map((draft) =>
      entrySchema.parse({ ...draft, id: createId(), createdAt: now, updatedAt: now }),
    );
    await writeSnapshot(transaction, { entries }, onProgress);
    return plan;
  });
}
