import type { Unsubscribe } from '../../src/native/deviceServices';

/** A value that a test sets and the app subscribes to, such as the network state. */
export class FakeStateSource<Value> {
  private readonly listeners = new Set<(value: Value) => void>();

  constructor(public value: Value) {}

  subscribe(listener: (value: Value) => void): Unsubscribe {
    this.listeners.add(listener);
    listener(this.value);
    return () => this.listeners.delete(listener);
  }

  setValue(value: Value): void {
    this.value = value;
    this.listeners.forEach(listener => listener(value));
  }
}
