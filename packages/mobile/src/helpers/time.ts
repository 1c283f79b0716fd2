// Calendar arithmetic and formatting in Europe/Vienna, independent of the device's time zone.
export const TIME_ZONE = 'Europe/Vienna';
export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;

/** An ISO 8601 timestamp, epoch milliseconds or a Date. */
export type Instant = string | number | Date;

const clockFormat = new Intl.DateTimeFormat('en-GB', {
  timeZone: TIME_ZONE,
  hour: '2-digit',
  minute: '2-digit',
  hourCycle: 'h23',
});
const dateFormat = new Intl.DateTimeFormat('en-GB', {
  timeZone: TIME_ZONE,
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
});

export function toEpochMs(instant: Instant): number {
  return new Date(instant).getTime();
}

/** Returns `HH:mm`. */
export function formatClockTime(instant: Instant): string {
  return clockFormat.format(toEpochMs(instant));
}

/** Returns `YYYY-MM-DD`. */
export function formatIsoDate(instant: Instant): string {
  return dateFormat.format(toEpochMs(instant)).split('/').reverse().join('-');
}

/** Returns the number of calendar days from `reference` to `instant`: 0 today, 1 tomorrow. */
export function getDayOffset(instant: Instant, reference: Instant): number {
  return (
    (Date.parse(formatIsoDate(instant)) -
      Date.parse(formatIsoDate(reference))) /
    DAY_MS
  );
}

/** Returns the difference between the displayed clock minutes of `start` and `end`. */
export function getMinutesBetween(start: Instant, end: Instant): number {
  return (
    Math.floor(toEpochMs(end) / MINUTE_MS) -
    Math.floor(toEpochMs(start) / MINUTE_MS)
  );
}

function getUtcOffsetMs(epochMs: number): number {
  return (
    Date.parse(`${formatIsoDate(epochMs)}T${formatClockTime(epochMs)}:00Z`) -
    epochMs
  );
}

/** Returns the epoch milliseconds of `clockTime` (`HH:mm`), `dayOffset` days after the date of `reference`. */
export function resolveClockTime(
  reference: Instant,
  clockTime: string,
  dayOffset = 0
): number {
  const wallClockMs =
    Date.parse(`${formatIsoDate(reference)}T${clockTime}:00Z`) +
    dayOffset * DAY_MS;
  // The second lookup corrects an estimate that fell on the other side of a clock change.
  const estimateMs = wallClockMs - getUtcOffsetMs(wallClockMs);
  return wallClockMs - getUtcOffsetMs(estimateMs);
}

/** Returns the first occurrence of `clockTime` (`HH:mm`) after `reference`. */
export function getNextClockTime(
  reference: Instant,
  clockTime: string
): number {
  const todayMs = resolveClockTime(reference, clockTime);
  return todayMs > toEpochMs(reference)
    ? todayMs
    : resolveClockTime(reference, clockTime, 1);
}
