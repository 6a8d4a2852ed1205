import { createContext, useMemo, useState, type ReactNode } from 'react';

import type { Language } from '@/domain/records';
import { createLocale, type Locale } from '@/utils/locale';

import { useServices } from './ServicesContext';
import { useAppStateListener } from './useAppStateListener';
import { useRequiredContext } from './useRequiredContext';

const LocaleContext = createContext<Locale | null>(null);

type LocaleProviderProps = {
  /** Defaults to the device's language. */
  language?: Language;
  children: ReactNode;
};

export function LocaleProvider({ language, children }: LocaleProviderProps): ReactNode {
  const { deviceLocale } = useServices();
  const [preferences, setPreferences] = useState(() => deviceLocale.getPreferences());
  useAppStateListener(() => setPreferences(deviceLocale.getPreferences()));

  const { language: deviceLanguage, uses24HourClock, firstWeekday } = preferences;
  const locale = useMemo(
    () => createLocale({ language: language ?? deviceLanguage, uses24HourClock, firstWeekday }),
    [language, deviceLanguage, uses24HourClock, firstWeekday],
  );
  return <LocaleContext value={locale}>{children}</LocaleContext>;
}

export function useLocale(): Locale {
  return useRequiredContext(LocaleContext, 'LocaleProvider');
}
