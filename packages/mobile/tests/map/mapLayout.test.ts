// The requested area and the removal of overlapping markers.
import {
  formatBoundingBox,
  removeOverlappingMarkers,
} from '../../src/helpers/mapLayout';

const buildMarker = (id, lon, width = 30) => ({
  id,
  width,
  position: { lat: 48.3, lon },
});

test('a view of the whole world yields valid coordinates', () => {
  expect(
    formatBoundingBox({ south: -95, west: -300, north: 95, east: 300 })
  ).toBe('-90,-180,90,180');
});

test.each([
  [13, ['first']],
  [16, ['first', 'second']],
])('markers 75 m apart at zoom %d leave %j', (zoom, expectedIds) => {
  const markers = [buildMarker('first', 14.29), buildMarker('second', 14.291)];

  expect(removeOverlappingMarkers(markers, zoom).map(({ id }) => id)).toEqual(
    expectedIds
  );
});

test('a narrow variant replaces a wide marker that does not fit', () => {
  const markers = [
    buildMarker('first', 14.29),
    buildMarker('second', 14.291, 68),
    buildMarker('second', 14.291),
  ];

  expect(removeOverlappingMarkers(markers, 16)).toEqual([
    markers[0],
    markers[2],
  ]);
});

test('an elevated variant replaces a marker at an occupied position', () => {
  const markers = [
    buildMarker('station', 14.29),
    buildMarker('parking', 14.29),
    { ...buildMarker('parking', 14.29), elevation: 32 },
  ];

  expect(removeOverlappingMarkers(markers, 16)).toEqual([
    markers[0],
    markers[2],
  ]);
});
