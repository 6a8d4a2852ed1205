import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/context/ServicesContext';
import type { LocalDate } from '@/domain/dates';
import type { PersonalInput } from '@/domain/records';
import { loadInputCounts, loadPersonalInputs, type InputCount } from '@/operations/personalInputs';

export function usePersonalInputs(): UseQueryResult<PersonalInput[]> {
  const { store } = useServices();
  return useQuery({ queryKey: ['personalInputs'], queryFn: () => loadPersonalInputs(store) });
}

export function useInputCounts(date: LocalDate): UseQueryResult<InputCount[]> {
  const { store } = useServices();
  return useQuery({ queryKey: ['inputCounts', date], queryFn: () => loadInputCounts(store, date) });
}
