/** Serves a production build of the preview for Playwright, when the harness runs the server. */
import { buildPreview, PREVIEW_BUILD_PROCESS } from './previewBuild';
import { runProcesses } from './processes';

buildPreview();
runProcesses([PREVIEW_BUILD_PROCESS]);
