import { once } from 'node:events';

import WebSocket from 'ws';

import type { Schemas } from './schemas';
import { createVisitor, WidgetApi } from './WidgetApi';

/** A customer for tests and sample data: the widget API and its socket, in Node. */
export class CustomerClient extends WidgetApi {
  /** Every frame that the socket received, oldest first. */
  readonly events: Schemas['WidgetEvent'][] = [];
  private socket: WebSocket | undefined;

  static async startSession(
    apiUrl: string,
    storeId: string,
    name: string
  ): Promise<CustomerClient> {
    return new CustomerClient(apiUrl, await createVisitor(apiUrl, storeId, name));
  }

  /** Resolves on the server's first frame, `ready`. */
  async connect(): Promise<void> {
    this.socket = new WebSocket(this.socketUrl, this.socketProtocols);
    this.socket.on('message', (data: Buffer) => {
      this.events.push(JSON.parse(data.toString()) as Schemas['WidgetEvent']);
    });
    await once(this.socket, 'message');
  }

  disconnect(): void {
    this.socket?.close();
  }

  sendTyping(): void {
    this.socket?.send(JSON.stringify({ type: 'typing' }));
  }

  /** The newest page of the chat as the customer sees it, oldest first. */
  async listMessages(): Promise<Schemas['WidgetMessage'][]> {
    return (await this.fetchMessagePage()).items;
  }
}
