// The device's map in the active colour scheme, optionally kept fitted to a set of points.
import { useEffect, useRef, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useDeviceAdapters,
  type LatLon,
  type MapHandle,
  type MapProps,
} from '../../adapters';
import { CITY_CENTER } from '../../helpers/geo';
import { useTheme } from '../../theme';

export interface ThemedMapProps extends Partial<
  Omit<MapProps, 'ref' | 'colorScheme'>
> {
  mapRef?: RefObject<MapHandle | null>;
  /** The camera shows these points whenever the array or `edgePadding` changes. Memoise it. */
  fitPoints?: LatLon[];
}

const DEFAULT_ZOOM = 14;

export function ThemedMap({
  mapRef: externalRef,
  fitPoints,
  ...mapProps
}: ThemedMapProps) {
  const { t } = useTranslation();
  const { MapView } = useDeviceAdapters();
  const { isDark } = useTheme();
  const internalRef = useRef<MapHandle>(null);
  const mapRef = externalRef ?? internalRef;
  const { top, bottom } = mapProps.edgePadding ?? {};

  useEffect(() => {
    const [firstPoint, secondPoint] = fitPoints ?? [];
    if (fitPoints && secondPoint) {
      mapRef.current?.fitToPoints(fitPoints);
    } else if (firstPoint) {
      mapRef.current?.centerOnPoint(firstPoint, DEFAULT_ZOOM);
    }
  }, [fitPoints, mapRef, top, bottom]);

  return (
    <MapView
      ref={mapRef}
      initialCenter={fitPoints?.[0] ?? CITY_CENTER}
      initialZoom={DEFAULT_ZOOM}
      colorScheme={isDark ? 'dark' : 'light'}
      accessibilityLabel={t('common.map')}
      {...mapProps}
    />
  );
}
