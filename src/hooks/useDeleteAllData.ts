import { useQueryClient } from '@tanstack/react-query';

import { useReminderSchedule } from '@/context/ReminderScheduleContext';
import { useServices } from '@/context/ServicesContext';
import { createDefaultSettings } from '@/domain/settings';
import { deleteAllData } from '@/operations/deleteAllData';

import { SETTINGS_QUERY_KEY } from './useStartup';

/** The default settings that follow a deletion remove every route except Onboarding. */
export function useDeleteAllData(): () => Promise<void> {
  const services = useServices();
  const queryClient = useQueryClient();
  const { reschedule } = useReminderSchedule();
  return async () => {
    // After a failure, rescheduling restores the notifications of the reminders that remain.
    await deleteAllData(services).finally(reschedule);
    const { language } = services.deviceLocale.getPreferences();
    queryClient.removeQueries({
      predicate: ({ queryKey }) => queryKey[0] !== SETTINGS_QUERY_KEY[0],
    });
    queryClient.setQueryData(SETTINGS_QUERY_KEY, createDefaultSettings(language));
  };
}
