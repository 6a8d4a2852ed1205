import { sum } from 'simple-statistics';

import {
  BRISTOL_GROUPS,
  BRISTOL_TYPES,
  getBristolGroup,
  type BristolGroup,
  type BristolType,
} from '../bristol';
import { countByKey } from '../collections';
import { extractClockTime, type LocalDate } from '../dates';
import type { DaySummary } from '../daySummaries';
import type { Entry } from '../records';
import { SYMPTOM_CODES, type SymptomCode } from '../symptoms';

export type DailyCount = { date: LocalDate } & Record<`${BristolGroup}Count`, number>;
export type TypeCount = { bristolType: BristolType; count: number };
export type SymptomCount = { symptom: SymptomCode; count: number };
export type TimeOfDayCount = (typeof TIMES_OF_DAY)[number] & { count: number };

/** `endHour` is exclusive. */
const TIMES_OF_DAY = [
  { timeOfDay: 'morning', startHour: 6, endHour: 12 },
  { timeOfDay: 'afternoon', startHour: 12, endHour: 18 },
  { timeOfDay: 'evening', startHour: 18, endHour: 24 },
  { timeOfDay: 'night', startHour: 0, endHour: 6 },
] as const;

export function countGroups({ date, entries }: DaySummary): DailyCount {
  const dailyCount = { date, hardCount: 0, typicalCount: 0, softCount: 0, looseCount: 0 };
  for (const entry of entries) dailyCount[`${getBristolGroup(entry.bristolType)}Count`] += 1;
  return dailyCount;
}

function getDailyTotal(day: DailyCount): number {
  return day.hardCount + day.typicalCount + day.softCount + day.looseCount;
}

export function getMaxDailyTotal(dailyCounts: DailyCount[]): number {
  return dailyCounts.reduce((maximum, day) => Math.max(maximum, getDailyTotal(day)), 0);
}

export function sumGroupCounts(dailyCounts: DailyCount[], group: BristolGroup): number {
  return sum(dailyCounts.map((day) => day[`${group}Count`]));
}

/** Returns the group that holds more than half of the entries. */
export function findMajorityGroup(dailyCounts: DailyCount[]): BristolGroup | null {
  const entryCount = sum(dailyCounts.map(getDailyTotal));
  return (
    BRISTOL_GROUPS.find((group) => sumGroupCounts(dailyCounts, group) > entryCount / 2) ?? null
  );
}

export function countTypes(entries: Entry[]): TypeCount[] {
  const counts = countByKey(entries, (entry) => entry.bristolType);
  return BRISTOL_TYPES.map((bristolType) => ({ bristolType, count: counts.get(bristolType) ?? 0 }));
}

/** Returns the symptoms that occur, most frequent first. */
export function countSymptoms(entries: Entry[]): SymptomCount[] {
  const counts = countByKey(
    entries.flatMap((entry) => entry.symptoms),
    (symptom) => symptom,
  );
  return SYMPTOM_CODES.map((symptom) => ({ symptom, count: counts.get(symptom) ?? 0 }))
    .filter(({ count }) => count > 0)
    .sort((a, b) => b.count - a.count);
}

export function countTimesOfDay(entries: Entry[]): TimeOfDayCount[] {
  const hours = entries.map((entry) => extractClockTime(entry.occurredAt).hour);
  return TIMES_OF_DAY.map((interval) => ({
    ...interval,
    count: hours.filter((hour) => hour >= interval.startHour && hour < interval.endHour).length,
  }));
}
