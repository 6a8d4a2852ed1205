import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLocale } from '@/context/LocaleContext';

import { Card } from './Card';

export function Skeleton(): ReactNode {
  const { t } = useLocale();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} className="gap-3">
      {['h-28', 'h-14'].map((heightClass) => (
        <Card key={heightClass}>
          <View className="h-5 w-2/5 rounded-full bg-muted" />
          <View className={`rounded-xl bg-muted ${heightClass}`} />
        </Card>
      ))}
    </View>
  );
}
