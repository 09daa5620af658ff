/** The inbox's filter and order. They repeat the server's, so that events apply without a fetch. */

import type { Conversation, ConversationStatus, InboxQuery } from '../api/conversationApi';

export type InboxSort = NonNullable<InboxQuery['sort']>;

export interface InboxView {
  scope: 'mine' | 'all';
  sort: InboxSort;
  unread: boolean;
  unassigned: boolean;
  critical: boolean;
  /** Empty means every status. */
  status: ConversationStatus[];
}

export const NO_FILTERS = { unassigned: false, critical: false, status: [] };

export const DEFAULT_INBOX_VIEW: InboxView = {
  scope: 'all',
  sort: 'newest',
  unread: false,
  ...NO_FILTERS,
};

export function hasFilters(view: InboxView): boolean {
  return view.status.length > 0 || view.unassigned || view.critical;
}

export function matchesView(
  view: InboxView,
  conversation: Conversation,
  { agentId, unreadCount }: { agentId: string | null; unreadCount: number }
): boolean {
  return (
    (view.scope === 'all' || conversation.assignee_id === agentId) &&
    (!view.unread || unreadCount > 0) &&
    (!view.unassigned || conversation.assignee_id === null) &&
    (!view.critical || conversation.has_critical) &&
    (view.status.length === 0 || view.status.includes(conversation.status))
  );
}

export interface SortKey {
  segmentIndex: number;
  timeMs: number;
  isDescending: boolean;
  id: string;
}

export function getSortKey(sort: InboxSort, conversation: Conversation): SortKey {
  const buildKey = (time: string, isDescending: boolean, segmentIndex = 0): SortKey => ({
    segmentIndex,
    timeMs: Date.parse(time),
    isDescending,
    id: conversation.id,
  });
  switch (sort) {
    case 'newest':
      return buildKey(conversation.last_message_at, true);
    case 'latest':
      return buildKey(conversation.last_customer_message_at, true);
    case 'oldest':
      return buildKey(conversation.created_at, false);
    case 'longest_waiting':
      return conversation.unanswered_since
        ? buildKey(conversation.unanswered_since, false)
        : buildKey(conversation.last_message_at, true, 1);
  }
}

export function compareSortKeys(first: SortKey, second: SortKey): number {
  const ascendingOrder =
    first.timeMs - second.timeMs || Number(first.id > second.id) - Number(first.id < second.id);
  return (
    first.segmentIndex - second.segmentIndex ||
    (first.isDescending ? -ascendingOrder : ascendingOrder)
  );
}
