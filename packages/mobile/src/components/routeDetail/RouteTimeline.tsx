// The continuous timeline of a route, from start to destination.
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getLegColor, getVisibleLegs } from '../../helpers/routeLegs';
import type { PlannedTrip } from '../../helpers/routeSearch';
import { buildTimeline, type TimelineSegment } from '../../helpers/timeline';
import { getWaypointName } from '../../helpers/waypoint';
import { useIsLive } from '../../hooks/plan/useIsLive';
import type { OfferPrefill } from '../../navigation/types';
import type { Leg } from '../../services/generated';
import { spacing, useTheme } from '../../theme';
import { Column } from '../common';
import { FootRow } from './FootRow';
import { OwnVehicleDetails } from './OwnVehicleDetails';
import { RideLegCard } from './RideLegCard';
import { StopRow } from './StopRow';
import { TimelineRow, type LineStyle } from './TimelineRow';
import { TransitRows } from './TransitRows';

/** A drive to a park-and-ride site is offered up to that site, not to the trip's destination. */
function createOfferPrefill(
  leg: Leg,
  { route, from, to }: PlannedTrip
): OfferPrefill {
  const vehicleLegs = getVisibleLegs(route).filter(
    ({ mode }) => mode !== 'walk'
  );
  return {
    origin:
      leg === vehicleLegs[0]
        ? from
        : {
            kind: 'address',
            name: leg.fromName,
            address: '',
            ...leg.fromPoint,
          },
    destination:
      leg === vehicleLegs.at(-1)
        ? to
        : { kind: 'address', name: leg.toName, address: '', ...leg.toPoint },
    departAt: leg.start,
  };
}

export function RouteTimeline({ trip }: { trip: PlannedTrip }) {
  const { t } = useTranslation();
  const theme = useTheme();
  const isLive = useIsLive(trip.receivedAt);
  const { stops, segments } = buildTimeline({
    ...trip,
    from: { ...trip.from, name: getWaypointName(trip.from, t) },
    to: { ...trip.to, name: getWaypointName(trip.to, t) },
  });

  const getLineStyle = (segment?: TimelineSegment): LineStyle | undefined =>
    segment &&
    (segment.type === 'foot'
      ? 'dotted'
      : { color: getLegColor(segment.leg, theme) });

  const renderSegment = (segment: TimelineSegment) => {
    if (segment.type === 'foot') {
      return <FootRow segment={segment} />;
    }
    const { leg } = segment;
    if (leg.transit) {
      return <TransitRows leg={leg} transit={leg.transit} isLive={isLive} />;
    }
    return (
      <TimelineRow line={getLineStyle(segment)}>
        <Column style={styles.vehicle}>
          {leg.mode === 'ride' ? (
            <RideLegCard leg={leg} trip={trip} />
          ) : (
            <OwnVehicleDetails
              leg={leg}
              offerPrefill={createOfferPrefill(leg, trip)}
            />
          )}
        </Column>
      </TimelineRow>
    );
  };

  return (
    <View testID="route-timeline">
      {stops.map((stop, index) => {
        const segment = segments[index];
        return (
          <Fragment key={index}>
            <StopRow
              stop={stop}
              lineAbove={getLineStyle(segments[index - 1])}
              lineBelow={getLineStyle(segment)}
              isLive={isLive}
            />
            {segment && renderSegment(segment)}
          </Fragment>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({ vehicle: { paddingVertical: spacing.lg } });
