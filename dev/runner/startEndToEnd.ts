/** Serves a production build of the preview and a freshly seeded server for Playwright. */
import { runPython, selectSiblingDatabase } from './commands';
import { END_TO_END_PORTS } from './ports';
import { buildPreview, PREVIEW_BUILD_PROCESS } from './previewBuild';
import { defineApiProcess, defineWorkerProcess, runProcesses } from './processes';
import { prepareDatabase } from './setup';

process.env.PREVIEW_PORT = String(END_TO_END_PORTS.preview);
selectSiblingDatabase('e2e');
runPython('-m', 'dev.database', 'drop');
prepareDatabase();
buildPreview();

runProcesses([
  defineApiProcess(`--port ${END_TO_END_PORTS.api}`),
  defineWorkerProcess(),
  PREVIEW_BUILD_PROCESS,
]);
