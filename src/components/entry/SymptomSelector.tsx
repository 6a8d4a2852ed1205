import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { useLocale } from '@/context/LocaleContext';
import { toggleItem } from '@/domain/collections';
import { COMMON_SYMPTOMS, RED_FLAG_SYMPTOMS, type SymptomCode } from '@/domain/symptoms';

const SECTIONS = [
  { labelKey: 'entry.symptoms', symptoms: COMMON_SYMPTOMS, tone: 'primary' },
  { labelKey: 'entry.warningSigns', symptoms: RED_FLAG_SYMPTOMS, tone: 'destructive' },
] as const;

type SymptomSelectorProps = { value: SymptomCode[]; onChange: (symptoms: SymptomCode[]) => void };

export function SymptomSelector({ value, onChange }: SymptomSelectorProps): ReactNode {
  const { t } = useLocale();
  return SECTIONS.map(({ labelKey, symptoms, tone }) => (
    <Field key={labelKey} label={t(labelKey)}>
      <View className="flex-row flex-wrap gap-2">
        {symptoms.map((symptom) => (
          <Chip
            key={symptom}
            role="checkbox"
            tone={tone}
            label={t(`symptoms.${symptom}`)}
            isSelected={value.includes(symptom)}
            onPress={() => onChange(toggleItem(value, symptom))}
          />
        ))}
      </View>
    </Field>
  ));
}
