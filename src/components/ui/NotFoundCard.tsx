import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useLocale } from '@/context/LocaleContext';

import { Button } from './Button';
import { MessageCard } from './MessageCard';

export function NotFoundCard(): ReactNode {
  const { t } = useLocale();
  return (
    <MessageCard icon="compass" title={t('notFound.title')} body={t('notFound.body')}>
      <Button label={t('notFound.action')} onPress={() => router.dismissTo('/')} />
    </MessageCard>
  );
}
