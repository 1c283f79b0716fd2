// The lines, markers and camera that show a route on the map.
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { LatLon, MapLine, MapMarker } from '../../adapters';
import { decodePolyline, getMidpoint } from '../../helpers/geo';
import { getLegColor, isScheduledLeg } from '../../helpers/routeLegs';
import type { Waypoint } from '../../helpers/waypoint';
import type { Route } from '../../services/generated';
import { createStyles, radii, useTheme } from '../../theme';
import { EndpointMarker, PositionDot, type ThemedMapProps } from '../common';
import { EndpointDot } from './EndpointDot';
import { LegBadge } from './LegChain';

interface RouteMapContent {
  route?: Route;
  from?: Waypoint | null;
  to?: Waypoint | null;
  position?: LatLon | null;
}

const VEHICLE_LINE_WIDTH = 5;
const CASING_WIDTH = 9;
const WALK_LINE_WIDTH = 4;
// The badge of a shorter leg would cover that leg and its neighbours' markers.
const MIN_LABELLED_DISTANCE_RATIO = 0.2;

export function useRouteMap({
  route,
  from,
  to,
  position,
}: RouteMapContent): ThemedMapProps {
  const { t } = useTranslation();
  const theme = useTheme();
  const styles = useStyles();

  // Keyed by geometry, so that a refresh with new times leaves the camera where the user moved it.
  const geometryKey = route?.legs.map(leg => leg.polyline).join(' ');
  const legPoints = useMemo(
    () => geometryKey?.split(' ').map(decodePolyline) ?? [],
    [geometryKey]
  );
  const cameraFallback = from || to ? null : position;
  const fitPoints = useMemo(
    () =>
      [from, to, cameraFallback, ...legPoints.flat()].filter(point => !!point),
    [from, to, cameraFallback, legPoints]
  );

  const totalMeters =
    route?.legs.reduce((sum, leg) => sum + leg.distanceMeters, 0) ?? 0;
  const lines: MapLine[] = [];
  const markers: MapMarker[] = [];
  const addMarker = (
    id: string,
    point: LatLon,
    label: string,
    content: MapMarker['content'],
    key = ''
  ) =>
    markers.push({
      id,
      position: { lat: point.lat, lon: point.lon },
      accessibilityLabel: label,
      content,
      contentKey: `${key}:${theme.isDark}`,
      zIndex: markers.length,
    });

  if (position) {
    addMarker('position', position, t('common.yourPosition'), <PositionDot />);
  }
  route?.legs.forEach((leg, index) => {
    const points = legPoints[index] ?? [];
    const color = getLegColor(leg, theme);
    if (leg.mode === 'walk') {
      lines.push({
        id: `leg-${index}`,
        points,
        color,
        width: WALK_LINE_WIDTH,
        isDotted: true,
      });
      return;
    }
    lines.push(
      {
        id: `casing-${index}`,
        points,
        color: theme.colors.card,
        width: CASING_WIDTH,
      },
      { id: `leg-${index}`, points, color, width: VEHICLE_LINE_WIDTH }
    );
    if (isScheduledLeg(leg)) {
      const stopDot = <View style={[styles.stopDot, { borderColor: color }]} />;
      addMarker(
        `boarding-${index}`,
        leg.fromPoint,
        leg.fromName,
        stopDot,
        color
      );
      addMarker(`alighting-${index}`, leg.toPoint, leg.toName, stopDot, color);
    }
    if (
      isScheduledLeg(leg) &&
      leg.distanceMeters >= totalMeters * MIN_LABELLED_DISTANCE_RATIO
    ) {
      const lineName = leg.lineName ?? t(`common.modes.${leg.mode}`);
      const badge = (
        <View style={styles.badge}>
          <LegBadge leg={leg} />
        </View>
      );
      addMarker(
        `line-${index}`,
        getMidpoint(points) ?? leg.fromPoint,
        lineName,
        badge,
        lineName + color
      );
    }
  });
  if (from && from.kind !== 'currentLocation') {
    addMarker('from', from, from.name, <EndpointDot endpoint="from" />);
  }
  if (to) {
    addMarker('to', to, to.name, <EndpointMarker endpoint="to" />);
  }
  return { lines, markers, fitPoints };
}

const useStyles = createStyles(({ colors }) => ({
  stopDot: {
    width: 12,
    height: 12,
    borderRadius: radii.full,
    borderWidth: 3,
    backgroundColor: colors.card,
  },
  badge: {
    padding: 2,
    borderRadius: radii.sm + 2,
    backgroundColor: colors.card,
  },
}));
