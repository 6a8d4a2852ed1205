import type { ReactNode } from 'react';

import { useLocale } from '@/context/LocaleContext';
import { useAnnouncement } from '@/hooks/useFeedback';

import { Button } from './Button';
import { MessageCard } from './MessageCard';

type FailureCardProps = {
  failure: 'read' | 'database' | 'newerDatabase' | 'crash';
  onRetry: () => unknown;
};

export function FailureCard({ failure, onRetry }: FailureCardProps): ReactNode {
  const { t } = useLocale();
  const title = t(`failures.${failure}.title`);
  useAnnouncement(title);
  return (
    <MessageCard
      icon="alert-circle"
      color="warning"
      title={title}
      body={t(`failures.${failure}.body`)}
    >
      <Button label={t('common.retry')} icon="refresh" onPress={() => onRetry()} />
    </MessageCard>
  );
}
