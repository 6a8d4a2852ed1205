import { formatTimestamp, getEpochMs } from '@/domain/dates';
import type { Clock } from '@/services/clock/Clock';

export type OffsetClock = Clock & { addOffset(deltaMs: number): void; resetOffset(): void };

export function createOffsetClock(baseClock: Clock): OffsetClock {
  const listeners = new Set<() => void>();
  let offsetMs = 0;

  function setOffset(nextOffsetMs: number): void {
    offsetMs = nextOffsetMs;
    listeners.forEach((listener) => listener());
  }

  return {
    getNow: () => formatTimestamp(getEpochMs(baseClock.getNow()) + offsetMs),
    subscribe(listener) {
      listeners.add(listener);
      const unsubscribe = baseClock.subscribe(listener);
      return () => {
        listeners.delete(listener);
        unsubscribe();
      };
    },
    addOffset: (deltaMs) => setOffset(offsetMs + deltaMs),
    resetOffset: () => setOffset(0),
  };
}
