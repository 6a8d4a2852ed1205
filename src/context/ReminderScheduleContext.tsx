import { createContext, useCallback, useEffect, useState, type ReactNode } from 'react';

import { rescheduleReminders, type RescheduleOptions } from '@/operations/rescheduleReminders';
import type { NotificationPermission } from '@/services/notifications/NotificationScheduler';

import { useServices } from './ServicesContext';
import { useSettings } from './SettingsContext';
import { useAppStateListener } from './useAppStateListener';
import { useRequiredContext } from './useRequiredContext';

type ScheduleStatus = NotificationPermission | 'pending' | 'failed';

type ReminderSchedule = {
  status: ScheduleStatus;
  /** Never rejects; a failure sets `status`. */
  reschedule: (options?: RescheduleOptions) => Promise<void>;
};

const ReminderScheduleContext = createContext<ReminderSchedule | null>(null);

/** Reschedules at start, after a language change and on return to the foreground. */
export function ReminderScheduleProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const { language } = useSettings();
  const [status, setStatus] = useState<ScheduleStatus>('pending');

  const reschedule = useCallback(
    (options?: RescheduleOptions) =>
      rescheduleReminders(services, options).then(setStatus, () => setStatus('failed')),
    [services],
  );

  useEffect(() => void reschedule(), [reschedule, language]);
  // A permission can change only while the app is not active.
  useAppStateListener((appState) => {
    if (appState === 'active') void reschedule();
  });

  return (
    <ReminderScheduleContext value={{ status, reschedule }}>{children}</ReminderScheduleContext>
  );
}

export function useReminderSchedule(): ReminderSchedule {
  return useRequiredContext(ReminderScheduleContext, 'ReminderScheduleProvider');
}
