import { type ChildProcess, execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { type AddressInfo, connect, createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

import { BACKEND_DIRECTORY, PYTHON_PATH } from '../../../dev/scripts/python';

export const HOST = '127.0.0.1';
const POLL_INTERVAL_MS = 50;

export function runDatabaseCommand(command: 'create' | 'list-changes' | 'drop') {
  const commandArguments = ['-m', 'tests.system.fault_database', command];
  return JSON.parse(
    execFileSync(PYTHON_PATH, commandArguments, { cwd: BACKEND_DIRECTORY, encoding: 'utf8' }),
  );
}

async function findFreePort() {
  const server = createServer().listen(0, HOST);
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

async function isListening(port: number) {
  const socket = connect(port, HOST);
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

export class ApiProcess {
  port = 0;
  startCount = 0;
  private process?: ChildProcess;
  private exit?: Promise<unknown>;

  constructor(private readonly databaseUrl: string) {}

  async startProcess() {
    this.port = await findFreePort();
    this.startCount += 1;
    this.process = spawn(
      PYTHON_PATH,
      ['-m', 'uvicorn', 'dev.main:app', `--host=${HOST}`, `--port=${this.port}`],
      {
        cwd: BACKEND_DIRECTORY,
        env: { ...process.env, DATABASE_URL: this.databaseUrl },
        stdio: 'ignore',
      },
    );
    this.exit = once(this.process, 'exit');
    while (!(await isListening(this.port))) {
      if (this.process.exitCode !== null)
        throw new Error(`the API exited with code ${this.process.exitCode}`);
      await sleep(POLL_INTERVAL_MS);
    }
  }

  async killProcess() {
    this.process?.kill('SIGKILL');
    await this.exit;
  }
}
