import type { ReactNode } from 'react';

import { Screen } from './Screen';
import { ScreenTitle } from './ScreenTitle';
import { SplitRow } from './SplitRow';

type TabScreenProps = { title: string; subtitle?: string; action?: ReactNode; children: ReactNode };

export function TabScreen({ title, subtitle, action, children }: TabScreenProps): ReactNode {
  return (
    <Screen hasTabBar>
      <SplitRow className="gap-y-2">
        <ScreenTitle isLarge title={title} subtitle={subtitle} />
        {action}
      </SplitRow>
      {children}
    </Screen>
  );
}
