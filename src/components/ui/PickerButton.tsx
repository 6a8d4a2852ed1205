import type { ReactNode } from 'react';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type PickerButtonProps = { label: string; value: string; onPress: () => void };

/** Displays a value and opens the sheet that edits it. */
export function PickerButton({ label, value, onPress }: PickerButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={`${label}, ${value}`}
      onPress={onPress}
      className="shrink grow flex-row items-center justify-center gap-1.5 rounded-xl border border-border bg-muted px-2"
    >
      <AppText variant="strong" className="shrink text-center">
        {value}
      </AppText>
      <Icon name="chevron-down" size={16} />
    </Touchable>
  );
}
