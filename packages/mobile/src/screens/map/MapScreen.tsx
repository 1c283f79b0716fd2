// The Map tab: the user's position, nearby stations, parking and taxi layers, and a pin for planning.
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { LatLon, MapHandle, MapRegion } from '../../adapters';
import {
  Banner,
  Column,
  MapSheetLayout,
  OfflineBanner,
  Section,
  Text,
} from '../../components/common';
import { buildMapMarkers } from '../../components/map/buildMapMarkers';
import { MapControls } from '../../components/map/MapControls';
import { PinHeader } from '../../components/map/PinHeader';
import { LocationPrompt } from '../../components/stations/LocationPrompt';
import { NearbyStationList } from '../../components/stations/NearbyStationList';
import { CITY_CENTER } from '../../helpers/geo';
import { useIsOffline } from '../../hooks/common/useConnection';
import { useHardwareBack } from '../../hooks/common/useHardwareBack';
import { useIsLargeText } from '../../hooks/common/useIsLargeText';
import { useTrackedLocation } from '../../hooks/common/useTrackedLocation';
import { useMapFeatures } from '../../hooks/stations/useMapFeatures';
import type { MapPin } from '../../hooks/stations/usePinnedWaypoint';
import { useNearbyStations } from '../../hooks/stations/useStations';
import type { TabScreenProps } from '../../navigation/types';
import type { Poi, Stop } from '../../services/generated';

const WALKING_ZOOM = 15;
const SHEET_HEIGHT_RATIO = 0.4;

export function MapScreen({ navigation }: TabScreenProps<'Map'>) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const isLargeText = useIsLargeText();
  const location = useTrackedLocation();
  const { position } = location;
  const mapRef = useRef<MapHandle>(null);
  const [region, setRegion] = useState<MapRegion | null>(null);
  const [layers, setLayers] = useState<Poi['kind'][]>([]);
  const [pin, setPin] = useState<MapPin | null>(null);

  const hasLocated = location.permission !== null;
  const nearby = useNearbyStations(
    pin ?? (hasLocated ? (position ?? CITY_CENTER) : null)
  );
  const { stops, pois, hasLayerFailed } = useMapFeatures(region, layers);

  const closePin = (): void => setPin(null);
  useHardwareBack(pin ? closePin : undefined);

  const centerMap = (point: LatLon): void =>
    mapRef.current?.centerOnPoint(point, WALKING_ZOOM);

  // Only the first fix moves the camera. Later ones would undo the user's panning.
  const hasPosition = position !== null;
  const centerOnPosition = useEffectEvent(
    () => position && centerMap(position)
  );
  useEffect(() => {
    centerOnPosition();
  }, [hasPosition]);

  const locateUser = async (): Promise<void> => {
    closePin();
    centerMap(
      position ?? (await location.requestLocation()).position ?? CITY_CENTER
    );
  };

  const showCityCenter = (): void => {
    setPin(CITY_CENTER);
    centerMap(CITY_CENTER);
  };

  const openDepartures = ({ id, name }: Stop): void =>
    navigation.navigate('Departures', { stopId: id, stopName: name });

  const markers = buildMapMarkers(
    {
      zoom: region?.zoom ?? WALKING_ZOOM,
      position,
      pin,
      nearbyStops: nearby.stops ?? [],
      visibleStops: stops,
      pois: pois.filter(({ id }) => id !== pin?.poi?.id),
      onStopPress: openDepartures,
      onPoiPress: poi => setPin({ lat: poi.lat, lon: poi.lon, poi }),
    },
    t
  );

  // With large text the hint follows the stations, which it would push out of view.
  const hint = <Text variant="secondary">{t('map.hint')}</Text>;
  const header = pin ? (
    <PinHeader
      pin={pin}
      onClose={closePin}
      onPlan={preset => {
        closePin();
        navigation.navigate('Plan', preset);
      }}
    />
  ) : (
    <Column gap="none">
      <Text variant="title" role="heading">
        {t(
          hasLocated && !position
            ? 'departures.nearCityCenter'
            : 'map.nearbyTitle'
        )}
      </Text>
      {!isLargeText && hint}
    </Column>
  );

  const stationList = (
    <NearbyStationList
      nearby={nearby}
      emptyAction={{ label: t('map.showCityCenter'), onPress: showCityCenter }}
      onSelect={openDepartures}
    />
  );

  return (
    <MapSheetLayout
      middleHeightRatio={SHEET_HEIGHT_RATIO}
      map={{
        mapRef,
        testID: 'station-map',
        initialCenter: position ?? CITY_CENTER,
        initialZoom: WALKING_ZOOM,
        markers,
        onRegionChange: setRegion,
        onLongPress: setPin,
        onPress: closePin,
      }}
      overlay={
        <MapControls
          layers={layers}
          onLayersChange={setLayers}
          hasPosition={hasPosition}
          onLocate={() => void locateUser()}
        />
      }
      header={header}
    >
      <Column gap="xs">
        {isOffline && nearby.stops && <OfflineBanner />}
        {!isOffline && hasLayerFailed && (
          <Banner message={t('map.layerFailed')} />
        )}
        {!pin && <LocationPrompt {...location} />}
        {pin ? (
          <Section title={t('map.walksFromPoint')}>{stationList}</Section>
        ) : (
          stationList
        )}
      </Column>
      {isLargeText && !pin && hint}
    </MapSheetLayout>
  );
}
