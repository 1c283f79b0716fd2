// Applies the map palette to Google's tiles and hides its own stations and businesses.
import type { MapStyleElement } from 'react-native-maps';

import { MAP_PALETTES, type MapPalette } from '../../theme/mapPalette';

function buildMapStyle(palette: MapPalette): MapStyleElement[] {
  const colorRules: [
    featureType: string,
    elementType: string,
    color: string,
  ][] = [
    ['all', 'geometry', palette.builtUpArea],
    ['all', 'labels.text.fill', palette.label],
    ['all', 'labels.text.stroke', palette.builtUpArea],
    ['landscape.natural', 'geometry', palette.land],
    ['landscape.man_made', 'geometry.stroke', palette.streetOutline],
    ['poi.park', 'geometry', palette.park],
    ['road', 'geometry.fill', palette.street],
    ['road', 'geometry.stroke', palette.streetOutline],
    ['road.highway', 'geometry.fill', palette.motorway],
    ['road.highway', 'geometry.stroke', palette.motorwayOutline],
    ['transit.line', 'geometry', palette.rail],
    ['water', 'geometry', palette.water],
    ['water', 'labels.text.fill', palette.waterLabel],
  ];
  return [
    ...colorRules.map(([featureType, elementType, color]) => ({
      featureType,
      elementType,
      stylers: [{ color }],
    })),
    ...['poi', 'transit'].map(featureType => ({
      featureType,
      elementType: 'labels',
      stylers: [{ visibility: 'off' }],
    })),
  ];
}

export const GOOGLE_MAP_STYLES = {
  light: buildMapStyle(MAP_PALETTES.light),
  dark: buildMapStyle(MAP_PALETTES.dark),
};
