/** Prepares the database, then runs the API, the worker and the entry named by the first argument. */
import concurrently from 'concurrently';

import { API_PORT } from '../apiUrl';
import { BACKEND_DIRECTORY, ROOT_DIRECTORY, runPythonModule } from './python';

const ENTRY_COMMANDS: Record<string, string> = {
  phone: 'expo start dev',
  preview: 'expo start dev/preview --web --localhost',
};

const [entryName, ...expoArguments] = process.argv.slice(2);
const entryCommand = ENTRY_COMMANDS[entryName];
// Only a phone needs to reach the API over the network.
const apiHost = entryName === 'phone' ? '0.0.0.0' : '127.0.0.1';
const reloadFlags = entryCommand ? '--reload --reload-dir app --reload-dir dev' : '';

runPythonModule('dev.cli', 'prepare');

const commands = [
  {
    command: `.venv/bin/python -m uvicorn dev.main:app --host ${apiHost} --port ${API_PORT} --no-access-log --timeout-graceful-shutdown 2 ${reloadFlags}`,
    cwd: BACKEND_DIRECTORY,
  },
  {
    command: '.venv/bin/python -m celery --quiet --app dev.main:celery_app worker --beat --concurrency 2',
    cwd: BACKEND_DIRECTORY,
  },
];
if (entryCommand) commands.push({ command: [entryCommand, ...expoArguments].join(' '), cwd: ROOT_DIRECTORY });

// `raw` hands the terminal to Expo, which needs it for the QR code and its key commands.
concurrently(commands, { raw: true, killOthersOn: ['failure', 'success'] }).result.catch(() =>
  process.exit(1),
);
