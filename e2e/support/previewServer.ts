import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import sirv from 'sirv';

import { LOOPBACK_HOST } from './serverProcess';

const PREVIEW_DIRECTORY = path.resolve(__dirname, '../../dev/dist');

/** Serves the last web export of the dev entry on a free port. */
export async function startPreviewServer(): Promise<{ url: string; stop: () => void }> {
  if (!existsSync(path.join(PREVIEW_DIRECTORY, 'index.html'))) {
    throw new Error(`${PREVIEW_DIRECTORY} has no build. Run "npm run build:preview".`);
  }
  const server = createServer(sirv(PREVIEW_DIRECTORY, { single: true, maxAge: 3600 }));
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  return {
    url: `http://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`,
    stop: () => server.close().closeAllConnections(),
  };
}
