import { Platform } from 'react-native';

import { createDeviceServices } from '@/services/createDeviceServices';
import type { Services } from '@/services/Services';

import { browserFileService } from './fakes/browserFileService';
import { createFakeAuthenticator, type FakeAuthenticator } from './fakes/fakeAuthenticator';
import {
  createFakeNotificationScheduler,
  type FakeNotificationScheduler,
} from './fakes/fakeNotificationScheduler';
import { createFaultInjectingStore, type FaultInjectingStore } from './fakes/faultInjectingStore';
import { createOffsetClock, type OffsetClock } from './fakes/offsetClock';

export type BrowserFakes = {
  notifications: FakeNotificationScheduler;
  authenticator: FakeAuthenticator;
};

export type DevEnvironment = {
  services: Services & { store: FaultInjectingStore; clock: OffsetClock };
  /** Null on a phone, which uses the device services. */
  browserFakes: BrowserFakes | null;
};

const PERMISSION_STORAGE_KEY = 'lagom.dev.notificationPermission';

/** The permission survives a page reload, as it survives a relaunch on a phone. */
function createPersistentScheduler(): FakeNotificationScheduler {
  const scheduler = createFakeNotificationScheduler();
  const storedPermission = localStorage.getItem(PERMISSION_STORAGE_KEY);
  if (storedPermission === 'granted' || storedPermission === 'blocked') {
    scheduler.permission = storedPermission;
  }
  window.addEventListener('pagehide', () =>
    localStorage.setItem(PERMISSION_STORAGE_KEY, scheduler.permission),
  );
  return scheduler;
}

export function createDevEnvironment(): DevEnvironment {
  const deviceServices = createDeviceServices();
  const services = {
    ...deviceServices,
    store: createFaultInjectingStore(deviceServices.store),
    clock: createOffsetClock(deviceServices.clock),
  };
  if (Platform.OS !== 'web') return { services, browserFakes: null };

  const browserFakes = {
    notifications: createPersistentScheduler(),
    authenticator: createFakeAuthenticator(),
  };
  return {
    browserFakes,
    services: {
      ...services,
      ...browserFakes,
      files: browserFileService,
      screenPrivacy: { setSnapshotHidden: async () => undefined },
    },
  };
}
