import { execSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import sirv from 'sirv';

const EXPORT_DIRECTORY = 'dev/dist';

/** Exports the preview and serves it on loopback until the process exits. Returns its URL. */
export async function servePreview(): Promise<string> {
  execSync('npm run --silent build:preview', { stdio: ['ignore', 'ignore', 'inherit'] });
  const server = createServer(sirv(EXPORT_DIRECTORY)).listen(0, '127.0.0.1').unref();
  await once(server, 'listening');
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}
