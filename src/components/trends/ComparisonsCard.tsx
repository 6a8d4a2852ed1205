import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FACTOR_BADGES } from '@/components/dayContext/factorBadges';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { CardHeader } from '@/components/ui/CardHeader';
import { ControlRow } from '@/components/ui/ControlRow';
import { DividedList } from '@/components/ui/DividedList';
import { Tag } from '@/components/ui/Tag';
import { useLocale } from '@/context/LocaleContext';
import type { FactorComparison } from '@/domain/trends/compareFactors';
import { findContextFactorId } from '@/domain/trends/factors';
import { describeComparison, type FactorDisplay } from '@/utils/describeFactors';

type ComparisonsCardProps = {
  comparisons: FactorComparison[];
  getDisplay: (factorId: string) => FactorDisplay;
};

export function ComparisonsCard({ comparisons, getDisplay }: ComparisonsCardProps): ReactNode {
  const locale = useLocale();
  const { t } = locale;

  function renderRow(comparison: FactorComparison): ReactNode {
    const { factorId, hardOrLooseDayCount, otherDayCount } = comparison;
    const display = getDisplay(factorId);
    const { means = t('trends.comparisons.oneSided'), difference } =
      describeComparison(locale, comparison, display) ?? {};
    const dayCounts = t('trends.comparisons.means', {
      hardOrLoose: t('units.days', { count: hardOrLooseDayCount }),
      other: t('units.days', { count: otherDayCount }),
    });
    return (
      <View key={factorId} accessible>
        <ControlRow
          {...FACTOR_BADGES[findContextFactorId(factorId) ?? 'personalInput']}
          title={display.name}
          subtitle={`${means}\n${dayCounts}`}
        >
          <AppText variant="subheading">{difference}</AppText>
        </ControlRow>
      </View>
    );
  }

  return (
    <Card>
      <CardHeader
        title={t('trends.comparisons.title')}
        subtitle={t(
          comparisons.length === 0 ? 'trends.comparisons.empty' : 'trends.comparisons.body',
        )}
        trailing={<Tag label={t('trends.patternNotCause')} />}
      />
      <View className="-my-2">
        <DividedList>{comparisons.map(renderRow)}</DividedList>
      </View>
    </Card>
  );
}
