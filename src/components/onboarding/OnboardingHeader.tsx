import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SplitRow } from '@/components/ui/SplitRow';
import { StepBar } from '@/components/ui/StepBar';
import { APP_NAME } from '@/constants/appConfig';
import { useLocale } from '@/context/LocaleContext';
import { LANGUAGES } from '@/domain/records';
import { useChangeSettings } from '@/hooks/useChangeSettings';
import { useAnnouncement } from '@/hooks/useFeedback';

type OnboardingHeaderProps = { panelIndex: number; panelCount: number };

export function OnboardingHeader({ panelIndex, panelCount }: OnboardingHeaderProps): ReactNode {
  const { t, language } = useLocale();
  const changeSettings = useChangeSettings();
  const stepText = t('onboarding.step', { value: panelIndex + 1, total: panelCount });
  useAnnouncement(stepText);
  return (
    <>
      <SplitRow>
        <AppText variant="display" tone="primary">
          {APP_NAME}
        </AppText>
        <SegmentedControl
          label={t('settings.language')}
          segmentWidth={84}
          options={LANGUAGES}
          getOptionLabel={(option) => t(`settings.languages.${option}`)}
          value={language}
          onChange={(option) => changeSettings({ language: option })}
        />
      </SplitRow>
      <StepBar label={stepText} completedCount={panelIndex + 1} stepCount={panelCount} />
    </>
  );
}
