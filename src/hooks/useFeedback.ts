import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useLocale } from '@/context/LocaleContext';
import { useServices } from '@/context/ServicesContext';
import { useSetToast, type Toast } from '@/context/ToastContext';
import { describeError } from '@/utils/describeError';

type Feedback = {
  showSuccess: (message: string, action?: Toast['action']) => void;
  /** For a failed write outside a form; a form shows its error inline. */
  showWriteError: (error: unknown) => void;
};

export function useFeedback(): Feedback {
  const { t } = useLocale();
  const { haptics } = useServices();
  const setToast = useSetToast();
  return {
    showSuccess(message, action) {
      haptics.playSuccess();
      setToast({ message, action });
    },
    showWriteError(error) {
      setToast({ message: describeError(t, error, 'errors.saveFailed'), isError: true });
    },
  };
}

/** Makes a screen reader speak `message` when it appears or changes. */
export function useAnnouncement(message: string | null): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
