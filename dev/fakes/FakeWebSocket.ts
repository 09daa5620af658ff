type Listener = (event: object) => void;
type EventType = 'open' | 'message' | 'error' | 'close';

const CONNECTING = 0;
const OPEN = 1;
const CLOSED = 3;
const NORMAL_CLOSURE = 1000;
const ABNORMAL_CLOSURE = 1006;

/** The client side follows the WebSocket API. A test acts as the server with the `emit` methods. */
export class FakeWebSocket {
  readyState = CONNECTING;
  /** The parsed JSON frames that the app sent. */
  readonly sentFrames: unknown[] = [];
  onopen: Listener | null = null;
  onmessage: Listener | null = null;
  onerror: Listener | null = null;
  onclose: Listener | null = null;
  private listeners: { type: EventType; listener: Listener }[] = [];

  constructor(
    readonly url: string,
    readonly accessToken: string
  ) {}

  get isClosed(): boolean {
    return this.readyState === CLOSED;
  }

  addEventListener(type: EventType, listener: Listener): void {
    this.listeners.push({ type, listener });
  }

  removeEventListener(type: EventType, listener: Listener): void {
    this.listeners = this.listeners.filter(
      entry => entry.type !== type || entry.listener !== listener
    );
  }

  send(data: string): void {
    if (this.readyState === CONNECTING) {
      throw new Error('send was called while readyState is CONNECTING');
    }
    if (this.readyState === OPEN) {
      this.sentFrames.push(JSON.parse(data));
    }
  }

  close(code = NORMAL_CLOSURE, reason = ''): void {
    if (!this.isClosed) {
      this.readyState = CLOSED;
      // A real socket never dispatches the close event synchronously.
      void Promise.resolve().then(() => this.dispatchEvent('close', { code, reason }));
    }
  }

  emitOpen(): void {
    this.readyState = OPEN;
    this.dispatchEvent('open');
  }

  emitFrame(frame: object): void {
    this.dispatchEvent('message', { data: JSON.stringify(frame) });
  }

  emitClose(code = ABNORMAL_CLOSURE, reason = ''): void {
    this.readyState = CLOSED;
    if (code === ABNORMAL_CLOSURE) {
      this.dispatchEvent('error');
    }
    this.dispatchEvent('close', { code, reason });
  }

  private dispatchEvent(type: EventType, properties: object = {}): void {
    const event = { type, ...properties };
    this[`on${type}`]?.(event);
    this.listeners.filter(entry => entry.type === type).forEach(entry => entry.listener(event));
  }
}
