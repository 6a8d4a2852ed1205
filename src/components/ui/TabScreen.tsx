import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Screen } from './Screen';
import { SplitRow } from './SplitRow';

type TabScreenProps = { title: string; subtitle?: string; action?: ReactNode; children: ReactNode };

export function TabScreen({ title, subtitle, action, children }: TabScreenProps): ReactNode {
  return (
    <Screen hasTabBar>
      <SplitRow className="gap-y-2">
        <View className="shrink">
          <AppText variant="display" role="heading">
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="secondary" className="-mt-1">
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {action}
      </SplitRow>
      {children}
    </Screen>
  );
}
