import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { DatePickerSheet } from '@/components/ui/DatePickerSheet';
import { IconButton } from '@/components/ui/IconButton';
import { PickerButton } from '@/components/ui/PickerButton';
import { TimePickerSheet } from '@/components/ui/TimePickerSheet';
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
import { describeFullDate } from '@/utils/describeDates';

type OccurredAtEditorProps = { value: Timestamp; onChange: (occurredAt: Timestamp) => void };

export function OccurredAtEditor({ value, onChange }: OccurredAtEditorProps): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const now = useNow();
  const [openPicker, setOpenPicker] = useState<'date' | 'time' | null>(null);

  const today = extractLocalDate(now);
  const maxDate = addDays(today, 1);
  const date = extractLocalDate(value);
  const time = extractClockTime(value);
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
            className="min-w-11 grow items-center justify-center rounded-full bg-primary/10 px-2"
          >
            <AppText variant="secondary" tone="primary" className="font-semibold">
              {label}
            </AppText>
          </Touchable>
        ))}
      </View>
      <View className="flex-row items-center gap-2">
        <IconButton
          icon="chevron-back"
          label={t('time.previousDay')}
          repeatsWhenHeld
          onPress={() => changeDate(addDays(date, -1))}
        />
        <PickerButton
          label={t('time.date')}
          value={describeFullDate(locale, date, today)}
          onPress={() => setOpenPicker('date')}
        />
        <IconButton
          icon="chevron-forward"
          label={t('time.nextDay')}
          repeatsWhenHeld
          isDisabled={date >= maxDate}
          onPress={() => changeDate(addDays(date, 1))}
        />
      </View>
      <View className="flex-row items-center gap-2">
        <IconButton
          icon="remove"
          label={t('time.previousMinute')}
          repeatsWhenHeld
          onPress={() => onChange(addMinutes(value, -1))}
        />
        <PickerButton
          label={t('time.time')}
          value={locale.formatTime(time)}
          onPress={() => setOpenPicker('time')}
        />
        <IconButton
          icon="add"
          label={t('time.nextMinute')}
          repeatsWhenHeld
          onPress={() => onChange(addMinutes(value, 1))}
        />
      </View>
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
