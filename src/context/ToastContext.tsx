import { createContext, useState, type ReactNode } from 'react';

import { useRequiredContext } from './useRequiredContext';

export type Toast = {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
};

type SetToast = (toast: Toast | null) => void;

// Separate contexts, so that showing a toast does not render the components that only set one.
const ToastContext = createContext<{ toast: Toast | null } | null>(null);
const SetToastContext = createContext<SetToast | null>(null);

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const [toast, setToast] = useState<Toast | null>(null);
  return (
    <SetToastContext value={setToast}>
      <ToastContext value={{ toast }}>{children}</ToastContext>
    </SetToastContext>
  );
}

export function useToast(): Toast | null {
  return useRequiredContext(ToastContext, 'ToastProvider').toast;
}

export function useSetToast(): SetToast {
  return useRequiredContext(SetToastContext, 'ToastProvider');
}
