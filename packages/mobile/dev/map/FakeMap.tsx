// A map view stand-in that draws the sample region without a map provider.
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
  type CSSProperties,
  type ReactElement,
} from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { shallowEqual } from 'react-redux';

import type { MapComponent, MapProps } from '../../src/adapters';
import {
  completePadding,
  fitCamera,
  type Camera,
  type Size,
} from '../../src/adapters/mapCamera';
import { MAP_PALETTES } from '../../src/theme/mapPalette';
import { loadBasemap, type BasemapFeature } from './basemap';
import { drawBasemap } from './drawBasemap';
import { FakeMapLine, FakeMapMarker } from './FakeMapOverlays';
import { useMapGestures } from './useMapGestures';
import {
  createViewport,
  getPaddedCenter,
  getRegion,
  panViewport,
  unprojectFromScreen,
  zoomViewport,
  type Viewport,
} from './viewport';

const REGION_CHANGE_DEBOUNCE_MS = 150;
const FILL_STYLE: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
};

type CameraCommand = (size: Size) => Camera;

function FakeMap({
  ref,
  features,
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
  testID = 'map',
}: MapProps & { features: BasemapFeature[] }): ReactElement {
  const padding = completePadding(edgePadding);
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const [size, setSize] = useState<Size | null>(null);
  const [viewport, setViewport] = useState<Viewport | null>(null);
  const [pendingCommand, setPendingCommand] = useState<CameraCommand | null>(
    () => () => ({ center: initialCenter, zoom: initialZoom })
  );

  // Like Google Maps, keeps the centre in the middle of the uncovered area.
  const [appliedPadding, setAppliedPadding] = useState(padding);
  if (size && viewport && !shallowEqual(appliedPadding, padding)) {
    const camera = getRegion(viewport, appliedPadding);
    setViewport(createViewport(size, camera, getPaddedCenter(size, padding)));
    setAppliedPadding(padding);
  }

  if (size && pendingCommand) {
    setViewport(
      createViewport(size, pendingCommand(size), getPaddedCenter(size, padding))
    );
    setAppliedPadding(padding);
    setPendingCommand(null);
  }

  useImperativeHandle(ref, () => ({
    fitToPoints(points) {
      if (points.length > 0) {
        setPendingCommand(
          () => (viewSize: Size) => fitCamera(points, viewSize, padding)
        );
      }
    },
    centerOnPoint(center, zoom = viewport?.zoom ?? initialZoom) {
      setPendingCommand(() => () => ({ center, zoom }));
    },
  }));

  const gestureHandlers = useMapGestures({
    onPan: offset =>
      setViewport(current => current && panViewport(current, offset)),
    onZoom: (zoomChange, anchor) =>
      setViewport(
        current => current && zoomViewport(current, zoomChange, anchor)
      ),
    onPress: point =>
      viewport && onPress?.(unprojectFromScreen(viewport, point)),
    onLongPress: point =>
      viewport && onLongPress?.(unprojectFromScreen(viewport, point)),
  });

  useLayoutEffect(() => {
    const context = canvasRef.current?.getContext('2d');
    if (context && viewport) {
      context.canvas.width = viewport.width * devicePixelRatio;
      context.canvas.height = viewport.height * devicePixelRatio;
      context.scale(devicePixelRatio, devicePixelRatio);
      drawBasemap(context, features, viewport, MAP_PALETTES[colorScheme]);
    }
  }, [features, viewport, colorScheme]);

  const reportRegion = useEffectEvent(
    () => viewport && onRegionChange?.(getRegion(viewport, padding))
  );
  useEffect(() => {
    const timeout = setTimeout(() => reportRegion(), REGION_CHANGE_DEBOUNCE_MS);
    return () => clearTimeout(timeout);
  }, [viewport]);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    // A screen in an inactive tab has no size.
    if (width > 0 && height > 0) {
      setSize({ width, height });
      setViewport(current => current && { ...current, width, height });
    }
  }

  const region = viewport && getRegion(viewport, padding);

  return (
    <View
      style={[styles.container, style ?? StyleSheet.absoluteFill]}
      onLayout={handleLayout}
    >
      <canvas
        ref={canvasRef}
        role="img"
        aria-label={accessibilityLabel}
        data-testid={testID}
        data-center={
          region &&
          `${region.center.lat.toFixed(5)},${region.center.lon.toFixed(5)}`
        }
        data-zoom={region?.zoom}
        style={{ ...FILL_STYLE, touchAction: 'none' }}
        {...gestureHandlers}
      />
      {viewport && (
        <div
          style={{
            ...FILL_STYLE,
            overflow: 'clip',
            pointerEvents: 'none',
            userSelect: 'none',
          }}
        >
          <svg style={FILL_STYLE}>
            {lines.map(line => (
              <FakeMapLine key={line.id} line={line} viewport={viewport} />
            ))}
          </svg>
          {markers.map(marker => (
            <FakeMapMarker
              key={marker.id}
              marker={marker}
              viewport={viewport}
            />
          ))}
        </div>
      )}
    </View>
  );
}

export function createFakeMap(basemapUrl: string): MapComponent {
  let cachedFeatures: BasemapFeature[] = [];

  return function FakeMapWithBasemap(props) {
    const [features, setFeatures] = useState(cachedFeatures);
    useEffect(() => {
      if (cachedFeatures.length === 0) {
        loadBasemap(basemapUrl).then(
          loadedFeatures => {
            cachedFeatures = loadedFeatures;
            setFeatures(loadedFeatures);
          },
          // Without features the map shows its blank grid.
          () => undefined
        );
      }
    }, []);
    return <FakeMap {...props} features={features} />;
  };
}

const styles = StyleSheet.create({ container: { overflow: 'hidden' } });
