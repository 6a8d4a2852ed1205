import { createRange } from '@/domain/dates';
import { computeReport } from '@/domain/report';
import { buildDayContext, buildEntryOnDate, TODAY } from '@test/builders';

import { createLocale } from '../locale';
import { renderReport } from './renderReport';
import { buildReportSections } from './reportSections';

const ENGLISH = createLocale({ language: 'en', uses24HourClock: true, firstWeekday: 1 });
const REPORT = computeReport(
  {
    entries: [
      buildEntryOnDate('2027-01-02', { bristolType: 2, straining: true, symptoms: ['bloodRed'] }),
      buildEntryOnDate('2027-01-06', { bristolType: 5, symptoms: ['bloodRed', 'gas'] }),
      buildEntryOnDate('2027-01-07', { bristolType: 3, note: '<img src=x>' }),
      buildEntryOnDate('2027-01-08', { bristolType: 7 }),
    ],
    dayContexts: [
      buildDayContext({
        date: '2027-01-03',
        noMovement: true,
        period: 'yes',
        medsNote: '<b>Iron',
        note: '<i>Flight',
      }),
    ],
  },
  createRange(TODAY, 14),
);

describe('buildReportSections', () => {
  const sections = buildReportSections(ENGLISH, REPORT);

  test('gives each red flag its first and last date', () => {
    expect(sections.redFlags.rows).toEqual([
      { label: 'Red blood', value: '2 of 4 (50%)', detail: 'First 2 Jan 2027, last 6 Jan 2027' },
    ]);
  });

  test('groups types as 1–2, 3–5 and 6–7', () => {
    expect(sections.stoolForm.rows.map(({ value }) => value)).toEqual([
      '1 of 4 (25%)',
      '2 of 4 (50%)',
      '1 of 4 (25%)',
    ]);
  });

  test('counts a "No movement" day as logged', () => {
    expect(sections.frequency.rows[0]).toEqual({ label: 'Days logged', value: '5 of 14 (36%)' });
  });

  test('states the unlogged days in the longest gap', () => {
    expect(sections.frequency.rows.at(-1)).toEqual({
      label: 'Longest gap',
      value: '96 h',
      detail: '2 Jan – 6 Jan · 2 days not logged',
    });
  });
});

describe('renderReport', () => {
  test.each([
    ['includeNotes', '&lt;img src=x&gt;'],
    ['includeNotes', '&lt;i&gt;Flight'],
    ['includeMedications', '&lt;b&gt;Iron'],
    ['includePeriod', 'Period'],
  ])('only %s adds the text %s', (option, expectedHtml) => {
    const allOptions = { includeNotes: true, includeMedications: true, includePeriod: true };
    expect(renderReport(ENGLISH, REPORT, { [option]: true }, TODAY)).toContain(expectedHtml);
    expect(renderReport(ENGLISH, REPORT, { ...allOptions, [option]: false }, TODAY)).not.toContain(
      expectedHtml,
    );
  });

  test('writes the document in the language of the locale', () => {
    const swedish = createLocale({ language: 'sv', uses24HourClock: true, firstWeekday: 1 });
    expect(renderReport(swedish, REPORT, {}, TODAY)).toMatch(
      /Avföringsdagbok[^]*26 december 2026 – 8 januari 2027/,
    );
  });
});
