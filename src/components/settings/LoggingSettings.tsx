import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { LinkRow } from '@/components/ui/LinkRow';
import { ListCard } from '@/components/ui/ListCard';
import { SelectRow } from '@/components/ui/SelectRow';
import { useLocale } from '@/context/LocaleContext';
import { useReminderSchedule } from '@/context/ReminderScheduleContext';
import { useSettings } from '@/context/SettingsContext';
import { selectActiveInputs } from '@/domain/personalInputs';
import { WATER_UNITS } from '@/domain/records';
import { useChangeSettings } from '@/hooks/useChangeSettings';
import { usePersonalInputs } from '@/hooks/usePersonalInputs';
import { useReminders } from '@/hooks/useReminders';

export function LoggingSettings(): ReactNode {
  const { t } = useLocale();
  const settings = useSettings();
  const changeSettings = useChangeSettings();
  const isPermitted = useReminderSchedule().status === 'granted';
  const reminderCount = useReminders().data?.filter(({ enabled }) => enabled).length;
  const inputCount = selectActiveInputs(usePersonalInputs().data ?? []).length;
  return (
    <ListCard title={t('settings.logging')}>
      <LinkRow
        icon="notifications-outline"
        title={t('reminders.title')}
        value={
          isPermitted && reminderCount
            ? t('reminders.enabledCount', { count: reminderCount })
            : undefined
        }
        onPress={() => router.navigate('/reminders')}
      />
      <LinkRow
        icon="pricetags-outline"
        title={t('personalInputs.title')}
        value={inputCount ? t('personalInputs.activeCount', { count: inputCount }) : undefined}
        onPress={() => router.navigate('/personal-inputs')}
      />
      <SelectRow
        icon="water-outline"
        label={t('settings.waterUnit')}
        options={WATER_UNITS}
        getOptionLabel={(option) => t(`settings.waterUnits.${option}`)}
        value={settings.waterUnit}
        onChange={(waterUnit) => changeSettings({ waterUnit })}
      />
    </ListCard>
  );
}
