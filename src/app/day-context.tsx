import type { ReactNode } from 'react';

import { DayContextForm } from '@/components/dayContext/DayContextForm';
import { FormLoader } from '@/components/ui/FormLoader';
import { useLocale } from '@/context/LocaleContext';
import { useDateParam } from '@/hooks/useDateParam';
import { useFormQuery } from '@/hooks/useFormQuery';
import { loadDayContextForm } from '@/operations/dayContexts';

export default function DayContextScreen(): ReactNode {
  const { t } = useLocale();
  const date = useDateParam();
  const formQuery = useFormQuery((store) => loadDayContextForm(store, date));
  return (
    <FormLoader title={t('dayContext.title')} query={formQuery}>
      {(formData) => <DayContextForm {...formData} />}
    </FormLoader>
  );
}
