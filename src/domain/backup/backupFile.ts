import * as z from 'zod';

import type { Timestamp } from '../dates';
import { ValidationError } from '../errors';
import { normalizeInputName } from '../personalInputs';
import {
  coachDismissalSchema,
  dayContextSchema,
  entrySchema,
  personalInputSchema,
  personalInputValueSchema,
  reminderSchema,
  settingsSchema,
  timestampSchema,
  type StoreSnapshot,
} from '../records';

export type Backup = { createdAt: Timestamp; tables: StoreSnapshot };

const BACKUP_FORMAT = 'lagom-backup';
const BACKUP_VERSION = 1;

const headerSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.int().min(1) });

const backupSchema = z.object({
  createdAt: timestampSchema,
  tables: z
    .object({
      entries: z.array(entrySchema),
      dayContexts: z.array(dayContextSchema),
      personalInputs: z.array(personalInputSchema),
      personalInputValues: z.array(personalInputValueSchema),
      reminders: z.array(reminderSchema),
      coachDismissals: z.array(coachDismissalSchema),
      settings: z.array(settingsSchema).max(1),
    })
    .refine(hasUniqueKeys, 'A table contains a duplicate key')
    .refine(hasValidReferences, 'personalInputValues references a missing record'),
});

export function serializeBackup({ createdAt, tables }: Backup): string {
  return JSON.stringify({ format: BACKUP_FORMAT, version: BACKUP_VERSION, createdAt, tables });
}

/** Validates every record, and throws a ValidationError whose code names the first fault. */
export function parseBackup(text: string): Backup {
  if (text.trim() === '') throw new ValidationError('emptyFile', 'Backup text is empty');
  const json = parseJson(text);

  const header = headerSchema.safeParse(json);
  if (!header.success) {
    throw new ValidationError('foreignBackup', `Expected format "${BACKUP_FORMAT}" and a version`);
  }
  if (header.data.version > BACKUP_VERSION) {
    throw new ValidationError(
      'newerBackup',
      `Backup version ${header.data.version} exceeds supported version ${BACKUP_VERSION}`,
    );
  }

  const backup = backupSchema.safeParse(json);
  if (!backup.success) {
    throw new ValidationError('damagedBackup', 'Backup violates its schema', {
      cause: backup.error,
    });
  }
  return backup.data;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (cause) {
    const code = text.includes(BACKUP_FORMAT) ? 'damagedBackup' : 'foreignBackup';
    throw new ValidationError(code, 'Backup text is not valid JSON', { cause });
  }
}

function hasUniqueKeys(tables: StoreSnapshot): boolean {
  return [
    tables.entries.map(({ id }) => id),
    tables.dayContexts.map(({ date }) => date),
    tables.personalInputs.map(({ id }) => id),
    tables.personalInputs.map(({ name }) => normalizeInputName(name)),
    tables.personalInputValues.map((value) => value.dayContextDate + value.personalInputId),
    tables.reminders.map(({ id }) => id),
    tables.coachDismissals.map(({ ruleId }) => ruleId),
  ].every((keys) => new Set(keys).size === keys.length);
}

function hasValidReferences(tables: StoreSnapshot): boolean {
  const dates = new Set(tables.dayContexts.map(({ date }) => date));
  const inputIds = new Set(tables.personalInputs.map(({ id }) => id));
  return tables.personalInputValues.every(
    (value) => dates.has(value.dayContextDate) && inputIds.has(value.personalInputId),
  );
}
