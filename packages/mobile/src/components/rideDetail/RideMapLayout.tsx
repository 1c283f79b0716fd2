// Ride detail's map and sheet. A moving car re-renders this component, but not its `children`.
import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { LatLon, MapLine, MapMarker } from '../../adapters';
import { STALE_POSITION_AGE_MS } from '../../helpers/arrival';
import { decodePolyline } from '../../helpers/geo';
import { findNearestPoint } from '../../helpers/rides';
import { SECOND_MS, toEpochMs } from '../../helpers/time';
import { useHasPassed } from '../../hooks/common/useHasPassed';
import { useLiveCar } from '../../hooks/rides/useLiveCar';
import { useSharedPosition } from '../../hooks/rides/useSharingControls';
import type { Booking, NamedPoint, RideOffer } from '../../services/generated';
import { createStyles, radii, useTheme } from '../../theme';
import { BackButton, EndpointMarker, MapSheetLayout } from '../common';
import { RideOfflineBanner } from '../rides/RideOfflineBanner';
import { CarMarker } from './CarMarker';

interface RideMapLayoutProps {
  offer: RideOffer;
  /** In driving order. */
  stops: NamedPoint[];
  /** The passenger's booking, while they may follow the car. */
  trackedBooking?: Booking;
  children: ReactNode;
}

const SHEET_HEIGHT_RATIO = 0.6;
const TRIP_SHEET_HEIGHT_RATIO = 0.48;
const CAR_TRANSITION_MS = 4 * SECOND_MS;
const ROUTE_WIDTH = 5;
const DETOUR_WIDTH = 4;
const CASING_WIDTH = 9;

/** Keyed by coordinates, so that a refresh leaves the camera where the user moved it. */
function useStablePoints(points: LatLon[]): LatLon[] {
  const json = JSON.stringify(points.map(({ lat, lon }) => ({ lat, lon })));
  return useMemo(() => JSON.parse(json) as LatLon[], [json]);
}

export function RideMapLayout({
  offer,
  stops,
  trackedBooking,
  children,
}: RideMapLayoutProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { colors, isDark } = useTheme();
  const liveCar = useLiveCar(trackedBooking);
  const sharedPosition = useSharedPosition(offer.id);
  const car = liveCar ?? sharedPosition;
  const seenAt = liveCar ? toEpochMs(liveCar.at) : sharedPosition?.sentAt;
  const isStale = useHasPassed((seenAt ?? 0) + STALE_POSITION_AGE_MS);

  const routePoints = useMemo(
    () => decodePolyline(offer.polyline),
    [offer.polyline]
  );
  const stopPoints = useStablePoints(stops);
  const lines = useMemo(
    (): MapLine[] => [
      // The offer's polyline is the direct route, so a detour's stop may lie beside it.
      ...stopPoints.map((point, index) => ({
        id: `detour-${index}`,
        points: [findNearestPoint(routePoints, point), point],
        color: colors.ride,
        width: DETOUR_WIDTH,
        isDotted: true,
      })),
      {
        id: 'casing',
        points: routePoints,
        color: colors.card,
        width: CASING_WIDTH,
      },
      {
        id: 'ride',
        points: routePoints,
        color: colors.ride,
        width: ROUTE_WIDTH,
      },
    ],
    [routePoints, stopPoints, colors]
  );
  const isBeforeBoarding = !!liveCar && liveCar.phase !== 'onBoard';
  const focusPoints = useStablePoints([
    ...(liveCar ? [liveCar.phaseStart] : []),
    ...(isBeforeBoarding ? stops.slice(0, 1) : stops),
  ]);
  const fitPoints = useMemo(
    () => (isBeforeBoarding ? focusPoints : [...focusPoints, ...routePoints]),
    [isBeforeBoarding, focusPoints, routePoints]
  );

  const markers = stops.map((stop, index): MapMarker => {
    const isLast = index === stops.length - 1;
    const isIntermediate = index > 0 && !isLast;
    return {
      id: `stop-${index}`,
      position: stop,
      accessibilityLabel: stop.name,
      contentKey: `${isLast}:${isIntermediate}:${isDark}`,
      content: isIntermediate ? (
        <View style={styles.intermediateStop} />
      ) : (
        <EndpointMarker endpoint={isLast ? 'to' : 'from'} />
      ),
    };
  });
  if (car) {
    markers.push({
      id: 'car',
      position: car,
      accessibilityLabel: t('rideDetail.car'),
      content: <CarMarker isStale={isStale} />,
      contentKey: `${isStale}:${isDark}`,
      rotationDegrees: car.heading ?? 0,
      transitionDurationMs: CAR_TRANSITION_MS,
      zIndex: 1,
    });
  }

  return (
    <MapSheetLayout
      map={{ lines, markers, fitPoints }}
      hasCornerOverlay
      middleHeightRatio={
        trackedBooking ? TRIP_SHEET_HEIGHT_RATIO : SHEET_HEIGHT_RATIO
      }
      overlay={<BackButton floating onPress={navigation.goBack} />}
    >
      <RideOfflineBanner />
      {children}
    </MapSheetLayout>
  );
}

const useStyles = createStyles(({ colors }) => ({
  intermediateStop: {
    width: 14,
    height: 14,
    borderRadius: radii.full,
    borderWidth: 3,
    borderColor: colors.ride,
    backgroundColor: colors.card,
  },
}));
