// The map view's interface, independent of the map provider.
import type { ComponentType, ReactElement, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { EdgeInsets } from 'react-native-safe-area-context';

import type { LatLon } from './location';

export interface MapBounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

export interface MapRegion {
  center: LatLon;
  /** Web Mercator zoom level: 12 shows a city, 15 a district, 17 a street. */
  zoom: number;
  bounds: MapBounds;
}

export interface MapMarker {
  id: string;
  position: LatLon;
  /** Drawn once as a bitmap. Change `contentKey` or `id` to redraw it. */
  content: ReactElement;
  contentKey?: string;
  accessibilityLabel: string;
  /** The point of `content` that lies on `position`. Defaults to `center`. */
  anchor?: 'center' | 'bottom';
  /** Clockwise rotation of `content`, which points north at 0. */
  rotationDegrees?: number;
  /** Animates changes of `position` and `rotationDegrees` over this duration. */
  transitionDurationMs?: number;
  zIndex?: number;
  onPress?: () => void;
}

export interface MapLine {
  id: string;
  points: LatLon[];
  color: string;
  width: number;
  isDotted?: boolean;
}

/** Camera commands. A command issued before the map is ready runs once it is. */
export interface MapHandle {
  /** Shows all `points` inside the view minus `edgePadding`. */
  fitToPoints(points: LatLon[]): void;
  /** Centres `point` inside the view minus `edgePadding`. */
  centerOnPoint(point: LatLon, zoom?: number): void;
}

export interface MapProps {
  ref?: Ref<MapHandle>;
  initialCenter: LatLon;
  initialZoom: number;
  colorScheme: 'light' | 'dark';
  accessibilityLabel: string;
  /** Space that other views cover. The provider's logo stays inside it too. */
  edgePadding?: Partial<EdgeInsets>;
  markers?: MapMarker[];
  /** Later lines are drawn above earlier ones. */
  lines?: MapLine[];
  onPress?: (point: LatLon) => void;
  onLongPress?: (point: LatLon) => void;
  /** Called when the map is ready and whenever the camera comes to rest. */
  onRegionChange?: (region: MapRegion) => void;
  /** Defaults to filling the parent. */
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export type MapComponent = ComponentType<MapProps>;
