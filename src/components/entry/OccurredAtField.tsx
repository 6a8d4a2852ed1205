import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ErrorText } from '@/components/ui/ErrorText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useLocale } from '@/context/LocaleContext';
import { extractClockTime, extractLocalDate, type Timestamp } from '@/domain/dates';
import { useToday } from '@/hooks/useClock';
import { describeAdjacentDate, describeFullDate } from '@/utils/describeDates';
import { capitalizeText } from '@/utils/text';

import { OccurredAtEditor } from './OccurredAtEditor';

type OccurredAtFieldProps = {
  value: Timestamp;
  isFuture: boolean;
  onChange: (occurredAt: Timestamp) => void;
};

export function OccurredAtField({ value, isFuture, onChange }: OccurredAtFieldProps): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const today = useToday();
  const [isExpanded, setIsExpanded] = useState(false);

  const date = extractLocalDate(value);
  const dateText =
    describeAdjacentDate(locale, date, today) ?? describeFullDate(locale, date, today);
  const summary = `${capitalizeText(dateText)}, ${locale.formatTime(extractClockTime(value))}`;

  return (
    <View className="gap-2">
      <View
        className={`rounded-2xl border bg-card ${isFuture ? 'border-destructive' : 'border-border'}`}
      >
        <Touchable
          aria-label={`${t('entry.dateAndTime')}, ${summary}`}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          className="flex-row items-center gap-2.5 px-3.5 py-3"
        >
          <Icon name="time-outline" />
          <AppText variant="strong" className="flex-1">
            {summary}
          </AppText>
          <AppText variant="action" tone="primary">
            {t(isExpanded ? 'common.done' : 'entry.changeTime')}
          </AppText>
        </Touchable>
        {isExpanded && <OccurredAtEditor value={value} onChange={onChange} />}
      </View>
      <ErrorText message={isFuture ? t('errors.futureTime') : null} />
    </View>
  );
}
