export const MAX_ENTRIES_PER_DAY = 20;
export const MAX_ACTIVE_PERSONAL_INPUTS = 20;
export const MAX_REMINDERS = 5;

export const MAX_WATER_GLASSES = 30;
export const MAX_FIBRE_MEALS = 10;
export const MAX_SLEEP_HOURS = 16;
export const SLEEP_STEP_HOURS = 0.5;
export const STRESS_LEVELS = [1, 2, 3, 4, 5] as const;
export const MAX_EXERCISE_MINUTES = 600;
export const MAX_PERSONAL_INPUT_COUNT = 50;

// Text lengths are in UTF-16 code units, as TextInput's maxLength counts them.
export const MAX_NOTE_LENGTH = 280;
export const MAX_MEDS_NOTE_LENGTH = 200;
export const MAX_INPUT_NAME_LENGTH = 30;
export const MAX_INPUT_UNIT_LENGTH = 10;
export const MAX_REMINDER_LABEL_LENGTH = 40;

export const MAX_FILE_SIZE_BYTES = 150_000_000;
