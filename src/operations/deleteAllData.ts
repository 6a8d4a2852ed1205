import type { Services } from '@/services/Services';

import { enqueueScheduleChange } from './rescheduleReminders';

/** Clears the store last, so that a failure leaves the user on the screen that can retry. */
export function deleteAllData({ notifications, files, flagCache, store }: Services): Promise<void> {
  return enqueueScheduleChange(async () => {
    await files.deleteTemporaryFiles();
    await flagCache.clear();
    await notifications.clear();
    await store.clear();
  });
}
