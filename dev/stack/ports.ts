import { once } from 'node:events';
import { createServer, type AddressInfo, type Server } from 'node:net';

import { SetupError } from './commandLine';
import { LOOPBACK_ADDRESS, mapPorts, type Ports } from './settings';

async function reservePort(port: number): Promise<Server> {
  const server = createServer().listen(port, LOOPBACK_ADDRESS);
  await once(server, 'listening');
  return server;
}

async function releasePort(server: Server): Promise<number> {
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

export async function assertPortsAreFree(ports: Ports): Promise<void> {
  for (const [name, port] of Object.entries(ports)) {
    try {
      await releasePort(await reservePort(port));
    } catch {
      throw new SetupError(
        `Port ${port} (${name}) is in use. Stop the process that listens on it, or run: DEV_PORT_OFFSET=100 npm run dev`
      );
    }
  }
}

export async function findFreePorts(): Promise<Ports> {
  // All ports are held at the same time, so the system cannot assign one of them twice.
  const servers = await Promise.all(Object.values(mapPorts(() => 0)).map(reservePort));
  const freePorts = await Promise.all(servers.map(releasePort));
  return mapPorts((_, index) => freePorts[index] ?? 0);
}
