/** Builds the demo city's tiles and OpenStreetMap extract, unless they exist. */
import { existsSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { buildMbtiles } from './mbtiles';
import { buildOsmExtract } from './osmExtract';
import { readSourceFeatures } from './sourceFeatures';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../server/data/demo');
const EXTRACT_FILE = path.join(OUTPUT_DIRECTORY, 'astana.osm.opl');
const TILES_FILE = path.join(OUTPUT_DIRECTORY, 'astana.mbtiles');

async function buildDemoMap() {
  if (existsSync(EXTRACT_FILE) && existsSync(TILES_FILE)) {
    return;
  }
  process.stdout.write('Building the demo map of Astana\n');
  const features = readSourceFeatures();
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await writeFile(EXTRACT_FILE, buildOsmExtract(features));
  await writeFile(TILES_FILE, await buildMbtiles(features));
}

void buildDemoMap();
