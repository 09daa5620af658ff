import fc from 'fast-check';

import type { FakeWebSocket } from '../../dev/fakes/FakeWebSocket';
import type { KeyValueStorage } from '../../src/native/deviceServices';
import { ConnectionError, HttpError } from '../FakeHttp';
import type { FakeServer } from '../FakeServer';

const STORAGE_LATENCY_MS = 2;

/** A few latencies exceed the app's request timeout of 30 s. */
const latencyArbitrary = fc.oneof(
  { weight: 20, arbitrary: fc.nat(50) },
  { weight: 8, arbitrary: fc.nat(3000) },
  { weight: 1, arbitrary: fc.nat(40_000) }
);

function chooseRarely<Fault extends string>(...faults: Fault[]): fc.Arbitrary<Fault | 'none'> {
  return fc.oneof(
    { weight: 4, arbitrary: fc.constant('none' as const) },
    { weight: 1, arbitrary: fc.constantFrom(...faults) }
  );
}

/** Successive requests and frames take the entries of each list in rotation. */
export const faultPlanArbitrary = fc.record({
  // A stall ends in a resync, which would hide most faults in the handling of events.
  allowsStalls: fc.boolean(),
  requests: fc.array(
    fc.record({
      requestLatencyMs: latencyArbitrary,
      responseLatencyMs: latencyArbitrary,
      fault: chooseRarely('lostRequest', 'lostResponse', 'serverError', 'duplicate'),
    }),
    { minLength: 1, maxLength: 31, size: 'max' }
  ),
  frames: fc.array(
    fc.record({ latencyMs: fc.nat(1500), fault: chooseRarely('duplicate', 'stall') }),
    { minLength: 1, maxLength: 31, size: 'max' }
  ),
});

export type FaultPlan = typeof faultPlanArbitrary extends fc.Arbitrary<infer Plan> ? Plan : never;

/** Applies `plan` to the traffic of `server`. Returns the function that ends the faults. */
export function injectFaults(server: FakeServer, plan: FaultPlan): () => void {
  const requestFaults = rotateItems(plan.requests);
  const frameFaults = rotateItems(plan.frames);
  const stalledSockets = new Set<FakeWebSocket>();
  let isActive = true;

  server.http.defaultInterceptor = async (callHandler, { method }) => {
    if (!isActive) {
      return callHandler();
    }
    const { fault, requestLatencyMs, responseLatencyMs } = requestFaults.next().value;
    await sleep(requestLatencyMs);
    if (fault === 'lostRequest' || fault === 'serverError') {
      throw fault === 'lostRequest' ? new ConnectionError() : new HttpError(503, 'unavailable');
    }
    if (fault === 'duplicate' && method !== 'GET') {
      setTimeout(() => void callHandler().catch(() => undefined), 2 * responseLatencyMs);
    }
    const body = await callHandler().finally(() => sleep(responseLatencyMs));
    if (fault === 'lostResponse') {
      throw new ConnectionError();
    }
    return body;
  };

  // A socket that loses one frame loses all later ones, as a TCP connection does.
  server.sockets.scheduleDelivery = (deliver, socket) => {
    const { fault, latencyMs } = isActive ? frameFaults.next().value : NO_FRAME_FAULT;
    if (fault === 'stall' && plan.allowsStalls) {
      stalledSockets.add(socket);
    }
    if (!stalledSockets.has(socket)) {
      setTimeout(deliver, latencyMs);
      if (fault === 'duplicate') {
        setTimeout(deliver, 2 * latencyMs);
      }
    }
  };

  return () => {
    isActive = false;
  };
}

const NO_FRAME_FAULT = { fault: 'none', latencyMs: 0 };

/** One process's access to `storage`. Each operation takes time, and none runs after `kill`. */
export function createProcessStorage(storage: KeyValueStorage): KeyValueStorage & {
  kill: () => void;
} {
  let isKilled = false;
  async function runOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    await sleep(STORAGE_LATENCY_MS);
    return isKilled ? new Promise<never>(() => undefined) : operation();
  }
  return {
    getAllKeys: () => runOperation(() => storage.getAllKeys()),
    getItem: key => runOperation(() => storage.getItem(key)),
    removeItem: key => runOperation(() => storage.removeItem(key)),
    setItem: (key, value) => runOperation(() => storage.setItem(key, value)),
    kill: () => {
      isKilled = true;
    },
  };
}

function* rotateItems<Item>(items: Item[]): Generator<Item, never> {
  for (;;) {
    yield* items;
  }
}

function sleep(durationMs: number): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, durationMs));
}
