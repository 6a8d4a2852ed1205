import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';
import { TextButton } from '@/components/ui/TextButton';
import { useLocale } from '@/context/LocaleContext';
import { useReminderSchedule } from '@/context/ReminderScheduleContext';
import { useServices } from '@/context/ServicesContext';

/** Explains why reminders cannot arrive, and offers the action that resolves it. */
export function ScheduleNotice({ hasEnabledReminder }: { hasEnabledReminder: boolean }): ReactNode {
  const { t } = useLocale();
  const { notifications } = useServices();
  const { status, reschedule } = useReminderSchedule();
  if (status === 'pending' || status === 'granted') return null;
  if (status === 'requestable' && !hasEnabledReminder) return null;

  return (
    <Notice
      icon="notifications-off"
      color="hard"
      title={t(`reminders.notices.${status}.title`)}
      body={t(`reminders.notices.${status}.body`)}
    >
      <TextButton
        label={t(`reminders.notices.${status}.action`)}
        onPress={() =>
          status === 'blocked'
            ? notifications.openSystemSettings()
            : reschedule({ mayPrompt: true })
        }
      />
    </Notice>
  );
}
