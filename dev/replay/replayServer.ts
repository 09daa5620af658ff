import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

import NodeWebSocket from 'ws';

import { PYTHON_PATH } from '../stack/paths';

/** See replay_server.py. */
export type ReplayStep = { expect: string } | { send: object } | { close: number };

interface ReplayRecord {
  authorization?: string | null;
  frame?: object;
}

export interface ReplayServer {
  /** Replaces `DeviceServices.openSocket`. It ignores `url` and connects to the replay server. */
  openSocket: (url: string, accessToken: string) => WebSocket;
  /** One record for each connection and each frame that the server received, oldest first. */
  records: ReplayRecord[];
  stop(): Promise<void>;
}

/** Starts replay_server.py with the steps of each successive connection. Needs real timers. */
export async function startReplayServer(script: ReplayStep[][]): Promise<ReplayServer> {
  const args = [path.join(__dirname, 'replay_server.py'), JSON.stringify(script)];
  const child = spawn(PYTHON_PATH, args, { stdio: ['ignore', 'pipe', 'inherit'] });
  await once(child, 'spawn');

  const lines = createInterface({ input: child.stdout });
  const [firstLine] = (await once(lines, 'line')) as [string];
  const { url: serverUrl } = JSON.parse(firstLine) as { url: string };
  const records: ReplayRecord[] = [];
  lines.on('line', line => records.push(JSON.parse(line) as ReplayRecord));

  return {
    records,
    openSocket(_, accessToken) {
      const headers = { Authorization: `Bearer ${accessToken}` };
      const socket = new NodeWebSocket(serverUrl, { headers });
      // Node throws on an "error" event without a listener, and a phone does not.
      socket.on('error', () => undefined);
      return socket as unknown as WebSocket;
    },
    async stop() {
      child.kill();
      await once(child, 'exit');
    },
  };
}
