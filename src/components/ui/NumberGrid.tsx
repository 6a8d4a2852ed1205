import type { ReactNode } from 'react';
import { View } from 'react-native';
import { chunk } from 'simple-statistics';

import { Field } from './Field';
import { GridText } from './GridText';
import { Selectable } from './Selectable';

const COLUMN_COUNT = 6;

type NumberGridProps = {
  label: string;
  numbers: number[];
  formatValue: (value: number) => string;
  value: number;
  onChange: (value: number) => void;
};

export function NumberGrid({
  label,
  numbers,
  formatValue,
  value,
  onChange,
}: NumberGridProps): ReactNode {
  return (
    <Field label={label}>
      <View role="radiogroup" className="gap-1">
        {chunk(numbers, COLUMN_COUNT).map((row, rowIndex) => (
          <View key={rowIndex} className="flex-row gap-1">
            {row.map((option) => (
              <Selectable
                key={option}
                role="radio"
                aria-label={`${label} ${formatValue(option)}`}
                isSelected={option === value}
                onPress={() => onChange(option)}
                className={`flex-1 justify-center rounded-xl ${option === value ? 'bg-primary' : 'bg-muted'}`}
              >
                <GridText
                  variant="subheading"
                  tone={option === value ? 'primary-foreground' : 'foreground'}
                >
                  {formatValue(option)}
                </GridText>
              </Selectable>
            ))}
          </View>
        ))}
      </View>
    </Field>
  );
}
