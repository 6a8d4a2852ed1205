import type { ReactNode } from 'react';

import { ControlRow } from '@/components/ui/ControlRow';
import { ListCard } from '@/components/ui/ListCard';
import { ValueRow } from '@/components/ui/ValueRow';
import { useLocale } from '@/context/LocaleContext';
import { groupByKey } from '@/domain/collections';
import type { ImportPlan } from '@/domain/csv/planImport';
import { findEnclosingRange } from '@/domain/dates';
import { getEntryDate } from '@/domain/entries';
import { describeRange } from '@/utils/describeDates';
import { formatNumberRanges } from '@/utils/text';

export function ImportPlanSummary({ plan }: { plan: ImportPlan }): ReactNode {
  const locale = useLocale();
  const { t, formatNumber } = locale;
  const { newEntries, duplicateCount, rejectedRows, ignoredColumns } = plan;
  const range = findEnclosingRange(newEntries.map(getEntryDate));
  const truncatedRows = newEntries.filter(({ isNoteTruncated }) => isNoteTruncated);
  const unknownValueRows = newEntries.filter(({ hasUnknownValue }) => hasUnknownValue);
  const describeLines = (rows: { lineNumber: number }[]): string =>
    t('csvImport.lines', {
      count: rows.length,
      lines: formatNumberRanges(rows.map(({ lineNumber }) => lineNumber)),
    });

  return (
    <>
      <ListCard>
        <ValueRow label={t('csvImport.newEntries')} value={formatNumber(newEntries.length)} />
        {range && (
          <ValueRow label={t('csvImport.dates')} value={describeRange(locale, range, true)} />
        )}
        {duplicateCount > 0 && (
          <ValueRow label={t('csvImport.duplicates')} value={formatNumber(duplicateCount)} />
        )}
        {ignoredColumns.length > 0 && (
          <ValueRow
            label={t('csvImport.ignoredColumns')}
            value={formatNumber(ignoredColumns.length)}
            detail={ignoredColumns.join(', ')}
          />
        )}
        {truncatedRows.length > 0 && (
          <ValueRow
            label={t('csvImport.truncatedNotes')}
            value={formatNumber(truncatedRows.length)}
            detail={describeLines(truncatedRows)}
          />
        )}
        {unknownValueRows.length > 0 && (
          <ValueRow
            label={t('csvImport.unknownValues')}
            value={formatNumber(unknownValueRows.length)}
            detail={describeLines(unknownValueRows)}
          />
        )}
      </ListCard>
      {rejectedRows.length > 0 && (
        <ListCard title={t('csvImport.rejected', { count: rejectedRows.length })}>
          {[...groupByKey(rejectedRows, ({ errorCode }) => errorCode)].map(([errorCode, rows]) => (
            <ControlRow
              key={errorCode}
              icon="alert-circle"
              color="warning"
              title={t(`csvImport.rowErrors.${errorCode}`)}
              subtitle={describeLines(rows)}
            />
          ))}
        </ListCard>
      )}
    </>
  );
}
