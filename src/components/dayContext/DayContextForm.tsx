import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { View } from 'react-native';

import { Field } from '@/components/ui/Field';
import { FormScreen } from '@/components/ui/FormScreen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TextButton } from '@/components/ui/TextButton';
import { TextField } from '@/components/ui/TextField';
import { useLocale } from '@/context/LocaleContext';
import { MAX_MEDS_NOTE_LENGTH, MAX_NOTE_LENGTH } from '@/domain/limits';
import { PERIOD_VALUES } from '@/domain/records';
import { useToday } from '@/hooks/useClock';
import { useFeedback } from '@/hooks/useFeedback';
import { useSubmission } from '@/hooks/useTask';
import { useWrite } from '@/hooks/useWrite';
import { saveDayContext, type DayContextFormData } from '@/operations/dayContexts';
import { describeFullDate } from '@/utils/describeDates';

import { DailyFactorsCard } from './DailyFactorsCard';
import { PersonalInputCounters } from './PersonalInputCounters';

export function DayContextForm({ initialValues, previousMedsNote }: DayContextFormData): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const today = useToday();
  const { showSuccess } = useFeedback();
  const submission = useSubmission();
  const runSave = useWrite(saveDayContext);
  const { control, formState, getValues, setValue } = useForm({
    defaultValues: initialValues,
    mode: 'onChange',
  });
  const { field: period } = useController({ control, name: 'period' });

  async function handleSave(): Promise<void> {
    await runSave(getValues());
    showSuccess(t('dayContext.saved'));
  }

  return (
    <FormScreen
      title={t('dayContext.title')}
      subtitle={describeFullDate(locale, initialValues.date, today)}
      submission={submission}
      isDirty={formState.isDirty}
      isSaveDisabled={formState.errors.exerciseMin !== undefined}
      onSave={() => submission.run(handleSave)}
    >
      <DailyFactorsCard control={control} />
      <PersonalInputCounters control={control} />
      <Field label={t('factors.period')}>
        <SegmentedControl
          label={t('factors.period')}
          options={PERIOD_VALUES}
          getOptionLabel={(option) =>
            t(option === 'na' ? 'dayContext.notApplicable' : `common.${option}`)
          }
          value={period.value}
          onChange={period.onChange}
        />
      </Field>
      <View>
        <TextField
          control={control}
          name="medsNote"
          label={t('dayContext.medications')}
          placeholder={t('dayContext.medicationsPlaceholder')}
          maxLength={MAX_MEDS_NOTE_LENGTH}
          multiline
        />
        {previousMedsNote !== null && (
          <TextButton
            icon="repeat"
            label={t('dayContext.sameAsLastTime')}
            onPress={() => setValue('medsNote', previousMedsNote, { shouldDirty: true })}
          />
        )}
      </View>
      <TextField
        control={control}
        name="note"
        label={t('dayContext.note')}
        placeholder={t('dayContext.notePlaceholder')}
        maxLength={MAX_NOTE_LENGTH}
        multiline
      />
    </FormScreen>
  );
}
