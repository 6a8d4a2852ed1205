import type { Timestamp } from '@/domain/dates';

export type Clock = {
  getNow(): Timestamp;
  /** Calls `listener` whenever the minute may have changed. Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
};
