import type { OutboxItem } from '../../outbox/outboxSlice';
export function OutboxAttachments(_props: { item: OutboxItem }) {
  return null;
}
