import { gzipSync } from 'node:zlib';

import { fromGeojsonVt } from '@maplibre/vt-pbf';
import GeoJSONVT from 'geojson-vt';
import initSqlJs from 'sql.js';

import type { OsmFeature } from './sourceFeatures';
import { selectLayerFeatures, TILE_LAYERS } from './tileLayers';

const MAX_ZOOM = 14;
const SCHEMA = `
  CREATE TABLE metadata (name TEXT, value TEXT);
  INSERT INTO metadata VALUES
    ('name', 'Astana'), ('format', 'pbf'), ('minzoom', '0'), ('maxzoom', '${MAX_ZOOM}');
  CREATE TABLE tiles (
    zoom_level INTEGER, tile_column INTEGER, tile_row INTEGER, tile_data BLOB,
    PRIMARY KEY (zoom_level, tile_column, tile_row)
  );`;

/** Returns the bytes of an MBTiles file that holds `features` in the OpenMapTiles schema. */
export async function buildMbtiles(features: OsmFeature[]): Promise<Uint8Array> {
  const database = new (await initSqlJs()).Database();
  database.run(SCHEMA);
  const layerIndexes = Object.entries(TILE_LAYERS).map(([name, layer]) => ({
    name,
    minZoom: layer.minZoom,
    index: new GeoJSONVT(
      { type: 'FeatureCollection', features: selectLayerFeatures(layer, features) },
      { maxZoom: MAX_ZOOM }
    ),
  }));

  function insertTileTree(zoom: number, x: number, y: number) {
    const layers = layerIndexes.flatMap(({ name, minZoom, index }) => {
      const tile = zoom >= minZoom && index.getTile(zoom, x, y);
      return tile ? [[name, tile] as const] : [];
    });
    if (layers.length === 0) {
      return;
    }
    const tileData = fromGeojsonVt(Object.fromEntries(layers), { version: 2, extent: 4096 });
    // MBTiles counts rows from the south.
    const row = 2 ** zoom - 1 - y;
    database.run('INSERT INTO tiles VALUES (?, ?, ?, ?)', [zoom, x, row, gzipSync(tileData)]);
    if (zoom < MAX_ZOOM) {
      for (const childX of [2 * x, 2 * x + 1]) {
        insertTileTree(zoom + 1, childX, 2 * y);
        insertTileTree(zoom + 1, childX, 2 * y + 1);
      }
    }
  }

  insertTileTree(0, 0, 0);
  return database.export();
}
