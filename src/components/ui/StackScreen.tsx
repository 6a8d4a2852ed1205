import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLocale } from '@/context/LocaleContext';

import { IconButton } from './IconButton';
import { closeScreen } from './navigation';
import { Screen } from './Screen';
import { ScreenTitle } from './ScreenTitle';
import { SplitRow } from './SplitRow';

type StackScreenProps = {
  title: string;
  action?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
};

export function StackScreen({ title, action, footer, children }: StackScreenProps): ReactNode {
  const { t } = useLocale();
  const header = (
    <SplitRow className="gap-y-2">
      <View className="shrink flex-row items-center gap-3">
        <IconButton icon="chevron-back" label={t('common.back')} onPress={closeScreen} />
        <ScreenTitle title={title} />
      </View>
      {action}
    </SplitRow>
  );
  return (
    <Screen header={header} footer={footer}>
      {children}
    </Screen>
  );
}
