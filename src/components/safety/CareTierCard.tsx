import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { BulletList } from '@/components/ui/BulletList';
import { Card } from '@/components/ui/Card';
import { IconBadge } from '@/components/ui/IconBadge';
import { useLocale } from '@/context/LocaleContext';
import type { CareLevel } from '@/domain/safety';

/** The signs that can be logged must be listed at the level that `getCareLevel` gives them. */
const TIERS = {
  emergency: {
    icon: 'warning',
    color: 'destructive',
    signs: [
      'severePain',
      'heavyBleeding',
      'fainting',
      'bloodyVomit',
      'bloodWithPain',
      'blackWithCramping',
      'blockage',
    ],
  },
  urgent: {
    icon: 'call',
    color: 'warning',
    signs: ['blackStool', 'bloodyDiarrhoea', 'fever', 'constipation', 'dehydration'],
  },
  routine: {
    icon: 'calendar',
    color: 'info',
    signs: ['otherBlood', 'weightLoss', 'nightWaking', 'changedHabit', 'lastingDiarrhoea'],
  },
} as const;

export function CareTierCard({ careLevel }: { careLevel: CareLevel }): ReactNode {
  const { t } = useLocale();
  const { icon, color, signs } = TIERS[careLevel];
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <IconBadge icon={icon} color={color} />
        <AppText variant="subheading" role="heading" className="flex-1">
          {t(`safety.actions.${careLevel}.title`)}
        </AppText>
      </View>
      <BulletList items={signs.map((sign) => t(`safety.signs.${sign}`))} />
    </Card>
  );
}
