import { getEpochMs, MS_PER_MINUTE, type Timestamp } from './dates';

const LOCK_TIMEOUT_MS = MS_PER_MINUTE;

/** A negative interval means that the clock was set back, so the real interval is unknown. */
export function hasLockTimeoutElapsed(backgroundedAt: Timestamp, now: Timestamp): boolean {
  const elapsedMs = getEpochMs(now) - getEpochMs(backgroundedAt);
  return elapsedMs >= LOCK_TIMEOUT_MS || elapsedMs < 0;
}
