import { addMinutes, createRange, extractLocalDate, getEpochMs, type Timestamp } from '../dates';
import { summarizeDays } from '../daySummaries';
import { selectEntries } from '../entries';
import type { CoachDismissal, DayRecords } from '../records';
import type { CoachMessage } from './coachMessage';
import { COACH_RULES, type RuleInput } from './coachRules';

export const COACH_RANGE_DAYS = 7;
const DISMISSAL_HOURS = 168;

/** Returns the messages of the rules that fire and are not dismissed, most severe first. */
export function evaluateCoachRules(
  dataset: DayRecords,
  dismissals: readonly CoachDismissal[],
  now: Timestamp,
): CoachMessage[] {
  return runRules(dataset, now).filter((message) => !isDismissed(message, dismissals, now));
}

/** Returns the messages that `evaluateCoachRules` omits because of a dismissal. */
export function listDismissedMessages(
  dataset: DayRecords,
  dismissals: readonly CoachDismissal[],
  now: Timestamp,
): CoachMessage[] {
  return runRules(dataset, now).filter((message) => isDismissed(message, dismissals, now));
}

export function isDismissible(message: CoachMessage): boolean {
  return message.severity !== 'safety';
}

export function createDismissal(ruleId: string, now: Timestamp): CoachDismissal {
  return { ruleId, dismissedUntil: addMinutes(now, DISMISSAL_HOURS * 60) };
}

function runRules(dataset: DayRecords, now: Timestamp): CoachMessage[] {
  const range = createRange(extractLocalDate(now), COACH_RANGE_DAYS);
  const input: RuleInput = {
    dataset,
    now,
    range,
    entries: selectEntries(dataset.entries, range),
    days: summarizeDays(dataset, range),
  };
  return COACH_RULES.flatMap((checkRule) => checkRule(input) ?? []);
}

function isDismissed(
  message: CoachMessage,
  dismissals: readonly CoachDismissal[],
  now: Timestamp,
): boolean {
  return (
    isDismissible(message) &&
    dismissals.some(
      ({ ruleId, dismissedUntil }) =>
        ruleId === message.ruleId && getEpochMs(now) < getEpochMs(dismissedUntil),
    )
  );
}
