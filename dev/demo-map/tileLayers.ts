import type { Feature } from 'geojson';

import { getCenter, type OsmFeature, type OsmTags } from './sourceFeatures';

/** Selects and converts OpenStreetMap features for one layer of the OpenMapTiles schema. */
type TileLayer = {
  minZoom: number;
  geometry: 'line' | 'area' | 'center';
  /** Returns a falsy value for a feature that is not part of the layer. */
  getProperties: (tags: OsmTags) => OsmTags | false | '' | undefined;
};

const ROAD_CLASSES: OsmTags = {
  motorway: 'motorway',
  trunk: 'trunk',
  primary: 'primary',
  secondary: 'secondary',
  tertiary: 'tertiary',
  residential: 'minor',
  unclassified: 'minor',
  living_street: 'minor',
  service: 'service',
};

const LANDCOVER_CLASSES: OsmTags = {
  forest: 'wood',
  wood: 'wood',
  park: 'grass',
  garden: 'grass',
  grass: 'grass',
  village_green: 'grass',
};

function getRoadClass(tags: OsmTags) {
  return tags.railway === 'rail' ? 'rail' : ROAD_CLASSES[tags.highway?.replace('_link', '') ?? ''];
}

function buildClassProperty(value: string | undefined) {
  return value && { class: value };
}

export const TILE_LAYERS: Record<string, TileLayer> = {
  landcover: {
    minZoom: 0,
    geometry: 'area',
    getProperties: (tags) =>
      buildClassProperty(LANDCOVER_CLASSES[tags.leisure ?? tags.landuse ?? tags.natural ?? '']),
  },
  water: {
    minZoom: 0,
    geometry: 'area',
    getProperties: ({ natural, waterway, landuse }) =>
      (natural === 'water' || waterway === 'riverbank' || landuse === 'reservoir') && {},
  },
  waterway: {
    minZoom: 0,
    geometry: 'line',
    getProperties: (tags) => buildClassProperty(tags.waterway),
  },
  building: { minZoom: 13, geometry: 'area', getProperties: (tags) => tags.building && {} },
  transportation: {
    minZoom: 0,
    geometry: 'line',
    getProperties: (tags) => buildClassProperty(getRoadClass(tags)),
  },
  transportation_name: {
    minZoom: 13,
    geometry: 'line',
    getProperties: (tags) =>
      tags.name && getRoadClass(tags) && { class: getRoadClass(tags), name: tags.name },
  },
  housenumber: {
    minZoom: 14,
    geometry: 'center',
    getProperties: (tags) => tags['addr:housenumber'] && { housenumber: tags['addr:housenumber'] },
  },
  poi: {
    minZoom: 13,
    geometry: 'center',
    getProperties: ({ railway, name }) =>
      railway === 'station' && { class: 'railway', subclass: 'station', name },
  },
  place: {
    minZoom: 0,
    geometry: 'center',
    getProperties: ({ place, name }) => place && name && { class: place, name },
  },
};

export function selectLayerFeatures(layer: TileLayer, features: OsmFeature[]): Feature[] {
  return features.flatMap<Feature>(({ geometry, properties: tags }) => {
    const properties = layer.getProperties(tags);
    if (!properties) {
      return [];
    }
    if (layer.geometry === 'center') {
      const coordinates = getCenter(geometry);
      return [{ type: 'Feature', properties, geometry: { type: 'Point', coordinates } }];
    }
    const expectedType = layer.geometry === 'line' ? 'LineString' : 'Polygon';
    return geometry.type.endsWith(expectedType) ? [{ type: 'Feature', properties, geometry }] : [];
  });
}
