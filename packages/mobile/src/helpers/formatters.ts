// Language-dependent formatting of times, dates, durations, distances and emissions.
import type { TFunction } from 'i18next';
import {
  formatClockTime,
  getDayOffset,
  TIME_ZONE,
  toEpochMs,
  type Instant,
} from './time';

export interface Formatters {
  /** `07:41` today, `Tue 07:41` within a week, otherwise `Tue 12 Jan 07:41`. */
  formatTime: (instant: Instant) => string;
  /** `Today`, `Tomorrow`, `Yesterday` or `Tue 12 Jan`. */
  formatDay: (instant: Instant) => string;
  /** `Tomorrow, 07:41`. */
  formatDayAndTime: (instant: Instant) => string;
  /** `25 min`, `1 h` or `1 h 5 min`. */
  formatDuration: (minutes: number) => string;
  /** `350 m` or `4.2 km`. */
  formatDistance: (meters: number) => string;
  /** `420 g` or `1.3 kg`. */
  formatMass: (grams: number) => string;
}

const DAYS_PER_WEEK = 7;

export function createFormatters(
  t: TFunction,
  getNow: () => number
): Formatters {
  const locale = t('common.locale');
  const weekdayFormat = new Intl.DateTimeFormat(locale, {
    timeZone: TIME_ZONE,
    weekday: 'short',
  });
  const dateFormat = new Intl.DateTimeFormat(locale, {
    timeZone: TIME_ZONE,
    weekday: 'short',
    day: 'numeric',
    month: 'short',
  });
  const decimalFormat = new Intl.NumberFormat(locale, {
    maximumFractionDigits: 1,
  });

  const formatDay = (instant: Instant): string => {
    switch (getDayOffset(instant, getNow())) {
      case -1:
        return t('common.yesterday');
      case 0:
        return t('common.today');
      case 1:
        return t('common.tomorrow');
      default:
        return dateFormat.format(toEpochMs(instant));
    }
  };

  return {
    formatDay,
    formatDayAndTime: instant =>
      `${formatDay(instant)}, ${formatClockTime(instant)}`,
    formatTime: instant => {
      const dayDistance = Math.abs(getDayOffset(instant, getNow()));
      if (dayDistance === 0) {
        return formatClockTime(instant);
      }
      const dayFormat =
        dayDistance < DAYS_PER_WEEK ? weekdayFormat : dateFormat;
      return `${dayFormat.format(toEpochMs(instant))} ${formatClockTime(instant)}`;
    },
    formatDuration: minutes => {
      const hours = Math.floor(minutes / 60);
      if (hours === 0) {
        return `${minutes} min`;
      }
      return minutes % 60 === 0
        ? `${hours} h`
        : `${hours} h ${minutes % 60} min`;
    },
    formatDistance: meters => {
      const roundedMeters = Math.round(meters / 10) * 10;
      return roundedMeters < 1000
        ? `${roundedMeters} m`
        : `${decimalFormat.format(meters / 1000)} km`;
    },
    formatMass: grams =>
      grams < 1000 ? `${grams} g` : `${decimalFormat.format(grams / 1000)} kg`,
  };
}
