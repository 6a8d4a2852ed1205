import { router } from 'expo-router';
import { useEffect } from 'react';

import { useLocale } from '@/context/LocaleContext';
import { useReminderSchedule } from '@/context/ReminderScheduleContext';
import { useServices } from '@/context/ServicesContext';
import { useSetToast } from '@/context/ToastContext';

function openToday(): void {
  if (router.canDismiss()) router.dismissTo('/');
  else router.navigate('/');
}

/** Opens Today when a notification is tapped, and reports a scheduling failure on any screen. */
export function useReminderEvents(): void {
  const { notifications } = useServices();
  const { status } = useReminderSchedule();
  const { t } = useLocale();
  const setToast = useSetToast();

  useEffect(() => notifications.subscribeToTaps(openToday), [notifications]);
  useEffect(() => {
    if (status === 'failed') setToast({ message: t('reminders.failedToast'), isError: true });
  }, [status, setToast, t]);
}
