import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ControlRow } from '@/components/ui/ControlRow';
import { TextButton } from '@/components/ui/TextButton';
import { useLocale } from '@/context/LocaleContext';
import { useSettings } from '@/context/SettingsContext';
import { isBackupDue } from '@/domain/backup/backupPrompt';
import { useChangeSettings } from '@/hooks/useChangeSettings';
import { useNow } from '@/hooks/useClock';
import { useEntrySpan } from '@/hooks/useDiary';

export function BackupPromptCard(): ReactNode {
  const { t } = useLocale();
  const settings = useSettings();
  const now = useNow();
  const { data: entrySpan } = useEntrySpan();
  const changeSettings = useChangeSettings();

  if (!entrySpan || !isBackupDue(entrySpan, settings, now)) return null;
  return (
    <Card padding="list">
      <ControlRow
        icon="archive"
        color="info"
        title={t('backup.promptTitle')}
        subtitle={t('backup.promptBody')}
      />
      <View className="-mt-2 flex-row flex-wrap justify-end gap-x-6">
        <TextButton
          tone="muted-foreground"
          label={t('backup.promptDismiss')}
          onPress={() => changeSettings({ backupPromptDismissedAt: now })}
        />
        <TextButton label={t('backup.create')} onPress={() => router.navigate('/backup')} />
      </View>
    </Card>
  );
}
