import { useState, type ReactNode } from 'react';

import { MonthView } from '@/components/history/MonthView';
import { YearView } from '@/components/history/YearView';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { StackScreen } from '@/components/ui/StackScreen';
import { useLocale } from '@/context/LocaleContext';
import { extractYear, moveToMonth, type YearMonth } from '@/domain/calendar';
import { getLaterDate } from '@/domain/dates';
import { getEntryDate } from '@/domain/entries';
import { useToday } from '@/hooks/useClock';
import { useDateParam } from '@/hooks/useDateParam';
import { useRecentRecords } from '@/hooks/useDiary';

const VIEWS = ['month', 'year'] as const;

export default function HistoryScreen(): ReactNode {
  const { t } = useLocale();
  const [view, setView] = useState<(typeof VIEWS)[number]>('month');
  const [selectedDate, setSelectedDate] = useState(useDateParam());
  // After travelling west, an entry can have a local date that is later than today.
  const recentEntries = useRecentRecords().data?.entries ?? [];
  const maxDate = recentEntries.map(getEntryDate).reduce(getLaterDate, useToday());

  function openMonth(month: YearMonth): void {
    setSelectedDate(moveToMonth(selectedDate, month, maxDate));
    setView('month');
  }

  const viewControl = (
    <SegmentedControl
      label={t('history.view')}
      segmentWidth={64}
      options={VIEWS}
      getOptionLabel={(option) => t(`history.${option}`)}
      value={view}
      onChange={setView}
    />
  );
  return (
    <StackScreen title={t('history.title')} action={viewControl}>
      {view === 'month' ? (
        <MonthView selectedDate={selectedDate} maxDate={maxDate} onSelect={setSelectedDate} />
      ) : (
        <YearView initialYear={extractYear(selectedDate)} maxDate={maxDate} onSelect={openMonth} />
      )}
    </StackScreen>
  );
}
