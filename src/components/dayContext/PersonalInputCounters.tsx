import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';

import { Field } from '@/components/ui/Field';
import { ListCard } from '@/components/ui/ListCard';
import { QueryContent } from '@/components/ui/QueryContent';
import { TextButton } from '@/components/ui/TextButton';
import { useLocale } from '@/context/LocaleContext';
import { MAX_ACTIVE_PERSONAL_INPUTS, MAX_PERSONAL_INPUT_COUNT } from '@/domain/limits';
import { selectActiveInputs } from '@/domain/personalInputs';
import type { PersonalInput } from '@/domain/records';
import { usePersonalInputs } from '@/hooks/usePersonalInputs';
import type { DayContextFormValues } from '@/operations/dayContexts';

import { CounterRow } from './CounterRow';
import { FACTOR_BADGES } from './factorBadges';

export function PersonalInputCounters({
  control,
}: {
  control: Control<DayContextFormValues>;
}): ReactNode {
  const { t } = useLocale();
  const inputsQuery = usePersonalInputs();
  const { field } = useController({ control, name: 'countByInputId' });

  function renderCounters(activeInputs: PersonalInput[]): ReactNode {
    return (
      <ListCard>
        {activeInputs.map(({ id, name, unit }) => (
          <CounterRow
            key={id}
            {...FACTOR_BADGES.personalInput}
            name={name}
            unit={unit}
            value={field.value[id] ?? 0}
            maximum={MAX_PERSONAL_INPUT_COUNT}
            onChange={(count) => field.onChange({ ...field.value, [id]: count })}
          />
        ))}
        {activeInputs.length < MAX_ACTIVE_PERSONAL_INPUTS && (
          <TextButton
            icon="add"
            label={t('personalInputs.add')}
            onPress={() => router.navigate('/personal-input')}
          />
        )}
      </ListCard>
    );
  }

  return (
    <Field label={t('personalInputs.title')}>
      <QueryContent query={inputsQuery}>
        {(inputs) => renderCounters(selectActiveInputs(inputs))}
      </QueryContent>
    </Field>
  );
}
