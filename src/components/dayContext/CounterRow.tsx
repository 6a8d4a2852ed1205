import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { ControlRow } from '@/components/ui/ControlRow';
import type { BadgeStyle } from '@/components/ui/IconBadge';
import { Stepper } from '@/components/ui/Stepper';
import { useLocale } from '@/context/LocaleContext';
import { joinParts, MISSING_VALUE } from '@/utils/text';

type CounterRowProps = BadgeStyle & {
  name: string;
  unit?: string;
  value: number | null;
  /** Defaults to `value`. */
  displayedValue?: number | null;
  maximum: number;
  isNullable?: boolean;
  onChange: (value: number | null) => void;
};

export function CounterRow({
  icon,
  color,
  unit,
  displayedValue,
  ...stepperProps
}: CounterRowProps): ReactNode {
  const { t, formatNumber } = useLocale();
  const { name, value } = stepperProps;
  const valueText = value === null ? null : formatNumber(displayedValue ?? value);
  const subtitle = value === null ? t('common.notRecorded') : unit;
  const spokenValue = joinParts([valueText, subtitle], ' ');
  return (
    <ControlRow isWide icon={icon} color={color} title={name} subtitle={subtitle}>
      <Stepper {...stepperProps} valueText={spokenValue}>
        <AppText
          variant="heading"
          aria-label={`${name}, ${spokenValue}`}
          tone={valueText ? 'foreground' : 'muted-foreground'}
          className="min-w-[52px] text-center"
        >
          {valueText ?? MISSING_VALUE}
        </AppText>
      </Stepper>
    </ControlRow>
  );
}
