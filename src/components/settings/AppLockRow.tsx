import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { ControlRow } from '@/components/ui/ControlRow';
import { Toggle } from '@/components/ui/Toggle';
import { useLocale } from '@/context/LocaleContext';
import { useSettings } from '@/context/SettingsContext';
import { useFeedback } from '@/hooks/useFeedback';
import { useTask } from '@/hooks/useTask';
import { useWrite } from '@/hooks/useWrite';
import { setAppLockEnabled } from '@/operations/appLock';

export function AppLockRow(): ReactNode {
  const { t } = useLocale();
  const { appLockEnabled } = useSettings();
  const { showWriteError } = useFeedback();
  const task = useTask();
  const runSetEnabled = useWrite(setAppLockEnabled);
  return (
    <ControlRow
      icon="lock-closed-outline"
      title={t('appLock.title')}
      subtitle={t(Platform.OS === 'android' ? 'appLock.androidDescription' : 'appLock.description')}
    >
      <Toggle
        label={t('appLock.title')}
        value={appLockEnabled}
        onChange={(isEnabled) => task.run(() => runSetEnabled(isEnabled).catch(showWriteError))}
      />
    </ControlRow>
  );
}
