import { compareStrings } from './collections';
import { getEpochMs, type LocalDate } from './dates';
import type { PersonalInput, PersonalInputValue } from './records';

/** Two names are the same input when their normalized forms are equal. */
export function normalizeInputName(name: string): string {
  return name.normalize().toLowerCase();
}

export function selectActiveInputs(inputs: readonly PersonalInput[]): PersonalInput[] {
  return inputs.filter((input) => !input.archived);
}

/** Returns a copy in order of creation. */
export function sortPersonalInputs(inputs: readonly PersonalInput[]): PersonalInput[] {
  return [...inputs].sort(
    (a, b) => getEpochMs(a.createdAt) - getEpochMs(b.createdAt) || compareStrings(a.name, b.name),
  );
}

/** `id` is derived from the date and the input, so a second write replaces the first. */
export function createPersonalInputValue(
  dayContextDate: LocalDate,
  personalInputId: string,
  count: number,
): PersonalInputValue {
  return { id: `${dayContextDate}:${personalInputId}`, dayContextDate, personalInputId, count };
}
