import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { DeleteButton } from '@/components/ui/DeleteButton';
import { FormScreen } from '@/components/ui/FormScreen';
import { TextField } from '@/components/ui/TextField';
import { useLocale } from '@/context/LocaleContext';
import { MAX_INPUT_NAME_LENGTH, MAX_INPUT_UNIT_LENGTH } from '@/domain/limits';
import { personalInputSchema } from '@/domain/records';
import { useFeedback } from '@/hooks/useFeedback';
import { useSubmission } from '@/hooks/useTask';
import { useWrite } from '@/hooks/useWrite';
import {
  deletePersonalInput,
  savePersonalInput,
  type PersonalInputDetails,
} from '@/operations/personalInputs';

type PersonalInputFormProps = { title: string; storedInput?: PersonalInputDetails };

export function PersonalInputForm({ title, storedInput }: PersonalInputFormProps): ReactNode {
  const { t } = useLocale();
  const { showSuccess } = useFeedback();
  const submission = useSubmission();
  const runSave = useWrite(savePersonalInput);
  const runDelete = useWrite(deletePersonalInput);
  const { id, name = '', unit = '', archived = false } = storedInput ?? {};
  const { control, formState, handleSubmit } = useForm({ defaultValues: { name, unit } });

  function submitForm(isArchived: boolean, successMessage: string): Promise<void> {
    return handleSubmit((values) =>
      submission.run(async () => {
        await runSave({ ...values, id, archived: isArchived });
        showSuccess(successMessage);
      }),
    )();
  }

  async function handleDelete(inputId: string): Promise<void> {
    await runDelete(inputId);
    showSuccess(t('personalInputs.deleted'));
  }

  return (
    <FormScreen
      title={title}
      submission={submission}
      isDirty={formState.isDirty}
      onSave={() => submitForm(archived, t('personalInputs.saved'))}
    >
      <TextField
        control={control}
        name="name"
        rules={{
          validate: (text) =>
            personalInputSchema.shape.name.safeParse(text).success ||
            t('personalInputs.nameRequired'),
        }}
        label={t('personalInputs.name')}
        placeholder={t('personalInputs.namePlaceholder')}
        maxLength={MAX_INPUT_NAME_LENGTH}
        autoFocus={!storedInput}
      />
      <TextField
        control={control}
        name="unit"
        label={t('personalInputs.unit')}
        placeholder={t('personalInputs.unitPlaceholder')}
        maxLength={MAX_INPUT_UNIT_LENGTH}
        autoCapitalize="none"
      />
      {storedInput && (
        <>
          <Button
            variant="secondary"
            icon={archived ? 'arrow-undo-outline' : 'archive-outline'}
            label={t(archived ? 'personalInputs.restore' : 'personalInputs.archive')}
            onPress={() =>
              submitForm(
                !archived,
                t(archived ? 'personalInputs.wasRestored' : 'personalInputs.wasArchived'),
              )
            }
          />
          <DeleteButton
            label={t('personalInputs.delete')}
            confirmTitle={t('personalInputs.deleteTitle', { name })}
            confirmBody={t('personalInputs.deleteBody', { count: storedInput.valueCount })}
            onDelete={() => submission.run(() => handleDelete(storedInput.id))}
          />
        </>
      )}
    </FormScreen>
  );
}
