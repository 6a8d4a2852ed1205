import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { useEffect, type ReactNode } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ANIMATION_DURATION_MS, GUTTER } from '@/constants/layout';
import { useBackButton } from '@/hooks/useBackButton';
import { useAnnouncement } from '@/hooks/useFeedback';

import { Column } from './Column';
import { useSheetRegistration } from './SheetHost';

const ANIMATION_CONFIG = { duration: ANIMATION_DURATION_MS };

// The library's own background and handle have English accessibility labels.
function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={style} className="rounded-t-[28px] bg-card" />;
}

function SheetHandle(): ReactNode {
  return (
    <View className="items-center py-3">
      <View className="h-1.5 w-10 rounded-full bg-border" />
    </View>
  );
}

type SheetProps = {
  /** Announced by a screen reader when the sheet opens. */
  title: string;
  onClose: () => void;
  children: ReactNode;
};

/** A bottom sheet that is open while it is mounted. */
export function Sheet({ title, onClose, children }: SheetProps): ReactNode {
  const insets = useSafeAreaInsets();
  useSheetRegistration();
  useBackButton(onClose);
  useAnnouncement(title);
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Portal>
      <Animated.View
        style={StyleSheet.absoluteFill}
        entering={FadeIn.duration(ANIMATION_DURATION_MS)}
        exiting={FadeOut.duration(ANIMATION_DURATION_MS)}
        onAccessibilityEscape={onClose}
      >
        <Pressable aria-hidden onPress={onClose} className="flex-1 bg-black/50" />
        <BottomSheet
          accessible={false}
          accessibilityLabel={null}
          accessibilityRole={null}
          enablePanDownToClose
          topInset={insets.top + GUTTER}
          animationConfigs={ANIMATION_CONFIG}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
          onClose={onClose}
        >
          <BottomSheetScrollView>
            <Column style={{ paddingBottom: insets.bottom + GUTTER }}>{children}</Column>
          </BottomSheetScrollView>
        </BottomSheet>
      </Animated.View>
    </Portal>
  );
}
