import { serializeBackup, type Backup } from '@/domain/backup/backupFile';
import { planRestore, type RestorePlan } from '@/domain/backup/planRestore';
import { extractLocalDate } from '@/domain/dates';
import { createTranslator } from '@/locales/translator';
import type { Services } from '@/services/Services';

import { loadSnapshot } from './loadRecords';
import { assertFileSize } from './pickTextFile';
import { loadSettings, updateSettings } from './settings';
import { writeSnapshot, type ProgressListener } from './writeSnapshot';

export async function shareBackup(services: Services): Promise<void> {
  const t = createTranslator((await loadSettings(services)).language);
  const createdAt = services.clock.getNow();
  const tables = await services.store.runTransaction(loadSnapshot);
  const text = serializeBackup({ createdAt, tables });
  // A backup that the restore would refuse is not offered as one.
  assertFileSize(new TextEncoder().encode(text).length);
  await services.files.shareText({
    baseName: t('fileNames.backup', { date: extractLocalDate(createdAt) }),
    extension: 'json',
    text,
  });
  await updateSettings(services, { lastBackupAt: createdAt });
}

export async function previewRestore(
  { store, createId }: Services,
  backup: Backup,
): Promise<RestorePlan> {
  return planRestore(await store.runTransaction(loadSnapshot), backup, createId);
}

/** Plans again inside the transaction, because the store can change after the preview. */
export function restoreBackup(
  { store, createId, deviceLocale }: Services,
  backup: Backup,
  onProgress?: ProgressListener,
): Promise<RestorePlan> {
  return store.runTransaction(async (transaction) => {
    const plan = planRestore(await loadSnapshot(transaction), backup, createId);
    const storedSettings = await loadSettings({ store: transaction, deviceLocale });
    const settings = [{ ...storedSettings, ...plan.settingsChanges }];
    await writeSnapshot(transaction, { ...plan.writes, settings }, onProgress);
    return plan;
  });
}
