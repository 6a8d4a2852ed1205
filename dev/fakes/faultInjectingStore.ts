import type { Store, StoreAccess } from '@/services/store/Store';

export type FaultInjectingStore = Store & {
  failNextWrite(): void;
  /** Every read rejects with `error` until this is called with null. */
  setReadError(error: Error | null): void;
  setLatency(latencyMs: number): void;
};

export function createFaultInjectingStore(store: Store): FaultInjectingStore {
  let shouldFailWrite = false;
  let readError: Error | null = null;
  let delayMs = 0;

  async function applyLatency(): Promise<void> {
    if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs));
  }

  async function runRead<Result>(read: () => Promise<Result>): Promise<Result> {
    await applyLatency();
    if (readError) throw readError;
    return read();
  }

  async function runWrite(write: () => Promise<void>): Promise<void> {
    await applyLatency();
    if (!shouldFailWrite) return write();
    shouldFailWrite = false;
    throw new Error('Injected write failure');
  }

  function wrapAccess(access: StoreAccess): StoreAccess {
    return {
      get: (collection, key) => runRead(() => access.get(collection, key)),
      list: (collection, query) => runRead(() => access.list(collection, query)),
      count: (collection, filter) => runRead(() => access.count(collection, filter)),
      put: (collection, record) => runWrite(() => access.put(collection, record)),
      delete: (collection, key) => runWrite(() => access.delete(collection, key)),
    };
  }

  return {
    ...wrapAccess(store),
    runTransaction: (task) =>
      store.runTransaction((transaction) =>
        task({
          ...wrapAccess(transaction),
          putMany: (collection, records, onBatchWritten) =>
            runWrite(() => transaction.putMany(collection, records, onBatchWritten)),
        }),
      ),
    clear: () => runWrite(() => store.clear()),
    failNextWrite() {
      shouldFailWrite = true;
    },
    setReadError(error) {
      readError = error;
    },
    setLatency(latencyMs) {
      delayMs = latencyMs;
    },
  };
}
