import { renderRouter } from 'expo-router/testing-library';

import { ServicesProvider } from '@/context/ServicesContext';
import type { Settings, StoreSnapshot } from '@/domain/records';
import { systemClock } from '@/services/clock/systemClock';

import { flushUpdates } from './actions';
import { buildSettings, NOW } from './builders';
import { createTestServices } from './services';

type TestServices = Awaited<ReturnType<typeof createTestServices>>;

type RenderOptions = Partial<Omit<StoreSnapshot, 'settings'>> & {
  /** Null gives a fresh install. */
  settings?: Partial<Settings> | null;
  url?: string;
  now?: string;
  beforeLaunch?: (services: TestServices) => unknown;
};

/** Launches the app with the real router and the system clock on fake timers. */
export async function renderApp({
  settings,
  url,
  now = NOW,
  beforeLaunch,
  ...records
}: RenderOptions = {}) {
  jest.useFakeTimers({ now: Date.parse(now) });
  const storedSettings = settings === null ? [] : [buildSettings(settings)];
  const services = {
    ...(await createTestServices({ ...records, settings: storedSettings })),
    clock: systemClock,
  };
  await beforeLaunch?.(services);

  const { getPathname } = renderRouter('src/app', {
    initialUrl: url,
    wrapper: ({ children }) => <ServicesProvider services={services}>{children}</ServicesProvider>,
  });
  await flushUpdates();
  return { ...services, getPathname };
}
