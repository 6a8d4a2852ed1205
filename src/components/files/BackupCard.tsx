import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/ErrorText';
import { MessageCard } from '@/components/ui/MessageCard';
import { Tag } from '@/components/ui/Tag';
import { useLocale } from '@/context/LocaleContext';
import { useSettings } from '@/context/SettingsContext';
import { useNow } from '@/hooks/useClock';
import { useFeedback } from '@/hooks/useFeedback';
import { useTask } from '@/hooks/useTask';
import { useWrite } from '@/hooks/useWrite';
import { shareBackup } from '@/operations/backup';
import { describeElapsedTime } from '@/utils/describeDates';
import { describeError } from '@/utils/describeError';

export function BackupCard(): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const now = useNow();
  const { lastBackupAt } = useSettings();
  const { showSuccess } = useFeedback();
  const task = useTask();
  const runShare = useWrite(shareBackup);

  async function handleCreate(): Promise<void> {
    await runShare();
    showSuccess(t('backup.created'));
  }

  return (
    <MessageCard icon="archive" title={t('backup.heading')} body={t('backup.body')}>
      <View className="items-center pb-1">
        {lastBackupAt ? (
          <Tag
            tone="primary"
            label={t('backup.lastMade', {
              elapsed: describeElapsedTime(locale, lastBackupAt, now),
            })}
          />
        ) : (
          <Tag tone="warning" label={t('backup.neverMade')} />
        )}
      </View>
      <ErrorText message={task.error && describeError(t, task.error, 'errors.fileWriteFailed')} />
      <Button
        icon="share-outline"
        label={t('backup.create')}
        isBusy={task.status === 'pending'}
        onPress={() => task.run(handleCreate)}
      />
      <Button
        variant="secondary"
        label={t('restore.title')}
        onPress={() => router.navigate('/restore')}
      />
    </MessageCard>
  );
}
