import { indexByKey } from '../collections';
import { getEpochMs } from '../dates';
import { createPersonalInputValue } from '../personalInputs';
import type {
  CoachDismissal,
  DayContext,
  Entry,
  PersonalInput,
  PersonalInputValue,
  Reminder,
  Settings,
  StoreSnapshot,
} from '../records';
import type { Backup } from './backupFile';
import {
  mapInputIds,
  mergeDayContexts,
  mergeEntries,
  mergePersonalInputs,
  mergeReminders,
  type MergeResult,
} from './mergeRecords';

export type RestorePlan = {
  entries: MergeResult<Entry>;
  dayContexts: MergeResult<DayContext>;
  /** Inputs over the limit are written as archived, so that their values are kept. */
  personalInputs: MergeResult<PersonalInput>;
  reminders: MergeResult<Reminder>;
  /** The records to upsert. */
  writes: Omit<StoreSnapshot, 'settings'>;
  settingsChanges: Partial<Settings>;
};

/** Computes the merge of `backup` into `stored`. A plan never deletes a record. */
export function planRestore(
  stored: StoreSnapshot,
  backup: Backup,
  createId: () => string,
): RestorePlan {
  const incoming = replaceInputIds(
    backup.tables,
    mapInputIds(stored.personalInputs, backup.tables.personalInputs, createId),
  );
  const entries = mergeEntries(stored.entries, incoming.entries);
  const dayContexts = mergeDayContexts(stored.dayContexts, incoming.dayContexts);
  const personalInputs = mergePersonalInputs(stored.personalInputs, incoming.personalInputs);
  const reminders = mergeReminders(stored.reminders, incoming.reminders);

  return {
    entries,
    dayContexts,
    personalInputs,
    reminders,
    writes: {
      entries: [...entries.added, ...entries.updated],
      dayContexts: [...dayContexts.added, ...dayContexts.updated],
      personalInputs: [
        ...personalInputs.added,
        ...personalInputs.overLimit.map((input) => ({ ...input, archived: true })),
      ],
      personalInputValues: selectValues(
        stored.personalInputValues,
        incoming.personalInputValues,
        dayContexts.updated,
      ),
      reminders: reminders.added,
      coachDismissals: selectDismissals(stored.coachDismissals, incoming.coachDismissals),
    },
    settingsChanges: selectSettings(stored.settings[0], backup),
  };
}

function replaceInputIds(tables: StoreSnapshot, idMap: Map<string, string>): StoreSnapshot {
  const getMappedId = (id: string): string => idMap.get(id) ?? id;
  return {
    ...tables,
    personalInputs: tables.personalInputs.map((input) => ({ ...input, id: getMappedId(input.id) })),
    personalInputValues: tables.personalInputValues.map((value) =>
      createPersonalInputValue(
        value.dayContextDate,
        getMappedId(value.personalInputId),
        value.count,
      ),
    ),
  };
}

/** A value has no `updatedAt`, so it replaces a stored value only when its day context does. */
function selectValues(
  stored: PersonalInputValue[],
  incoming: PersonalInputValue[],
  updatedContexts: DayContext[],
): PersonalInputValue[] {
  const storedIds = new Set(stored.map(({ id }) => id));
  const updatedDates = new Set(updatedContexts.map(({ date }) => date));
  return incoming.filter(
    (value) => !storedIds.has(value.id) || updatedDates.has(value.dayContextDate),
  );
}

function selectDismissals(stored: CoachDismissal[], incoming: CoachDismissal[]): CoachDismissal[] {
  const storedByRuleId = indexByKey(stored, ({ ruleId }) => ruleId);
  return incoming.filter(({ ruleId, dismissedUntil }) => {
    const storedUntil = storedByRuleId.get(ruleId)?.dismissedUntil;
    return !storedUntil || getEpochMs(dismissedUntil) > getEpochMs(storedUntil);
  });
}

/** Takes the display preferences. The app lock and the other device settings are not restored. */
function selectSettings(
  stored: Settings | undefined,
  { createdAt, tables }: Backup,
): Partial<Settings> {
  const storedBackupAt = stored?.lastBackupAt ?? createdAt;
  const lastBackupAt =
    getEpochMs(storedBackupAt) > getEpochMs(createdAt) ? storedBackupAt : createdAt;
  const [incoming] = tables.settings;
  if (!incoming) return { lastBackupAt };
  const { language, waterUnit, theme } = incoming;
  return { language, waterUnit, theme, lastBackupAt };
}
