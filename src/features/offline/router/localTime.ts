import { BoundedCache } from '../pack/BoundedCache';

const TIME_PATTERN = /^(\d+)\D+(\d+)\D+(\d{4})\D+(\d+)\D(\d+)\s*([ap]m)?$/;

/** Creating a format takes as long as a short route does. */
const formatsByTimeZone = new BoundedCache(
  1,
  (timeZone: string) =>
    new Intl.DateTimeFormat('en-GB', {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    }),
);

/** Returns a date whose UTC fields show the clock in `timeZone`, whatever the phone's own zone. */
export function getLocalTime(instant: Date, timeZone: string): Date {
  // Hermes on iOS only approximates `formatToParts`.
  return parseLocalTime(formatsByTimeZone.getValue(timeZone).format(instant));
}

/** Parses e.g. "08/01/2027, 17:05". An iPhone's 12-hour setting can make that "5:05 pm". */
export function parseLocalTime(text: string): Date {
  const match = TIME_PATTERN.exec(text.toLowerCase());
  if (!match) {
    throw new RangeError(`text="${text}" is not a numeric en-GB date and time`);
  }
  const [, day, month, year, clockHour, minute, dayPeriod] = match;
  const hour = dayPeriod
    ? (Number(clockHour) % 12) + (dayPeriod === 'pm' ? 12 : 0)
    : Number(clockHour);
  return new Date(Date.UTC(Number(year), Number(month) - 1, Number(day), hour, Number(minute)));
}
