import { setTimeZone } from '@test/timeZone';

import {
  addMinutes,
  createRange,
  createTimestamp,
  formatTimestamp,
  getHoursBetween,
  getIsoWeekday,
  getPrecedingRange,
  isInFuture,
  shiftClockTime,
} from './dates';

describe('formatTimestamp', () => {
  test.each([
    ['Europe/Stockholm', '2027-01-09T00:30:00+01:00'],
    ['America/Los_Angeles', '2027-01-08T15:30:00-08:00'],
    ['Asia/Kathmandu', '2027-01-09T05:15:00+05:45'],
    ['UTC', '2027-01-08T23:30:00+00:00'],
  ])('writes the local time and offset of %s', (timeZone, expected) => {
    setTimeZone(timeZone);
    expect(formatTimestamp(Date.parse('2027-01-08T23:30:00Z'))).toBe(expected);
  });
});

describe('createTimestamp', () => {
  test('uses the offset in force on the date', () => {
    expect(createTimestamp('2026-07-01', { hour: 8, minute: 5 })).toBe('2026-07-01T08:05:00+02:00');
  });

  test('moves a time that daylight saving skips one hour forward', () => {
    expect(createTimestamp('2027-03-28', { hour: 2, minute: 30 })).toBe(
      '2027-03-28T03:30:00+02:00',
    );
  });
});

test.each([
  ['2027-01-08T14:20:59+01:00', false],
  ['2027-01-08T14:21:00+01:00', true],
  ['2027-01-09T00:20:00+11:00', false],
])('isInFuture of %s at 14:20 in Stockholm is %s', (timestamp, expected) => {
  expect(isInFuture(timestamp, '2027-01-08T14:20:00+01:00')).toBe(expected);
});

test('getHoursBetween counts elapsed hours across daylight saving', () => {
  expect(getHoursBetween('2027-03-27T08:00:00+01:00', '2027-03-28T08:00:00+02:00')).toBe(23);
});

test('addMinutes keeps the offset across midnight', () => {
  expect(addMinutes('2027-01-09T00:00:00+11:00', -1)).toBe('2027-01-08T23:59:00+11:00');
});

test('createRange includes its end date', () => {
  expect(createRange('2027-01-03', 7)).toEqual({ startDate: '2026-12-28', endDate: '2027-01-03' });
});

test('getPrecedingRange returns the adjacent range of equal length', () => {
  expect(getPrecedingRange(createRange('2027-01-14', 7))).toEqual({
    startDate: '2027-01-01',
    endDate: '2027-01-07',
  });
});

test('getIsoWeekday returns 7 for a Sunday west of UTC', () => {
  setTimeZone('America/Los_Angeles');
  expect(getIsoWeekday('2027-01-10')).toBe(7);
});

test('shiftClockTime wraps at midnight', () => {
  expect(shiftClockTime({ hour: 0, minute: 0 }, -1)).toEqual({ hour: 23, minute: 59 });
});
