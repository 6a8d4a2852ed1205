import { router, usePathname } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Message } from '@/components/ui/Message';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { useLocale } from '@/context/LocaleContext';
import { useSafetySheet } from '@/context/SafetySheetContext';

import { CareAdviceNotice } from './CareAdviceNotice';

export function SafetySheet(): ReactNode {
  const { t } = useLocale();
  const { advice, setAdvice } = useSafetySheet();
  // iOS would draw the sheet under the Log Entry modal.
  const isEntryFormOpen = usePathname() === '/entry';
  if (!advice || isEntryFormOpen) return null;

  const closeSheet = (): void => setAdvice(null);
  function openGuidance(): void {
    closeSheet();
    router.navigate('/safety');
  }

  return (
    <Sheet title={t('safety.sheetTitle')} onClose={closeSheet}>
      <Message
        icon="medkit"
        color="destructive"
        title={t('safety.sheetTitle')}
        body={t('safety.sheetSubtitle')}
      >
        <CareAdviceNotice advice={advice} />
        <Notice
          icon="warning"
          title={t('safety.emergencyTitle')}
          body={t('safety.emergencyBody')}
        />
        <Button label={t('safety.readGuidance')} onPress={openGuidance} />
        <Button variant="secondary" label={t('common.close')} onPress={closeSheet} />
      </Message>
    </Sheet>
  );
}
