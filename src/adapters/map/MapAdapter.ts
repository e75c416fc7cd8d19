import type {
  CircleLayerSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-react-native';
import type { Feature, FeatureCollection, Point } from 'geojson';
import type { ComponentType } from 'react';

import type { Coordinates, MapCamera, Viewport } from '@/utils/geography';

export const MIN_ZOOM = 3;
export const MAX_ZOOM = 19;

/** A press reaches the features that are drawn within this many points of it. */
export const PRESS_TOLERANCE = 12;

export type MapLayer =
  Omit<CircleLayerSpecification, 'source'> | Omit<SymbolLayerSpecification, 'source'>;

export type MapSource = {
  id: string;
  data: FeatureCollection<Point>;
  layers: MapLayer[];
  clustering?: {
    cluster: true;
    clusterRadius: number;
    clusterMinPoints: number;
    clusterMaxZoom: number;
  };
};

export type MapPress = { coordinates: Coordinates; features: Feature[] };

export type MapCanvasProps = {
  styleUrl: string;
  /** The map opens at the first value and moves whenever it receives a new object. */
  camera: MapCamera;
  cameraDurationMs: number;
  /** Drawn above the style, in order. Source and layer IDs must not change between renders. */
  sources?: MapSource[];
  /** Called when the map has loaded and each time it comes to rest. */
  onViewportChange?: (viewport: Viewport, cause: 'gesture' | 'camera') => void;
  onPress?: (press: MapPress) => void;
};

/** A north-up map that fills its parent. Screens use it through `MapView`. */
export type MapAdapter = { MapCanvas: ComponentType<MapCanvasProps> };
