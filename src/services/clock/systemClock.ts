import { AppState } from 'react-native';

import { formatTimestamp, MS_PER_MINUTE } from '@/domain/dates';

import type { Clock } from './Clock';

export const systemClock: Clock = {
  getNow: () => formatTimestamp(Date.now()),

  subscribe(listener) {
    let timeoutId: ReturnType<typeof setTimeout>;
    function scheduleNextMinute(): void {
      const delayMs = MS_PER_MINUTE - (Date.now() % MS_PER_MINUTE);
      timeoutId = setTimeout(() => {
        scheduleNextMinute();
        listener();
      }, delayMs);
    }
    scheduleNextMinute();

    // Timers do not run while the app is suspended.
    const subscription = AppState.addEventListener('change', listener);
    return () => {
      clearTimeout(timeoutId);
      subscription.remove();
    };
  },
};
