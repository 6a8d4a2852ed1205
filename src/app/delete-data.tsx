import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/ErrorText';
import { MessageCard } from '@/components/ui/MessageCard';
import { StackScreen } from '@/components/ui/StackScreen';
import { TextField } from '@/components/ui/TextField';
import { useLocale } from '@/context/LocaleContext';
import { useDeleteAllData } from '@/hooks/useDeleteAllData';
import { useSubmission } from '@/hooks/useTask';
import { en } from '@/locales/en';

export default function DeleteDataScreen(): ReactNode {
  const { t } = useLocale();
  const submission = useSubmission();
  const deleteAllData = useDeleteAllData();
  const { control } = useForm({ defaultValues: { confirmation: '' } });
  const confirmation = useWatch({ control, name: 'confirmation' });

  const keyword = t('deleteAll.keyword');
  const isConfirmed = [keyword, en.deleteAll.keyword].includes(confirmation.trim());
  const footer = (
    <>
      <ErrorText message={submission.error && t('errors.deleteFailed')} />
      <Button
        variant="destructive"
        icon="trash-outline"
        label={t('deleteAll.confirm')}
        isDisabled={!isConfirmed}
        isBusy={submission.status === 'pending'}
        onPress={() => submission.run(deleteAllData)}
      />
    </>
  );
  return (
    <StackScreen title={t('deleteAll.title')} footer={footer}>
      <MessageCard
        icon="trash"
        color="destructive"
        title={t('deleteAll.heading')}
        body={t('deleteAll.body')}
      >
        <Button
          variant="secondary"
          label={t('deleteAll.backupFirst')}
          onPress={() => router.navigate('/backup')}
        />
      </MessageCard>
      <TextField
        control={control}
        name="confirmation"
        label={t('deleteAll.instruction', { keyword })}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </StackScreen>
  );
}
