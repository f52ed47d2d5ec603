/** Regenerates backend/openapi.json and frontend/api/generated. With --check, fails if either is stale. */
import { spawnSync } from 'node:child_process';
import { cpSync, mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { ROOT_DIRECTORY, runPythonModule } from './python';

const OPENAPI_PATH = 'backend/openapi.json';
const CLIENT_DIRECTORY = 'frontend/api/generated';

async function generateContract(outputDirectory: string): Promise<void> {
  const openApiPath = join(outputDirectory, OPENAPI_PATH);
  const clientDirectory = join(outputDirectory, CLIENT_DIRECTORY);
  mkdirSync(join(outputDirectory, 'backend'));
  mkdirSync(clientDirectory, { recursive: true });
  runPythonModule('scripts.export_contract', openApiPath, join(clientDirectory, 'nutrientCatalogue.ts'));

  const { createClient } = await import('@hey-api/openapi-ts');
  await createClient({
    input: openApiPath,
    output: { path: clientDirectory, clean: false },
    plugins: [
      { name: '@hey-api/client-axios', throwOnError: true, baseUrl: false },
      '@hey-api/typescript',
      '@hey-api/sdk',
    ],
    logs: { level: 'silent' },
  });
}

function reportStalePaths(outputDirectory: string): void {
  for (const path of [OPENAPI_PATH, CLIENT_DIRECTORY]) {
    if (spawnSync('diff', ['-r', join(outputDirectory, path), join(ROOT_DIRECTORY, path)]).status !== 0) {
      console.error(`${path} is stale: run "npm run generate"`);
      process.exitCode = 1;
    }
  }
}

async function main(): Promise<void> {
  const outputDirectory = mkdtempSync(join(tmpdir(), 'sorrel-contract-'));
  await generateContract(outputDirectory);
  if (process.argv.includes('--check')) reportStalePaths(outputDirectory);
  else cpSync(outputDirectory, ROOT_DIRECTORY, { recursive: true });
  rmSync(outputDirectory, { recursive: true });
}

void main();
