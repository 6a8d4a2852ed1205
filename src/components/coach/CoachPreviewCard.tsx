import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import type { CoachMessage } from '@/domain/coach/coachMessage';
import { useCoachText } from '@/hooks/useCoachText';

import { CoachMessageHeader } from './CoachMessageHeader';

export function CoachPreviewCard({ message }: { message: CoachMessage }): ReactNode {
  const { title, step, caution } = useCoachText(message);
  return (
    <Touchable onPress={() => router.navigate('/coach')}>
      <Card>
        <CoachMessageHeader
          severity={message.severity}
          title={title}
          trailing={<Icon name="chevron-forward" size={18} />}
        />
        <AppText>{`${step} ${caution}`}</AppText>
      </Card>
    </Touchable>
  );
}
