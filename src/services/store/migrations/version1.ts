export const VERSION_1 = [
  `CREATE TABLE entries (
    id TEXT PRIMARY KEY NOT NULL,
    occurredAt TEXT NOT NULL,
    localDate TEXT NOT NULL,
    epochMs INTEGER NOT NULL,
    bristolType INTEGER NOT NULL CHECK (bristolType BETWEEN 1 AND 7),
    urgency TEXT NOT NULL CHECK (urgency IN ('none', 'mild', 'strong')),
    straining INTEGER NOT NULL CHECK (straining IN (0, 1)),
    symptoms TEXT NOT NULL,
    note TEXT NOT NULL CHECK (length(note) <= 280),
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  )`,
  'CREATE INDEX entriesByDate ON entries (localDate)',
  'CREATE INDEX entriesByInstant ON entries (epochMs, id)',

  `CREATE TABLE dayContexts (
    date TEXT PRIMARY KEY NOT NULL,
    waterGlasses INTEGER CHECK (waterGlasses BETWEEN 0 AND 30),
    fibreMeals INTEGER CHECK (fibreMeals BETWEEN 0 AND 10),
    sleepHours REAL CHECK (sleepHours BETWEEN 0 AND 16),
    stress INTEGER CHECK (stress BETWEEN 1 AND 5),
    exerciseMin INTEGER CHECK (exerciseMin BETWEEN 0 AND 600),
    period TEXT NOT NULL CHECK (period IN ('yes', 'no', 'na')),
    medsNote TEXT NOT NULL CHECK (length(medsNote) <= 200),
    note TEXT NOT NULL CHECK (length(note) <= 280),
    noMovement INTEGER NOT NULL CHECK (noMovement IN (0, 1)),
    updatedAt TEXT NOT NULL
  )`,
  "CREATE INDEX dayContextsWithMedsNote ON dayContexts (date) WHERE medsNote != ''",

  `CREATE TABLE personalInputs (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 30),
    unit TEXT NOT NULL CHECK (length(unit) <= 10),
    archived INTEGER NOT NULL CHECK (archived IN (0, 1)),
    createdAt TEXT NOT NULL
  )`,

  `CREATE TABLE personalInputValues (
    id TEXT PRIMARY KEY NOT NULL,
    dayContextDate TEXT NOT NULL REFERENCES dayContexts (date) ON DELETE CASCADE,
    personalInputId TEXT NOT NULL REFERENCES personalInputs (id) ON DELETE CASCADE,
    count INTEGER NOT NULL CHECK (count BETWEEN 0 AND 50),
    UNIQUE (dayContextDate, personalInputId)
  )`,
  'CREATE INDEX personalInputValuesByInput ON personalInputValues (personalInputId)',

  `CREATE TABLE reminders (
    id TEXT PRIMARY KEY NOT NULL,
    hour INTEGER NOT NULL CHECK (hour BETWEEN 0 AND 23),
    minute INTEGER NOT NULL CHECK (minute BETWEEN 0 AND 59),
    weekdays TEXT NOT NULL,
    label TEXT NOT NULL CHECK (length(label) <= 40),
    enabled INTEGER NOT NULL CHECK (enabled IN (0, 1)),
    osNotificationIds TEXT NOT NULL
  )`,

  `CREATE TABLE coachDismissals (
    ruleId TEXT PRIMARY KEY NOT NULL,
    dismissedUntil TEXT NOT NULL
  )`,

  `CREATE TABLE settings (
    id TEXT PRIMARY KEY NOT NULL CHECK (id = 'settings'),
    language TEXT NOT NULL CHECK (language IN ('en', 'sv')),
    waterUnit TEXT NOT NULL CHECK (waterUnit IN ('glass', 'ml')),
    theme TEXT NOT NULL CHECK (theme IN ('system', 'light', 'dark')),
    onboardingDone INTEGER NOT NULL CHECK (onboardingDone IN (0, 1)),
    disclaimerAcceptedAt TEXT,
    appLockEnabled INTEGER NOT NULL CHECK (appLockEnabled IN (0, 1)),
    notificationPermissionRequested INTEGER NOT NULL
      CHECK (notificationPermissionRequested IN (0, 1)),
    lastBackupAt TEXT,
    backupPromptDismissedAt TEXT
  )`,
];
