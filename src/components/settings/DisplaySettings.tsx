import type { ReactNode } from 'react';

import { ListCard } from '@/components/ui/ListCard';
import { SelectRow } from '@/components/ui/SelectRow';
import { useLocale } from '@/context/LocaleContext';
import { useSettings } from '@/context/SettingsContext';
import { LANGUAGES, THEMES } from '@/domain/records';
import { useChangeSettings } from '@/hooks/useChangeSettings';

export function DisplaySettings(): ReactNode {
  const { t } = useLocale();
  const settings = useSettings();
  const changeSettings = useChangeSettings();
  return (
    <ListCard title={t('settings.display')}>
      <SelectRow
        icon="language-outline"
        label={t('settings.language')}
        options={LANGUAGES}
        getOptionLabel={(option) => t(`settings.languages.${option}`)}
        value={settings.language}
        onChange={(language) => changeSettings({ language })}
      />
      <SelectRow
        icon="contrast-outline"
        label={t('settings.theme')}
        options={THEMES}
        getOptionLabel={(option) => t(`settings.themes.${option}`)}
        value={settings.theme}
        onChange={(theme) => changeSettings({ theme })}
      />
    </ListCard>
  );
}
