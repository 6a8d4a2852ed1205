import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER } from '@/constants/layout';

import { Column } from './Column';

type ScreenProps = {
  /** Pinned below the status bar. */
  header?: ReactNode;
  /** Pinned above the keyboard and the bottom safe area. */
  footer?: ReactNode;
  /** The tab bar already covers the bottom safe area. */
  hasTabBar?: boolean;
  isCentered?: boolean;
  children: ReactNode;
};

/** The base layout of every screen: safe areas, keyboard avoidance and one scrolling column. */
export function Screen({
  header,
  footer,
  hasTabBar,
  isCentered,
  children,
}: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomInset = footer || hasTabBar ? 0 : insets.bottom;

  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      {header && <Column className="pb-1 pt-3">{header}</Column>}
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + GUTTER}
        keyboardShouldPersistTaps="handled"
        style={{ flex: 1 }}
        contentContainerStyle={{
          flexGrow: 1,
          justifyContent: isCentered ? 'center' : 'flex-start',
          paddingBottom: bottomInset + GUTTER,
        }}
      >
        <Column className="pt-2">{children}</Column>
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View className="border-t border-border bg-card" style={{ paddingBottom: insets.bottom }}>
            <Column
              className="py-3"
              onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
            >
              {footer}
            </Column>
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}
