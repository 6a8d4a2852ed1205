import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { DatePickerSheet } from '@/components/ui/DatePickerSheet';
import { Field } from '@/components/ui/Field';
import { useLocale } from '@/context/LocaleContext';
import { countDays, type DateRange } from '@/domain/dates';
import { describeRange } from '@/utils/describeDates';

const PRESET_DAY_COUNTS = [14, 30, 90];

type ReportRangeFieldProps = { range: DateRange; onDayCountChange: (dayCount: number) => void };

export function ReportRangeField({ range, onDayCountChange }: ReportRangeFieldProps): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const dayCount = countDays(range);
  return (
    <Field
      label={t('trends.range')}
      trailing={<AppText variant="secondary">{describeRange(locale, range, true)}</AppText>}
    >
      <View role="radiogroup" className="flex-row flex-wrap gap-2">
        {PRESET_DAY_COUNTS.map((count) => (
          <Chip
            key={count}
            role="radio"
            label={t('units.days', { count })}
            isSelected={count === dayCount}
            onPress={() => onDayCountChange(count)}
          />
        ))}
        <Chip
          role="radio"
          label={t('report.sinceDate')}
          isSelected={!PRESET_DAY_COUNTS.includes(dayCount)}
          onPress={() => setIsPickerOpen(true)}
        />
      </View>
      {isPickerOpen && (
        <DatePickerSheet
          value={range.startDate}
          maxDate={range.endDate}
          onChange={(startDate) => onDayCountChange(countDays({ ...range, startDate }))}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  );
}
