import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useReminderSchedule } from '@/context/ReminderScheduleContext';
import { useServices } from '@/context/ServicesContext';
import type { Reminder } from '@/domain/records';
import { sortReminders } from '@/domain/reminders';
import type { Services } from '@/services/Services';

import { useWrite } from './useWrite';

export function useReminders(): UseQueryResult<Reminder[]> {
  const { store } = useServices();
  return useQuery({
    queryKey: ['reminders'],
    queryFn: () => store.list('reminders'),
    select: sortReminders,
  });
}

/** Like `useWrite`, and reschedules afterwards. A scheduling failure does not fail the write. */
export function useReminderWrite<Parameters extends unknown[], Result>(
  operation: (services: Services, ...parameters: Parameters) => Promise<Result>,
): (...parameters: Parameters) => Promise<Result> {
  const runWrite = useWrite(operation);
  const { reschedule } = useReminderSchedule();
  return async (...parameters) => {
    const result = await runWrite(...parameters);
    await reschedule({ mayPrompt: true });
    return result;
  };
}
