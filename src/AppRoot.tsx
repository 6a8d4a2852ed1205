import '../global.css';

import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { ServicesProvider } from '@/context/ServicesContext';
import type { Services } from '@/services/Services';

void SplashScreen.preventAutoHideAsync();

const routeContext = require.context('./app');

export function AppRoot({ services }: { services: Services }): ReactNode {
  return (
    <ServicesProvider services={services}>
      <KeyboardProvider>
        <ExpoRoot context={routeContext} />
      </KeyboardProvider>
    </ServicesProvider>
  );
}
