import { useState, type ReactNode } from 'react';

import { useLocale } from '@/context/LocaleContext';
import { extractYearMonth } from '@/domain/calendar';
import type { LocalDate } from '@/domain/dates';

import { ModalHeader } from './ModalHeader';
import { MonthGrid } from './MonthGrid';
import { Sheet } from './Sheet';

type DatePickerSheetProps = {
  value: LocalDate;
  maxDate: LocalDate;
  onChange: (date: LocalDate) => void;
  onClose: () => void;
};

export function DatePickerSheet({
  value,
  maxDate,
  onChange,
  onClose,
}: DatePickerSheetProps): ReactNode {
  const { t } = useLocale();
  const [month, setMonth] = useState(extractYearMonth(value));
  return (
    <Sheet title={t('time.chooseDate')} onClose={onClose}>
      <ModalHeader title={t('time.chooseDate')} onClose={onClose} />
      <MonthGrid
        month={month}
        onMonthChange={setMonth}
        selectedDate={value}
        maxDate={maxDate}
        onSelect={(date) => {
          onChange(date);
          onClose();
        }}
      />
    </Sheet>
  );
}
