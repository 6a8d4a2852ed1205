import Ionicons from '@expo/vector-icons/Ionicons';
import { Baloo2_700Bold } from '@expo-google-fonts/baloo-2/700Bold';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { colorScheme } from 'nativewind';
import { useEffect, useLayoutEffect } from 'react';

import { DISPLAY_FONT_FAMILY } from '@/constants/layout';
import { useServices } from '@/context/ServicesContext';
import type { Language, Settings } from '@/domain/records';
import { loadSettings } from '@/operations/settings';
import type { Flags } from '@/services/flagCache/FlagCache';

export const SETTINGS_QUERY_KEY = ['settings'];

type Startup = {
  /** The splash screen is displayed until this is true. */
  canRender: boolean;
  /** From the database, or from the flag cache until the database has opened. */
  language?: Language;
  settingsQuery: UseQueryResult<Settings>;
};

/** Returns null while loading and after a failure; the settings in the store replace the flags. */
export function useFlags(): Flags | null {
  const { flagCache } = useServices();
  const { data } = useQuery({
    queryKey: ['flags'],
    queryFn: () => flagCache.read(),
    staleTime: 'static',
  });
  return data ?? null;
}

/** Loads the fonts and the settings, applies the theme, and hides the splash screen. */
export function useStartup(): Startup {
  const services = useServices();
  const [areFontsLoaded, fontError] = useFonts({
    [DISPLAY_FONT_FAMILY]: Baloo2_700Bold,
    ...Ionicons.font,
  });
  const flags = useFlags();
  const settingsQuery = useQuery({
    queryKey: SETTINGS_QUERY_KEY,
    queryFn: () => loadSettings(services),
  });
  const { language, onboardingDone, theme } = settingsQuery.data ?? {};

  useLayoutEffect(() => {
    if (theme) colorScheme.set(theme);
  }, [theme]);

  useEffect(() => {
    if (language && onboardingDone) void services.flagCache.write({ language, onboardingDone });
  }, [services, language, onboardingDone]);

  useEffect(() => void services.files.deleteTemporaryFiles(), [services]);

  const hasContent = !settingsQuery.isPending || flags?.onboardingDone === true;
  const canRender = hasContent && (areFontsLoaded || fontError !== null);
  useEffect(() => {
    if (canRender) SplashScreen.hide();
  }, [canRender]);

  return { canRender, language: language ?? flags?.language, settingsQuery };
}
