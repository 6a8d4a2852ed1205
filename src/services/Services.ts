import type { Authenticator } from './authentication/Authenticator';
import type { Clock } from './clock/Clock';
import type { DeviceLocale } from './deviceLocale/DeviceLocale';
import type { FileService } from './files/FileService';
import type { FlagCache } from './flagCache/FlagCache';
import type { Haptics } from './haptics/Haptics';
import type { NotificationScheduler } from './notifications/NotificationScheduler';
import type { ScreenPrivacy } from './screenPrivacy/ScreenPrivacy';
import type { Store } from './store/Store';

/** The device capabilities that an entry point passes to `AppRoot`. */
export type Services = {
  store: Store;
  flagCache: FlagCache;
  clock: Clock;
  createId: () => string;
  deviceLocale: DeviceLocale;
  haptics: Haptics;
  notifications: NotificationScheduler;
  authenticator: Authenticator;
  screenPrivacy: ScreenPrivacy;
  files: FileService;
};
