import { FakeWebSocket } from '../dev/fakes/FakeWebSocket';
import { CLOSE_CODES, type ServerEvent, type SocketCommand } from '../src/api/socketProtocol';
import { getCurrentTime } from './builders';

interface SocketAccess {
  isTokenValid: (accessToken: string) => boolean;
  isMember: (storeId: string) => boolean;
}

/** The server side of the agent socket. It answers `subscribe` and `ping`, and sends events. */
export class FakeSocketServer {
  /** While false, each new connection fails. */
  isReachable = true;
  /** Decides when a frame arrives. Never calling `deliver` drops the frame. */
  scheduleDelivery: (deliver: () => void, socket: FakeWebSocket) => void = deliver =>
    void Promise.resolve().then(deliver);
  private readonly storeIdBySocket = new Map<FakeWebSocket, string | null>();

  constructor(private readonly access: SocketAccess) {}

  acceptSocket(url: string, accessToken: string): FakeWebSocket {
    const socket = new FakeWebSocket(url, accessToken);
    const recordFrame = socket.send.bind(socket);
    socket.send = data => {
      recordFrame(data);
      this.handleCommand(socket, JSON.parse(data) as SocketCommand);
    };
    void Promise.resolve().then(() => {
      if (socket.isClosed) {
        return;
      }
      if (!this.isReachable) {
        socket.emitClose();
      } else if (!this.access.isTokenValid(accessToken)) {
        socket.emitClose(CLOSE_CODES.unauthorized);
      } else {
        this.storeIdBySocket.set(socket, null);
        socket.emitOpen();
      }
    });
    return socket;
  }

  /** Sends `event` to the subscribers of `storeId`, or without it to all subscribers. */
  publishEvent(event: ServerEvent, storeId?: string): void {
    for (const [socket, subscribedStoreId] of this.storeIdBySocket) {
      if (subscribedStoreId !== null && subscribedStoreId === (storeId ?? subscribedStoreId)) {
        this.sendEvent(socket, event);
      }
    }
  }

  /** Without `code`, closes them as a lost connection does. */
  closeSockets(code?: number): void {
    for (const socket of this.storeIdBySocket.keys()) {
      this.closeSocket(socket, code);
    }
  }

  private handleCommand(socket: FakeWebSocket, command: SocketCommand): void {
    if (command.type === 'ping') {
      this.sendEvent(socket, { type: 'pong' });
    } else if (command.type === 'subscribe' && !this.access.isMember(command.store_id)) {
      this.closeSocket(socket, CLOSE_CODES.forbidden);
    } else if (command.type === 'subscribe') {
      const { store_id } = command;
      this.storeIdBySocket.set(socket, store_id);
      this.sendEvent(socket, { type: 'subscribed', store_id, server_time: getCurrentTime() });
    }
  }

  private sendEvent(socket: FakeWebSocket, event: ServerEvent): void {
    this.scheduleDelivery(() => {
      if (!socket.isClosed) {
        socket.emitFrame(event);
      }
    }, socket);
  }

  private closeSocket(socket: FakeWebSocket, code?: number): void {
    this.storeIdBySocket.delete(socket);
    void Promise.resolve().then(() => {
      if (!socket.isClosed) {
        socket.emitClose(code);
      }
    });
  }
}
