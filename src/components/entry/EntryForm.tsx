import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';

import { DeleteButton } from '@/components/ui/DeleteButton';
import { FormScreen } from '@/components/ui/FormScreen';
import { TextButton } from '@/components/ui/TextButton';
import { TextField } from '@/components/ui/TextField';
import { useLocale } from '@/context/LocaleContext';
import { useSafetySheet } from '@/context/SafetySheetContext';
import { isInFuture } from '@/domain/dates';
import { getValidationErrorCode } from '@/domain/errors';
import { MAX_NOTE_LENGTH } from '@/domain/limits';
import { getCareAdvice } from '@/domain/safety';
import { useNow } from '@/hooks/useClock';
import { useFeedback } from '@/hooks/useFeedback';
import { useSubmission } from '@/hooks/useTask';
import { useWrite } from '@/hooks/useWrite';
import { deleteEntry, saveEntry } from '@/operations/entries';

import { BristolTypeSelector } from './BristolTypeSelector';
import { EffortFields } from './EffortFields';
import type { EntryFormValues } from './entryFormValues';
import { OccurredAtField } from './OccurredAtField';
import { SymptomSelector } from './SymptomSelector';

type EntryFormProps = { title: string; initialValues: EntryFormValues };

export function EntryForm({ title, initialValues }: EntryFormProps): ReactNode {
  const { t } = useLocale();
  const now = useNow();
  const { showSuccess } = useFeedback();
  const { setAdvice } = useSafetySheet();
  const submission = useSubmission();
  const runSave = useWrite(saveEntry);
  const runDelete = useWrite(deleteEntry);

  const { control, formState, getValues } = useForm({ defaultValues: initialValues });
  const { field: occurredAt } = useController({ control, name: 'occurredAt' });
  const { field: bristolType } = useController({ control, name: 'bristolType' });
  const { field: symptoms } = useController({ control, name: 'symptoms' });
  const isFuture = isInFuture(occurredAt.value, now);
  const entryId = initialValues.id;

  async function handleSave(): Promise<void> {
    if (!bristolType.value) return;
    const entry = await runSave({ ...getValues(), bristolType: bristolType.value });
    showSuccess(t('entry.saved'));
    setAdvice(getCareAdvice([entry], now));
  }

  async function handleDelete(id: string): Promise<void> {
    await runDelete(id);
    showSuccess(t('entry.deleted'));
  }

  const safetyLink = getValidationErrorCode(submission.error) === 'dailyEntryLimit' && (
    <TextButton
      icon="medkit-outline"
      label={t('safety.readGuidance')}
      onPress={() => router.navigate('/safety')}
    />
  );
  return (
    <FormScreen
      title={title}
      submission={submission}
      errorAction={safetyLink}
      isDirty={formState.isDirty}
      isSaveDisabled={isFuture || !bristolType.value}
      onSave={() => submission.run(handleSave)}
    >
      <OccurredAtField
        value={occurredAt.value}
        isFuture={isFuture}
        onChange={occurredAt.onChange}
      />
      <BristolTypeSelector value={bristolType.value} onChange={bristolType.onChange} />
      <EffortFields control={control} />
      <SymptomSelector value={symptoms.value} onChange={symptoms.onChange} />
      <TextField
        control={control}
        name="note"
        label={t('entry.note')}
        placeholder={t('entry.notePlaceholder')}
        maxLength={MAX_NOTE_LENGTH}
        multiline
      />
      {entryId !== undefined && (
        <DeleteButton
          label={t('entry.delete')}
          confirmTitle={t('entry.deleteTitle')}
          confirmBody={t('entry.deleteBody')}
          onDelete={() => submission.run(() => handleDelete(entryId))}
        />
      )}
    </FormScreen>
  );
}
