import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DAY_TINT_OPACITY, type ColorToken } from '@/constants/theme';
import { useLocale } from '@/context/LocaleContext';
import {
  addMonths,
  extractYearMonth,
  listMonthWeeks,
  listWeekdays,
  type YearMonth,
} from '@/domain/calendar';
import type { LocalDate } from '@/domain/dates';
import { useTheme } from '@/hooks/useTheme';
import { createTint } from '@/utils/color';
import { capitalizeText } from '@/utils/text';

import { CalendarHeader } from './CalendarHeader';
import { GridText } from './GridText';
import { Selectable } from './Selectable';

export type DayDecoration = { label: string; color: ColorToken | null; content: ReactNode };

type MonthGridProps = {
  month: YearMonth;
  onMonthChange: (month: YearMonth) => void;
  selectedDate: LocalDate;
  maxDate: LocalDate;
  onSelect: (date: LocalDate) => void;
  getDecoration?: (date: LocalDate) => DayDecoration | undefined;
};

export function MonthGrid({
  month,
  onMonthChange,
  selectedDate,
  maxDate,
  onSelect,
  getDecoration,
}: MonthGridProps): ReactNode {
  const { firstWeekday, formatDate, formatWeekday } = useLocale();
  const { colors } = useTheme();

  function renderDay(date: LocalDate): ReactNode {
    const { label, color, content } = getDecoration?.(date) ?? {};
    const isSelected = date === selectedDate;
    return (
      <Selectable
        role="radio"
        aria-label={label ?? capitalizeText(formatDate(date, 'weekdayDayMonth'))}
        isSelected={isSelected}
        disabled={date > maxDate}
        onPress={() => onSelect(date)}
        style={{
          backgroundColor: color ? createTint(colors[color], DAY_TINT_OPACITY) : 'transparent',
        }}
        className={`grow items-center rounded-xl border-2 py-0.5 ${getDecoration ? '' : 'justify-center'} ${isSelected ? 'border-foreground' : 'border-transparent'}`}
        hitSlop={2}
      >
        <GridText variant="action">{formatDate(date, 'day')}</GridText>
        {content}
      </Selectable>
    );
  }

  return (
    <View className="gap-1">
      <CalendarHeader
        title={capitalizeText(formatDate(`${month}-01`, 'monthYear'))}
        unit="Month"
        hasNext={month < extractYearMonth(maxDate)}
        onStep={(step) => onMonthChange(addMonths(month, step))}
      />
      <View aria-hidden className="flex-row gap-1">
        {listWeekdays(firstWeekday).map((weekday) => (
          <GridText key={weekday} variant="caption" className="flex-1">
            {formatWeekday(weekday, 'shortWeekday')}
          </GridText>
        ))}
      </View>
      {listMonthWeeks(month, firstWeekday).map((week, weekIndex) => (
        <View key={weekIndex} className="flex-row gap-1">
          {week.map((date, dayIndex) => (
            <View key={dayIndex} className="flex-1">
              {date && renderDay(date)}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}
