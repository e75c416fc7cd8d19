import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { VectorTile } from '@mapbox/vector-tile';
import type { Feature, Geometry } from 'geojson';
import { PbfReader } from 'pbf';

export type LonLat = [lon: number, lat: number];
export type OsmTags = Record<string, string | undefined>;
export type OsmFeature = Feature<Geometry, OsmTags>;
type TileAddress = [zoom: number, x: number, y: number];

const FIXTURE_DIRECTORY = path.resolve(
  __dirname,
  '../../node_modules/@mapbox/mvt-fixtures/real-world/osm-qa-astana'
);

/** Returns Astana's OpenStreetMap features. One that spans source tiles appears once per tile. */
export function readSourceFeatures(): OsmFeature[] {
  return readdirSync(FIXTURE_DIRECTORY).flatMap((fileName) => {
    const [zoom, x, y] = path.parse(fileName).name.split('-').map(Number) as TileAddress;
    const tile = new VectorTile(
      new PbfReader(readFileSync(path.join(FIXTURE_DIRECTORY, fileName)))
    );
    return Object.values(tile.layers).flatMap((layer) =>
      Array.from(
        { length: layer.length },
        (_, index) => layer.feature(index).toGeoJSON(x, y, zoom) as OsmFeature
      )
    );
  });
}

export function getPositions(geometry: Geometry): LonLat[] {
  switch (geometry.type) {
    case 'Point':
      return [geometry.coordinates] as LonLat[];
    case 'MultiPoint':
    case 'LineString':
      return geometry.coordinates as LonLat[];
    case 'MultiLineString':
    case 'Polygon':
      return geometry.coordinates.flat() as LonLat[];
    case 'MultiPolygon':
      return geometry.coordinates.flat(2) as LonLat[];
    case 'GeometryCollection':
      return geometry.geometries.flatMap(getPositions);
  }
}

function getMidpoint(values: number[]) {
  return (Math.min(...values) + Math.max(...values)) / 2;
}

export function getCenter(geometry: Geometry): LonLat {
  const positions = getPositions(geometry);
  return [getMidpoint(positions.map(([lon]) => lon)), getMidpoint(positions.map(([, lat]) => lat))];
}
