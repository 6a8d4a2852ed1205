import type { ReactNode } from 'react';

import { ListCard } from '@/components/ui/ListCard';
import { MessageCard } from '@/components/ui/MessageCard';
import { Notice } from '@/components/ui/Notice';
import { ValueRow } from '@/components/ui/ValueRow';
import { useLocale } from '@/context/LocaleContext';
import { MIN_REPRESENTATIVE_DAYS, type Report } from '@/domain/report';
import { buildReportSections, REPORT_SECTION_NAMES } from '@/utils/report/reportSections';

export function ReportSummary({ report }: { report: Report }): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const { loggedDayCount } = report.trends;
  if (loggedDayCount === 0)
    return (
      <MessageCard
        icon="document-text"
        title={t('report.emptyTitle')}
        body={t('report.emptyBody')}
      />
    );

  const sections = buildReportSections(locale, report);
  return (
    <>
      {loggedDayCount < MIN_REPRESENTATIVE_DAYS && (
        <Notice color="info" body={t('report.shortDiary')} />
      )}
      {REPORT_SECTION_NAMES.map((name) => (
        <ListCard key={name} title={sections[name].title}>
          {sections[name].rows.map((row) => (
            <ValueRow
              key={row.label}
              {...row}
              tone={
                name === 'redFlags' && report.redFlags.length > 0 ? 'destructive' : 'foreground'
              }
            />
          ))}
        </ListCard>
      ))}
    </>
  );
}
