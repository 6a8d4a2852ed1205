import type { ReactNode } from 'react';
import Animated, { FadeInUp, LayoutAnimationConfig } from 'react-native-reanimated';

import { DividedList } from '@/components/ui/DividedList';
import { ANIMATION_DURATION_MS } from '@/constants/layout';
import type { DaySummary } from '@/domain/daySummaries';

import { EmptyDay } from './EmptyDay';
import { EntryListItem } from './EntryListItem';

/** Lists the entries of `day`, latest first. Only an entry added after mounting is animated. */
export function DayEntries({ day }: { day: DaySummary }): ReactNode {
  return (
    <LayoutAnimationConfig key={day.date} skipEntering>
      <DividedList>
        {day.entries.length === 0 && <EmptyDay day={day} />}
        {day.entries.toReversed().map((entry) => (
          <Animated.View key={entry.id} entering={FadeInUp.duration(ANIMATION_DURATION_MS)}>
            <EntryListItem entry={entry} />
          </Animated.View>
        ))}
      </DividedList>
    </LayoutAnimationConfig>
  );
}
