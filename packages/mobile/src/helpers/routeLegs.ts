// Display rules for the legs of a route: visibility, colour and live status.
import type { Leg, Route } from '../services/generated';
import type { Theme } from '../theme';
import type { LiveState } from './liveStatus';
import { getMinutesBetween, MINUTE_MS, toEpochMs } from './time';

export interface LegStatus {
  state: LiveState;
  delayMin: number;
}

const MIN_SUMMARY_WALK_MIN = 2;
const MIN_SUMMARY_TRANSFER_WALK_MIN = 5;
const STATES_BY_SEVERITY: LiveState[] = [
  'cancelled',
  'delayed',
  'noLiveData',
  'onTime',
];

export function getLegMinutes(leg: Leg): number {
  return Math.max(1, getMinutesBetween(leg.start, leg.end));
}

/** Returns the legs without walks of under a minute, unless the route has nothing else. */
export function getVisibleLegs({ legs }: Route): Leg[] {
  const visibleLegs = legs.filter(
    leg =>
      leg.mode !== 'walk' ||
      toEpochMs(leg.end) - toEpochMs(leg.start) >= MINUTE_MS
  );
  return visibleLegs.length > 0 ? visibleLegs : legs;
}

/** Returns the legs for a one-line summary, which leaves short walks to the timeline. */
export function getSummaryLegs(route: Route): Leg[] {
  const legs = getVisibleLegs(route);
  return legs.filter((leg, index) => {
    const isTransfer = index > 0 && index < legs.length - 1;
    const minMinutes = isTransfer
      ? MIN_SUMMARY_TRANSFER_WALK_MIN
      : MIN_SUMMARY_WALK_MIN;
    return (
      leg.mode !== 'walk' ||
      legs.length === 1 ||
      getLegMinutes(leg) >= minMinutes
    );
  });
}

export function getLegKind(leg: Leg) {
  return leg.mode === 'transit'
    ? (leg.transit?.vehicleKind ?? 'bus')
    : leg.mode;
}

export function getLegColor(leg: Leg, { colors }: Theme): string {
  return leg.transit?.color ?? colors[getLegKind(leg)];
}

/** `isLive` is false for cached or outdated predictions, which never count as live. */
export function getLegStatus(leg: Leg, isLive: boolean): LegStatus {
  if (leg.transit?.isCancelled) {
    return { state: 'cancelled', delayMin: 0 };
  }
  if (!isLive || leg.delaySec === null) {
    return { state: 'noLiveData', delayMin: 0 };
  }
  const delayMin = Math.max(0, Math.floor(leg.delaySec / 60));
  return { state: delayMin > 0 ? 'delayed' : 'onTime', delayMin };
}

/** Returns the most severe status of the transit legs, or undefined without one. */
export function getRouteStatus(
  route: Route,
  isLive: boolean
): LegStatus | undefined {
  return route.legs
    .filter(leg => leg.mode === 'transit')
    .map(leg => getLegStatus(leg, isLive))
    .sort(
      (first, second) =>
        STATES_BY_SEVERITY.indexOf(first.state) -
          STATES_BY_SEVERITY.indexOf(second.state) ||
        second.delayMin - first.delayMin
    )[0];
}

/** Returns whether the leg depends on a timetable or a driver, instead of starting at any time. */
export function isScheduledLeg(leg: Leg): boolean {
  return leg.mode === 'transit' || leg.mode === 'ride';
}
