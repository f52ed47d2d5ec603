/** Exports both production bundles, and fails if one is too large or holds a file from dev/. */
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { ROOT_DIRECTORY } from './python';

const MAX_BYTECODE_BYTES = 7_000_000;
const frontendDirectory = join(ROOT_DIRECTORY, 'frontend');
const outputDirectory = join(frontendDirectory, 'dist');

function readJson<Value>(path: string): Value {
  return JSON.parse(readFileSync(path, 'utf8')) as Value;
}

execFileSync('npx', ['expo', 'export', '-p', 'ios', '-p', 'android', '--source-maps', '--clear'], {
  cwd: frontendDirectory,
  env: { ...process.env, EXPO_PUBLIC_API_URL: 'https://api.example.com' },
  stdio: ['ignore', 'ignore', 'inherit'],
});

const { fileMetadata } = readJson<{ fileMetadata: Record<string, { bundle: string }> }>(
  join(outputDirectory, 'metadata.json'),
);
for (const platform of ['ios', 'android']) {
  const bundlePath = join(outputDirectory, fileMetadata[platform].bundle);
  const { size } = statSync(bundlePath);
  const { sources } = readJson<{ sources: string[] }>(`${bundlePath}.map`);
  const devSources = sources.filter((source) => source.startsWith('/dev/'));
  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB of Hermes bytecode from ${sources.length} modules`);

  if (!sources.includes('/frontend/App.tsx'))
    throw new Error(`the ${platform} source map lacks /frontend/App.tsx`);
  if (devSources.length > 0) throw new Error(`the ${platform} bundle holds ${devSources.join(', ')}`);
  if (size > MAX_BYTECODE_BYTES)
    throw new Error(`the ${platform} bundle exceeds ${MAX_BYTECODE_BYTES} bytes`);
}
