import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { DisclaimerOverview } from '@/components/about/DisclaimerOverview';
import { PrivacyOverview } from '@/components/about/PrivacyOverview';
import { BristolPanel } from '@/components/onboarding/BristolPanel';
import { OnboardingHeader } from '@/components/onboarding/OnboardingHeader';
import { Button } from '@/components/ui/Button';
import { Checkbox } from '@/components/ui/Checkbox';
import { ErrorText } from '@/components/ui/ErrorText';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { useLocale } from '@/context/LocaleContext';
import { useBackButton } from '@/hooks/useBackButton';
import { useTask } from '@/hooks/useTask';
import { useWrite } from '@/hooks/useWrite';
import { completeOnboarding } from '@/operations/settings';

const PANELS = [
  <PrivacyOverview key="privacy" topics={['network', 'backups', 'erase']} />,
  <BristolPanel key="bristol" />,
  <DisclaimerOverview key="disclaimer" />,
];

export default function OnboardingScreen(): ReactNode {
  const { t } = useLocale();
  const [panelIndex, setPanelIndex] = useState(0);
  const [isAccepted, setIsAccepted] = useState(false);
  const task = useTask();
  const runComplete = useWrite(completeOnboarding);

  const isLastPanel = panelIndex === PANELS.length - 1;
  const showPreviousPanel = (): void => setPanelIndex(panelIndex - 1);
  useBackButton(showPreviousPanel, panelIndex > 0);

  const footer = (
    <>
      <ErrorText message={task.error && t('errors.saveFailed')} />
      {isLastPanel && (
        <Checkbox label={t('onboarding.accept')} value={isAccepted} onChange={setIsAccepted} />
      )}
      <View className="flex-row items-center gap-3">
        {panelIndex > 0 && (
          <IconButton icon="chevron-back" label={t('common.back')} onPress={showPreviousPanel} />
        )}
        <View className="flex-1">
          {isLastPanel ? (
            <Button
              label={t('onboarding.continue')}
              isDisabled={!isAccepted}
              onPress={() => task.run(runComplete)}
            />
          ) : (
            <Button label={t('onboarding.next')} onPress={() => setPanelIndex(panelIndex + 1)} />
          )}
        </View>
      </View>
    </>
  );
  // The key resets the scroll position for each panel.
  return (
    <Screen
      key={panelIndex}
      header={<OnboardingHeader panelIndex={panelIndex} panelCount={PANELS.length} />}
      footer={footer}
    >
      {PANELS[panelIndex]}
    </Screen>
  );
}
