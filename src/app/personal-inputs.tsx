import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { PersonalInputList } from '@/components/personalInputs/PersonalInputList';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { QueryContent } from '@/components/ui/QueryContent';
import { StackScreen } from '@/components/ui/StackScreen';
import { useLocale } from '@/context/LocaleContext';
import { MAX_ACTIVE_PERSONAL_INPUTS } from '@/domain/limits';
import { selectActiveInputs } from '@/domain/personalInputs';
import { usePersonalInputs } from '@/hooks/usePersonalInputs';

export default function PersonalInputsScreen(): ReactNode {
  const { t } = useLocale();
  const inputsQuery = usePersonalInputs();
  const isAtLimit = selectActiveInputs(inputsQuery.data ?? []).length >= MAX_ACTIVE_PERSONAL_INPUTS;
  const footer = (
    <>
      {isAtLimit && <AppText variant="secondary">{t('errors.activeInputLimit')}</AppText>}
      <Button
        icon="add"
        label={t('personalInputs.add')}
        isDisabled={isAtLimit}
        onPress={() => router.navigate('/personal-input')}
      />
    </>
  );
  return (
    <StackScreen title={t('personalInputs.title')} footer={footer}>
      <QueryContent query={inputsQuery}>
        {(inputs) => <PersonalInputList inputs={inputs} />}
      </QueryContent>
    </StackScreen>
  );
}
