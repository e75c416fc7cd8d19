/** Serves a production build of the preview and a freshly seeded server for Playwright. */
import path from 'node:path';

import { runCommand, runPython, selectSiblingDatabase } from './commands';
import { END_TO_END_PORTS } from './ports';
import { defineApiProcess, defineWorkerProcess, runProcesses } from './processes';
import { prepareDatabase, PREVIEW_DIRECTORY, writePreviewFiles } from './setup';

const BUILD_DIRECTORY = path.join(PREVIEW_DIRECTORY, 'dist');

process.env.PREVIEW_PORT = String(END_TO_END_PORTS.preview);
selectSiblingDatabase('e2e');
runPython('-m', 'dev.database', 'drop');
prepareDatabase();

runCommand('expo', ['export', '--platform', 'web'], { cwd: PREVIEW_DIRECTORY });
writePreviewFiles(BUILD_DIRECTORY, END_TO_END_PORTS.api);

runProcesses([
  defineApiProcess(`--port ${END_TO_END_PORTS.api}`),
  defineWorkerProcess(),
  {
    name: 'preview',
    command: `sirv "${BUILD_DIRECTORY}" --single --quiet --port ${END_TO_END_PORTS.preview}`,
  },
]);
