import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ReminderListItem } from '@/components/reminders/ReminderListItem';
import { ScheduleNotice } from '@/components/reminders/ScheduleNotice';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/ListCard';
import { MessageCard } from '@/components/ui/MessageCard';
import { QueryContent } from '@/components/ui/QueryContent';
import { StackScreen } from '@/components/ui/StackScreen';
import { useLocale } from '@/context/LocaleContext';
import { MAX_REMINDERS } from '@/domain/limits';
import { useReminders } from '@/hooks/useReminders';

export default function RemindersScreen(): ReactNode {
  const { t } = useLocale();
  const remindersQuery = useReminders();
  const reminders = remindersQuery.data ?? [];
  const isAtLimit = reminders.length >= MAX_REMINDERS;

  function renderList(): ReactNode {
    if (reminders.length === 0)
      return (
        <MessageCard
          icon="notifications"
          tileIcons={['sunny', 'moon', 'time', 'calendar']}
          title={t('reminders.emptyTitle')}
          body={t('reminders.emptyBody')}
        />
      );
    return (
      <ListCard>
        {reminders.map((reminder) => (
          <ReminderListItem key={reminder.id} reminder={reminder} />
        ))}
      </ListCard>
    );
  }

  const footer = (
    <>
      {isAtLimit && <AppText variant="secondary">{t('errors.reminderLimit')}</AppText>}
      <Button
        icon="add"
        label={t('reminders.add')}
        isDisabled={isAtLimit}
        onPress={() => router.navigate('/reminder')}
      />
    </>
  );
  return (
    <StackScreen title={t('reminders.title')} footer={footer}>
      <ScheduleNotice hasEnabledReminder={reminders.some(({ enabled }) => enabled)} />
      <QueryContent query={remindersQuery}>{renderList}</QueryContent>
      <AppText variant="secondary" className="px-1">
        {t('reminders.footnote')}
      </AppText>
    </StackScreen>
  );
}
