import type { Push } from '../../src/api/alertApi';
import type { Unsubscribe } from '../../src/native/deviceServices';
import type { NotificationPermission, PushGateway } from '../../src/native/notificationServices';

export interface ScriptedPush {
  /** Counted from the start of the script. */
  delayMs: number;
  push: Push;
}

/** Emits the pushes that a test scripts, without a server. */
export class FakePushGateway implements PushGateway {
  permission: NotificationPermission = 'granted';
  readonly registeredTokens: string[] = [];
  private readonly listeners = new Set<(push: Push) => void>();

  register(token: string): Promise<void> {
    this.registeredTokens.push(token);
    return Promise.resolve();
  }

  onMessage(listener: (push: Push) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  permissionStatus(): Promise<NotificationPermission> {
    return Promise.resolve(this.permission);
  }

  emitPush(push: Push): void {
    this.listeners.forEach(listener => listener(push));
  }

  playScript(script: ScriptedPush[]): void {
    script.forEach(({ delayMs, push }) => setTimeout(() => this.emitPush(push), delayMs));
  }
}
