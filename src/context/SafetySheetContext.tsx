import { createContext, useMemo, useState, type ReactNode } from 'react';

import type { CareAdvice } from '@/domain/safety';

import { useRequiredContext } from './useRequiredContext';

type SafetySheetState = {
  /** The sheet is closed while this is null. */
  advice: CareAdvice | null;
  setAdvice: (advice: CareAdvice | null) => void;
};

const SafetySheetContext = createContext<SafetySheetState | null>(null);

export function SafetySheetProvider({ children }: { children: ReactNode }): ReactNode {
  const [advice, setAdvice] = useState<CareAdvice | null>(null);
  const state = useMemo(() => ({ advice, setAdvice }), [advice]);
  return <SafetySheetContext value={state}>{children}</SafetySheetContext>;
}

export function useSafetySheet(): SafetySheetState {
  return useRequiredContext(SafetySheetContext, 'SafetySheetProvider');
}
