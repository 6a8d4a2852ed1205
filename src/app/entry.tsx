import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { EntryForm } from '@/components/entry/EntryForm';
import type { EntryFormValues } from '@/components/entry/entryFormValues';
import { FormLoader } from '@/components/ui/FormLoader';
import { useLocale } from '@/context/LocaleContext';
import { useServices } from '@/context/ServicesContext';
import { findBristolType } from '@/domain/bristol';
import { createTimestamp, extractClockTime, extractLocalDate } from '@/domain/dates';
import { useDateParam } from '@/hooks/useDateParam';
import { useFormQuery } from '@/hooks/useFormQuery';

/** Edits the entry `id`, or creates an entry with an optional `date` and `bristolType`. */
export default function EntryScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id?: string }>();
  return id ? <StoredEntryForm id={id} /> : <NewEntryForm />;
}

function NewEntryForm(): ReactNode {
  const { t } = useLocale();
  const now = useServices().clock.getNow();
  const date = useDateParam();
  const { bristolType } = useLocalSearchParams();
  const initialValues: EntryFormValues = {
    occurredAt: date === extractLocalDate(now) ? now : createTimestamp(date, extractClockTime(now)),
    bristolType: findBristolType(Number(bristolType)),
    urgency: 'none',
    straining: false,
    symptoms: [],
    note: '',
  };
  return <EntryForm title={t('entry.createTitle')} initialValues={initialValues} />;
}

function StoredEntryForm({ id }: { id: string }): ReactNode {
  const title = useLocale().t('entry.editTitle');
  const entryQuery = useFormQuery((store) => store.get('entries', id));
  return (
    <FormLoader title={title} query={entryQuery}>
      {(entry) => <EntryForm title={title} initialValues={entry} />}
    </FormLoader>
  );
}
