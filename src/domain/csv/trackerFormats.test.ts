import { NOW } from '@test/builders';
import { readFixture } from '@test/readFixture';

import { parseEntriesCsv } from './parseEntriesCsv';

function parseFixture(name, dateOrder) {
  return parseEntriesCsv(readFixture(`csv/${name}.csv`), { now: NOW, dateOrder });
}

test('reads Poop Tracker', () => {
  expect(parseFixture('poop-tracker')).toMatchObject({
    entries: [
      {
        occurredAt: '2026-02-11T13:09:00+01:00',
        bristolType: 7,
        urgency: 'strong',
        symptoms: ['painModerate'],
        note: 'The "hot" curry',
      },
      { occurredAt: '2026-02-11T13:09:00+01:00', bristolType: 5, urgency: 'none', symptoms: [] },
      { occurredAt: '2026-02-09T00:20:00+01:00', bristolType: 1, symptoms: ['bloodRed'] },
    ],
    ignoredColumns: ['_id', 'quantity', 'color'],
  });
});

test('reads Poopify', () => {
  expect(parseFixture('poopify')).toMatchObject({
    entries: [1, 2, 3, 4, 5, 6, 7].map((bristolType) => ({ bristolType })),
    rejectedRows: [{ lineNumber: 9, errorCode: 'noStool' }],
  });
});

test('reads BowelMove', () => {
  expect(parseFixture('bowelmove').entries.map(({ occurredAt }) => occurredAt)).toEqual([
    '2026-05-02T00:15:00+02:00',
    '2026-05-02T12:20:00+02:00',
    '2026-05-03T18:48:00+02:00',
  ]);
});

test('reads Bristol Stool Chart', () => {
  expect(parseFixture('bristol-stool-chart').entries).toMatchObject([
    {
      occurredAt: '2026-06-04T06:55:00+02:00',
      bristolType: 3,
      symptoms: [],
      note: 'Tea, then toast',
    },
    { occurredAt: '2026-06-23T22:10:45+02:00', bristolType: 6, symptoms: ['bloodRed'], note: '' },
  ]);
});

test('reads a sheet saved by Swedish Excel', () => {
  expect(parseFixture('spreadsheet-sv')).toMatchObject({
    entries: [
      { occurredAt: '2026-11-16T06:50:00+01:00', bristolType: 3, note: 'Gröt, äpple på' },
      { occurredAt: '2026-11-17T19:05:00+01:00', bristolType: 5 },
    ],
    rejectedRows: [{ lineNumber: 7, errorCode: 'invalidType' }],
  });
});

test('does not guess an ambiguous date order', () => {
  expect(parseFixture('spreadsheet-ambiguous')).toEqual({ status: 'ambiguousDateOrder' });
});

test.each([
  ['dayFirst', '2026-04-03T21:15:00+02:00'],
  ['monthFirst', '2026-03-04T21:15:00+01:00'],
])('applies the chosen order %s', (dateOrder, expected) => {
  expect(parseFixture('spreadsheet-ambiguous', dateOrder).entries[0].occurredAt).toBe(expected);
});
