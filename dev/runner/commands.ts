import { spawnSync, type SpawnSyncOptions } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
export const PYTHON = path.join(SERVER_DIRECTORY, '.venv/bin/python');

// Every command that these scripts start inherits the following variables.
process.env.DJANGO_SETTINGS_MODULE = 'dev.settings';
process.env.DATABASE_URL ??= 'postgresql:///dvorik';
process.env.PYTHONUNBUFFERED = '1';
process.env.EXPO_NO_TELEMETRY = '1';
process.env.EXPO_OFFLINE ??= '1';

export function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

/** Run `command` to completion. Exit with its status when it fails. */
export function runCommand(command: string, args: string[], options: SpawnSyncOptions = {}): void {
  const { status } = spawnSync(command, args, {
    cwd: ROOT_DIRECTORY,
    stdio: 'inherit',
    ...options,
  });
  if (status !== 0) {
    process.exit(status ?? 1);
  }
}

export function runPython(...args: string[]): void {
  if (!existsSync(PYTHON)) {
    exitWithMessage("The server's packages are missing: run `poetry -C server install` first.");
  }
  runCommand(PYTHON, args, { cwd: SERVER_DIRECTORY });
}

/** Point later commands at a sibling of the development database, named with `suffix`. */
export function selectSiblingDatabase(suffix: string): void {
  const url = new URL(String(process.env.DATABASE_URL));
  url.pathname += `_${suffix}`;
  process.env.DATABASE_URL = url.href;
}
