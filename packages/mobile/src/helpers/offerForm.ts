// Converts between the offer form's values and the API's offers and series.
import type {
  NamedPoint,
  NewOfferRequest,
  NewSeriesRequest,
  OfferDefaults,
  OfferSeries,
  RideOffer,
} from '../services/generated';
import { getDestination, getOrigin } from './rides';
import {
  formatClockTime,
  HOUR_MS,
  MINUTE_MS,
  resolveClockTime,
  toEpochMs,
} from './time';
import { WORKING_WEEKDAYS } from './weekdays';

const MIN_LEAD_TIME_MIN = 61;
const TIME_STEP_MS = 5 * MINUTE_MS;
const DEFAULT_WORKDAY_MS = 9 * HOUR_MS;

export interface OfferFormValues extends OfferDefaults {
  isWeekly: boolean;
  weekdays: number[];
  hasReturn: boolean;
  /** Only its clock time counts. */
  returnAt: string;
  skipsHolidays: boolean;
}

export type ValidOfferFormValues = OfferFormValues & {
  origin: NamedPoint;
  destination: NamedPoint;
};

function toIsoString(epochMs: number): string {
  return new Date(epochMs).toISOString();
}

function pickDetails(
  source: Omit<OfferDefaults, 'origin' | 'destination' | 'departAt'>
) {
  const { seatsTotal, flexMin, maxDetourMin, carText, note, companyOnly } =
    source;
  return { seatsTotal, flexMin, maxDetourMin, carText, note, companyOnly };
}

export function isDepartureAllowed(departAt: string, now: number): boolean {
  return toEpochMs(departAt) >= now + MIN_LEAD_TIME_MIN * MINUTE_MS;
}

/** Returns `departAt`, or the earliest round time that stays valid while the form is filled in. */
export function clampDeparture(departAt: string, now: number): string {
  const earliestMs = now + MIN_LEAD_TIME_MIN * MINUTE_MS + TIME_STEP_MS;
  return toEpochMs(departAt) >= earliestMs
    ? departAt
    : toIsoString(Math.ceil(earliestMs / TIME_STEP_MS) * TIME_STEP_MS);
}

/** An afternoon departure is the way home, whose way back is the next morning's commute. */
export function getDefaultReturn(departAt: string): string {
  const clockTime = formatClockTime(departAt);
  const isHomeward = clockTime >= '15:00' && clockTime < '20:00';
  return toIsoString(
    toEpochMs(departAt) +
      (isHomeward ? -DEFAULT_WORKDAY_MS : DEFAULT_WORKDAY_MS)
  );
}

export function isReturnOnNextDay(departAt: string, returnAt: string): boolean {
  return formatClockTime(returnAt) < formatClockTime(departAt);
}

export function convertDefaults(defaults: OfferDefaults): OfferFormValues {
  return {
    ...defaults,
    isWeekly: false,
    weekdays: WORKING_WEEKDAYS,
    hasReturn: false,
    returnAt: getDefaultReturn(defaults.departAt),
    skipsHolidays: true,
  };
}

export function convertOffer(offer: RideOffer): OfferFormValues {
  return convertDefaults({
    ...pickDetails(offer),
    origin: getOrigin(offer),
    destination: getDestination(offer),
    departAt: offer.departAt,
  });
}

export function convertSeries(series: OfferSeries): OfferFormValues {
  // On this winter date every clock time exists exactly once.
  const resolveTime = (clockTime: string): string =>
    toIsoString(resolveClockTime('2024-01-01', clockTime));
  return {
    ...convertDefaults({
      ...pickDetails(series),
      origin: getOrigin(series),
      destination: getDestination(series),
      departAt: resolveTime(series.departTime),
    }),
    ...(series.returnTime && {
      hasReturn: true,
      returnAt: resolveTime(series.returnTime),
    }),
    isWeekly: true,
    weekdays: series.weekdays,
    skipsHolidays: series.skipsHolidays,
  };
}

function buildSharedFields(values: ValidOfferFormValues) {
  const { origin, destination } = values;
  return {
    ...pickDetails(values),
    originLat: origin.lat,
    originLon: origin.lon,
    meetingPointName: origin.name,
    destLat: destination.lat,
    destLon: destination.lon,
    destinationName: destination.name,
  };
}

export function buildOfferRequest(
  values: ValidOfferFormValues
): NewOfferRequest {
  return { ...buildSharedFields(values), departAt: values.departAt };
}

export function buildSeriesRequest(
  values: ValidOfferFormValues
): NewSeriesRequest {
  return {
    ...buildSharedFields(values),
    weekdays: values.weekdays,
    departTime: formatClockTime(values.departAt),
    returnTime: values.hasReturn ? formatClockTime(values.returnAt) : null,
    skipsHolidays: values.skipsHolidays,
  };
}
