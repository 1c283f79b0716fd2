// Names of ISO weekdays, where 1 is Monday.
export const ALL_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
export const WORKING_WEEKDAYS = [1, 2, 3, 4, 5];
const MIN_RANGE_LENGTH = 3;

export function formatWeekday(
  weekday: number,
  locale: string,
  length: 'short' | 'long' = 'short'
): string {
  // 1 January 2024 was a Monday.
  return new Intl.DateTimeFormat(locale, { weekday: length, timeZone: 'UTC' })
    .format(Date.UTC(2024, 0, weekday))
    .replace('.', '');
}

/** Returns `Mon–Fri` for consecutive days, otherwise `Mon, Wed`. */
export function formatWeekdays(weekdays: number[], locale: string): string {
  const names = ALL_WEEKDAYS.filter(weekday => weekdays.includes(weekday)).map(
    weekday => formatWeekday(weekday, locale)
  );
  const rangeLength = Math.max(...weekdays) - Math.min(...weekdays) + 1;
  return rangeLength === names.length && rangeLength >= MIN_RANGE_LENGTH
    ? `${names[0]}–${names.at(-1)}`
    : names.join(', ');
}
