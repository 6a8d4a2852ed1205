import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

import { AppShell } from '@/components/shell/AppShell';
import { LocaleProvider } from '@/context/LocaleContext';
import { useStartup } from '@/hooks/useStartup';
import { useTheme } from '@/hooks/useTheme';

export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';

export default function RootLayout(): ReactNode {
  const { canRender, language, settingsQuery } = useStartup();
  const { isDark } = useTheme();
  if (!canRender) return null;
  return (
    <LocaleProvider language={language}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <AppShell settingsQuery={settingsQuery} />
    </LocaleProvider>
  );
}
