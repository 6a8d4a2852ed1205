import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BristolIcon } from '@/components/bristol/BristolIcon';
import { AppText } from '@/components/ui/AppText';
import { TintedView } from '@/components/ui/TintedView';
import { useLocale } from '@/context/LocaleContext';
import { getBristolGroup, type BristolType } from '@/domain/bristol';
import type { FactorLevel, Pattern } from '@/domain/trends/detectPatterns';
import { useLayout } from '@/hooks/useLayout';
import { describeLevel, describePattern, type FactorDisplay } from '@/utils/describeFactors';

type PatternItemProps = { pattern: Pattern; display: FactorDisplay };

export function PatternItem({ pattern, display }: PatternItemProps): ReactNode {
  const locale = useLocale();
  const { isCompact } = useLayout();
  const { lowLevel, highLevel } = pattern;

  function renderLevel(level: FactorLevel): ReactNode {
    const nearestType = Math.round(level.meanBristolType) as BristolType;
    return (
      <TintedView
        accessible
        color={getBristolGroup(nearestType)}
        className={`flex-row items-center gap-2 rounded-xl px-2.5 py-2 ${isCompact ? '' : 'flex-1'}`}
      >
        <BristolIcon bristolType={nearestType} width={38} />
        <View className="flex-1">
          <AppText variant="heading">{locale.formatNumber(level.meanBristolType, 1)}</AppText>
          <AppText variant="caption">{describeLevel(locale, pattern, level, display)}</AppText>
        </View>
      </TintedView>
    );
  }

  return (
    <View className="gap-2">
      <AppText variant="subheading">{describePattern(locale, pattern, display)}</AppText>
      <View className={`gap-2 ${isCompact ? '' : 'flex-row'}`}>
        {renderLevel(lowLevel)}
        {renderLevel(highLevel)}
      </View>
      <AppText variant="secondary">
        {locale.t('trends.patterns.basis', { count: lowLevel.dayCount + highLevel.dayCount })}
      </AppText>
    </View>
  );
}
