import type { Settings } from '@/domain/records';
import { createDefaultSettings } from '@/domain/settings';
import type { Services } from '@/services/Services';
import { SETTINGS_KEY, type StoreAccess } from '@/services/store/Store';

type SettingsSource = { store: StoreAccess; deviceLocale: Services['deviceLocale'] };

/** Returns defaults in the device's language until settings have been stored. */
export async function loadSettings({ store, deviceLocale }: SettingsSource): Promise<Settings> {
  const storedSettings = await store.get('settings', SETTINGS_KEY);
  return storedSettings ?? createDefaultSettings(deviceLocale.getPreferences().language);
}

export function updateSettings(
  { store, deviceLocale }: Services,
  changes: Partial<Settings>,
): Promise<void> {
  return store.runTransaction(async (transaction) => {
    const settings = await loadSettings({ store: transaction, deviceLocale });
    await transaction.put('settings', { ...settings, ...changes });
  });
}

export function completeOnboarding(services: Services): Promise<void> {
  return updateSettings(services, {
    onboardingDone: true,
    disclaimerAcceptedAt: services.clock.getNow(),
  });
}
