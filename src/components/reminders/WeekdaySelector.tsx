import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { useLocale } from '@/context/LocaleContext';
import { listWeekdays } from '@/domain/calendar';
import { toggleItem } from '@/domain/collections';
import { capitalizeText } from '@/utils/text';

type WeekdaySelectorProps = { value: number[]; onChange: (weekdays: number[]) => void };

export function WeekdaySelector({ value, onChange }: WeekdaySelectorProps): ReactNode {
  const { firstWeekday, formatWeekday } = useLocale();
  return (
    <View className="flex-row flex-wrap gap-2">
      {listWeekdays(firstWeekday).map((weekday) => (
        <Chip
          key={weekday}
          role="checkbox"
          label={capitalizeText(formatWeekday(weekday, 'shortWeekday'))}
          accessibilityLabel={formatWeekday(weekday, 'weekday')}
          isSelected={value.includes(weekday)}
          onPress={() => onChange(toggleItem(value, weekday).sort())}
        />
      ))}
    </View>
  );
}
