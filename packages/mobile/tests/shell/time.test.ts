// Vienna time and the formatters.
import { createFormatters } from '../../src/helpers/formatters';
import {
  formatClockTime,
  getMinutesBetween,
  getNextClockTime,
} from '../../src/helpers/time';
import { createI18n, type Language } from '../../src/locales';

function getFormatters(language: Language) {
  return createFormatters(createI18n(language).t, () =>
    Date.parse('2026-10-13T23:30:00+02:00')
  );
}

it('formats a UTC instant as Vienna time', () => {
  expect(formatClockTime('2026-10-12T22:05:00Z')).toBe('00:05');
});

it('counts minutes across the repeated hour', () => {
  expect(
    getMinutesBetween('2026-10-25T02:50:00+02:00', '2026-10-25T02:10:00+01:00')
  ).toBe(20);
});

it.each([
  ['2026-10-13T07:00:00+02:00', '2026-10-13T08:00:00+02:00'],
  ['2026-10-24T09:00:00+02:00', '2026-10-25T08:00:00+01:00'],
  ['2027-03-27T09:00:00+01:00', '2027-03-28T08:00:00+02:00'],
])('finds the next 08:00 after %s', (reference, expected) => {
  expect(getNextClockTime(reference, '08:00')).toBe(Date.parse(expected));
});

it.each([
  ['2026-10-13T23:50:00+02:00', '23:50'],
  ['2026-10-14T00:10:00+02:00', 'Wed 00:10'],
  ['2026-10-20T08:00:00+02:00', 'Tue 20 Oct 08:00'],
])('formats %s as %s', (instant, expected) => {
  expect(getFormatters('en').formatTime(instant)).toBe(expected);
});

it.each([
  [59, '59 min'],
  [60, '1 h'],
  [95, '1 h 35 min'],
])('formats %i minutes as %s', (minutes, expected) => {
  expect(getFormatters('en').formatDuration(minutes)).toBe(expected);
});

it.each([
  [347, '350 m'],
  [996, '1 km'],
  [4240, '4,2 km'],
])('formats %i metres in German as %s', (meters, expected) => {
  expect(getFormatters('de').formatDistance(meters)).toBe(expected);
});
