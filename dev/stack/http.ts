import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import { setTimeout } from 'node:timers/promises';

import { SetupError } from './commandLine';
import type { ChildService, Service } from './processes';
import { LOOPBACK_ADDRESS } from './settings';

const START_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 100;

export async function serveHttp(port: number, listener: RequestListener): Promise<Service> {
  const server = createServer(listener).listen(port, LOOPBACK_ADDRESS);
  await once(server, 'listening');
  return {
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}

/** Polls `url` until it answers with 2xx. Rejects if `service`, which serves it, exits first. */
export async function waitUntilServing(service: ChildService, url: string): Promise<void> {
  const deadline = Date.now() + START_TIMEOUT_MS;
  while (Date.now() < deadline) {
    const response = await fetch(url).catch(() => null);
    if (response?.ok) {
      return;
    }
    if (await Promise.race([service.exited.then(() => true), setTimeout(POLL_INTERVAL_MS)])) {
      throw new SetupError(`The ${service.name} process exited during start-up. See its log.`);
    }
  }
  throw new SetupError(`${url} did not answer within ${START_TIMEOUT_MS} ms.`);
}
