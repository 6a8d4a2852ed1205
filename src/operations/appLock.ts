import { ValidationError } from '@/domain/errors';
import { createTranslator } from '@/locales/translator';
import type { AuthenticationResult } from '@/services/authentication/Authenticator';
import type { Services } from '@/services/Services';

import { loadSettings, updateSettings } from './settings';

export async function authenticateUser(services: Services): Promise<AuthenticationResult> {
  const t = createTranslator((await loadSettings(services)).language);
  return services.authenticator.authenticate({
    promptMessage: t('appLock.prompt'),
    cancelLabel: t('common.cancel'),
    fallbackLabel: t('appLock.usePasscode'),
  });
}

/** Leaves the setting unchanged when authentication fails or is cancelled. */
export async function setAppLockEnabled(
  services: Services,
  appLockEnabled: boolean,
): Promise<void> {
  const result = await authenticateUser(services);
  if (result === 'failure') return;
  if (result === 'unavailable' && appLockEnabled) {
    throw new ValidationError('missingScreenLock', 'The device has no passcode or biometrics');
  }
  await updateSettings(services, { appLockEnabled });
}
