import { registerRootComponent } from 'expo';
import { useColorScheme } from 'nativewind';
import { useEffect, useState, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AppRoot } from '@/AppRoot';

import { createDevEnvironment } from './createDevEnvironment';
import { DevPanel } from './panel/DevPanel';

const environment = createDevEnvironment();

function DevApp(): ReactNode {
  const [launchCount, setLaunchCount] = useState(0);
  const { colorScheme } = useColorScheme();

  // In a browser, NativeWind does not apply the `dark` class when it follows the system theme.
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const { documentElement } = document;
    const applyClass = (): boolean =>
      documentElement.classList.toggle('dark', colorScheme === 'dark');
    const observer = new MutationObserver(applyClass);
    observer.observe(documentElement, { attributeFilter: ['class'] });
    applyClass();
    return () => observer.disconnect();
  }, [colorScheme]);

  return (
    <SafeAreaProvider>
      <View style={{ flex: 1, overflow: 'hidden' }}>
        <AppRoot key={launchCount} services={environment.services} />
      </View>
      <DevPanel environment={environment} onRelaunch={() => setLaunchCount((count) => count + 1)} />
    </SafeAreaProvider>
  );
}

registerRootComponent(DevApp);
