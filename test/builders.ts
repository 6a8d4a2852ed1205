import { addMinutes } from '@/domain/dates';
import { EMPTY_DAY_CONTEXT_DRAFT } from '@/domain/dayContexts';
import type {
  DayContext,
  Entry,
  PersonalInput,
  Reminder,
  Settings,
  StoreSnapshot,
} from '@/domain/records';
import { createDefaultSettings } from '@/domain/settings';

/** A Friday. */
export const NOW = '2027-01-08T14:20:00+01:00';
export const TODAY = '2027-01-08';

let idCount = 0;

export function createTestId() {
  idCount += 1;
  return `id-${String(idCount).padStart(6, '0')}`;
}

export function getTimestampHoursAgo(hourCount: number) {
  return addMinutes(NOW, -hourCount * 60);
}

export function buildEntry(fields: Partial<Entry> = {}): Entry {
  return {
    id: createTestId(),
    occurredAt: NOW,
    bristolType: 4,
    urgency: 'none',
    straining: false,
    symptoms: [],
    note: '',
    createdAt: NOW,
    updatedAt: NOW,
    ...fields,
  };
}

export function buildEntries(entryCount: number, fields: Partial<Entry> = {}) {
  return Array.from({ length: entryCount }, () => buildEntry(fields));
}

export function buildEntryHoursAgo(hourCount: number, fields: Partial<Entry> = {}) {
  return buildEntry({ occurredAt: getTimestampHoursAgo(hourCount), ...fields });
}

/** The entry is at 08:00 with offset +01:00. */
export function buildEntryOnDate(date: string, fields: Partial<Entry> = {}) {
  return buildEntry({ occurredAt: `${date}T08:00:00+01:00`, ...fields });
}

export function buildDayContext(fields: Partial<DayContext> = {}): DayContext {
  return { ...EMPTY_DAY_CONTEXT_DRAFT, date: TODAY, noMovement: false, updatedAt: NOW, ...fields };
}

export function buildPersonalInput(fields: Partial<PersonalInput> = {}): PersonalInput {
  return {
    id: createTestId(),
    name: 'Coffee',
    unit: 'cups',
    archived: false,
    createdAt: NOW,
    ...fields,
  };
}

export function buildPersonalInputs(inputCount: number) {
  return Array.from({ length: inputCount }, (_, index) =>
    buildPersonalInput({ name: `Input ${index}` }),
  );
}

export function buildReminder(fields: Partial<Reminder> = {}): Reminder {
  return {
    id: createTestId(),
    hour: 8,
    minute: 0,
    weekdays: [1],
    label: '',
    enabled: true,
    osNotificationIds: [],
    ...fields,
  };
}

export function buildReminders(reminderCount: number) {
  return Array.from({ length: reminderCount }, (_, hour) => buildReminder({ hour }));
}

export function buildSettings(fields: Partial<Settings> = {}): Settings {
  return {
    ...createDefaultSettings('en'),
    onboardingDone: true,
    disclaimerAcceptedAt: NOW,
    ...fields,
  };
}

export function buildSnapshot(collections: Partial<StoreSnapshot> = {}): StoreSnapshot {
  return {
    entries: [],
    dayContexts: [],
    personalInputs: [],
    personalInputValues: [],
    reminders: [],
    coachDismissals: [],
    settings: [],
    ...collections,
  };
}
