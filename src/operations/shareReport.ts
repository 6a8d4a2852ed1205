import { extractLocalDate } from '@/domain/dates';
import type { Report, ReportOptions } from '@/domain/report';
import type { Services } from '@/services/Services';
import type { Locale } from '@/utils/locale';
import { renderReport } from '@/utils/report/renderReport';

export function shareReport(
  { files, clock }: Services,
  locale: Locale,
  report: Report,
  options: ReportOptions,
): Promise<void> {
  const today = extractLocalDate(clock.getNow());
  return files.sharePdf({
    baseName: locale.t('fileNames.report', { date: today }),
    html: renderReport(locale, report, options, today),
  });
}
