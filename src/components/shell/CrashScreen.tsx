import type { ErrorBoundaryProps } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';

import { FailureCard } from '@/components/ui/FailureCard';
import { Screen } from '@/components/ui/Screen';
import { LocaleProvider } from '@/context/LocaleContext';
import { useFlags } from '@/hooks/useStartup';

/** Replaces the root layout, and therefore provides its own locale. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const flags = useFlags();
  useEffect(() => SplashScreen.hide(), []);
  return (
    <LocaleProvider language={flags?.language}>
      <Screen isCentered>
        <FailureCard failure="crash" onRetry={retry} />
      </Screen>
    </LocaleProvider>
  );
}
