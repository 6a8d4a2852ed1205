import { extractClockTime } from '@/domain/dates';
import type { DaySummary } from '@/domain/daySummaries';
import type { Entry } from '@/domain/records';
import type { ReportOptions } from '@/domain/report';
import { isRedFlag } from '@/domain/symptoms';

import type { Locale } from '../locale';
import { capitalizeText, joinParts } from '../text';
import { createMarkup, type Markup } from './markup';

export function renderLog(locale: Locale, days: DaySummary[], options: ReportOptions): Markup {
  const { t } = locale;
  return createMarkup`
    <section class="log">
      <h2>${t('report.log')}</h2>
      <table>
        <thead><tr>
          <th>${t('time.date')}</th><th>${t('time.time')}</th><th>${t('report.typeColumn')}</th>
          <td><b>${t('report.detailsColumn')}</b></td>
        </tr></thead>
        ${days.map((day) => renderDay(locale, day, options))}
      </table>
    </section>`;
}

function renderDay(locale: Locale, day: DaySummary, options: ReportOptions): Markup {
  const { t, formatDate } = locale;
  const rows = day.entries.map((entry) => renderEntryCells(locale, entry, options));
  if (rows.length === 0) {
    const status = t(day.isNoMovement ? 'day.noMovement' : 'day.notLogged');
    rows.push(createMarkup`<td colspan="3"><small>${status}</small></td>`);
  }
  for (const line of listContextLines(locale, day, options)) {
    rows.push(createMarkup`<td colspan="3" class="user-text">${line}</td>`);
  }

  const dateText = capitalizeText(formatDate(day.date, 'shortWeekdayDayMonthYear'));
  return createMarkup`<tbody>${rows.map((cells, index) => createMarkup`<tr><th>${index === 0 ? dateText : ''}</th>${cells}</tr>`)}</tbody>`;
}

function renderEntryCells(
  { t, formatTime }: Locale,
  entry: Entry,
  { includeNotes }: ReportOptions,
): Markup {
  const { symptoms, urgency, straining } = entry;
  const redFlags = symptoms
    .filter(isRedFlag)
    .map((symptom) => createMarkup`<div><b>${t(`symptoms.${symptom}`)}</b></div>`);
  const details = joinParts([
    ...symptoms.filter((symptom) => !isRedFlag(symptom)).map((symptom) => t(`symptoms.${symptom}`)),
    urgency !== 'none' && t(`report.${urgency}Urgency`),
    straining && t('report.straining'),
  ]);
  const note =
    includeNotes && entry.note ? createMarkup`<div class="user-text">${entry.note}</div>` : '';
  const time = formatTime(extractClockTime(entry.occurredAt));
  return createMarkup`<td class="short">${time}</td><td>${entry.bristolType}</td><td>${redFlags}${details}${note}</td>`;
}

function listContextLines(
  { t }: Locale,
  { dayContext }: DaySummary,
  options: ReportOptions,
): string[] {
  const lines: string[] = [];
  if (options.includePeriod && dayContext?.period === 'yes') lines.push(t('factors.period'));
  if (options.includeMedications && dayContext?.medsNote)
    lines.push(`${t('dayContext.medications')}: ${dayContext.medsNote}`);
  if (options.includeNotes && dayContext?.note)
    lines.push(`${t('dayContext.note')}: ${dayContext.note}`);
  return lines;
}
