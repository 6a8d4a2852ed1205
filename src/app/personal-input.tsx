import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { PersonalInputForm } from '@/components/personalInputs/PersonalInputForm';
import { FormLoader } from '@/components/ui/FormLoader';
import { useLocale } from '@/context/LocaleContext';
import { useFormQuery } from '@/hooks/useFormQuery';
import { loadPersonalInput } from '@/operations/personalInputs';

export default function PersonalInputScreen(): ReactNode {
  const { t } = useLocale();
  const { id } = useLocalSearchParams<{ id?: string }>();
  return id ? (
    <StoredInputForm id={id} />
  ) : (
    <PersonalInputForm title={t('personalInputs.createTitle')} />
  );
}

function StoredInputForm({ id }: { id: string }): ReactNode {
  const title = useLocale().t('personalInputs.editTitle');
  const inputQuery = useFormQuery((store) => loadPersonalInput(store, id));
  return (
    <FormLoader title={title} query={inputQuery}>
      {(input) => <PersonalInputForm title={title} storedInput={input} />}
    </FormLoader>
  );
}
