import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DayMarkers } from '@/components/day/DayMarkers';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { MonthGrid, type DayDecoration } from '@/components/ui/MonthGrid';
import { QueryContent } from '@/components/ui/QueryContent';
import { useLocale } from '@/context/LocaleContext';
import { extractYearMonth, getMonthRange, moveToMonth } from '@/domain/calendar';
import type { LocalDate } from '@/domain/dates';
import { getDayGroup, summarizeDay, summarizeDays } from '@/domain/daySummaries';
import { hasRedFlag } from '@/domain/symptoms';
import { useDayRecords } from '@/hooks/useDiary';
import { describeDay } from '@/utils/describeRecords';

import { DayDetails } from './DayDetails';
import { HistoryLegend } from './HistoryLegend';

type MonthViewProps = {
  selectedDate: LocalDate;
  maxDate: LocalDate;
  onSelect: (date: LocalDate) => void;
};

export function MonthView({ selectedDate, maxDate, onSelect }: MonthViewProps): ReactNode {
  const locale = useLocale();
  const month = extractYearMonth(selectedDate);
  const range = getMonthRange(month);
  const recordsQuery = useDayRecords(range);
  const days = recordsQuery.data ? summarizeDays(recordsQuery.data, range) : [];
  const redFlagMarker = <Icon name="alert-circle" size={14} color="destructive" />;

  function getDecoration(date: LocalDate): DayDecoration | undefined {
    const day = days.find((candidate) => candidate.date === date);
    if (!day) return undefined;
    const content = (
      <>
        <DayMarkers day={day} />
        {day.entries.some(hasRedFlag) && (
          <View className="absolute -right-1.5 -top-1.5 rounded-full bg-card">{redFlagMarker}</View>
        )}
      </>
    );
    return { label: describeDay(locale, day), color: getDayGroup(day), content };
  }

  return (
    <>
      <Card padding="grid">
        <MonthGrid
          month={month}
          onMonthChange={(nextMonth) => onSelect(moveToMonth(selectedDate, nextMonth, maxDate))}
          selectedDate={selectedDate}
          maxDate={maxDate}
          onSelect={onSelect}
          getDecoration={getDecoration}
        />
        <HistoryLegend redFlagMarker={redFlagMarker} />
      </Card>
      <QueryContent query={recordsQuery}>
        {(records) => <DayDetails day={summarizeDay(records, selectedDate)} />}
      </QueryContent>
    </>
  );
}
