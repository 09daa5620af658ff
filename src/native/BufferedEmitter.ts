import type { Unsubscribe } from './deviceServices';

/** Delivers values to one listener. Without a listener, it keeps the latest for the next one. */
export class BufferedEmitter<Value extends object> {
  private listener: ((value: Value) => void) | null = null;
  private bufferedValue: Value | null = null;

  emit(value: Value): void {
    this.bufferedValue = this.listener ? null : value;
    this.listener?.(value);
  }

  subscribe(listener: (value: Value) => void): Unsubscribe {
    this.listener = listener;
    if (this.bufferedValue) {
      this.emit(this.bufferedValue);
    }
    return () => {
      this.listener = null;
    };
  }
}
