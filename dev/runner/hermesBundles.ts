import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { ROOT_DIRECTORY, runCommand } from './commands';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dist');
const PLATFORMS = ['ios', 'android'];

type HermesBundle = { platform: string; byteCount: number; sourcePaths: string[] };

function readBundle(platform: string): HermesBundle {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const bundleName = readdirSync(directory).find((name) => name.endsWith('.hbc'));
  const bundlePath = path.join(directory, String(bundleName));
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as {
    sources: string[];
  };
  return { platform, byteCount: statSync(bundlePath).size, sourcePaths: sources };
}

export function exportHermesBundles(): HermesBundle[] {
  runCommand('expo', ['export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY], {
    env: { ...process.env, EXPO_PUBLIC_API_URL: 'https://api.dvorik.example' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  return PLATFORMS.map(readBundle);
}
