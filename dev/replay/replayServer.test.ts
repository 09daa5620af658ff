import { once } from 'node:events';

import { startReplayServer } from './replayServer';

jest.useRealTimers();

let server;

afterEach(() => server.stop());

it('sends a scripted frame after the frame that it expects', async () => {
  server = await startReplayServer([[{ expect: 'ping' }, { send: { type: 'pong' } }]]);
  const socket = server.openSocket('wss://api.example.com/ws', 'token-1');
  await once(socket, 'open');

  socket.send(JSON.stringify({ type: 'ping' }));

  const [data] = await once(socket, 'message');
  expect(JSON.parse(data)).toEqual({ type: 'pong' });
});

it('runs the next list of steps on a reconnect', async () => {
  server = await startReplayServer([[{ close: 1012 }], [{ close: 4401 }]]);
  await once(server.openSocket('wss://api.example.com/ws', 'token-1'), 'close');

  const [closeCode] = await once(server.openSocket('wss://api.example.com/ws', 'token-2'), 'close');

  expect(closeCode).toBe(4401);
});
