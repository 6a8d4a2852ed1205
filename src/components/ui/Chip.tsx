import type { ReactNode } from 'react';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Selectable } from './Selectable';

const SELECTED_CLASSES = {
  primary: 'border-primary bg-primary/10',
  destructive: 'border-destructive bg-destructive/10',
};

type ChipProps = {
  label: string;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: () => void;
  tone?: keyof typeof SELECTED_CLASSES;
};

export function Chip({
  label,
  accessibilityLabel = label,
  tone = 'primary',
  ...selectableProps
}: ChipProps): ReactNode {
  const { isSelected } = selectableProps;
  // The check mark takes its width from the padding, so that selecting a chip moves no other chip.
  const stateClasses = isSelected
    ? `pl-1.5 pr-2 ${SELECTED_CLASSES[tone]}`
    : 'border-border bg-card px-[15px]';
  return (
    <Selectable
      aria-label={accessibilityLabel}
      className={`min-w-11 max-w-full flex-row items-center justify-center gap-0.5 rounded-[22px] border py-1 ${stateClasses}`}
      {...selectableProps}
    >
      {isSelected && <Icon name="checkmark" size={14} color={tone} />}
      <AppText variant="chip" tone={isSelected ? tone : 'foreground'} className="shrink">
        {label}
      </AppText>
    </Selectable>
  );
}
