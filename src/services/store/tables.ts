import { getEpochMs } from '@/domain/dates';
import { getEntryDate } from '@/domain/entries';
import * as records from '@/domain/records';

import type { SqlRow, SqlValue } from './SqlConnection';
import { SETTINGS_KEY, type Collection, type RecordOf } from './Store';

/** A table has the name of its collection, and one column for each record field. */
type Table<C extends Collection> = {
  keyColumn: string;
  dateColumn?: string;
  /** Defaults to `keyColumn`. */
  orderColumns?: string[];
  fields: string[];
  booleanFields?: string[];
  jsonFields?: string[];
  /** Columns that are written with a record and are not part of it. */
  derivedColumns?: Record<string, (record: RecordOf<C>) => SqlValue>;
};

export const TABLES: { [C in Collection]: Table<C> } = {
  entries: {
    keyColumn: 'id',
    dateColumn: 'localDate',
    orderColumns: ['epochMs', 'id'],
    fields: Object.keys(records.entrySchema.shape),
    booleanFields: ['straining'],
    jsonFields: ['symptoms'],
    // Timestamps with different offsets do not sort as text.
    derivedColumns: { localDate: getEntryDate, epochMs: (entry) => getEpochMs(entry.occurredAt) },
  },
  dayContexts: {
    keyColumn: 'date',
    dateColumn: 'date',
    fields: Object.keys(records.dayContextSchema.shape),
    booleanFields: ['noMovement'],
  },
  personalInputs: {
    keyColumn: 'id',
    fields: Object.keys(records.personalInputSchema.shape),
    booleanFields: ['archived'],
  },
  personalInputValues: {
    keyColumn: 'id',
    dateColumn: 'dayContextDate',
    fields: Object.keys(records.personalInputValueSchema.shape),
  },
  reminders: {
    keyColumn: 'id',
    fields: Object.keys(records.reminderSchema.shape),
    booleanFields: ['enabled'],
    jsonFields: ['weekdays', 'osNotificationIds'],
  },
  coachDismissals: {
    keyColumn: 'ruleId',
    fields: Object.keys(records.coachDismissalSchema.shape),
  },
  settings: {
    keyColumn: 'id',
    fields: Object.keys(records.settingsSchema.shape),
    booleanFields: ['onboardingDone', 'appLockEnabled', 'notificationPermissionRequested'],
    derivedColumns: { id: () => SETTINGS_KEY },
  },
};

export function listColumns(collection: Collection): string[] {
  const { fields, derivedColumns = {} } = TABLES[collection];
  return [...fields, ...Object.keys(derivedColumns)];
}

/** Returns the values of `record` in the order of `listColumns`. */
export function encodeRecord<C extends Collection>(collection: C, record: RecordOf<C>): SqlValue[] {
  const { fields, derivedColumns = {} }: Table<C> = TABLES[collection];
  const valueByField: Record<string, SqlValue | boolean | SqlValue[]> = record;
  const fieldValues = fields.map((field) => {
    const value = valueByField[field] ?? null;
    if (typeof value === 'boolean') return Number(value);
    return Array.isArray(value) ? JSON.stringify(value) : value;
  });
  return [...fieldValues, ...Object.values(derivedColumns).map((getValue) => getValue(record))];
}

/** Converts `row` in place, which avoids a copy of every row that is read. */
export function decodeRow<C extends Collection>(collection: C, row: SqlRow): RecordOf<C> {
  const { booleanFields = [], jsonFields = [] } = TABLES[collection];
  const record: Record<string, unknown> = row;
  for (const field of booleanFields) record[field] = row[field] === 1;
  for (const field of jsonFields) record[field] = JSON.parse(String(row[field]));
  return record as RecordOf<C>;
}
