// Prepares the development database, then runs the API, the cabinet simulator and Expo until one
// of them exits. Command-line arguments are passed to `expo start`.
import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { EXPO_CLI_PATH, PYTHON_PATH, ROOT_DIRECTORY, SERVER_DIRECTORY } from './paths.mjs';

const LOOPBACK_HOST = '127.0.0.1';
const HEALTH_POLL_INTERVAL_MS = 100;
const SHUTDOWN_TIMEOUT_MS = 5000;
// Keeps simulated cabinets paired across restarts.
const SIMULATOR_STATE_PATH = path.join(ROOT_DIRECTORY, '.simulator-state.json');

const DATABASE_URL = process.env.DATABASE_URL ?? 'postgresql://127.0.0.1:5432/vitrine_dev';
const API_HOST = process.env.API_HOST ?? '0.0.0.0';
const API_PORT = process.env.API_PORT ?? '8000';
const SIMULATOR_PORT = process.env.SIMULATOR_PORT ?? '8100';
const EXPO_PORT = process.env.EXPO_PORT ?? '8081';

const apiUrl = `http://${API_HOST === '0.0.0.0' ? LOOPBACK_HOST : API_HOST}:${API_PORT}`;
const simulatorUrl = `http://${LOOPBACK_HOST}:${SIMULATOR_PORT}`;
const pythonOptions = {
  cwd: SERVER_DIRECTORY,
  env: { ...process.env, DATABASE_URL, PYTHONUNBUFFERED: '1' },
  stdio: ['ignore', 'inherit', 'inherit'],
};
const children = [];
let isStopping = false;

function exitWithError(message) {
  console.error(message);
  process.exit(1);
}

function checkServerPackages() {
  const isInstalled =
    existsSync(PYTHON_PATH) &&
    spawnSync(PYTHON_PATH, ['-c', 'import alembic, httpx, uvicorn']).status === 0;
  if (!isInstalled) {
    exitWithError('The server packages are not installed. Run "poetry -C server sync".');
  }
}

async function checkPort(variableName, port, host) {
  try {
    const server = createServer().listen(Number(port), host);
    await once(server, 'listening');
    await once(server.close(), 'close');
  } catch (error) {
    exitWithError(
      error.code === 'EADDRINUSE'
        ? `Port ${port} is in use. Stop the process that uses it, or set ${variableName} to a free port.`
        : `Cannot listen on ${host} with ${variableName}=${port}: ${error.message}`,
    );
  }
}

function prepareDatabase() {
  // The module prints its own one-line error.
  const { status } = spawnSync(PYTHON_PATH, ['-m', 'dev.prepare_database'], pythonOptions);
  if (status !== 0) process.exit(1);
}

/** Node exits after the last child has. */
function stopChildren(exitCode) {
  if (isStopping) return;
  isStopping = true;
  process.exitCode = exitCode;
  children.forEach((child) => child.kill('SIGTERM'));
  setTimeout(() => children.forEach((child) => child.kill('SIGKILL')), SHUTDOWN_TIMEOUT_MS).unref();
}

function startChild(command, args, options) {
  if (isStopping) return;
  const child = spawn(command, args, options);
  child.on('exit', (exitCode) => stopChildren(exitCode ?? 1));
  children.push(child);
}

async function startServerModule(args, url) {
  startChild(PYTHON_PATH, ['-m', ...args], pythonOptions);
  while (!isStopping) {
    const response = await fetch(`${url}/health`).catch(() => null);
    if (response?.ok) return;
    await sleep(HEALTH_POLL_INTERVAL_MS);
  }
}

checkServerPackages();
await checkPort('API_PORT', API_PORT, API_HOST);
await checkPort('SIMULATOR_PORT', SIMULATOR_PORT, LOOPBACK_HOST);
await checkPort('EXPO_PORT', EXPO_PORT, API_HOST);
prepareDatabase();

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => stopChildren(0));

await startServerModule(
  ['dev.serve', '--host', API_HOST, '--port', API_PORT, '--simulator-url', simulatorUrl],
  apiUrl,
);
await startServerModule(
  [
    'dev.simulator',
    '--port',
    SIMULATOR_PORT,
    '--server-url',
    apiUrl,
    '--demo',
    '--state-file',
    SIMULATOR_STATE_PATH,
  ],
  simulatorUrl,
);
// Expo owns the terminal's input, for its QR code and keys, and exits on Ctrl-C.
startChild(
  process.execPath,
  [EXPO_CLI_PATH, 'start', 'dev', '--dev-client', '--port', EXPO_PORT, ...process.argv.slice(2)],
  {
    cwd: ROOT_DIRECTORY,
    // The project uses no Expo account or hosted service.
    env: { EXPO_OFFLINE: '1', ...process.env, EXPO_PUBLIC_API_PORT: API_PORT },
    stdio: 'inherit',
  },
);
