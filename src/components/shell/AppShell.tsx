import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { SafetySheet } from '@/components/safety/SafetySheet';
import { FailureCard } from '@/components/ui/FailureCard';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { TabScreen } from '@/components/ui/TabScreen';
import { ToastHost } from '@/components/ui/ToastHost';
import { AppLockProvider } from '@/context/AppLockContext';
import { useLocale } from '@/context/LocaleContext';
import { ReminderScheduleProvider } from '@/context/ReminderScheduleContext';
import { SafetySheetProvider } from '@/context/SafetySheetContext';
import { SettingsContext } from '@/context/SettingsContext';
import { ToastProvider } from '@/context/ToastContext';
import type { Settings } from '@/domain/records';
import { NewerDatabaseError } from '@/services/store/migrations/migrateDatabase';

import { RootNavigator } from './RootNavigator';
import { WindowLayout } from './WindowLayout';

/** Mounts the navigator once the settings have loaded, so that no route renders without them. */
export function AppShell({
  settingsQuery,
}: {
  settingsQuery: UseQueryResult<Settings>;
}): ReactNode {
  const { t } = useLocale();

  if (settingsQuery.isPending) {
    return (
      <TabScreen title={t('tabs.today')}>
        <Skeleton />
      </TabScreen>
    );
  }
  if (settingsQuery.isLoadingError) {
    const failure =
      settingsQuery.error instanceof NewerDatabaseError ? 'newerDatabase' : 'database';
    return (
      <Screen isCentered>
        <FailureCard failure={failure} onRetry={settingsQuery.refetch} />
      </Screen>
    );
  }
  return (
    <SettingsContext value={settingsQuery.data}>
      <AppLockProvider>
        <ReminderScheduleProvider>
          <ToastProvider>
            <SafetySheetProvider>
              <WindowLayout>
                <RootNavigator />
                <SafetySheet />
                <ToastHost />
              </WindowLayout>
            </SafetySheetProvider>
          </ToastProvider>
        </ReminderScheduleProvider>
      </AppLockProvider>
    </SettingsContext>
  );
}
