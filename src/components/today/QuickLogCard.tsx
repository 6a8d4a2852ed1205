import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BristolIcon } from '@/components/bristol/BristolIcon';
import { LogButton } from '@/components/entry/LogButton';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { CardHeader } from '@/components/ui/CardHeader';
import { TintedView } from '@/components/ui/TintedView';
import { Touchable } from '@/components/ui/Touchable';
import { useLocale } from '@/context/LocaleContext';
import { BRISTOL_TYPES, getBristolGroup } from '@/domain/bristol';
import type { Entry } from '@/domain/records';
import { useNow } from '@/hooks/useClock';
import { useLayout } from '@/hooks/useLayout';
import { describeElapsedTime } from '@/utils/describeDates';

export function QuickLogCard({ latestEntry }: { latestEntry: Entry | null }): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const now = useNow();
  const { isCompact } = useLayout();

  const elapsedText = latestEntry && (
    <AppText variant="secondary">
      {t('today.lastEntry', { elapsed: describeElapsedTime(locale, latestEntry.occurredAt, now) })}
    </AppText>
  );
  return (
    <Card>
      <CardHeader title={t('today.quickLogTitle')} trailing={elapsedText} />
      <View className="-m-0.5 flex-row flex-wrap justify-center">
        {BRISTOL_TYPES.map((bristolType) => (
          <Touchable
            key={bristolType}
            aria-label={t('today.logType', {
              type: bristolType,
              name: t(`bristol.names.${bristolType}`),
            })}
            hitSlop={1}
            onPress={() => router.navigate({ pathname: '/entry', params: { bristolType } })}
            className={`p-0.5 ${isCompact ? 'w-1/4' : 'flex-1'}`}
          >
            <TintedView
              color={getBristolGroup(bristolType)}
              className="items-center rounded-xl pb-1 pt-2"
            >
              <BristolIcon bristolType={bristolType} width={36} />
              <AppText variant="action">{bristolType}</AppText>
            </TintedView>
          </Touchable>
        ))}
      </View>
      <LogButton />
    </Card>
  );
}
