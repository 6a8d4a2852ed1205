import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ReminderForm } from '@/components/reminders/ReminderForm';
import { FormLoader } from '@/components/ui/FormLoader';
import { useLocale } from '@/context/LocaleContext';
import type { ReminderDraft } from '@/domain/records';
import { useFormQuery } from '@/hooks/useFormQuery';

const NEW_REMINDER: ReminderDraft = {
  hour: 21,
  minute: 0,
  weekdays: [1, 2, 3, 4, 5, 6, 7],
  label: '',
  enabled: true,
};

export default function ReminderScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const title = useLocale().t(id ? 'reminders.editTitle' : 'reminders.createTitle');
  const reminderQuery = useFormQuery(async (store) =>
    id ? store.get('reminders', id) : NEW_REMINDER,
  );
  return (
    <FormLoader title={title} query={reminderQuery}>
      {(reminder) => <ReminderForm title={title} initialValues={reminder} />}
    </FormLoader>
  );
}
