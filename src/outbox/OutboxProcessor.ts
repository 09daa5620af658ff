import { convertToApiError, type ApiError } from '../api/ApiError';
import type { Unsubscribe } from '../native/deviceServices';
import { conversationsErased } from '../state/sharedActions';
import type { AppStore } from '../state/store';
import { watchState } from '../state/watchState';
import { sendFailed, type OutboxItem } from './outboxSlice';
import { deliverItem } from './outboxThunks';

const RETRY_DELAYS_MS = [1000, 2000, 4000];
const OFFLINE_RETRY_DELAY_MS = 5000;

interface Delivery {
  failureCount: number;
  /** Set while a request is in flight. */
  controller: AbortController | null;
  /** Set while waiting for the next attempt. */
  retryTimer: ReturnType<typeof setTimeout> | null;
}

/** Sends each conversation's messages one at a time, in order. */
export class OutboxProcessor {
  private readonly deliveryByClientId = new Map<string, Delivery>();

  constructor(private readonly store: AppStore) {}

  start(): Unsubscribe {
    const subscriptions = [
      watchState(
        this.store,
        state => state.outbox.items,
        () => this.flushOutbox()
      ),
      watchState(
        this.store,
        state => state.connection.isNetworkOnline,
        () => this.flushOutbox()
      ),
      watchState(
        this.store,
        state => state.connection.isSubscribed,
        isSubscribed => {
          if (isSubscribed) {
            this.retryWithoutDelay();
          }
        }
      ),
    ];
    return () => {
      subscriptions.forEach(unsubscribe => unsubscribe());
      this.cancelDeliveriesExcept([]);
    };
  }

  private flushOutbox(): void {
    const { outbox, connection } = this.store.getState();
    const dueItems = connection.isNetworkOnline ? listDueItems(outbox.items) : [];
    this.cancelDeliveriesExcept(dueItems);
    for (const item of dueItems) {
      const delivery = this.deliveryByClientId.get(item.clientId) ?? {
        failureCount: 0,
        controller: null,
        retryTimer: null,
      };
      this.deliveryByClientId.set(item.clientId, delivery);
      if (delivery.controller === null && delivery.retryTimer === null) {
        void this.attemptDelivery(item, delivery);
      }
    }
  }

  private async attemptDelivery(item: OutboxItem, delivery: Delivery): Promise<void> {
    delivery.controller = new AbortController();
    try {
      await this.store.dispatch(deliverItem(item, delivery.controller.signal));
    } catch (error) {
      if (this.deliveryByClientId.get(item.clientId) === delivery) {
        delivery.controller = null;
        this.handleFailure(item, delivery, convertToApiError(error));
      }
    }
  }

  private handleFailure(item: OutboxItem, delivery: Delivery, error: ApiError): void {
    if (error.code === 'conversation_not_found') {
      this.store.dispatch(conversationsErased([item.conversationId]));
      return;
    }
    // Being offline is not a failure: the message keeps waiting with its pending clock.
    const isOffline =
      error.code === 'network_unreachable' && !this.store.getState().connection.isSubscribed;
    const delayMs = isOffline ? OFFLINE_RETRY_DELAY_MS : RETRY_DELAYS_MS[delivery.failureCount++];
    if (!error.isTransient || delayMs === undefined) {
      const { clientId } = item;
      this.store.dispatch(
        sendFailed({ clientId, errorCode: error.code, isPermanent: !error.isTransient })
      );
      return;
    }
    delivery.retryTimer = setTimeout(
      () => {
        delivery.retryTimer = null;
        this.flushOutbox();
      },
      Math.max(delayMs, error.retryAfterMs ?? 0)
    );
  }

  private retryWithoutDelay(): void {
    for (const delivery of this.deliveryByClientId.values()) {
      clearTimeout(delivery.retryTimer ?? undefined);
      delivery.retryTimer = null;
    }
    this.flushOutbox();
  }

  /** Stops work on items that were confirmed or discarded, or on all of them while offline. */
  private cancelDeliveriesExcept(dueItems: OutboxItem[]): void {
    for (const [clientId, delivery] of this.deliveryByClientId) {
      if (!dueItems.some(item => item.clientId === clientId)) {
        this.deliveryByClientId.delete(clientId);
        clearTimeout(delivery.retryTimer ?? undefined);
        delivery.controller?.abort();
      }
    }
  }
}

/** Returns the first item of each conversation, unless it waits for "Tap to retry". */
function listDueItems(items: OutboxItem[]): OutboxItem[] {
  const firstItemByConversationId = new Map<string, OutboxItem>();
  for (const item of items) {
    if (item.status !== 'rejected' && !firstItemByConversationId.has(item.conversationId)) {
      firstItemByConversationId.set(item.conversationId, item);
    }
  }
  return [...firstItemByConversationId.values()].filter(({ status }) => status === 'pending');
}
