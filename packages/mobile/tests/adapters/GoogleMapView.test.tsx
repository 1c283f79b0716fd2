// The Google map adapter, against a mock of react-native-maps.
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';

import {
  fitCamera,
  completePadding,
  projectToWorld,
} from '../../src/adapters/mapCamera';
import { getDotPattern } from '../../src/adapters/native/googleMapGeometry';
import { GoogleMapView } from '../../src/adapters/native/GoogleMapView';
import { interpolatePose } from '../../src/adapters/useMarkerTransition';

const mockAnimateCamera = jest.fn();

jest.mock('react-native-maps', () => {
  const { createElement, useImperativeHandle } = jest.requireActual('react');
  function MapView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ animateCamera: mockAnimateCamera }));
    return createElement('MapView', props);
  }
  return {
    __esModule: true,
    default: MapView,
    Marker: 'Marker',
    Polyline: 'Polyline',
    PROVIDER_GOOGLE: 'google',
  };
});

const HAUPTPLATZ = { lat: 48.3059, lon: 14.2864 };
const HAUPTBAHNHOF = { lat: 48.2904, lon: 14.2912 };
const SIZE = { width: 400, height: 800 };

const CAR_MARKER = { id: 'car', position: HAUPTPLATZ, content: null };

function buildMap(props) {
  return (
    <GoogleMapView
      testID="map"
      accessibilityLabel="Map"
      colorScheme="light"
      initialCenter={HAUPTPLATZ}
      initialZoom={15}
      {...props}
    />
  );
}

function renderMap(props = {}) {
  const ref = createRef();
  render(buildMap({ ref, ...props }));
  fireEvent(screen.getByTestId('map'), 'layout', {
    nativeEvent: { layout: SIZE },
  });
  return ref.current;
}

function advanceFrame() {
  act(() => jest.runOnlyPendingTimers());
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

test('a camera command waits until the map is ready', () => {
  const map = renderMap();
  act(() => map.centerOnPoint(HAUPTBAHNHOF, 16));
  advanceFrame();
  expect(mockAnimateCamera).not.toHaveBeenCalled();

  fireEvent(screen.getByTestId('map'), 'mapReady');
  advanceFrame();

  expect(mockAnimateCamera.mock.calls.map(([camera]) => camera)).toEqual([
    { center: { latitude: 48.2904, longitude: 14.2912 }, zoom: 16 },
  ]);
});

test('a camera command is not sent in the frame that changes the padding', () => {
  const map = renderMap();
  fireEvent(screen.getByTestId('map'), 'mapReady');
  advanceFrame();
  mockAnimateCamera.mockClear();

  screen.rerender(buildMap({ edgePadding: { bottom: 400 } }));
  act(() => map.fitToPoints([HAUPTPLATZ, HAUPTBAHNHOF]));
  expect(mockAnimateCamera).not.toHaveBeenCalled();

  advanceFrame();
  expect(mockAnimateCamera).toHaveBeenCalledTimes(1);
});

test('a long press reports its coordinate', () => {
  const onLongPress = jest.fn();
  renderMap({ onLongPress });

  fireEvent(screen.getByTestId('map'), 'longPress', {
    nativeEvent: { coordinate: { latitude: 48.3059, longitude: 14.2864 } },
  });

  expect(onLongPress).toHaveBeenCalledWith(HAUPTPLATZ);
});

test('a marker keeps its press from reaching the map', () => {
  renderMap({ markers: [CAR_MARKER] });

  expect(screen.UNSAFE_getByType('Marker').props.stopPropagation).toBe(true);
});

test('a moving marker does not re-render the lines', () => {
  const line = { id: 'ride', points: [HAUPTPLATZ, HAUPTBAHNHOF], width: 5 };
  renderMap({ lines: [line], markers: [CAR_MARKER] });
  const lineProps = screen.UNSAFE_getByType('Polyline').props;

  screen.rerender(
    buildMap({
      lines: [{ ...line }],
      markers: [{ ...CAR_MARKER, position: HAUPTBAHNHOF }],
    })
  );

  expect(screen.UNSAFE_getByType('Polyline').props).toBe(lineProps);
});

test('a dotted line that turns solid is replaced', () => {
  const line = { id: 'leg-0', points: [HAUPTPLATZ, HAUPTBAHNHOF], width: 5 };
  renderMap({ lines: [{ ...line, isDotted: true }] });
  const dottedLine = screen.UNSAFE_getByType('Polyline');

  screen.rerender(buildMap({ lines: [line] }));

  expect(screen.UNSAFE_getByType('Polyline') === dottedLine).toBe(false);
});

test('a region change reports the zoom level and the bounds', () => {
  const onRegionChange = jest.fn();
  renderMap({ onRegionChange });

  fireEvent(screen.getByTestId('map'), 'regionChangeComplete', {
    latitude: 48,
    longitude: 14,
    latitudeDelta: 2,
    longitudeDelta: (360 * 400) / 2 ** 18,
  });

  expect(onRegionChange.mock.lastCall[0]).toMatchObject({
    zoom: 10,
    bounds: { south: 47, north: 49 },
  });
});

test('fitted points fill the height that the padding and margins leave', () => {
  const { zoom } = fitCamera(
    [HAUPTPLATZ, HAUPTBAHNHOF],
    SIZE,
    completePadding({ top: 100, bottom: 400 })
  );

  expect(
    projectToWorld(HAUPTBAHNHOF, zoom).y - projectToWorld(HAUPTPLATZ, zoom).y
  ).toBeCloseTo(300 - 2 * 32);
});

test('a single fitted point is shown at street level', () => {
  expect(fitCamera([HAUPTPLATZ], SIZE, completePadding()).zoom).toBe(17);
});

test('iOS dots keep their size on screen at every zoom level', () => {
  const line = { width: 4, points: [HAUPTPLATZ] };

  expect(getDotPattern(line, 15)[0]).toBeCloseTo(12.7, 1);
  expect(getDotPattern(line, 16)[0]).toBeCloseTo(6.35, 1);
});

test('a marker turns through the smaller angle', () => {
  const pose = interpolatePose(
    { lat: 48, lon: 14, rotationDegrees: 350 },
    { lat: 49, lon: 15, rotationDegrees: 10 },
    0.5
  );

  expect(pose).toEqual({ lat: 48.5, lon: 14.5, rotationDegrees: 360 });
});
