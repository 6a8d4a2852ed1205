import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { AppLockRow } from '@/components/settings/AppLockRow';
import { DisplaySettings } from '@/components/settings/DisplaySettings';
import { LoggingSettings } from '@/components/settings/LoggingSettings';
import { AppText } from '@/components/ui/AppText';
import { ControlRow } from '@/components/ui/ControlRow';
import { LinkRow } from '@/components/ui/LinkRow';
import { ListCard } from '@/components/ui/ListCard';
import { TabScreen } from '@/components/ui/TabScreen';
import { APP_VERSION } from '@/constants/appConfig';
import { useLocale } from '@/context/LocaleContext';
import { useSettings } from '@/context/SettingsContext';
import { useNow } from '@/hooks/useClock';
import { describeElapsedTime } from '@/utils/describeDates';

export default function SettingsScreen(): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const now = useNow();
  const { lastBackupAt } = useSettings();
  return (
    <TabScreen title={t('tabs.settings')}>
      <LoggingSettings />
      <DisplaySettings />
      <ListCard title={t('settings.data')}>
        <AppLockRow />
        <LinkRow
          icon="document-text-outline"
          title={t('report.title')}
          onPress={() => router.navigate('/report')}
        />
        <LinkRow
          icon="archive-outline"
          title={t('backup.title')}
          value={lastBackupAt ? describeElapsedTime(locale, lastBackupAt, now) : undefined}
          onPress={() => router.navigate('/backup')}
        />
        <LinkRow
          icon="trash-outline"
          color="destructive"
          tone="destructive"
          title={t('deleteAll.title')}
          onPress={() => router.navigate('/delete-data')}
        />
      </ListCard>
      <ListCard title={t('settings.about')}>
        <LinkRow
          icon="medkit-outline"
          title={t('safety.guidance')}
          onPress={() => router.navigate('/safety')}
        />
        <LinkRow
          icon="shield-checkmark-outline"
          title={t('privacy.title')}
          onPress={() => router.navigate('/privacy')}
        />
        <LinkRow
          icon="information-circle-outline"
          title={t('disclaimer.title')}
          onPress={() => router.navigate('/disclaimer')}
        />
        <ControlRow icon="phone-portrait-outline" title={t('settings.version')}>
          <AppText variant="secondary">{APP_VERSION}</AppText>
        </ControlRow>
      </ListCard>
    </TabScreen>
  );
}
