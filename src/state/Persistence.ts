import type { KeyValueStorage, Unsubscribe } from '../native/deviceServices';
import { storageResultReported } from '../realtime/connectionSlice';
import * as format from './storageFormat';
import { StorageMirror } from './StorageMirror';
import type { AppStore, RootState } from './store';

const CACHE_WRITE_DELAY_MS = 1000;
/** At up to 3 bytes per UTF-16 unit, this stays under Android's limit of 2 MB a value. */
const MAX_CACHE_VALUE_LENGTH = 500_000;

/** Writes the session, the outbox and the drafts at once, and the store's cache after a delay. */
export class Persistence {
  private store: AppStore | null = null;
  private deviceMirror: StorageMirror | null = null;
  private agentMirror: StorageMirror | null = null;
  private cacheMirror: StorageMirror | null = null;
  private cacheTimer: ReturnType<typeof setTimeout> | null = null;
  private isDurableWriteQueued = false;
  private queue: Promise<unknown> = Promise.resolve();

  constructor(private readonly storage: KeyValueStorage) {}

  start(store: AppStore): Unsubscribe {
    this.store = store;
    let previousState = store.getState();
    const unsubscribe = store.subscribe(() => {
      const state = store.getState();
      if (state !== previousState) {
        this.handleChange(previousState, state);
        previousState = state;
      }
    });
    return () => {
      unsubscribe();
      void this.flushCache();
    };
  }

  loadDeviceData(): Promise<format.DeviceData> {
    return this.enqueue(async () => {
      this.deviceMirror = new StorageMirror(this.storage, format.DEVICE_PREFIX);
      return format.parseDeviceEntries(await this.deviceMirror.loadEntries());
    });
  }

  /** Also erases what another agent's expired session left on this phone. */
  loadAgentData(agentId: string): Promise<format.AgentData> {
    return this.enqueue(async () => {
      const prefix = format.getAgentPrefix(agentId);
      await this.removeObsoleteKeys(format.AGENTS_ROOT, [prefix]);
      this.agentMirror = new StorageMirror(this.storage, prefix);
      return format.parseAgentEntries(await this.agentMirror.loadEntries());
    });
  }

  /** Returns an empty cache if storage cannot be read. */
  loadStoreCache(agentId: string, storeId: string): Promise<format.StoreCache> {
    void this.flushCache();
    return this.enqueue(async () => {
      this.cacheMirror = this.createCacheMirror(format.getCachePrefix(agentId, storeId));
      return format.parseCacheEntries(await this.cacheMirror.loadEntries().catch(() => new Map()));
    });
  }

  /** Erases the caches of all stores but `storeIds`, and those of other versions. */
  eraseOtherCaches(agentId: string, storeIds: string[]): Promise<void> {
    const keptPrefixes = storeIds.map(storeId => format.getCachePrefix(agentId, storeId));
    return this.enqueue(() => this.removeObsoleteKeys(format.CACHES_ROOT, keptPrefixes));
  }

  /**
   * Must be called before `sessionEnded` empties the state. The data is then erased before the
   * profile is, so a kill in between leaves no data behind a sign-in screen.
   */
  eraseSession({ keepAgentData }: { keepAgentData: boolean }): Promise<void> {
    const finalState = this.store?.getState();
    return this.enqueue(async () => {
      const { agentMirror } = this;
      this.agentMirror = this.cacheMirror = null;
      await this.removeObsoleteKeys(format.CACHES_ROOT);
      if (keepAgentData && finalState) {
        await agentMirror?.saveEntries(format.buildAgentEntries(finalState));
      } else {
        await this.removeKeys(format.AGENTS_ROOT);
      }
    });
  }

  /** Resolves when the outbox and the drafts of the current state are stored. */
  async waitForWrites(): Promise<void> {
    await this.queue;
  }

  private handleChange(previous: RootState, state: RootState): void {
    const hasDurableChange =
      state.auth !== previous.auth ||
      state.preferences !== previous.preferences ||
      state.outbox.items !== previous.outbox.items ||
      state.drafts !== previous.drafts;
    if (hasDurableChange && !this.isDurableWriteQueued) {
      this.isDurableWriteQueued = true;
      void this.enqueue(() => this.writeDurableData());
    }
    if (previous.connection.isForeground && !state.connection.isForeground) {
      void this.flushCache();
    } else {
      this.cacheTimer ??= setTimeout(() => void this.flushCache(), CACHE_WRITE_DELAY_MS);
    }
  }

  private async writeDurableData(): Promise<void> {
    this.isDurableWriteQueued = false;
    const state = this.store?.getState();
    if (!state?.auth.isRestored) {
      return;
    }
    const writeEntries = async () => {
      const agentId = state.auth.profile?.agent.id;
      if (agentId && this.agentMirror?.prefix === format.getAgentPrefix(agentId)) {
        await this.agentMirror.saveEntries(format.buildAgentEntries(state));
      }
      await this.deviceMirror?.saveEntries(format.buildDeviceEntries(state));
    };
    try {
      // When storage is full, the cache gives up its space: it can be refetched.
      await writeEntries().catch(() => this.discardCaches().then(writeEntries));
      this.store?.dispatch(storageResultReported(false));
    } catch {
      this.store?.dispatch(storageResultReported(true));
    }
  }

  private flushCache(): Promise<void> {
    clearTimeout(this.cacheTimer ?? undefined);
    this.cacheTimer = null;
    return this.enqueue(async () => {
      const state = this.store?.getState();
      const agentId = state?.auth.profile?.agent.id;
      const storeId = state?.auth.activeStoreId;
      if (
        agentId &&
        storeId &&
        this.cacheMirror?.prefix === format.getCachePrefix(agentId, storeId)
      ) {
        await this.cacheMirror.saveEntries(format.buildCacheEntries(state, storeId));
      }
      // The next change writes a failed entry again.
    }).catch(() => undefined);
  }

  private async discardCaches(): Promise<void> {
    this.cacheMirror &&= this.createCacheMirror(this.cacheMirror.prefix);
    await this.removeKeys(format.CACHES_ROOT);
  }

  private createCacheMirror(prefix: string): StorageMirror {
    return new StorageMirror(this.storage, prefix, MAX_CACHE_VALUE_LENGTH);
  }

  /** Ignores a failure: nothing reads these keys, and the next sign-in or start removes them. */
  private removeObsoleteKeys(root: string, keptPrefixes: string[] = []): Promise<void> {
    return this.removeKeys(root, keptPrefixes).catch(() => undefined);
  }

  private async removeKeys(root: string, keptPrefixes: string[] = []): Promise<void> {
    const keys = (await this.storage.getAllKeys()).filter(
      key => key.startsWith(root) && !keptPrefixes.some(prefix => key.startsWith(prefix))
    );
    await Promise.all(keys.map(key => this.storage.removeItem(key)));
  }

  /** Runs storage operations one at a time, so that a late write cannot undo an erasure. */
  private enqueue<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = this.queue.then(operation);
    this.queue = result.catch(() => undefined);
    return result;
  }
}
