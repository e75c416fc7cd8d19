import type { Feature, FeatureCollection, GeoJsonProperties, Point } from 'geojson';

import {
  buildClusterLayers,
  buildDotLayers,
  buildPinLayers,
  buildSelectedPinLayer,
  type LayerTheme,
} from './mapLayers';

import type { MapPress, MapSource } from '@/adapters/map/MapAdapter';
import type { MapMarkers, Pin } from '@/services/searchService';
import type { Palette } from '@/theme/theme';
import { convertToCoordinates, convertToPosition, type Coordinates } from '@/utils/geography';
import { formatMoney } from '@/utils/numbers';

// Three or more pins that crowd each other merge into a cluster, until the map shows single houses.
const PIN_CLUSTERING = {
  cluster: true,
  clusterRadius: 44,
  clusterMinPoints: 3,
  clusterMaxZoom: 16,
} as const;

function buildFeature(point: Coordinates, properties: GeoJsonProperties = {}): Feature<Point> {
  const geometry: Point = { type: 'Point', coordinates: convertToPosition(point) };
  return { type: 'Feature', geometry, properties };
}

function buildPinFeature(pin: Pin): Feature<Point> {
  const { id, pricePerHour, evCharging } = pin;
  const label = formatMoney(pricePerHour);
  return buildFeature(pin, { spaceId: id, pricePerHour, evCharging, label });
}

function collectFeatures(features: Feature<Point>[]): FeatureCollection<Point> {
  return { type: 'FeatureCollection', features };
}

export function buildPositionSource(
  id: string,
  point: Coordinates | null | undefined,
  color: string
): MapSource {
  const data = collectFeatures(point ? [buildFeature(point)] : []);
  return { id, data, layers: buildDotLayers(id, color) };
}

export function buildSelectedPinSource(pin: Pin | undefined, colors: Palette): MapSource {
  const data = collectFeatures(pin ? [buildPinFeature(pin)] : []);
  return { id: 'selected-pin', data, layers: [buildSelectedPinLayer(colors)] };
}

export function buildMarkerSources(
  markers: MapMarkers | null,
  selectedPin: Pin | undefined,
  theme: LayerTheme
): MapSource[] {
  const { pins = [], clusters = [] } = markers ?? {};
  const unselectedPins = pins.filter(({ id }) => id !== selectedPin?.id);
  return [
    {
      id: 'pins',
      data: collectFeatures(unselectedPins.map(buildPinFeature)),
      clustering: PIN_CLUSTERING,
      layers: [...buildPinLayers(theme), ...buildClusterLayers('pin-cluster', theme)],
    },
    {
      id: 'grid-clusters',
      data: collectFeatures(
        clusters.map((cluster) => buildFeature(cluster, { point_count: cluster.spaceCount }))
      ),
      layers: buildClusterLayers('grid-cluster', theme),
    },
    buildSelectedPinSource(selectedPin, theme.colors),
  ];
}

/** A pin has `spaceId`; a cluster does not. */
type PressedMarker = { center: Coordinates; spaceId?: string };

/** Return the pin or cluster nearest to the press. The platforms report features in no set order. */
export function findPressedMarker({ coordinates, features }: MapPress): PressedMarker | undefined {
  const markers = features.flatMap(({ geometry, properties }) =>
    geometry.type === 'Point' && (properties?.spaceId || properties?.point_count)
      ? [{ center: convertToCoordinates(geometry.coordinates), spaceId: properties.spaceId }]
      : []
  );
  const lonScale = Math.cos((coordinates.lat * Math.PI) / 180);
  const measureDistance = ({ center }: PressedMarker) =>
    Math.hypot(center.lat - coordinates.lat, (center.lon - coordinates.lon) * lonScale);
  return markers.sort((first, second) => measureDistance(first) - measureDistance(second))[0];
}
