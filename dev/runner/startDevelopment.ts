/** `npm run dev` starts every process; `npm run dev -- api preview` starts the named ones. */
import { networkInterfaces } from 'node:os';
import path from 'node:path';

import { defineApiProcess, defineWorkerProcess, runProcesses } from './processes';
import { prepareDatabase, PREVIEW_DIRECTORY, writePreviewFiles } from './setup';

const apiPort = Number(process.env.API_PORT ?? 8000);
const metroPort = Number(process.env.METRO_PORT ?? 8081);
const previewPort = Number(process.env.PREVIEW_PORT ?? 8082);

/** The address at which a phone on the same network reaches this machine. */
function getNetworkAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const external = addresses.find((address) => address?.family === 'IPv4' && !address.internal);
  return external?.address ?? 'localhost';
}

const networkAddress = getNetworkAddress();
const phoneApiUrl = process.env.EXPO_PUBLIC_API_URL ?? `http://${networkAddress}:${apiPort}`;

const processes = [
  defineApiProcess(
    `--host 0.0.0.0 --port ${apiPort} --reload --reload-dir config --reload-dir dvorik --reload-dir dev`
  ),
  defineWorkerProcess(),
  {
    name: 'metro',
    command: `expo start --dev-client --port ${metroPort}`,
    env: { EXPO_PUBLIC_API_URL: phoneApiUrl },
  },
  { name: 'preview', cwd: PREVIEW_DIRECTORY, command: `expo start --port ${previewPort}` },
];
const selectedNames = process.argv.slice(2);

prepareDatabase();
writePreviewFiles(path.join(PREVIEW_DIRECTORY, 'public'), { protocol: 'http', port: apiPort });
console.log(`
  Browser preview  http://localhost:${previewPort}
  Staff console    http://localhost:${apiPort}/staff/
  API              ${phoneApiUrl}
  Metro            http://${networkAddress}:${metroPort} (open it from the development build)
`);
runProcesses(
  processes.filter(({ name }) => selectedNames.length === 0 || selectedNames.includes(name))
);
