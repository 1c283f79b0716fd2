// Display rules of the departure board: live state, time and countdown of each row.
import { shallowEqual } from 'react-redux';
import type { Departure } from '../services/generated';
import { isPredictionFresh, type LiveState } from './liveStatus';
import { getDayOffset, getMinutesBetween, MINUTE_MS, toEpochMs } from './time';

const COUNTDOWN_LIMIT_MIN = 10;

export interface DepartureRow {
  departure: Departure;
  state: LiveState;
  /** The expected time while it is live, otherwise the scheduled time. */
  time: string;
  /** The difference between the displayed clock times. */
  delayMin: number;
  /** Null when the clock time is shown instead. */
  countdownMin: number | null;
  /** The days from today to `time`. A time on another day shows its weekday. */
  dayOffset: number;
}

interface BoardContext {
  now: number;
  /** True for a board that could not be refreshed. Its predictions are not shown. */
  isCached: boolean;
}

function buildRow(
  departure: Departure,
  { now, isCached }: BoardContext
): DepartureRow {
  const { scheduled, expected, observedAt, status } = departure;
  if (status === 'cancelled') {
    return {
      departure,
      state: 'cancelled',
      time: scheduled,
      delayMin: 0,
      countdownMin: null,
      dayOffset: getDayOffset(scheduled, now),
    };
  }
  const isLive =
    !isCached &&
    expected !== null &&
    observedAt !== null &&
    isPredictionFresh(toEpochMs(observedAt), now);
  const time = isLive ? expected : scheduled;
  const remainingMin = getMinutesBetween(now, time);
  return {
    departure,
    state: isLive ? status : 'noLiveData',
    time,
    delayMin: getMinutesBetween(scheduled, time),
    countdownMin:
      remainingMin >= 0 && remainingMin < COUNTDOWN_LIMIT_MIN
        ? remainingMin
        : null,
    dayOffset: getDayOffset(time, now),
  };
}

/** Returns whether two rows look the same. Every refresh changes the fields that are left out. */
export function isSameRow(first: DepartureRow, second: DepartureRow): boolean {
  const pickDisplayedFields = ({ departure, time, ...row }: DepartureRow) => {
    const { observedAt, expected, delaySec, ...fields } = departure;
    return { ...fields, ...row, minute: getMinutesBetween(0, time) };
  };
  return shallowEqual(pickDisplayedFields(first), pickDisplayedFields(second));
}

/** A departure stays listed until the end of its minute. */
export function isUpcoming(
  { expected, scheduled }: Departure,
  now: number
): boolean {
  return getMinutesBetween(now, expected ?? scheduled) >= 0;
}

/** Returns the rows in the order of their displayed times. */
export function buildDepartureRows(
  departures: Departure[],
  context: BoardContext
): DepartureRow[] {
  const upcoming = departures.filter(departure =>
    isUpcoming(departure, context.now)
  );
  // A cached board that lies wholly in the past still tells the lines and their intervals.
  return (upcoming.length > 0 ? upcoming : departures)
    .map(departure => buildRow(departure, context))
    .sort((first, second) => toEpochMs(first.time) - toEpochMs(second.time));
}

/** Returns the start of the following board. It repeats the last minute, which a full board may have cut short. */
export function getNextPageTime(departures: Departure[]): string | undefined {
  const times = departures.map(({ expected, scheduled }) =>
    toEpochMs(expected ?? scheduled)
  );
  const [firstTime, lastTime] = [times[0], times.at(-1)];
  if (firstTime === undefined || lastTime === undefined) {
    return undefined;
  }
  return new Date(Math.max(lastTime, firstTime + MINUTE_MS)).toISOString();
}
