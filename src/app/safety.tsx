import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CareAdviceNotice } from '@/components/safety/CareAdviceNotice';
import { CareTierCard } from '@/components/safety/CareTierCard';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { CardHeader } from '@/components/ui/CardHeader';
import { ModalHeader } from '@/components/ui/ModalHeader';
import { closeScreen } from '@/components/ui/navigation';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Tag } from '@/components/ui/Tag';
import { useLocale } from '@/context/LocaleContext';
import { CARE_LEVELS, getRecentCareAdvice } from '@/domain/safety';
import { RED_FLAG_SYMPTOMS } from '@/domain/symptoms';
import { useNow } from '@/hooks/useClock';
import { useRecentRecords } from '@/hooks/useDiary';

export default function SafetyScreen(): ReactNode {
  const { t } = useLocale();
  const now = useNow();
  // The general guidance never waits for the store.
  const advice = getRecentCareAdvice(useRecentRecords().data?.entries ?? [], now);
  return (
    <Screen header={<ModalHeader title={t('safety.title')} onClose={closeScreen} />}>
      {advice && <CareAdviceNotice advice={advice} />}
      <AppText tone="muted-foreground">{t('safety.intro')}</AppText>
      {CARE_LEVELS.map((careLevel) => (
        <CareTierCard key={careLevel} careLevel={careLevel} />
      ))}
      <Card>
        <CardHeader title={t('safety.redFlagsTitle')} subtitle={t('safety.redFlagsBody')} />
        <View className="flex-row flex-wrap gap-1.5">
          {RED_FLAG_SYMPTOMS.map((symptom) => (
            <Tag key={symptom} tone="destructive" label={t(`symptoms.${symptom}`)} />
          ))}
        </View>
      </Card>
      <Notice body={t('safety.noDialing')} />
    </Screen>
  );
}
