import type { ReactNode } from 'react';

import { GroupLegend } from '@/components/bristol/GroupLegend';
import { NoMovementMarker } from '@/components/day/NoMovementMarker';
import { useLocale } from '@/context/LocaleContext';

export function HistoryLegend({ redFlagMarker }: { redFlagMarker: ReactNode }): ReactNode {
  const { t } = useLocale();
  return (
    <GroupLegend
      extraItems={[
        { label: t('day.noMovement'), marker: <NoMovementMarker /> },
        { label: t('day.warningSign'), marker: redFlagMarker },
      ]}
    />
  );
}
