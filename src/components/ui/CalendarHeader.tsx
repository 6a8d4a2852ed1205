import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLocale } from '@/context/LocaleContext';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

type CalendarHeaderProps = {
  title: string;
  unit: 'Month' | 'Year';
  hasNext: boolean;
  onStep: (step: 1 | -1) => void;
};

export function CalendarHeader({ title, unit, hasNext, onStep }: CalendarHeaderProps): ReactNode {
  const { t } = useLocale();
  return (
    <View className="flex-row items-center">
      <IconButton
        variant="plain"
        icon="chevron-back"
        valueText={title}
        label={t(`time.previous${unit}`)}
        onPress={() => onStep(-1)}
      />
      <AppText
        variant="subheading"
        role="heading"

        className="flex-1 text-center"
      >
        {title}
      </AppText>
      <IconButton
        variant="plain"
        icon="chevron-forward"
        valueText={title}
        label={t(`time.next${unit}`)}
        isDisabled={!hasNext}
        onPress={() => onStep(1)}
      />
    </View>
  );
}
