import { useSyncExternalStore } from 'react';

import { selectClockOffsetMs } from '../realtime/connectionSlice';
import { useAppSelector } from '../state/hooks';

const TICK_INTERVAL_MS = 15_000;

function subscribeToTicks(onTick: () => void): () => void {
  const timer = setInterval(onTick, TICK_INTERVAL_MS);
  return () => clearInterval(timer);
}

function getTickTimeMs(): number {
  return Math.floor(Date.now() / TICK_INTERVAL_MS) * TICK_INTERVAL_MS;
}

/** The server's current time in milliseconds. It re-renders the caller every 15 seconds. */
export function useServerTime(): number {
  return (
    useSyncExternalStore(subscribeToTicks, getTickTimeMs) + useAppSelector(selectClockOffsetMs)
  );
}
