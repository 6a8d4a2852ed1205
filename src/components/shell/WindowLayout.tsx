import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { SheetHost } from '@/components/ui/SheetHost';

import { AppLockGate } from './AppLockGate';

/**
 * Wraps the root and each modal. iOS draws a modal above every root view and gives it other
 * insets, so each modal needs its own safe area, lock screen and sheet host.
 */
export function WindowLayout({ children }: { children: ReactNode }): ReactNode {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <AppLockGate>
          <SheetHost>{children}</SheetHost>
        </AppLockGate>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
