import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { GridText } from '@/components/ui/GridText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useLocale } from '@/context/LocaleContext';

export const TABS = [
  { routeName: 'index', labelKey: 'tabs.today', icon: 'today' },
  { routeName: 'trends', labelKey: 'tabs.trends', icon: 'stats-chart' },
  { routeName: 'coach', labelKey: 'tabs.coach', icon: 'leaf' },
  { routeName: 'guides', labelKey: 'tabs.guides', icon: 'book' },
  { routeName: 'settings', labelKey: 'tabs.settings', icon: 'settings' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useLocale();
  return (
    <View className="border-t border-border bg-card" style={{ paddingBottom: insets.bottom }}>
      <View role="tablist" className="w-full max-w-column flex-row self-center px-1">
        {TABS.map(({ routeName, labelKey, icon }) => {
          const isSelected = state.routes[state.index]?.name === routeName;
          const tone = isSelected ? 'primary' : 'muted-foreground';
          return (
            <Touchable
              key={routeName}
              role="tab"
              aria-label={t(labelKey)}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(routeName)}
              className="grow items-center gap-0.5 py-2"
            >
              <View
                className={`h-8 w-[52px] items-center justify-center rounded-2xl ${isSelected ? 'bg-primary/15' : 'bg-card'}`}
              >
                <Icon name={isSelected ? icon : `${icon}-outline`} size={22} color={tone} />
              </View>
              <GridText variant="caption" tone={tone} className="font-semibold">
                {t(labelKey)}
              </GridText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
