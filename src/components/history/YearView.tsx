import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { sum } from 'simple-statistics';

import { CalendarHeader } from '@/components/ui/CalendarHeader';
import { Card } from '@/components/ui/Card';
import { FailureCard } from '@/components/ui/FailureCard';
import { GridText } from '@/components/ui/GridText';
import { Touchable } from '@/components/ui/Touchable';
import { useLocale } from '@/context/LocaleContext';
import {
  extractYear,
  extractYearMonth,
  getMonthRange,
  getYearRange,
  listMonths,
  type YearMonth,
} from '@/domain/calendar';
import type { LocalDate } from '@/domain/dates';
import { summarizeDays } from '@/domain/daySummaries';
import { useDayRecords } from '@/hooks/useDiary';
import { useLayout } from '@/hooks/useLayout';
import { capitalizeText } from '@/utils/text';

import { HistoryLegend } from './HistoryLegend';
import { MonthThumbnail } from './MonthThumbnail';

type YearViewProps = {
  initialYear: string;
  maxDate: LocalDate;
  onSelect: (month: YearMonth) => void;
};

export function YearView({ initialYear, maxDate, onSelect }: YearViewProps): ReactNode {
  const { t, formatDate } = useLocale();
  const { isLargeText } = useLayout();
  const [year, setYear] = useState(initialYear);
  const { data: records, isError, refetch } = useDayRecords(getYearRange(year));

  function renderMonth(month: YearMonth): ReactNode {
    const range = getMonthRange(month);
    const days = records ? summarizeDays(records, range) : [];
    const name = capitalizeText(formatDate(range.startDate, 'month'));
    const entryCount = sum(days.map((day) => day.entries.length));
    return (
      <Touchable
        key={month}
        aria-label={`${name} ${year}, ${t('units.entries', { count: entryCount })}`}
        disabled={month > extractYearMonth(maxDate)}
        onPress={() => onSelect(month)}
        className={`gap-1 px-2 pb-2 ${isLargeText ? 'w-1/2' : 'w-1/3'}`}
      >
        <GridText variant="action">{name}</GridText>
        <MonthThumbnail month={month} days={days} />
      </Touchable>
    );
  }

  if (isError) return <FailureCard failure="read" onRetry={refetch} />;
  return (
    <Card padding="grid">
      <CalendarHeader
        title={year}
        unit="Year"
        hasNext={year < extractYear(maxDate)}
        onStep={(step) => setYear(String(Number(year) + step))}
      />
      <View className="flex-row flex-wrap">{listMonths(year).map(renderMonth)}</View>
      <HistoryLegend
        redFlagMarker={<View className="h-[9px] w-[9px] rounded-full bg-destructive" />}
      />
    </Card>
  );
}
