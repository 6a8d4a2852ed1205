import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { CardHeader } from '@/components/ui/CardHeader';
import { SplitRow } from '@/components/ui/SplitRow';
import { Tag } from '@/components/ui/Tag';
import { useLocale } from '@/context/LocaleContext';
import type { PatternAnalysis } from '@/domain/trends/detectPatterns';
import type { FactorDisplay } from '@/utils/describeFactors';

import { PatternItem } from './PatternItem';

type PatternsCardProps = PatternAnalysis & { getDisplay: (factorId: string) => FactorDisplay };

export function PatternsCard({ patterns, testCount, getDisplay }: PatternsCardProps): ReactNode {
  const { t } = useLocale();
  const emptyState = testCount === 0 ? 'needsMoreDays' : 'nothingFound';
  return (
    <Card>
      <SplitRow className="gap-y-1.5">
        <AppText variant="label" role="heading">
          {t('trends.patterns.title')}
        </AppText>
        <Tag label={t('trends.patternNotCause')} />
      </SplitRow>
      {patterns.length === 0 && (
        <CardHeader
          title={t(`trends.patterns.${emptyState}.title`)}
          subtitle={t(`trends.patterns.${emptyState}.body`)}
        />
      )}
      {patterns.map((pattern) => (
        <PatternItem
          key={pattern.factorId}
          pattern={pattern}
          display={getDisplay(pattern.factorId)}
        />
      ))}
    </Card>
  );
}
