import path from 'node:path';

import { runCommand } from './commands';
import { END_TO_END_API_PROTOCOL, END_TO_END_PORTS } from './ports';
import type { ProcessDefinition } from './processes';
import { PREVIEW_DIRECTORY, writePreviewFiles } from './setup';

const BUILD_DIRECTORY = path.join(PREVIEW_DIRECTORY, 'dist');

export const PREVIEW_BUILD_PROCESS: ProcessDefinition = {
  name: 'preview',
  command: `sirv "${BUILD_DIRECTORY}" --single --quiet --port ${END_TO_END_PORTS.preview}`,
};

export function buildPreview(): void {
  runCommand('expo', ['export', '--platform', 'web'], { cwd: PREVIEW_DIRECTORY });
  writePreviewFiles(BUILD_DIRECTORY, {
    protocol: END_TO_END_API_PROTOCOL,
    port: END_TO_END_PORTS.api,
  });
}
