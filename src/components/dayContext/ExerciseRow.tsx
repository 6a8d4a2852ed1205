import { useState, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { TextInput, useWindowDimensions, View } from 'react-native';

import { ControlRow } from '@/components/ui/ControlRow';
import { ErrorText } from '@/components/ui/ErrorText';
import { Stepper } from '@/components/ui/Stepper';
import { useLocale } from '@/context/LocaleContext';
import { MAX_EXERCISE_MINUTES } from '@/domain/limits';
import { dayContextSchema } from '@/domain/records';
import { useTheme } from '@/hooks/useTheme';
import type { DayContextFormValues } from '@/operations/dayContexts';
import { MISSING_VALUE } from '@/utils/text';

import { FACTOR_BADGES } from './factorBadges';

const STEP_MINUTES = 5;
const INPUT_WIDTH = 52;

export function ExerciseRow({ control }: { control: Control<DayContextFormValues> }): ReactNode {
  const { t } = useLocale();
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  // Text that is not a whole number is displayed as typed, and stored in the form as NaN.
  const [typedText, setTypedText] = useState('');
  const { field, fieldState } = useController({
    control,
    name: 'exerciseMin',
    rules: {
      validate: (minutes) =>
        dayContextSchema.shape.exerciseMin.safeParse(minutes).success ||
        t('dayContext.exerciseInvalid', { maximum: MAX_EXERCISE_MINUTES }),
    },
  });
  const name = t('factors.exerciseMin');
  const unit = t('factorUnits.exerciseMin');
  const isNumeric = !Number.isNaN(field.value);
  const inputText = isNumeric ? String(field.value ?? '') : typedText;
  const subtitle = field.value === null ? t('common.notRecorded') : unit;

  function handleChangeText(text: string): void {
    setTypedText(text);
    if (text === '') field.onChange(null);
    else field.onChange(/^\d+$/.test(text) ? Number(text) : NaN);
  }

  return (
    <View className={fieldState.error ? 'pb-2.5' : ''}>
      <ControlRow isWide {...FACTOR_BADGES.exerciseMin} title={name} subtitle={subtitle}>
        <Stepper
          name={name}
          value={isNumeric ? field.value : null}
          maximum={MAX_EXERCISE_MINUTES}
          valueText={`${inputText} ${subtitle}`}
          step={STEP_MINUTES}
          isNullable
          onChange={field.onChange}
        >
          <TextInput
            aria-label={`${name}, ${unit}`}
            value={inputText}
            onChangeText={handleChangeText}
            inputMode="numeric"
            maxLength={4}
            selectTextOnFocus
            placeholder={MISSING_VALUE}
            placeholderTextColor={colors['muted-foreground']}
            style={{ width: INPUT_WIDTH * fontScale, textAlign: 'center' }}
            className={`min-h-11 rounded-xl border p-0 font-display text-[21px] text-foreground ${fieldState.error ? 'border-destructive' : 'border-border'}`}
          />
        </Stepper>
      </ControlRow>
      <ErrorText message={fieldState.error?.message} />
    </View>
  );
}
