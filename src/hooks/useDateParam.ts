import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import type { LocalDate } from '@/domain/dates';
import { localDateSchema } from '@/domain/records';

import { useToday } from './useClock';

/** Returns the route's `date`, or the date on which the screen opened if that is invalid or later. */
export function useDateParam(): LocalDate {
  const today = useToday();
  const date = localDateSchema.safeParse(useLocalSearchParams().date).data;
  const [initialDate] = useState(date && date <= today ? date : today);
  return initialDate;
}
