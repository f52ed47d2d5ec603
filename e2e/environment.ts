import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

import { BACKEND_DIRECTORY, PYTHON_PATH } from '../dev/scripts/python';

export const OUTPUT_DIRECTORY = join(__dirname, 'output');
export const MEDIA_DIRECTORY = process.env.MEDIA_DIRECTORY ?? join(OUTPUT_DIRECTORY, 'media');
export const API_PORT = process.env.E2E_API_PORT ?? '8010';
export const PREVIEW_PORT = process.env.E2E_PREVIEW_PORT ?? '8011';
export const API_URL = `http://localhost:${API_PORT}`;
export const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;

/** The development database's address, with "_e2e" after its name. */
export function getDatabaseUrl() {
  const script =
    'from dev import databases, settings; print(databases.add_database_suffix(settings.DevSettings().database_url, "e2e"))';
  return execFileSync(PYTHON_PATH, ['-c', script], { cwd: BACKEND_DIRECTORY, encoding: 'utf8' }).trim();
}
