import { copyFileSync, mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { ROOT_DIRECTORY, runCommand, runPython } from './commands';

export const PREVIEW_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/preview');

export function buildDemoFiles(): void {
  runCommand('tsx', ['dev/demo-map/buildDemoMap.ts']);
  runCommand('tsx', ['dev/seed-photos/buildSeedPhotos.ts']);
}

/** Create, migrate and seed the database of DATABASE_URL. Each step skips work that is done. */
export function prepareDatabase(): void {
  runPython('-m', 'dev.database', 'create');
  buildDemoFiles();
  runPython('manage.py', 'prepare_database');
}

/** Write the files that the preview fetches at run time into `outputDirectory`. */
export function writePreviewFiles(
  outputDirectory: string,
  apiAddress: { protocol: string; port: number }
): void {
  mkdirSync(outputDirectory, { recursive: true });
  writeFileSync(path.join(outputDirectory, 'preview.json'), JSON.stringify(apiAddress));
  for (const name of ['maplibre-gl-worker.mjs', 'maplibre-gl-shared.mjs']) {
    const sourcePath = path.join(ROOT_DIRECTORY, 'node_modules/maplibre-gl/dist', name);
    copyFileSync(sourcePath, path.join(outputDirectory, name));
  }
}
