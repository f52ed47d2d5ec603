import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { join } from 'node:path';

export const ROOT_DIRECTORY = join(__dirname, '..', '..');
export const BACKEND_DIRECTORY = join(ROOT_DIRECTORY, 'backend');
export const PYTHON_PATH = join(BACKEND_DIRECTORY, '.venv', 'bin', 'python');

/** Runs a module in the server's virtual environment, and exits with its status if it fails. */
export function runPythonModule(...moduleArguments: string[]): void {
  if (!existsSync(PYTHON_PATH)) {
    console.error(
      "Install the server's packages first: python3 -m venv backend/.venv && backend/.venv/bin/pip install -r backend/requirements-dev.txt",
    );
    process.exit(1);
  }
  const { status } = spawnSync(PYTHON_PATH, ['-m', ...moduleArguments], {
    cwd: BACKEND_DIRECTORY,
    stdio: 'inherit',
  });
  if (status !== 0) process.exit(status ?? 1);
}

if (require.main === module) runPythonModule(...process.argv.slice(2));
