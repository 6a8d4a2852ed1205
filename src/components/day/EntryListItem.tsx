import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BristolTile } from '@/components/bristol/BristolTile';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { SplitRow } from '@/components/ui/SplitRow';
import { Tag } from '@/components/ui/Tag';
import { Touchable } from '@/components/ui/Touchable';
import { useLocale } from '@/context/LocaleContext';
import { extractClockTime } from '@/domain/dates';
import type { Entry } from '@/domain/records';
import { isRedFlag } from '@/domain/symptoms';
import { describeType, listEffortLabels } from '@/utils/describeRecords';
import { joinParts } from '@/utils/text';

export function EntryListItem({ entry }: { entry: Entry }): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const title = describeType(locale, entry.bristolType);
  const time = locale.formatTime(extractClockTime(entry.occurredAt));
  const tags = [
    ...entry.symptoms.map((symptom) => ({
      label: t(`symptoms.${symptom}`),
      isWarning: isRedFlag(symptom),
    })),
    ...listEffortLabels(locale, entry).map((label) => ({ label, isWarning: false })),
  ];

  return (
    <Touchable
      aria-label={joinParts([time, title, ...tags.map(({ label }) => label), entry.note], ', ')}
      accessibilityHint={t('entry.editTitle')}
      onPress={() => router.navigate({ pathname: '/entry', params: { id: entry.id } })}
      className="flex-row items-center gap-3 py-2.5"
    >
      <BristolTile bristolType={entry.bristolType} />
      <View className="flex-1 gap-1">
        <SplitRow>
          <AppText variant="strong" className="shrink">
            {title}
          </AppText>
          <AppText variant="secondary">{time}</AppText>
        </SplitRow>
        {tags.length === 0 ? (
          <AppText variant="secondary" className="-mt-1">
            {t('entry.noSymptoms')}
          </AppText>
        ) : (
          <View className="flex-row flex-wrap gap-1">
            {tags.map(({ label, isWarning }) => (
              <Tag
                key={label}
                label={label}
                tone={isWarning ? 'destructive' : 'muted-foreground'}
              />
            ))}
          </View>
        )}
        {entry.note ? (
          <AppText variant="secondary" numberOfLines={2} className="italic">
            {entry.note}
          </AppText>
        ) : null}
      </View>
      <Icon name="chevron-forward" size={18} />
    </Touchable>
  );
}
