import { randomUUID } from 'expo-crypto';
import { openDatabaseAsync } from 'expo-sqlite';

import { expoAuthenticator } from './authentication/expoAuthenticator';
import { systemClock } from './clock/systemClock';
import { expoDeviceLocale } from './deviceLocale/expoDeviceLocale';
import { expoFileService } from './files/expoFileService';
import { asyncStorageFlagCache } from './flagCache/asyncStorageFlagCache';
import { expoHaptics } from './haptics/expoHaptics';
import { expoNotificationScheduler } from './notifications/expoNotificationScheduler';
import { expoScreenPrivacy } from './screenPrivacy/expoScreenPrivacy';
import type { Services } from './Services';
import { createSqliteStore } from './store/sqliteStore';

const DATABASE_NAME = 'lagom.db';

export function createDeviceServices(): Services {
  return {
    store: createSqliteStore(() => openDatabaseAsync(DATABASE_NAME)),
    flagCache: asyncStorageFlagCache,
    clock: systemClock,
    createId: randomUUID,
    deviceLocale: expoDeviceLocale,
    haptics: expoHaptics,
    notifications: expoNotificationScheduler,
    authenticator: expoAuthenticator,
    screenPrivacy: expoScreenPrivacy,
    files: expoFileService,
  };
}
