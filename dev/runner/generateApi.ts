/** Django → server/openapi.yaml → the app's types. With `--check`, fails when either is stale. */
import { mkdtempSync, readFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { exitWithMessage, runCommand, runPython, SERVER_DIRECTORY } from './commands';

const SCHEMA_PATH = path.join(SERVER_DIRECTORY, 'openapi.yaml');
const TYPES_PATH = 'src/services/generated/schema.ts';

function generateSchema(outputPath: string): void {
  runPython('manage.py', 'spectacular', '--fail-on-warn', '--validate', '--file', outputPath);
}

function generateTypes(...options: string[]): void {
  runCommand('openapi-typescript', [
    SCHEMA_PATH,
    '--output',
    TYPES_PATH,
    '--default-non-nullable=false',
    ...options,
  ]);
}

if (process.argv.includes('--check')) {
  const currentSchemaPath = path.join(mkdtempSync(path.join(tmpdir(), 'dvorik-')), 'openapi.yaml');
  generateSchema(currentSchemaPath);
  if (!readFileSync(currentSchemaPath).equals(readFileSync(SCHEMA_PATH))) {
    exitWithMessage('server/openapi.yaml is stale: run `npm run generate:api`.');
  }
  generateTypes('--check');
} else {
  generateSchema(SCHEMA_PATH);
  generateTypes();
}
