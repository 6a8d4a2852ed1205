import type { ReactNode } from 'react';
import { View } from 'react-native';

import { GroupDot } from '@/components/bristol/GroupDot';
import { GridText } from '@/components/ui/GridText';
import { getBristolGroup } from '@/domain/bristol';
import { getDayGroup, type DaySummary } from '@/domain/daySummaries';

import { NoMovementMarker } from './NoMovementMarker';

const MAX_DOTS = 3;
const DOT_SIZE = 7;

export function DayMarkers({ day }: { day: DaySummary }): ReactNode {
  const { entries, isNoMovement } = day;
  const dayGroup = getDayGroup(day);
  return (
    <View className="min-h-4 flex-row items-center justify-center gap-0.5">
      {isNoMovement && <NoMovementMarker />}
      {dayGroup && entries.length > MAX_DOTS ? (
        <>
          <GroupDot group={dayGroup} size={DOT_SIZE} />
          <GridText variant="caption" tone="foreground" className="font-semibold">
            {entries.length}
          </GridText>
        </>
      ) : (
        entries.map((entry) => (
          <GroupDot key={entry.id} group={getBristolGroup(entry.bristolType)} size={DOT_SIZE} />
        ))
      )}
    </View>
  );
}
