import { sum } from 'simple-statistics';

import type { StoreSnapshot } from '@/domain/records';
import { COLLECTIONS, type Transaction } from '@/services/store/Store';

/** `fraction` is between 0 and 1. */
export type ProgressListener = (fraction: number) => void;

/** Upserts every record of `snapshot` in batches. */
export async function writeSnapshot(
  transaction: Transaction,
  snapshot: Partial<StoreSnapshot>,
  onProgress?: ProgressListener,
): Promise<void> {
  const totalCount = sum(Object.values(snapshot).map((records) => records.length));
  let writtenCount = 0;
  for (const collection of COLLECTIONS) {
    await transaction.putMany(collection, snapshot[collection] ?? [], (recordCount) => {
      writtenCount += recordCount;
      onProgress?.(writtenCount / totalCount);
    });
  }
}
