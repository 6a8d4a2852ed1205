import {
  createTimestamp,
  formatIsoTime,
  formatTimestamp,
  padTwoDigits,
  type ClockTime,
  type LocalDate,
  type Timestamp,
} from '../dates';

const TIME_PREFIX = /^[\s,t]*(?:at |kl\.? ?)?/;
// z, utc, +01:00, utc+1, -0800
const OFFSET_SUFFIX = / ?(?:z|utc|gmt|(?:utc|gmt)?([+-])(0?\d|1[0-4])(?::?([0-5]\d))?)$/;
// 7:05, 7.05, 07:05:30.250, 8:30 pm, 04:21p, 8pm
const SEPARATED_TIME =
  /^(\d\d?)(?:[:.](\d\d)(?:[:.](\d\d)(?:[.,]\d+)?)?)? ?(?:([ap])\.? ?(?:m\.?)?)?$/;
// 08:00-08:30 would otherwise be read as a time with a negative offset.
const TIME_INTERVAL = /(?:^|\s)\d\d?[:.]?\d\d ?-\d/;
// 0705, 070530
const COMPACT_TIME = /^(\d\d)(\d\d)(\d\d)?$/;

/** Reads `timeText` on `date`. Without an offset it is in the runtime's time zone. */
export function parseTime(date: LocalDate, timeText: string): Timestamp | null {
  const text = timeText.toLowerCase().replace(/\s+/g, ' ').replace(TIME_PREFIX, '').trimEnd();
  if (TIME_INTERVAL.test(timeText)) return null;
  const offsetMatch = OFFSET_SUFFIX.exec(text);
  const time = parseClockTime(text.slice(0, offsetMatch?.index));
  if (!time) return null;
  if (!offsetMatch) return createTimestamp(date, time);

  const [, sign, offsetHours = '0', offsetMinutes = '00'] = offsetMatch;
  // "Z" states the instant but not where it was recorded.
  if (!sign) return formatTimestamp(Date.parse(`${date}T${formatIsoTime(time)}Z`));
  return `${date}T${formatIsoTime(time)}${sign}${padTwoDigits(offsetHours)}:${offsetMinutes}`;
}

function parseClockTime(text: string): ClockTime | null {
  const [, hourText, minuteText, secondText, meridiem] =
    SEPARATED_TIME.exec(text) ?? COMPACT_TIME.exec(text) ?? [];
  if (!minuteText && !meridiem) return null;

  const hour = Number(hourText);
  const minute = Number(minuteText ?? 0);
  const second = Number(secondText ?? 0);
  if (hour > (meridiem ? 12 : 23) || minute > 59 || second > 59) return null;
  if (!meridiem) return { hour, minute, second };
  return { hour: (hour % 12) + (meridiem === 'p' ? 12 : 0), minute, second };
}
