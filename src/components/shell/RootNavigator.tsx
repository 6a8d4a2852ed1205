import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import type { ReactNode } from 'react';

import { useSettings } from '@/context/SettingsContext';
import { useReminderEvents } from '@/hooks/useReminderEvents';
import { useTheme } from '@/hooks/useTheme';

import { WindowLayout } from './WindowLayout';

const STACK_ROUTES = [
  '(tabs)',
  'history',
  'guide/[guideId]',
  'reminders',
  'personal-inputs',
  'report',
  'backup',
  'restore',
  'import',
  'delete-data',
  'privacy',
  'disclaimer',
  '+not-found',
];
// Safety can open from Log Entry, and iOS presents any screen that follows a modal as a modal.
const MODAL_ROUTES = ['entry', 'day-context', 'personal-input', 'reminder', 'safety'];

export function RootNavigator(): ReactNode {
  const { onboardingDone } = useSettings();
  const { isDark, colors } = useTheme();
  useReminderEvents();

  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return (
    <ThemeProvider
      value={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
    >
      <Stack
        screenOptions={{ headerShown: false }}
        screenLayout={({ options, children }) =>
          options.presentation === 'modal' ? <WindowLayout>{children}</WindowLayout> : children
        }
      >
        <Stack.Protected guard={onboardingDone}>
          {STACK_ROUTES.map((name) => (
            <Stack.Screen key={name} name={name} />
          ))}
          {MODAL_ROUTES.map((name) => (
            <Stack.Screen
              key={name}
              name={name}
              options={{ presentation: 'modal', animation: 'slide_from_bottom' }}
            />
          ))}
        </Stack.Protected>
        <Stack.Protected guard={!onboardingDone}>
          <Stack.Screen name="onboarding" />
        </Stack.Protected>
      </Stack>
    </ThemeProvider>
  );
}
