import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, Pressable, View } from 'react-native';
import Animated, { FadeInUp, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ANIMATION_DURATION_MS } from '@/constants/layout';
import { OVERLAY_SHADOW } from '@/constants/theme';
import { useSetToast, useToast } from '@/context/ToastContext';

import { Column } from './Column';
import { RowLabel } from './RowLabel';
import { TextButton } from './TextButton';

const SHORT_DURATION_MS = 2500;
const LONG_DURATION_MS = 6000;

export function ToastHost(): ReactNode {
  const toast = useToast();
  const setToast = useSetToast();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs = toast.action || toast.isError ? LONG_DURATION_MS : SHORT_DURATION_MS;
    const timeoutId = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timeoutId);
  }, [toast, setToast]);

  if (!toast) return null;
  const { message, isError, action } = toast;
  return (
    <Animated.View
      entering={FadeInUp.duration(ANIMATION_DURATION_MS)}
      exiting={FadeOut.duration(ANIMATION_DURATION_MS)}
      // Without an action, taps reach the header buttons underneath.
      style={{
        position: 'absolute',
        top: insets.top + 8,
        left: 0,
        right: 0,
        pointerEvents: action ? 'auto' : 'none',
      }}
    >
      <Column>
        <View
          style={{ boxShadow: OVERLAY_SHADOW }}
          className="flex-row items-center gap-3 rounded-2xl border border-border bg-card px-3 py-2.5"
        >
          <Pressable accessible={false} onPress={() => setToast(null)} className="flex-1">
            <RowLabel
              icon={isError ? 'alert-circle' : 'checkmark-circle'}
              color={isError ? 'destructive' : 'primary'}
              title={message}
            />
          </Pressable>
          {action && (
            <TextButton
              label={action.label}
              onPress={() => {
                setToast(null);
                action.onPress();
              }}
            />
          )}
        </View>
      </Column>
    </Animated.View>
  );
}
