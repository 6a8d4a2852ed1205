import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconBadge } from '@/components/ui/IconBadge';
import { Toggle } from '@/components/ui/Toggle';
import { Touchable } from '@/components/ui/Touchable';
import { useLocale } from '@/context/LocaleContext';
import { useReminderSchedule } from '@/context/ReminderScheduleContext';
import { extractLocalDate } from '@/domain/dates';
import type { Reminder } from '@/domain/records';
import { getNextReminderDate } from '@/domain/reminders';
import { useNow } from '@/hooks/useClock';
import { useFeedback } from '@/hooks/useFeedback';
import { useLayout } from '@/hooks/useLayout';
import { useReminderWrite } from '@/hooks/useReminders';
import { saveReminder } from '@/operations/reminders';
import { describeAdjacentDate, describeWeekdays } from '@/utils/describeDates';
import { joinParts } from '@/utils/text';

export function ReminderListItem({ reminder }: { reminder: Reminder }): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const now = useNow();
  const { isLargeText } = useLayout();
  const { status } = useReminderSchedule();
  const { showWriteError } = useFeedback();
  const runSave = useReminderWrite(saveReminder);

  const time = locale.formatTime(reminder);
  const isScheduled = reminder.enabled && status === 'granted';
  const nextDate = getNextReminderDate(reminder, now);
  const nextDay =
    describeAdjacentDate(locale, nextDate, extractLocalDate(now)) ??
    locale.formatDate(nextDate, 'weekdayDayMonth');
  const schedule = joinParts(
    [
      describeWeekdays(locale, reminder.weekdays),
      isScheduled && t('reminders.next', { day: nextDay }),
    ],
    '\n',
  );

  return (
    <View className="flex-row items-center gap-3">
      <Touchable
        aria-label={joinParts([time, reminder.label, schedule], ', ')}
        accessibilityHint={t('reminders.editTitle')}
        onPress={() => router.navigate({ pathname: '/reminder', params: { id: reminder.id } })}
        className="flex-1 flex-row items-center gap-3 py-2.5"
      >
        {!isLargeText && (
          <IconBadge
            icon={isScheduled ? 'notifications' : 'notifications-off'}
            color={isScheduled ? 'primary' : 'muted-foreground'}
          />
        )}
        <View className="flex-1">
          <AppText variant="heading" tone={isScheduled ? 'foreground' : 'muted-foreground'}>
            {time}
          </AppText>
          {reminder.label ? <AppText variant="strong">{reminder.label}</AppText> : null}
          <AppText variant="secondary">{schedule}</AppText>
        </View>
      </Touchable>
      <Toggle
        label={t('reminders.toggle', { time })}
        value={reminder.enabled}
        isDisabled={status === 'blocked'}
        onChange={(enabled) => runSave({ ...reminder, enabled }).catch(showWriteError)}
      />
    </View>
  );
}
