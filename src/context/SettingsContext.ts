import { createContext } from 'react';

import type { Settings } from '@/domain/records';

import { useRequiredContext } from './useRequiredContext';

export const SettingsContext = createContext<Settings | null>(null);

export function useSettings(): Settings {
  return useRequiredContext(SettingsContext, 'SettingsContext');
}
