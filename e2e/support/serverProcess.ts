import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';

export const LOOPBACK_HOST = '127.0.0.1';

const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');
const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv/bin/python');
const HEALTH_POLL_INTERVAL_MS = 100;
const START_TIMEOUT_MS = 60_000;

function getProcessOptions(databaseUrl: string) {
  const env = { ...process.env, DATABASE_URL: databaseUrl, PYTHONUNBUFFERED: '1' };
  return { cwd: SERVER_DIRECTORY, env };
}

export async function findFreePorts(count: number): Promise<number[]> {
  const servers = Array.from({ length: count }, () => createServer().listen(0, LOOPBACK_HOST));
  await Promise.all(servers.map((server) => once(server, 'listening')));
  const ports = servers.map((server) => (server.address() as AddressInfo).port);
  await Promise.all(servers.map((server) => once(server.close(), 'close')));
  return ports;
}

/** Runs a module of the server to completion. `command` is the module name and its arguments. */
export async function runServerModule(command: string[], databaseUrl: string): Promise<void> {
  await promisify(execFile)(PYTHON_PATH, ['-m', ...command], getProcessOptions(databaseUrl));
}

/** A module of the server that serves HTTP in a child process. */
export class ServerProcess {
  /** The process's stdout and stderr so far. */
  output = '';
  private readonly child;
  private readonly closed: Promise<unknown>;

  constructor(
    private readonly command: string[],
    databaseUrl: string,
  ) {
    this.child = spawn(PYTHON_PATH, ['-m', ...command], getProcessOptions(databaseUrl));
    this.closed = once(this.child, 'close');
    for (const stream of [this.child.stdout, this.child.stderr]) {
      stream.setEncoding('utf8').on('data', (text: string) => (this.output += text));
    }
  }

  async waitUntilHealthy(url: string): Promise<void> {
    const deadline = Date.now() + START_TIMEOUT_MS;
    while (this.child.exitCode === null && Date.now() < deadline) {
      const response = await fetch(`${url}/health`).catch(() => null);
      if (response?.ok) return;
      await sleep(HEALTH_POLL_INTERVAL_MS);
    }
    throw new Error(`${this.command.join(' ')} did not become healthy:\n${this.output}`);
  }

  /** Skips the graceful shutdown, which would wait for open long polls. */
  async kill(): Promise<void> {
    this.child.kill('SIGKILL');
    await this.closed;
  }
}
