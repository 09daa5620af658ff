import type { KeyValueStorage } from '../native/deviceServices';

export type Entries = Map<string, unknown>;

const READ_RETRY_DELAYS_MS = [100, 400];

/** Keeps the keys under one prefix equal to a map, and writes only the values that changed. */
export class StorageMirror {
  private storedEntries: Entries = new Map();

  constructor(
    private readonly storage: KeyValueStorage,
    readonly prefix: string,
    /** A value whose JSON is longer is left out. */
    private readonly maxValueLength = Infinity
  ) {}

  /** Skips a value that cannot be read, and leaves it in storage. */
  async loadEntries(): Promise<Entries> {
    const allKeys = await readWithRetry(() => this.storage.getAllKeys());
    const keys = allKeys.filter(key => key.startsWith(this.prefix));
    const results = await Promise.allSettled(
      keys.map(async key => {
        const json = await readWithRetry(() => this.storage.getItem(key));
        const value: unknown = JSON.parse(json ?? '');
        return [key.slice(this.prefix.length), value] as const;
      })
    );
    this.storedEntries = new Map(
      results.flatMap(result => (result.status === 'fulfilled' ? [result.value] : []))
    );
    return new Map(this.storedEntries);
  }

  /** Writes before it removes, so text that moves from a draft to the outbox is always stored. */
  async saveEntries(entries: Entries): Promise<void> {
    for (const [name, value] of entries) {
      if (this.storedEntries.get(name) !== value) {
        const json = JSON.stringify(value);
        await (json.length <= this.maxValueLength
          ? this.storage.setItem(this.prefix + name, json)
          : this.storage.removeItem(this.prefix + name));
        this.storedEntries.set(name, value);
      }
    }
    for (const name of [...this.storedEntries.keys()].filter(name => !entries.has(name))) {
      await this.storage.removeItem(this.prefix + name);
      this.storedEntries.delete(name);
    }
  }
}

/** A skipped outbox item would be sent after a later restart, out of order. */
async function readWithRetry<Value>(read: () => Promise<Value>): Promise<Value> {
  for (const delayMs of READ_RETRY_DELAYS_MS) {
    try {
      return await read();
    } catch {
      await new Promise(resolve => setTimeout(resolve, delayMs));
    }
  }
  return read();
}
