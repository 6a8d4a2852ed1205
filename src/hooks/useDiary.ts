import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/context/ServicesContext';
import type { EntrySpan } from '@/domain/backup/backupPrompt';
import type { DateRange } from '@/domain/dates';
import type { DayRecords } from '@/domain/records';
import type { Report } from '@/domain/report';
import type { RangeAnalysis } from '@/domain/trends/analyzeRange';
import {
  loadDayRecords,
  loadEntrySpan,
  loadRangeAnalysis,
  loadRecentRecords,
  loadReport,
  type RecentRecords,
} from '@/operations/loadRecords';

import { useToday } from './useClock';

export function useRecentRecords(): UseQueryResult<RecentRecords> {
  const { store } = useServices();
  const today = useToday();
  return useQuery({
    queryKey: ['recentRecords', today],
    queryFn: () => loadRecentRecords(store, today),
    placeholderData: keepPreviousData,
  });
}

export function useDayRecords(range: DateRange): UseQueryResult<DayRecords> {
  const { store } = useServices();
  return useQuery({ queryKey: ['dayRecords', range], queryFn: () => loadDayRecords(store, range) });
}

export function useRangeAnalysis(range: DateRange): UseQueryResult<RangeAnalysis> {
  const { store } = useServices();
  return useQuery({
    queryKey: ['rangeAnalysis', range],
    queryFn: () => loadRangeAnalysis(store, range),
    placeholderData: keepPreviousData,
  });
}

export function useReport(range: DateRange): UseQueryResult<Report> {
  const { store } = useServices();
  return useQuery({ queryKey: ['report', range], queryFn: () => loadReport(store, range) });
}

export function useEntrySpan(): UseQueryResult<EntrySpan | null> {
  const { store } = useServices();
  return useQuery({ queryKey: ['entrySpan'], queryFn: () => loadEntrySpan(store) });
}
