import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { MessageCard } from '@/components/ui/MessageCard';
import { useLocale } from '@/context/LocaleContext';
import type { DateOrder } from '@/domain/csv/parseDate';
import { useAnnouncement } from '@/hooks/useFeedback';
import type { CsvPreview } from '@/operations/csv';

import { ImportPlanSummary } from './ImportPlanSummary';

const DATE_ORDERS: DateOrder[] = ['dayFirst', 'monthFirst'];

type CsvPreviewContentProps = {
  preview: CsvPreview;
  onDateOrderSelect: (csvText: string, dateOrder: DateOrder) => void;
};

export function CsvPreviewContent({
  preview,
  onDateOrderSelect,
}: CsvPreviewContentProps): ReactNode {
  const { t } = useLocale();
  useAnnouncement(preview.status === 'invalid' ? t('csvImport.invalidTitle') : null);
  switch (preview.status) {
    case 'parsed':
      return <ImportPlanSummary plan={preview.plan} />;
    case 'invalid':
      return (
        <MessageCard
          icon="alert-circle"
          color="warning"
          title={t('csvImport.invalidTitle')}
          body={t(`csvImport.fileErrors.${preview.errorCode}`, {
            line: String(preview.lineNumber),
          })}
        />
      );
    case 'ambiguousDateOrder':
      return (
        <MessageCard
          icon="calendar"
          title={t('csvImport.dateOrderTitle')}
          body={t('csvImport.dateOrderBody')}
        >
          {DATE_ORDERS.map((dateOrder) => (
            <Button
              key={dateOrder}
              variant="secondary"
              label={t(`csvImport.dateOrders.${dateOrder}`)}
              onPress={() => onDateOrderSelect(preview.csvText, dateOrder)}
            />
          ))}
        </MessageCard>
      );
  }
}
