import type { SessionTokens } from '../api/SessionTokens';
import { CLOSE_CODES, type ServerEvent, type SocketCommand } from '../api/socketProtocol';
import type { DeviceServices } from '../native/deviceServices';

export const HEARTBEAT_INTERVAL_MS = 10_000;
export const RESPONSE_TIMEOUT_MS = 8000;
/** Shorter than the outbox's retries, so that a lost network does not show "Tap to retry". */
const PROBE_TIMEOUT_MS = 5000;
const MIN_RECONNECT_DELAY_MS = 250;
const MAX_RECONNECT_DELAY_MS = 10_000;

interface SocketObserver {
  onEvent: (event: ServerEvent) => void;
  /** `closeCode` is null when the client gave up on the connection. */
  onDisconnect: (closeCode: number | null) => void;
}

/** Keeps one subscription to a store alive, with a heartbeat and reconnection with backoff. */
export class AgentSocket {
  private storeId: string | null = null;
  private socket: WebSocket | null = null;
  private isSubscribed = false;
  private isProbing = false;
  private failureCount = 0;
  /** Changes on each disconnection, which invalidates an attempt that still awaits its token. */
  private attemptIndex = 0;
  /** The next step: a reconnection, a ping, or the timeout of an awaited frame. */
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly services: Pick<DeviceServices, 'apiUrl' | 'openSocket'>,
    private readonly tokens: SessionTokens,
    private readonly observer: SocketObserver
  ) {}

  /** Replaces the current connection. With null, stays disconnected. */
  connectToStore(storeId: string | null): void {
    this.storeId = storeId;
    this.failureCount = 0;
    this.closeSocket(null);
    void this.openSocket();
  }

  /** Drops the command while disconnected: commands are hints, never user data. */
  sendCommand(command: SocketCommand): void {
    if (this.isSubscribed) {
      this.socket?.send(JSON.stringify(command));
    }
  }

  /** Pings ahead of the heartbeat, and reconnects if no frame arrives. */
  probeConnection(): void {
    if (this.isSubscribed && !this.isProbing) {
      this.sendPing(PROBE_TIMEOUT_MS);
      this.isProbing = true;
    }
  }

  private async openSocket(): Promise<void> {
    const { storeId, attemptIndex } = this;
    if (storeId === null) {
      return;
    }
    const accessToken = await this.tokens.getAccessToken().catch(() => null);
    if (attemptIndex !== this.attemptIndex) {
      return;
    }
    if (accessToken === null) {
      this.scheduleReconnection(null);
      return;
    }

    const url = `${this.services.apiUrl.replace(/^http/, 'ws')}/ws`;
    const socket = this.services.openSocket(url, accessToken);
    this.socket = socket;
    this.startResponseTimeout(RESPONSE_TIMEOUT_MS);
    socket.onopen = () => {
      socket.send(JSON.stringify({ type: 'subscribe', store_id: storeId } satisfies SocketCommand));
    };
    socket.onmessage = ({ data }) => this.handleEvent(JSON.parse(data as string) as ServerEvent);
    socket.onclose = ({ code }) => {
      if (code === CLOSE_CODES.unauthorized) {
        this.tokens.invalidateAccessToken(accessToken);
      }
      this.scheduleReconnection(code);
    };
  }

  private handleEvent(event: ServerEvent): void {
    if (event.type === 'subscribed') {
      this.isSubscribed = true;
      this.failureCount = 0;
    }
    this.isProbing = false;
    this.scheduleStep(HEARTBEAT_INTERVAL_MS, () => this.sendPing(RESPONSE_TIMEOUT_MS));
    if (event.type !== 'pong') {
      this.observer.onEvent(event);
    }
  }

  private sendPing(timeoutMs: number): void {
    this.sendCommand({ type: 'ping' });
    this.startResponseTimeout(timeoutMs);
  }

  private startResponseTimeout(timeoutMs: number): void {
    this.scheduleStep(timeoutMs, () => this.scheduleReconnection(null));
  }

  private scheduleReconnection(closeCode: number | null): void {
    const delayMs = Math.min(
      MIN_RECONNECT_DELAY_MS * 2 ** this.failureCount,
      MAX_RECONNECT_DELAY_MS
    );
    this.failureCount += 1;
    this.closeSocket(closeCode);
    // Jitter spreads the reconnections of all clients after a server restart.
    this.scheduleStep(delayMs * (0.5 + Math.random() / 2), () => void this.openSocket());
  }

  private closeSocket(closeCode: number | null): void {
    clearTimeout(this.timer);
    this.attemptIndex += 1;
    this.isSubscribed = false;
    if (this.socket) {
      this.socket.onopen = this.socket.onmessage = this.socket.onclose = null;
      this.socket.close();
      this.socket = null;
      this.observer.onDisconnect(closeCode);
    }
  }

  private scheduleStep(delayMs: number, step: () => void): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(step, delayMs);
  }
}
