import type {
  ExpressionSpecification,
  LayerSpecification,
  StyleSpecification,
} from '@maplibre/maplibre-gl-style-spec';

import tokens from '../../src/theme/tokens.json';

export type ThemeName = keyof typeof tokens.mapColors;
type MapColors = (typeof tokens.mapColors)[ThemeName];
type WidthsByZoom = Partial<Record<number, number>>;

const SOURCE = 'openmaptiles';
const NAME: ExpressionSpecification = ['get', 'name'];

// In drawing order. `classes` are values of the OpenMapTiles `transportation` layer.
const ROAD_GROUPS = [
  { id: 'service', classes: ['service'], minzoom: 14, widths: { 14: 0.5, 18: 7 } },
  { id: 'minor', classes: ['minor'], minzoom: 12, widths: { 12: 0.6, 15: 4.5, 18: 18 } },
  {
    id: 'secondary',
    classes: ['secondary', 'tertiary'],
    minzoom: 9,
    widths: { 9: 0.5, 12: 1.8, 15: 7, 18: 26 },
  },
  {
    id: 'major',
    classes: ['motorway', 'trunk', 'primary'],
    minzoom: 5,
    widths: { 5: 0.5, 12: 2.8, 15: 10, 18: 34 },
  },
];

function matchClass(...classes: string[]): ExpressionSpecification {
  return ['in', ['get', 'class'], ['literal', classes]];
}

function interpolateWidth(widths: WidthsByZoom): ExpressionSpecification {
  const stops = Object.entries(widths).flat().map(Number);
  return ['interpolate', ['exponential', 1.4], ['zoom'], ...stops];
}

function selectSourceLayer(id: string, sourceLayer: string, minzoom = 0) {
  return { id, source: SOURCE, 'source-layer': sourceLayer, minzoom };
}

function buildGroundLayers(colors: MapColors): LayerSpecification[] {
  return [
    { id: 'land', type: 'background', paint: { 'background-color': colors.land } },
    {
      ...selectSourceLayer('greenery', 'landcover'),
      type: 'fill',
      filter: matchClass('grass', 'wood'),
      paint: { 'fill-color': ['case', matchClass('wood'), colors.tree, colors.park] },
    },
    {
      ...selectSourceLayer('waterway', 'waterway'),
      type: 'line',
      filter: ['all', matchClass('river', 'canal'), ['!=', ['get', 'brunnel'], 'tunnel']],
      paint: { 'line-color': colors.water, 'line-width': interpolateWidth({ 10: 1, 18: 12 }) },
    },
    { ...selectSourceLayer('water', 'water'), type: 'fill', paint: { 'fill-color': colors.water } },
    {
      ...selectSourceLayer('building', 'building', 13),
      type: 'fill',
      paint: {
        'fill-color': colors.building,
        'fill-opacity': ['interpolate', ['linear'], ['zoom'], 13, 0.3, 14, 1],
      },
    },
    {
      ...selectSourceLayer('railway', 'transportation', 11),
      type: 'line',
      filter: ['all', matchClass('rail'), ['!=', ['get', 'brunnel'], 'tunnel']],
      paint: { 'line-color': colors.roadCasing, 'line-width': interpolateWidth({ 11: 1, 18: 3 }) },
    },
  ];
}

function buildRoadLayers(colors: MapColors): LayerSpecification[] {
  const layout = { 'line-cap': 'round', 'line-join': 'round' } as const;
  const casings = ROAD_GROUPS.map<LayerSpecification>(({ id, classes, minzoom, widths }) => ({
    ...selectSourceLayer(`road-${id}-casing`, 'transportation', minzoom + 1),
    type: 'line',
    filter: matchClass(...classes),
    layout,
    paint: {
      'line-color': colors.roadCasing,
      'line-gap-width': interpolateWidth(widths),
      'line-width': interpolateWidth({ 12: 0.5, 18: 1.2 }),
    },
  }));
  const surfaces = ROAD_GROUPS.map<LayerSpecification>(({ id, classes, minzoom, widths }) => ({
    ...selectSourceLayer(`road-${id}`, 'transportation', minzoom),
    type: 'line',
    filter: matchClass(...classes),
    layout,
    paint: {
      'line-color': id === 'major' ? colors.majorRoad : colors.road,
      'line-width': interpolateWidth(widths),
    },
  }));
  return [...casings, ...surfaces];
}

function buildLabelLayers(colors: MapColors): LayerSpecification[] {
  const font = { 'text-font': ['Nunito Bold'], 'text-field': NAME, 'text-size': 11 };
  const paint = {
    'text-color': colors.label,
    'text-halo-color': colors.land,
    'text-halo-width': 1.2,
  };
  return [
    {
      ...selectSourceLayer('house-number', 'housenumber', 16.5),
      type: 'symbol',
      layout: { ...font, 'text-field': ['get', 'housenumber'], 'text-size': 10 },
      paint: { 'text-color': colors.label },
    },
    {
      ...selectSourceLayer('street-name', 'transportation_name', 13),
      type: 'symbol',
      filter: matchClass('motorway', 'trunk', 'primary', 'secondary', 'tertiary', 'minor'),
      layout: { ...font, 'symbol-placement': 'line', 'symbol-spacing': 400, 'text-max-angle': 25 },
      paint,
    },
    {
      ...selectSourceLayer('station', 'poi', 13),
      type: 'symbol',
      filter: ['all', matchClass('railway'), ['!=', ['get', 'subclass'], 'tram_stop']],
      layout: {
        ...font,
        'icon-image': 'station',
        'text-anchor': 'top',
        'text-offset': [0, 1],
        'text-optional': true,
      },
      paint,
    },
    {
      ...selectSourceLayer('district-name', 'place', 11),
      maxzoom: 14.5,
      type: 'symbol',
      filter: matchClass('suburb', 'village'),
      layout: { ...font, 'text-transform': 'uppercase', 'text-letter-spacing': 0.08 },
      paint,
    },
    {
      ...selectSourceLayer('city-name', 'place'),
      maxzoom: 12,
      type: 'symbol',
      filter: matchClass('city', 'town'),
      layout: { ...font, 'text-font': ['Nunito ExtraBold'], 'text-size': 16 },
      paint,
    },
  ];
}

/** Returns the style without `sources`, `glyphs` and `sprite`: the server adds them per request. */
export function buildMapStyle(theme: ThemeName): Omit<StyleSpecification, 'sources'> {
  const colors = tokens.mapColors[theme];
  return {
    version: 8,
    name: `Dvorik ${theme}`,
    layers: [...buildGroundLayers(colors), ...buildRoadLayers(colors), ...buildLabelLayers(colors)],
  };
}
