import { useSyncExternalStore } from 'react';

import { useServices } from '@/context/ServicesContext';
import { extractLocalDate, truncateToMinute, type LocalDate, type Timestamp } from '@/domain/dates';

/** Returns the current minute, and renders again when it changes. */
export function useNow(): Timestamp {
  const { clock } = useServices();
  return useSyncExternalStore(clock.subscribe, () => truncateToMinute(clock.getNow()));
}

/** Returns the current date, and renders again when it changes. */
export function useToday(): LocalDate {
  const { clock } = useServices();
  return useSyncExternalStore(clock.subscribe, () => extractLocalDate(clock.getNow()));
}
