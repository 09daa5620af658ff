import { weakMapMemoize } from '@reduxjs/toolkit';
import { startOfDay } from 'date-fns/startOfDay';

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
  timeMs: number;
  dayStartMs: number;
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

/** An unchanged row keeps its identity, so the list does not render it again. */
export function buildTimelineRows(content: TimelineContent): TimelineRow[] {
  const entries = [
    ...content.messages.map(message => buildMessageEntry(message)),
    ...content.outboxItems.map(item => buildOutboxEntry(item, content.agentId)),
  ];
  const isFirstUnread = (entry: Entry) =>
    'message' in entry.content &&
    entry.content.message.sender_type === 'customer' &&
    entry.content.message.customer_message_count === content.firstUnreadCount;
  const areGrouped = (earlier?: Entry, later?: Entry) =>
    earlier?.groupId != null &&
    earlier.groupId === later?.groupId &&
    later.timeMs - earlier.timeMs <= GROUP_WINDOW_MS &&
    earlier.dayStartMs === later.dayStartMs &&
    !isFirstUnread(later);

  return entries.flatMap((entry, index) => {
    const previous = entries[index - 1];
    const rows: TimelineRow[] = [];
    if (previous?.dayStartMs !== entry.dayStartMs) {
      rows.push({ type: 'day', key: `day:${entry.key}`, time: entry.time });
    }
    if (isFirstUnread(entry)) {
      rows.push({ type: 'unreadMarker', key: 'unreadMarker' });
    }
    rows.push(
      buildRow(entry, !areGrouped(previous, entry), !areGrouped(entry, entries[index + 1]))
    );
    return rows;
  });
}

const buildRow = weakMapMemoize(
  ({ key, content }: Entry, startsGroup: boolean, endsGroup: boolean): TimelineRow => {
    if ('item' in content) {
      return { type: 'outbox', key, ...content, startsGroup, endsGroup };
    }
    return content.message.activity
      ? { type: 'activity', key, ...content }
      : { type: 'message', key, ...content, startsGroup, endsGroup };
  }
);

// An outbox item and the message that confirms it have the same key, so the list does not shift.
const buildMessageEntry = weakMapMemoize((message: Message): Entry => {
  const sender = message.sender_agent_id ?? message.sender_type;
  return {
    key: `${sender}:${message.client_id}`,
    ...parseTime(message.created_at),
    groupId: message.activity ? null : `${sender}:${String(message.is_note)}`,
    content: { message },
  };
});

function buildOutboxEntry(item: OutboxItem, agentId: string): Entry {
  return {
    key: `${agentId}:${item.clientId}`,
    ...parseTime(item.createdAt),
    groupId: `${agentId}:${String(item.isNote)}`,
    content: { item },
  };
}

function parseTime(time: string): Pick<Entry, 'dayStartMs' | 'time' | 'timeMs'> {
  const timeMs = Date.parse(time);
  return { time, timeMs, dayStartMs: startOfDay(timeMs).getTime() };
}
