import type { ReactNode } from 'react';

import { ControlRow } from './ControlRow';
import type { RowLabelProps } from './RowLabel';
import { SelectField, type SelectFieldProps } from './SelectField';

type SelectRowProps<Value> = SelectFieldProps<Value> &
  Pick<RowLabelProps, 'icon' | 'color' | 'subtitle'>;

export function SelectRow<Value>({
  icon,
  color,
  subtitle,
  ...fieldProps
}: SelectRowProps<Value>): ReactNode {
  return (
    <ControlRow isWide icon={icon} color={color} title={fieldProps.label} subtitle={subtitle}>
      <SelectField {...fieldProps} />
    </ControlRow>
  );
}
