import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { TimePickerSheet } from '@/components/ui/TimePickerSheet';
import { Touchable } from '@/components/ui/Touchable';
import { useLocale } from '@/context/LocaleContext';
import type { ClockTime } from '@/domain/dates';

const PRESET_HOURS = [8, 12, 18, 21];

type ReminderTimeFieldProps = { value: ClockTime; onChange: (time: ClockTime) => void };

export function ReminderTimeField({ value, onChange }: ReminderTimeFieldProps): ReactNode {
  const { t, formatTime } = useLocale();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <Field label={t('time.time')}>
      <Touchable
        aria-label={`${t('time.time')}, ${formatTime(value)}`}
        onPress={() => setIsPickerOpen(true)}
        className="items-center rounded-2xl border border-primary/25 bg-primary/10 py-3"
      >
        <AppText variant="display">{formatTime(value)}</AppText>
        <AppText variant="action" tone="primary">
          {t('entry.changeTime')}
        </AppText>
      </Touchable>
      <View role="radiogroup" className="flex-row flex-wrap gap-2">
        {PRESET_HOURS.map((hour) => (
          <Chip
            key={hour}
            role="radio"
            label={formatTime({ hour, minute: 0 })}
            isSelected={value.hour === hour && value.minute === 0}
            onPress={() => onChange({ hour, minute: 0 })}
          />
        ))}
      </View>
      {isPickerOpen && (
        <TimePickerSheet value={value} onChange={onChange} onClose={() => setIsPickerOpen(false)} />
      )}
    </Field>
  );
}
