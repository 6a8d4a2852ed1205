import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';

import { DeleteButton } from '@/components/ui/DeleteButton';
import { Field } from '@/components/ui/Field';
import { FormScreen } from '@/components/ui/FormScreen';
import { TextField } from '@/components/ui/TextField';
import { useLocale } from '@/context/LocaleContext';
import { MAX_REMINDER_LABEL_LENGTH } from '@/domain/limits';
import type { ReminderDraft } from '@/domain/records';
import { useFeedback } from '@/hooks/useFeedback';
import { useReminderWrite } from '@/hooks/useReminders';
import { useSubmission } from '@/hooks/useTask';
import { deleteReminder, saveReminder } from '@/operations/reminders';

import { ReminderTimeField } from './ReminderTimeField';
import { WeekdaySelector } from './WeekdaySelector';

type ReminderFormProps = { title: string; initialValues: ReminderDraft & { id?: string } };

export function ReminderForm({ title, initialValues }: ReminderFormProps): ReactNode {
  const { t } = useLocale();
  const { showSuccess } = useFeedback();
  const submission = useSubmission();
  const runSave = useReminderWrite(saveReminder);
  const runDelete = useReminderWrite(deleteReminder);

  const { control, formState, getValues } = useForm({ defaultValues: initialValues });
  const { field: hour } = useController({ control, name: 'hour' });
  const { field: minute } = useController({ control, name: 'minute' });
  const { field: weekdays } = useController({ control, name: 'weekdays' });
  const hasWeekday = weekdays.value.length > 0;
  const reminderId = initialValues.id;

  async function handleSave(): Promise<void> {
    await runSave(getValues());
    showSuccess(t('reminders.saved'));
  }

  async function handleDelete(id: string): Promise<void> {
    await runDelete(id);
    showSuccess(t('reminders.deleted'));
  }

  return (
    <FormScreen
      title={title}
      submission={submission}
      isDirty={formState.isDirty}
      isSaveDisabled={!hasWeekday}
      onSave={() => submission.run(handleSave)}
    >
      <ReminderTimeField
        value={{ hour: hour.value, minute: minute.value }}
        onChange={(time) => {
          hour.onChange(time.hour);
          minute.onChange(time.minute);
        }}
      />
      <Field
        label={t('reminders.days')}
        errorMessage={hasWeekday ? undefined : t('reminders.daysRequired')}
      >
        <WeekdaySelector value={weekdays.value} onChange={weekdays.onChange} />
      </Field>
      <TextField
        control={control}
        name="label"
        label={t('reminders.label')}
        placeholder={t('reminders.labelPlaceholder')}
        maxLength={MAX_REMINDER_LABEL_LENGTH}
      />
      {reminderId !== undefined && (
        <DeleteButton
          label={t('reminders.delete')}
          confirmTitle={t('reminders.deleteTitle')}
          confirmBody={t('reminders.deleteBody')}
          onDelete={() => submission.run(() => handleDelete(reminderId))}
        />
      )}
    </FormScreen>
  );
}
