import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLocale } from '@/context/LocaleContext';

import { IconButton } from './IconButton';
import { ScreenTitle } from './ScreenTitle';

type ModalHeaderProps = { title: string; subtitle?: string; onClose: () => void };

export function ModalHeader({ title, subtitle, onClose }: ModalHeaderProps): ReactNode {
  const { t } = useLocale();
  return (
    <View className="flex-row items-center justify-between gap-2">
      <ScreenTitle title={title} subtitle={subtitle} />
      <IconButton icon="close" label={t('common.close')} onPress={onClose} />
    </View>
  );
}
