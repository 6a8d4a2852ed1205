import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';
import { useLocale } from '@/context/LocaleContext';
import type { CareAdvice } from '@/domain/safety';
import { describeCareReason } from '@/utils/describeRecords';

export function CareAdviceNotice({ advice }: { advice: CareAdvice }): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  return (
    <Notice
      icon="call"
      color="destructive"
      title={t(`safety.actions.${advice.action}.title`)}
      body={`${describeCareReason(locale, advice)} ${t(`safety.actions.${advice.action}.body`)}`}
    />
  );
}
