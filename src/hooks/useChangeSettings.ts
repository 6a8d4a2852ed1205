import type { Settings } from '@/domain/records';
import { updateSettings } from '@/operations/settings';

import { useFeedback } from './useFeedback';
import { useWrite } from './useWrite';

/** Returns a function that stores `changes` and shows a toast if the write fails. */
export function useChangeSettings(): (changes: Partial<Settings>) => Promise<void> {
  const runUpdate = useWrite(updateSettings);
  const { showWriteError } = useFeedback();
  return (changes) => runUpdate(changes).catch(showWriteError);
}
