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

export function createDevEnvironment(): DevEnvironment {
  const deviceServices = createDeviceServices();
  const services = {
    ...deviceServices,
    store: createFaultInjectingStore(deviceServices.store),
    clock: createOffsetClock(deviceServices.clock),
  };
  if (Platform.OS !== 'web') return { services, browserFakes: null };

  const browserFakes = {
    notifications: createFakeNotificationScheduler(),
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
