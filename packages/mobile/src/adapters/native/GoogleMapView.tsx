// The map view on Google Maps, for both platforms.
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { StyleSheet } from 'react-native';
import MapView, { PROVIDER_GOOGLE, type Region } from 'react-native-maps';

import type { LatLon } from '../location';
import type { MapProps } from '../map';
import { completePadding, fitCamera, type Size } from '../mapCamera';
import {
  convertRegion,
  convertToLatLng,
  convertToLatLon,
} from './googleMapGeometry';
import { GoogleMapLine } from './GoogleMapLine';
import { GoogleMapMarker } from './GoogleMapMarker';
import { GOOGLE_MAP_STYLES } from './googleMapStyle';

const CAMERA_ANIMATION_DURATION_MS = 350;

type CameraCommand = { points: LatLon[] } | { center: LatLon; zoom?: number };

export function GoogleMapView({
  ref,
  initialCenter,
  initialZoom,
  colorScheme,
  accessibilityLabel,
  edgePadding,
  markers = [],
  lines = [],
  onPress,
  onLongPress,
  onRegionChange,
  style,
  testID,
}: MapProps): ReactElement {
  const padding = completePadding(edgePadding);
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  const [size, setSize] = useState<Size | null>(null);
  const [zoom, setZoom] = useState(initialZoom);
  // Starting with a command makes the map report its first region.
  const [pendingCommand, setPendingCommand] = useState<CameraCommand | null>({
    center: initialCenter,
  });

  useImperativeHandle(
    ref,
    () => ({
      fitToPoints(points) {
        if (points.length > 0) {
          setPendingCommand({ points });
        }
      },
      centerOnPoint: (center, nextZoom) =>
        setPendingCommand({ center, zoom: nextZoom }),
    }),
    []
  );

  const moveCamera = useEffectEvent((command: CameraCommand, mapSize: Size) => {
    const camera =
      'points' in command
        ? fitCamera(command.points, mapSize, padding)
        : command;
    mapRef.current?.animateCamera(
      { center: convertToLatLng(camera.center), zoom: camera.zoom ?? zoom },
      { duration: CAMERA_ANIMATION_DURATION_MS }
    );
    setPendingCommand(current => (current === command ? null : current));
  });

  // Within a frame Android runs commands before it applies props, and new padding stops the camera.
  useEffect(() => {
    if (!isReady || !size || !pendingCommand) {
      return;
    }
    const frame = requestAnimationFrame(() => moveCamera(pendingCommand, size));
    return () => cancelAnimationFrame(frame);
  }, [isReady, size, pendingCommand]);

  function handleRegionChange(nativeRegion: Region): void {
    if (size && nativeRegion.longitudeDelta > 0) {
      const region = convertRegion(
        nativeRegion,
        size.width - padding.left - padding.right
      );
      setZoom(region.zoom);
      onRegionChange?.(region);
    }
  }

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      testID={testID}
      accessibilityLabel={accessibilityLabel}
      style={style ?? StyleSheet.absoluteFill}
      customMapStyle={GOOGLE_MAP_STYLES[colorScheme]}
      initialCamera={{
        center: convertToLatLng(initialCenter),
        zoom: initialZoom,
        heading: 0,
        pitch: 0,
      }}
      mapPadding={padding}
      paddingAdjustmentBehavior="never"
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsIndoors={false}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      onMapReady={() => setIsReady(true)}
      onRegionChangeComplete={handleRegionChange}
      onPress={({ nativeEvent }) =>
        onPress?.(convertToLatLon(nativeEvent.coordinate))
      }
      onLongPress={({ nativeEvent }) =>
        onLongPress?.(convertToLatLon(nativeEvent.coordinate))
      }
    >
      {lines.map((line, index) => (
        // Neither platform removes the dots from an existing line.
        <GoogleMapLine
          key={`${line.id}:${line.isDotted}`}
          {...line}
          zIndex={index}
          zoom={zoom}
        />
      ))}
      {markers.map(marker => (
        <GoogleMapMarker
          key={marker.id}
          marker={marker}
          colorScheme={colorScheme}
        />
      ))}
    </MapView>
  );
}
