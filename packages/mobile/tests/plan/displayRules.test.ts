// The pure rules behind result cards and the timeline.
import {
  getRouteStatus,
  getSummaryLegs,
  getVisibleLegs,
} from '../../src/helpers/routeLegs';
import { getRouteTags, sortRoutes } from '../../src/helpers/routeList';
import { buildTimeline } from '../../src/helpers/timeline';
import type { Leg } from '../../src/services/generated';
import {
  buildLeg,
  buildRoute,
  buildTransitLeg,
  toTimestamp,
} from '../support/routeFixtures';

const DEPART_AT_SEVEN = { kind: 'depart', at: toTimestamp('07:00') } as const;
const EARLY_ROUTE = buildRoute([buildTransitLeg('1', '07:10', '07:30')]);
const LATE_ROUTE = buildRoute([buildTransitLeg('1', '07:20', '07:40')]);

function createTimeline(legs: Leg[]) {
  const waypoint = {
    kind: 'address',
    address: '',
    lat: 48.3,
    lon: 14.3,
  } as const;
  return buildTimeline({
    route: buildRoute(legs),
    from: { ...waypoint, name: 'Home' },
    to: { ...waypoint, name: 'Work' },
  });
}

describe('route status', () => {
  it.each([
    [[0, 30], { state: 'onTime', delayMin: 0 }],
    [[-90, 0], { state: 'onTime', delayMin: 0 }],
    [[0, null], { state: 'noLiveData', delayMin: 0 }],
    [[60, null, 300], { state: 'delayed', delayMin: 5 }],
  ])('is the most severe of the delays %j', (delays, expectedStatus) => {
    const legs = delays.map(delaySec =>
      buildTransitLeg('1', '07:10', '07:30', { delaySec })
    );

    expect(getRouteStatus(buildRoute(legs), true)).toEqual(expectedStatus);
  });

  it('stays cancelled when the data is no longer live', () => {
    const leg = buildTransitLeg('1', '07:10', '07:30', {
      transit: { isCancelled: true },
    });

    expect(getRouteStatus(buildRoute([leg]), false)?.state).toBe('cancelled');
  });
});

describe('route list', () => {
  it('breaks a tie by nearness to the arrive-by time', () => {
    const time = { kind: 'arrive', at: toTimestamp('08:00') } as const;

    expect(sortRoutes([EARLY_ROUTE, LATE_ROUTE], 'duration', time)).toEqual([
      LATE_ROUTE,
      EARLY_ROUTE,
    ]);
  });

  it('tags nothing when all routes are equally good', () => {
    expect(getRouteTags([EARLY_ROUTE, LATE_ROUTE], DEPART_AT_SEVEN).size).toBe(
      0
    );
  });

  it('leaves a short transfer walk out of the summary', () => {
    const legs = [
      buildLeg('walk', '07:07', '07:10'),
      ...EARLY_ROUTE.legs,
      buildLeg('walk', '07:30', '07:33'),
      buildTransitLeg('2', '07:38', '07:50'),
    ];

    expect(getSummaryLegs(buildRoute(legs)).map(leg => leg.mode)).toEqual([
      'walk',
      'transit',
      'transit',
    ]);
  });

  it('hides a zero-minute walk', () => {
    const route = buildRoute([
      buildLeg('walk', '07:10', '07:10'),
      ...EARLY_ROUTE.legs,
    ]);

    expect(getVisibleLegs(route)).toEqual(EARLY_ROUTE.legs);
  });
});

describe('timeline', () => {
  it.each([
    ['a walk', [buildLeg('walk', '07:00', '07:00')], ['Home', 'Work']],
    ['a bike route', [buildLeg('bike', '07:00', '07:20')], ['Home', 'Work']],
    [
      'transit between walks',
      [
        buildLeg('walk', '07:05', '07:10'),
        ...EARLY_ROUTE.legs,
        buildLeg('walk', '07:30', '07:35'),
      ],
      ['Home', 'Dornach', 'Hauptbahnhof', 'Work'],
    ],
  ])('names the stops of %s', (_description, legs, expectedNames) => {
    expect(createTimeline(legs).stops.map(stop => stop.name)).toEqual(
      expectedNames
    );
  });

  it('splits a transfer into its walk and its wait', () => {
    const legs = [
      ...EARLY_ROUTE.legs,
      buildLeg('walk', '07:30', '07:33'),
      buildTransitLeg('2', '07:38', '07:50'),
    ];

    expect(createTimeline(legs).segments[1]).toMatchObject({
      walkMin: 3,
      waitMin: 5,
      transferMin: 8,
    });
  });

  it('counts no transfer when the vehicle continues', () => {
    const legs = [
      ...EARLY_ROUTE.legs,
      buildTransitLeg('2', '07:31', '07:50', {
        transit: { staysOnBoard: true },
      }),
    ];

    expect(createTimeline(legs).segments[1]).toMatchObject({
      staysOnBoard: true,
      transferMin: null,
    });
  });
});
