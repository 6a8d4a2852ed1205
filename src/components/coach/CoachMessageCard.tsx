import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { SplitRow } from '@/components/ui/SplitRow';
import { TextButton } from '@/components/ui/TextButton';
import { useLocale } from '@/context/LocaleContext';
import { GUIDES } from '@/data/guides';
import type { CoachMessage } from '@/domain/coach/coachMessage';
import { useCoachText } from '@/hooks/useCoachText';

import { CoachMessageHeader } from './CoachMessageHeader';

type CoachMessageCardProps = { message: CoachMessage; action: ReactNode };

export function CoachMessageCard({ message, action }: CoachMessageCardProps): ReactNode {
  const { t, language } = useLocale();
  const { title, step, caution, reason } = useCoachText(message);
  const guideIds = [message.guideId, message.secondaryGuideId].filter(
    (guideId) => guideId !== undefined,
  );
  return (
    <Card>
      <CoachMessageHeader severity={message.severity} title={title} />
      <AppText>{`${step} ${caution}`}</AppText>
      <View className="rounded-xl bg-muted px-3 py-2.5">
        <AppText variant="secondary">
          <AppText variant="secondary" className="font-bold">
            {t('coach.why')}
          </AppText>{' '}
          {reason}
        </AppText>
      </View>
      {message.severity === 'safety' && (
        <Button
          variant="destructive"
          label={t('safety.readGuidance')}
          onPress={() => router.navigate('/safety')}
        />
      )}
      <SplitRow className="-my-2">
        <View className="shrink flex-row flex-wrap gap-x-4">
          {guideIds.map((guideId) => (
            <TextButton
              key={guideId}
              icon="book-outline"
              label={GUIDES[language][guideId].title}
              onPress={() => router.navigate(`/guide/${guideId}`)}
            />
          ))}
        </View>
        {action}
      </SplitRow>
    </Card>
  );
}
