import type { ReactNode } from 'react';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Selectable } from './Selectable';

type CheckboxProps = { label: string; value: boolean; onChange: (value: boolean) => void };

export function Checkbox({ label, value, onChange }: CheckboxProps): ReactNode {
  return (
    <Selectable
      role="checkbox"
      aria-label={label}
      isSelected={value}
      onPress={() => onChange(!value)}
      className={`flex-row items-center gap-3 rounded-2xl border px-4 py-2.5 ${value ? 'border-primary bg-primary/10' : 'border-border bg-muted'}`}
    >
      <Icon
        name={value ? 'checkbox' : 'square-outline'}
        size={26}
        color={value ? 'primary' : 'muted-foreground'}
      />
      <AppText variant="strong" className="shrink">
        {label}
      </AppText>
    </Selectable>
  );
}
