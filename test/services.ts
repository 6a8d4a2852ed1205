import { formatTimestamp } from '@/domain/dates';
import type { StoreSnapshot } from '@/domain/records';
import { writeSnapshot } from '@/operations/writeSnapshot';
import { createSqliteStore } from '@/services/store/sqliteStore';
import type { Store } from '@/services/store/Store';

import { createTestId, NOW } from './builders';
import { createInMemoryStore } from './inMemoryStore';
import { openSqlJsConnection } from './sqlJsConnection';
import { createFakeAuthenticator } from '../dev/fakes/fakeAuthenticator';
import { createFakeNotificationScheduler } from '../dev/fakes/fakeNotificationScheduler';
import { createFaultInjectingStore } from '../dev/fakes/faultInjectingStore';

function createFakeFlagCache() {
  let storedFlags = null;
  return {
    read: async () => storedFlags,
    write: async (flags) => void (storedFlags = flags),
    clear: async () => void (storedFlags = null),
  };
}

/** Returns fake services whose store contains `records` and whose clock is fixed at NOW. */
export async function createTestServices(
  records: Partial<StoreSnapshot> = {},
  store: Store = createInMemoryStore(),
) {
  await store.runTransaction((transaction) => writeSnapshot(transaction, records));
  return {
    store: createFaultInjectingStore(store),
    flagCache: createFakeFlagCache(),
    clock: { getNow: () => formatTimestamp(Date.parse(NOW)), subscribe: () => () => undefined },
    createId: createTestId,
    deviceLocale: {
      getPreferences: jest.fn(() => ({ language: 'en', uses24HourClock: true, firstWeekday: 1 })),
    },
    haptics: { playSelection: jest.fn(), playSuccess: jest.fn() },
    notifications: createFakeNotificationScheduler(),
    authenticator: createFakeAuthenticator(),
    screenPrivacy: { setSnapshotHidden: jest.fn() },
    files: {
      shareText: jest.fn(),
      sharePdf: jest.fn(),
      pickFile: jest.fn(async () => null),
      deleteTemporaryFiles: jest.fn(),
    },
  };
}

export async function createSqliteTestServices(records: Partial<StoreSnapshot> = {}) {
  const connection = await openSqlJsConnection();
  return {
    ...(await createTestServices(
      records,
      createSqliteStore(async () => connection),
    )),
    connection,
  };
}

export function buildPickedFile(content: string | Uint8Array) {
  const bytes = Uint8Array.from(Buffer.from(content));
  return {
    name: 'picked-file',
    sizeBytes: bytes.length,
    readBytes: jest.fn(async () => bytes),
    deleteCopy: jest.fn(),
  };
}

export function getSharedText({ files }): string {
  return files.shareText.mock.lastCall[0].text;
}
