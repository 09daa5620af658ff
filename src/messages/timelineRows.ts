import { isSameDay } from 'date-fns/isSameDay';

import type { Message } from '../api/messageApi';
import type { OutboxItem } from '../outbox/outboxSlice';

const GROUP_WINDOW_MS = 5 * 60_000;

export interface GroupPosition {
  startsGroup: boolean;
  endsGroup: boolean;
}

export type TimelineRow = { key: string } & (
  | { type: 'day'; time: string }
  | { type: 'unreadMarker' }
  | { type: 'activity'; message: Message }
  | ({ type: 'message'; message: Message } & GroupPosition)
  | ({ type: 'outbox'; item: OutboxItem } & GroupPosition)
);

interface Entry {
  key: string;
  time: string;
  /** Consecutive entries with the same value can form a group. Null never groups. */
  groupId: string | null;
  content: { message: Message } | { item: OutboxItem };
}

interface TimelineContent {
  messages: Message[];
  outboxItems: OutboxItem[];
  agentId: string;
  /** The `customer_message_count` of the first message that was unread when the chat opened. */
  firstUnreadCount: number | null;
}

export function buildTimelineRows(content: TimelineContent): TimelineRow[] {
  const entries = [
    ...content.messages.map(buildMessageEntry),
    ...content.outboxItems.map(item => buildOutboxEntry(item, content.agentId)),
  ];
  const isFirstUnread = (entry: Entry) =>
    'message' in entry.content &&
    entry.content.message.sender_type === 'customer' &&
    entry.content.message.customer_message_count === content.firstUnreadCount;
  const areGrouped = (earlier?: Entry, later?: Entry) =>
    earlier?.groupId != null &&
    earlier.groupId === later?.groupId &&
    Date.parse(later.time) - Date.parse(earlier.time) <= GROUP_WINDOW_MS &&
    isSameDay(earlier.time, later.time) &&
    !isFirstUnread(later);

  return entries.flatMap((entry, index) => {
    const previous = entries[index - 1];
    const rows: TimelineRow[] = [];
    if (!previous || !isSameDay(previous.time, entry.time)) {
      rows.push({ type: 'day', key: `day:${entry.key}`, time: entry.time });
    }
    if (isFirstUnread(entry)) {
      rows.push({ type: 'unreadMarker', key: 'unreadMarker' });
    }
    const position = {
      startsGroup: !areGrouped(previous, entry),
      endsGroup: !areGrouped(entry, entries[index + 1]),
    };
    return [...rows, buildRow(entry, position)];
  });
}

function buildRow({ key, content }: Entry, position: GroupPosition): TimelineRow {
  if ('item' in content) {
    return { type: 'outbox', key, ...content, ...position };
  }
  return content.message.activity
    ? { type: 'activity', key, ...content }
    : { type: 'message', key, ...content, ...position };
}

// An outbox item and the message that confirms it have the same key, so the list does not shift.
function buildMessageEntry(message: Message): Entry {
  const sender = message.sender_agent_id ?? message.sender_type;
  return {
    key: `${sender}:${message.client_id}`,
    time: message.created_at,
    groupId: message.activity ? null : `${sender}:${String(message.is_note)}`,
    content: { message },
  };
}

function buildOutboxEntry(item: OutboxItem, agentId: string): Entry {
  return {
    key: `${agentId}:${item.clientId}`,
    time: item.createdAt,
    groupId: `${agentId}:${String(item.isNote)}`,
    content: { item },
  };
}
