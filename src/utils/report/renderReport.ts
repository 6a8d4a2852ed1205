import type { LocalDate } from '@/domain/dates';
import { MIN_REPRESENTATIVE_DAYS, type Report, type ReportOptions } from '@/domain/report';

import { describeRange } from '../describeDates';
import type { Locale } from '../locale';
import { createMarkup, type Markup } from './markup';
import { renderChart } from './renderChart';
import { renderLog } from './renderLog';
import { buildReportSections, describeShare, type ReportSection } from './reportSections';
import { REPORT_STYLES } from './reportStyles';

/** Returns a self-contained HTML document that loads no other resource. */
export function renderReport(
  locale: Locale,
  report: Report,
  options: ReportOptions,
  today: LocalDate,
): string {
  const { t } = locale;
  const { redFlags, frequency, stoolForm, effort, symptoms } = buildReportSections(locale, report);
  const isShort = report.trends.loggedDayCount < MIN_REPRESENTATIVE_DAYS;
  return createMarkup`<!DOCTYPE html>
    <html lang="${locale.language}">
      <head>
        <meta charset="utf-8">
        <meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
        <title>${t('report.documentTitle')}</title>
        <style>${REPORT_STYLES}</style>
      </head>
      <body>
        <header>
          <h1>${t('report.documentTitle')}</h1>
          <div class="split">
            <b>${describeRange(locale, report.range, true)}</b>
            <small>${t('report.createdOn', { date: locale.formatDate(today, 'dayMonthYear') })}</small>
          </div>
        </header>
        <div class="${report.redFlags.length > 0 ? 'red-flags' : ''}">${renderSection(redFlags)}</div>
        ${isShort ? createMarkup`<p>${t('report.shortDiary')}</p>` : ''}
        <div class="columns">
          ${renderSection(frequency)}
          <div>${renderSection(stoolForm)}${renderTypeCounts(locale, report)}</div>
        </div>
        ${renderChart(locale, report)}
        <div class="columns">${renderSection(effort)}${renderSection(symptoms)}</div>
        <p><small>${t('report.method')}</small></p>
        ${renderLog(locale, report.days, options)}
      </body>
    </html>`.source;
}

function renderSection({ title, rows }: ReportSection): Markup {
  const tableRows = rows.map(
    ({ label, value, detail = '' }) =>
      createMarkup`<tr><td>${label}<small>${detail}</small></td><td class="value">${value}</td></tr>`,
  );
  return createMarkup`<section><h2>${title}</h2><table class="figures">${tableRows}</table></section>`;
}

function renderTypeCounts(locale: Locale, { trends }: Report): Markup {
  const maxCount = Math.max(1, ...trends.typeCounts.map(({ count }) => count));
  const rows = trends.typeCounts.map(
    ({ bristolType, count }) => createMarkup`<tr>
      <td><small>${locale.t('bristol.type', { type: bristolType })}</small></td>
      <td width="45%"><div class="bar" style="width: ${(100 * count) / maxCount}%"></div></td>
      <td class="value"><small>${describeShare(locale, count, trends.entryCount)}</small></td>
    </tr>`,
  );
  return createMarkup`<table>${rows}</table>`;
}
