import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLocale } from '@/context/LocaleContext';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

type ModalHeaderProps = { title: string; subtitle?: string; onClose: () => void };

export function ModalHeader({ title, subtitle, onClose }: ModalHeaderProps): ReactNode {
  const { t } = useLocale();
  return (
    <View className="flex-row items-center justify-between gap-2">
      <View className="shrink">
        <AppText variant="title" role="heading">
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="secondary" className="-mt-1">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      <IconButton icon="close" label={t('common.close')} onPress={onClose} />
    </View>
  );
}
