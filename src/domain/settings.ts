import type { Language, Settings, WaterUnit } from './records';

const MILLILITRES_PER_GLASS = 250;

export function createDefaultSettings(language: Language): Settings {
  return {
    language,
    waterUnit: 'glass',
    theme: 'system',
    onboardingDone: false,
    disclaimerAcceptedAt: null,
    appLockEnabled: false,
    notificationPermissionRequested: false,
    lastBackupAt: null,
    backupPromptDismissedAt: null,
  };
}

/** Converts stored glasses to the number displayed in `waterUnit`. */
export function convertGlasses(glassCount: number, waterUnit: WaterUnit): number {
  return waterUnit === 'ml' ? Math.round(glassCount * MILLILITRES_PER_GLASS) : glassCount;
}
