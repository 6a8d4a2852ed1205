import { NOW } from '@test/builders';

import { parseEntriesCsv } from './parseEntriesCsv';

const EXPECTED_ENTRY = { occurredAt: '2026-10-21T20:05:00+02:00', bristolType: 4 };

function parseText(csvText) {
  return parseEntriesCsv(csvText, { now: NOW });
}

function parseCells({
  date = '2026-10-21',
  time = '20:05',
  type = '4',
  header = 'Note',
  value = '',
}) {
  return parseText(`Date;Time;Type;${header}\n${date};${time};${type};${value}`);
}

test.each([
  ['tabs', 'Date\tTime\tType\n2026-10-21\t20:05\t4'],
  ['pipes', 'Date|Time|Type\n2026-10-21|20:05|4'],
  ['a sep= line', 'sep=;\nDate;Time;Type\n2026-10-21;20:05;4'],
  ['CR line ends', 'Date,Time,Type\r2026-10-21,20:05,4\r'],
  ['a title and empty rows', 'My log, autumn\n\nDate,Time,Type\n,,\n2026-10-21,20:05,4\n\n'],
  ['other header spellings', ' BRISTOL_TYPE (1-7) , time: ,DATE\n4,20:05,2026-10-21'],
  ['a repeated header', 'Date,Time,Type\n2026-10-21,20:05,4\nDate,Time,Type'],
  ['a weekday column', 'Day,Date,Time,Type\nWed,2026-10-21,20:05,4'],
  ['the date in the time column', 'Time,Type\n2026-10-21T20:05:00+02:00,4'],
])('reads a file with %s', (_description, csvText) => {
  expect(parseText(csvText)).toMatchObject({ entries: [EXPECTED_ENTRY], rejectedRows: [] });
});

test.each([
  '2026/10/21',
  '20261021',
  '21/10/2026',
  '10/21/26',
  '21.10.2026',
  '21/10 2026',
  '21 October 2026',
  '21-OCT-26',
  'ons 21 okt. 2026',
  'Wednesday, October 21st, 2026',
  '2026-10-21 00:00:00',
])('reads the date %s', (date) => {
  expect(parseCells({ date }).entries).toMatchObject([EXPECTED_ENTRY]);
});

test.each(['20.05', '20:05:00.000', '2005', '8:05 PM', '8:05\u202Fp.m.', 'kl. 20.05', '18:05Z'])(
  'reads the time %s',
  (time) => {
    expect(parseCells({ time }).entries).toMatchObject([EXPECTED_ENTRY]);
  },
);

test.each(['4,0', 'TYPE 4', 'Typ4', 'Type 4 (smooth)'])('reads the type %s', (type) => {
  expect(parseCells({ type }).entries).toMatchObject([EXPECTED_ENTRY]);
});

test.each([
  [{ date: '2026-02-30' }, 'invalidDate'],
  [{ date: '26-10-21' }, 'invalidDate'],
  [{ date: '21/10 20:05' }, 'invalidDate'],
  [{ time: '' }, 'missingTime'],
  [{ time: '24:30' }, 'invalidTime'],
  [{ time: '13:00 pm' }, 'invalidTime'],
  [{ time: '8:00-8:30' }, 'invalidTime'],
  [{ date: '2027-01-08', time: '14:21' }, 'futureTime'],
  [{ type: '3-4' }, 'invalidType'],
  [{ type: '3.5' }, 'invalidType'],
  [{ header: 'Blood', value: 'No;Yes' }, 'tooManyCells'],
])('rejects %j as %s', (cells, errorCode) => {
  expect(parseCells(cells)).toMatchObject({
    entries: [],
    rejectedRows: [{ lineNumber: 2, errorCode }],
  });
});

test.each([
  ['\uFEFF\n', 'emptyFile'],
  ['Name,Type\nA,4', 'missingDateColumn'],
  ['Time,Type\n08:00,4', 'missingDateColumn'],
  ['Date,Note\n2026-10-21,A', 'missingTypeColumn'],
  ['Date,Type\n,\n', 'noRows'],
])('reports the file %j as %s', (csvText, errorCode) => {
  expect(parseText(csvText)).toEqual({ status: 'invalid', errorCode });
});

test('names the line of an unclosed quote', () => {
  expect(
    parseText('Date,Type,Note\n2026-10-21 8:00,4,\n2026-10-22 8:00,4,"A\n2026-10-23 8:00,4,B'),
  ).toEqual({ status: 'invalid', errorCode: 'malformedQuotes', lineNumber: 3 });
});

test('counts line breaks inside cells in line numbers', () => {
  expect(
    parseText('Date,Type,Note\n2026-10-21 8:00,4,"A\nB"\n2026-10-22 8:00,9,').rejectedRows,
  ).toMatchObject([{ lineNumber: 4 }]);
});

test('asks for the order when dates prove both orders', () => {
  expect(parseText('Date,Type\n21/10/2026 8:00,4\n10/22/2026 8:00,4').status).toBe(
    'ambiguousDateOrder',
  );
});

test('rejoins an unquoted note that contains the delimiter', () => {
  expect(parseCells({ value: 'Tea; then toast' }).entries[0].note).toBe('Tea; then toast');
});

test('shortens a note without splitting an emoji', () => {
  expect(parseCells({ value: `${'a'.repeat(279)}🍞` }).entries).toMatchObject([
    { note: 'a'.repeat(279), isNoteTruncated: true },
  ]);
});

test.each([
  [
    'Symptoms',
    'Gas, headache',
    { symptoms: ['gas'], note: 'Symptoms: headache', hasUnknownValue: true },
  ],
  ['Blood', 'on paper', { symptoms: [], note: 'Blood: on paper', hasUnknownValue: true }],
  ['Pain', 'Severe', { symptoms: ['severePain'] }],
  ['Straining', 'x', { straining: true }],
])('reads column %s with value %s', (header, value, expected) => {
  expect(parseCells({ header, value }).entries).toMatchObject([expected]);
});
