import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RowLabel } from '@/components/ui/RowLabel';
import { TextButton } from '@/components/ui/TextButton';
import { useLocale } from '@/context/LocaleContext';
import type { DaySummary } from '@/domain/daySummaries';
import { useToday } from '@/hooks/useClock';
import { useFeedback } from '@/hooks/useFeedback';
import { useWrite } from '@/hooks/useWrite';
import { setNoMovement } from '@/operations/dayContexts';

export function EmptyDay({ day: { date, isNoMovement } }: { day: DaySummary }): ReactNode {
  const { t } = useLocale();
  const isToday = date === useToday();
  const runSetNoMovement = useWrite(setNoMovement);
  const { showWriteError } = useFeedback();

  return (
    <View className="pt-3">
      {isNoMovement ? (
        <RowLabel
          icon="ellipse-outline"
          title={t('day.noMovement')}
          subtitle={t('day.noMovementAdvice')}
        />
      ) : (
        <RowLabel
          icon="leaf"
          color="primary"
          title={t(isToday ? 'today.emptyTitle' : 'day.notLogged')}
          subtitle={t(isToday ? 'today.emptyBody' : 'day.notLoggedBody')}
        />
      )}
      <View className="items-end">
        <TextButton
          label={t(isNoMovement ? 'common.undo' : 'day.markNoMovement')}
          onPress={() =>
            runSetNoMovement({ date, noMovement: !isNoMovement }).catch(showWriteError)
          }
        />
      </View>
    </View>
  );
}
