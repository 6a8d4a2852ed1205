import type { ReactNode } from 'react';
import {
  useController,
  type FieldPathByValue,
  type FieldValues,
  type UseControllerProps,
} from 'react-hook-form';
import { TextInput, type TextInputProps } from 'react-native';

import { useLocale } from '@/context/LocaleContext';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Field } from './Field';

type TextFieldProps<Values extends FieldValues> = TextInputProps &
  Pick<
    UseControllerProps<Values, FieldPathByValue<Values, string>>,
    'control' | 'name' | 'rules'
  > & { label: string };

/** Subscribes to its own form field, so typing does not render the rest of the form. */
export function TextField<Values extends FieldValues>({
  control,
  name,
  rules,
  label,
  ...inputProps
}: TextFieldProps<Values>): ReactNode {
  const { t } = useLocale();
  const { colors } = useTheme();
  const { field, fieldState } = useController({ control, name, rules });
  const text: string = field.value;
  const { maxLength, multiline } = inputProps;

  const counter = maxLength !== undefined && (
    <AppText
      variant="caption"
      aria-label={t('common.characterCount', { value: text.length, total: maxLength })}
    >
      {`${text.length}/${maxLength}`}
    </AppText>
  );
  return (
    <Field label={label} trailing={counter} errorMessage={fieldState.error?.message}>
      <TextInput
        aria-label={label}
        value={text}
        onChangeText={field.onChange}
        placeholderTextColor={colors['muted-foreground']}
        cursorColor={colors.primary}
        textAlignVertical={multiline ? 'top' : 'center'}
        className={`rounded-xl border bg-muted px-3.5 py-3 text-[16px] text-foreground ${multiline ? 'min-h-[88px]' : 'min-h-12'} ${fieldState.error ? 'border-destructive' : 'border-border'}`}
        {...inputProps}
      />
    </Field>
  );
}
