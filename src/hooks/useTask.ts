import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

export type Task = {
  /** Ignored while an earlier call is pending, so a double tap runs once. */
  run: (action: () => Promise<unknown>) => void;
  status: 'idle' | 'pending' | 'error' | 'success';
  error: Error | null;
};

/** Tracks one asynchronous user action. With `isRepeatable` false, a success ends the task. */
export function useTask({ isRepeatable = true }: { isRepeatable?: boolean } = {}): Task {
  // `status` changes on the next render, which can come after the second tap.
  const isBlocked = useRef(false);
  const { mutate, status, error } = useMutation({
    mutationFn: (action: () => Promise<unknown>) => action(),
    onSettled: (_result, actionError) => {
      isBlocked.current = !isRepeatable && actionError === null;
    },
  });

  function run(action: () => Promise<unknown>): void {
    if (isBlocked.current) return;
    isBlocked.current = true;
    mutate(action);
  }
  return { run, status, error };
}

/** The task of a form, which closes after its first successful save or deletion. */
export function useSubmission(): Task {
  return useTask({ isRepeatable: false });
}
