import { getEpochMs, MS_PER_DAY, type Timestamp } from '../dates';
import type { Settings } from '../records';

/** `occurredAt` of the earliest and the latest stored entry. */
export type EntrySpan = { firstOccurredAt: Timestamp; lastOccurredAt: Timestamp };

const PROMPT_INTERVAL_MS = 30 * MS_PER_DAY;

/**
 * True when an entry is newer than the last backup, and 30 days have passed since the first entry,
 * the last backup and the last dismissal.
 */
export function isBackupDue(
  { firstOccurredAt, lastOccurredAt }: EntrySpan,
  { lastBackupAt, backupPromptDismissedAt }: Settings,
  now: Timestamp,
): boolean {
  if (lastBackupAt && getEpochMs(lastOccurredAt) <= getEpochMs(lastBackupAt)) return false;
  return [firstOccurredAt, lastBackupAt, backupPromptDismissedAt].every(
    (timestamp) =>
      timestamp === null || getEpochMs(now) - getEpochMs(timestamp) >= PROMPT_INTERVAL_MS,
  );
}
