import type { DateRange } from '@/domain/dates';
import type { StoreSnapshot } from '@/domain/records';

export type Collection = keyof StoreSnapshot;
export type RecordOf<C extends Collection> = StoreSnapshot[C][number];

/** Ordered so that a collection follows the collections that it references. */
export const COLLECTIONS = [
  'entries',
  'dayContexts',
  'personalInputs',
  'personalInputValues',
  'reminders',
  'coachDismissals',
  'settings',
] as const satisfies Collection[];

/** The key of the single record in `settings`. */
export const SETTINGS_KEY = 'settings';

export type RecordFilter<C extends Collection> = {
  /** Selects by local date. Applies to `entries`, `dayContexts` and `personalInputValues`. */
  range?: DateRange;
  where?: { field: keyof RecordOf<C> & string; operator: '=' | '!='; value: string };
};

export type ListQuery<C extends Collection> = RecordFilter<C> & {
  /** Entries are ordered by instant, other records by key. The default is ascending. */
  order?: 'ascending' | 'descending';
  limit?: number;
};

export type StoreAccess = {
  get<C extends Collection>(collection: C, key: string): Promise<RecordOf<C> | null>;
  list<C extends Collection>(collection: C, query?: ListQuery<C>): Promise<RecordOf<C>[]>;
  count<C extends Collection>(collection: C, filter?: RecordFilter<C>): Promise<number>;
  /** Inserts `record`, or replaces the record with the same key. */
  put<C extends Collection>(collection: C, record: RecordOf<C>): Promise<void>;
  /** Deleting a personal input or a day context also deletes its personal input values. */
  delete(collection: Collection, key: string): Promise<void>;
};

export type Transaction = StoreAccess & {
  /** Upserts in batches, and calls `onBatchWritten` with the size of each. */
  putMany<C extends Collection>(
    collection: C,
    records: RecordOf<C>[],
    onBatchWritten?: (recordCount: number) => void,
  ): Promise<void>;
};

/** Every method rejects on failure. Calls run one at a time, in call order. */
export type Store = StoreAccess & {
  /** Commits all writes of `task` or none. A call to the Store itself from `task` deadlocks. */
  runTransaction<Result>(task: (transaction: Transaction) => Promise<Result>): Promise<Result>;
  /** Deletes every record of every collection. */
  clear(): Promise<void>;
};
