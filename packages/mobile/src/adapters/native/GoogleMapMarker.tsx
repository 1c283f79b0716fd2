// A Google Maps marker that shows a React view.
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Marker } from 'react-native-maps';

import type { MapMarker } from '../map';
import { useMarkerTransition } from '../useMarkerTransition';
import { convertToLatLng } from './googleMapGeometry';

const ANCHORS = { center: { x: 0.5, y: 0.5 }, bottom: { x: 0.5, y: 1 } };
const CONTENT_RENDER_DURATION_MS = 500;

export function GoogleMapMarker({
  marker,
  colorScheme,
}: {
  marker: MapMarker;
  colorScheme: string;
}): ReactElement {
  const pose = useMarkerTransition(marker);

  // Tracking redraws the bitmap on every frame, so it runs only while new content renders.
  const contentKey = `${colorScheme}:${marker.contentKey}`;
  const [renderedContentKey, setRenderedContentKey] = useState<string>();
  useEffect(() => {
    const timeout = setTimeout(
      () => setRenderedContentKey(contentKey),
      CONTENT_RENDER_DURATION_MS
    );
    return () => clearTimeout(timeout);
  }, [contentKey]);

  return (
    <Marker
      identifier={marker.id}
      accessibilityLabel={marker.accessibilityLabel}
      coordinate={convertToLatLng(pose)}
      rotation={pose.rotationDegrees}
      anchor={ANCHORS[marker.anchor ?? 'center']}
      zIndex={marker.zIndex}
      tracksViewChanges={renderedContentKey !== contentKey}
      // The press would otherwise bubble up as a press on the map.
      stopPropagation
      onPress={() => marker.onPress?.()}
    >
      <View collapsable={false}>{marker.content}</View>
    </Marker>
  );
}
