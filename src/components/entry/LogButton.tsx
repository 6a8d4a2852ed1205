import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { useLocale } from '@/context/LocaleContext';

export function LogButton(): ReactNode {
  const { t } = useLocale();
  return (
    <Button label={t('entry.createTitle')} icon="add" onPress={() => router.navigate('/entry')} />
  );
}
