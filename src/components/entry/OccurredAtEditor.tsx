import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { DatePickerSheet } from '@/components/ui/DatePickerSheet';
import { PickerButton } from '@/components/ui/PickerButton';
import { TimePickerSheet } from '@/components/ui/TimePickerSheet';
import { TimeStepper } from '@/components/ui/TimeStepper';
import { Touchable } from '@/components/ui/Touchable';
import { useLocale } from '@/context/LocaleContext';
import {
  addDays,
  createTimestamp,
  extractClockTime,
  extractLocalDate,
  formatTimestamp,
  getEpochMs,
  MS_PER_MINUTE,
  addMinutes,
  type LocalDate,
  type Timestamp,
} from '@/domain/dates';
import { useNow } from '@/hooks/useClock';
import { useLayout } from '@/hooks/useLayout';
import { describeFullDate } from '@/utils/describeDates';

type OccurredAtEditorProps = { value: Timestamp; onChange: (occurredAt: Timestamp) => void };

export function OccurredAtEditor({ value, onChange }: OccurredAtEditorProps): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const now = useNow();
  const { isCompact } = useLayout();
  const [openPicker, setOpenPicker] = useState<'date' | 'time' | null>(null);

  const today = extractLocalDate(now);
  const maxDate = addDays(today, 1);
  const date = extractLocalDate(value);
  const time = extractClockTime(value);
  const dateText = describeFullDate(locale, date, today);
  const timeText = locale.formatTime(time);
  const changeDate = (nextDate: LocalDate): void => onChange(createTimestamp(nextDate, time));
  const closePicker = (): void => setOpenPicker(null);

  const shortcuts = [
    { minutesAgo: 0, label: t('time.now') },
    { minutesAgo: 15, label: t('time.minutesAgo', { count: 15 }) },
    { minutesAgo: 60, label: t('time.hoursAgo', { count: 1 }) },
    { minutesAgo: 180, label: t('time.hoursAgo', { count: 3 }) },
  ];

  return (
    <View className="gap-2 border-t border-border p-3">
      <View className="flex-row flex-wrap gap-1.5">
        {shortcuts.map(({ minutesAgo, label }) => (
          <Touchable
            key={minutesAgo}
            onPress={() => onChange(formatTimestamp(getEpochMs(now) - minutesAgo * MS_PER_MINUTE))}
            className={`grow items-center justify-center rounded-full bg-primary/10 px-1.5 ${isCompact ? 'min-w-[45%]' : 'min-w-11'}`}
          >
            <AppText variant="secondary" tone="primary" className="font-semibold">
              {label}
            </AppText>
          </Touchable>
        ))}
      </View>
      <TimeStepper
        unit="Day"
        valueText={dateText}
        hasNext={date < maxDate}
        onStep={(step) => changeDate(addDays(date, step))}
      >
        <PickerButton
          label={t('time.date')}
          value={dateText}
          onPress={() => setOpenPicker('date')}
        />
      </TimeStepper>
      <TimeStepper
        unit="Minute"
        valueText={timeText}
        onStep={(step) => onChange(addMinutes(value, step))}
      >
        <PickerButton
          label={t('time.time')}
          value={timeText}
          onPress={() => setOpenPicker('time')}
        />
      </TimeStepper>
      {openPicker === 'date' && (
        <DatePickerSheet
          value={date}
          maxDate={maxDate}
          onChange={changeDate}
          onClose={closePicker}
        />
      )}
      {openPicker === 'time' && (
        <TimePickerSheet
          value={time}
          onChange={(nextTime) => onChange(createTimestamp(date, nextTime))}
          onClose={closePicker}
        />
      )}
    </View>
  );
}
