import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { VectorTile } from '@mapbox/vector-tile';
import type { Feature, Geometry, Position } from 'geojson';
import { PbfReader } from 'pbf';

export type OsmTags = Record<string, string | undefined>;
export type OsmFeature = Feature<Geometry, OsmTags>;

const FIXTURE_DIRECTORY = path.resolve(
  __dirname,
  '../../node_modules/@mapbox/mvt-fixtures/real-world/osm-qa-astana'
);

/** Returns Astana's OpenStreetMap features. One that spans source tiles appears once per tile. */
export function readSourceFeatures(): OsmFeature[] {
  return readdirSync(FIXTURE_DIRECTORY).flatMap((fileName) => {
    const [zoom, x, y] = path.parse(fileName).name.split('-').map(Number);
    const bytes = readFileSync(path.join(FIXTURE_DIRECTORY, fileName));
    const layer = new VectorTile(new PbfReader(bytes)).layers.osm;
    return Array.from(
      { length: layer.length },
      (_, index) => layer.feature(index).toGeoJSON(x, y, zoom) as OsmFeature
    );
  });
}

/** Returns the positions of the first point, line or ring of `geometry`. */
export function getPositions(geometry: Geometry): Position[] {
  switch (geometry.type) {
    case 'Point':
      return [geometry.coordinates];
    case 'MultiPoint':
    case 'LineString':
      return geometry.coordinates;
    case 'MultiLineString':
    case 'Polygon':
      return geometry.coordinates[0];
    case 'MultiPolygon':
      return geometry.coordinates[0][0];
    case 'GeometryCollection':
      return getPositions(geometry.geometries[0]);
  }
}

export function getCenter(geometry: Geometry): Position {
  const positions = getPositions(geometry);
  return [0, 1].map((axis) => {
    const values = positions.map((position) => position[axis]);
    return (Math.min(...values) + Math.max(...values)) / 2;
  });
}
