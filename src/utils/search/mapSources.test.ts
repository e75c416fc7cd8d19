import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';

import { buildMarkerSources, buildPositionSource, findPressedMarker } from './mapSources';

import { buildMapMarkers, buildPin } from '@/testing/builders/search';
import { themes } from '@/theme/theme';

const LAYER_THEME = { colors: themes.light.colors, isOnline: true };

function pressAllFeatures(markers, coordinates) {
  const sources = buildMarkerSources(markers, undefined, LAYER_THEME);
  return findPressedMarker({ coordinates, features: sources.flatMap(({ data }) => data.features) });
}

test('the layers follow the MapLibre style specification', () => {
  const sources = [
    buildPositionSource('user', { lat: 0, lon: 0 }, 'blue'),
    ...buildMarkerSources(buildMapMarkers(), buildPin(), LAYER_THEME),
  ];

  const errors = validateStyleMin({
    version: 8,
    glyphs: 'http://server.test/{fontstack}/{range}.pbf',
    sources: Object.fromEntries(sources.map(({ id, data }) => [id, { type: 'geojson', data }])),
    layers: sources.flatMap(({ id, layers }) => layers.map((layer) => ({ ...layer, source: id }))),
  });

  expect(errors).toEqual([]);
});

test('a press selects the nearest of several pins', () => {
  const pins = [buildPin({ id: 'far', lat: 55.7 }), buildPin({ id: 'near', lat: 55.8 })];

  const marker = pressAllFeatures(buildMapMarkers({ pins }), { lat: 55.79, lon: 37.6 });

  expect(marker.spaceId).toBe('near');
});

test('a press on a cluster gives its centre', () => {
  const center = { lat: 55.8, lon: 37.6 };
  const markers = buildMapMarkers({ pins: [], clusters: [{ ...center, spaceCount: 12 }] });

  expect(pressAllFeatures(markers, center)).toEqual({ center });
});
