import type { ReactNode } from 'react';

import { useLocale } from '@/context/LocaleContext';
import { padTwoDigits, shiftClockTime, type ClockTime } from '@/domain/dates';

import { Button } from './Button';
import { GridText } from './GridText';
import { NumberGrid } from './NumberGrid';
import { SegmentedControl } from './SegmentedControl';
import { Sheet } from './Sheet';
import { TimeStepper } from './TimeStepper';
import { TintedView } from './TintedView';

const NOON = 12;
const HOURS = Array.from({ length: 24 }, (_, hour) => hour);
const MINUTES = Array.from({ length: 12 }, (_, index) => index * 5);

type TimePickerSheetProps = {
  value: ClockTime;
  onChange: (time: ClockTime) => void;
  onClose: () => void;
};

export function TimePickerSheet({ value, onChange, onClose }: TimePickerSheetProps): ReactNode {
  const { t, formatHour, formatTime, uses24HourClock } = useLocale();
  const { hour, minute } = value;
  const halfDayStart = hour < NOON ? 0 : NOON;

  return (
    <Sheet title={t('time.chooseTime')} onClose={onClose}>
      <TintedView color="primary" className="rounded-2xl border p-2.5">
        <TimeStepper
          unit="Minute"
          valueText={formatTime(value)}
          onStep={(step) => onChange(shiftClockTime(value, step))}
        >
          <GridText variant="display" className="flex-1">
            {formatTime(value)}
          </GridText>
        </TimeStepper>
      </TintedView>
      {!uses24HourClock && (
        <SegmentedControl
          label={t('time.meridiem')}
          options={[0, NOON]}
          getOptionLabel={(startHour) => t(startHour === 0 ? 'time.am' : 'time.pm')}
          value={halfDayStart}
          onChange={(startHour) => onChange({ hour: startHour + (hour % NOON), minute })}
        />
      )}
      <NumberGrid
        label={t('time.hour')}
        numbers={uses24HourClock ? HOURS : HOURS.slice(halfDayStart, halfDayStart + NOON)}
        formatValue={formatHour}
        value={hour}
        onChange={(nextHour) => onChange({ hour: nextHour, minute })}
      />
      <NumberGrid
        label={t('time.minute')}
        numbers={MINUTES}
        formatValue={padTwoDigits}
        value={minute}
        onChange={(nextMinute) => onChange({ hour, minute: nextMinute })}
      />
      <Button label={t('common.done')} onPress={onClose} />
    </Sheet>
  );
}
