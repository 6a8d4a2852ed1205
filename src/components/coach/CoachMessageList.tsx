import { useState, type ReactNode } from 'react';

import { LogButton } from '@/components/entry/LogButton';
import { AppText } from '@/components/ui/AppText';
import { MessageCard } from '@/components/ui/MessageCard';
import { SplitRow } from '@/components/ui/SplitRow';
import { TextButton } from '@/components/ui/TextButton';
import { useLocale } from '@/context/LocaleContext';
import {
  evaluateCoachRules,
  isDismissible,
  listDismissedMessages,
} from '@/domain/coach/evaluateCoachRules';
import { useNow } from '@/hooks/useClock';
import { useFeedback } from '@/hooks/useFeedback';
import { useWrite } from '@/hooks/useWrite';
import { dismissRule, restoreRule } from '@/operations/coachDismissals';
import type { RecentRecords } from '@/operations/loadRecords';

import { CoachMessageCard } from './CoachMessageCard';

function getEmptyState(
  entryCount: number,
  hiddenCount: number,
): 'nothingLogged' | 'nothingToFlag' | 'allHidden' {
  if (entryCount === 0) return 'nothingLogged';
  return hiddenCount === 0 ? 'nothingToFlag' : 'allHidden';
}

export function CoachMessageList({ records }: { records: RecentRecords }): ReactNode {
  const { t } = useLocale();
  const now = useNow();
  const { showSuccess, showWriteError } = useFeedback();
  const runDismiss = useWrite(dismissRule);
  const runRestore = useWrite(restoreRule);
  const [isHiddenListOpen, setIsHiddenListOpen] = useState(false);

  const messages = evaluateCoachRules(records, records.coachDismissals, now);
  const hiddenMessages = listDismissedMessages(records, records.coachDismissals, now);
  const emptyState = getEmptyState(records.entries.length, hiddenMessages.length);

  function handleRestore(ruleId: string): void {
    runRestore(ruleId).catch(showWriteError);
  }

  function handleDismiss(ruleId: string): void {
    const undoAction = { label: t('common.undo'), onPress: (): void => handleRestore(ruleId) };
    runDismiss(ruleId).then(() => showSuccess(t('coach.dismissed'), undoAction), showWriteError);
  }

  return (
    <>
      {messages.length === 0 && (
        <MessageCard
          icon="leaf"
          tileIcons={['bulb', 'water', 'nutrition', 'happy']}
          title={t(`coach.empty.${emptyState}.title`)}
          body={t(`coach.empty.${emptyState}.body`)}
        >
          {emptyState === 'nothingLogged' && <LogButton />}
        </MessageCard>
      )}
      {messages.map((message) => (
        <CoachMessageCard
          key={message.ruleId}
          message={message}
          action={
            isDismissible(message) && (
              <TextButton
                tone="muted-foreground"
                label={t('coach.dismiss')}
                onPress={() => handleDismiss(message.ruleId)}
              />
            )
          }
        />
      ))}
      {hiddenMessages.length > 0 && (
        <SplitRow className="-my-1 px-1">
          <AppText variant="secondary">
            {t('coach.hiddenCount', { count: hiddenMessages.length })}
          </AppText>
          <TextButton
            label={t(isHiddenListOpen ? 'common.close' : 'coach.showHidden')}
            onPress={() => setIsHiddenListOpen(!isHiddenListOpen)}
          />
        </SplitRow>
      )}
      {isHiddenListOpen &&
        hiddenMessages.map((message) => (
          <CoachMessageCard
            key={message.ruleId}
            message={message}
            action={
              <TextButton
                icon="arrow-undo-outline"
                label={t('coach.restore')}
                onPress={() => handleRestore(message.ruleId)}
              />
            }
          />
        ))}
    </>
  );
}
