import type { Message } from '../api/messageApi';

export type MessageChange =
  | { kind: 'edit'; body: string }
  | { kind: 'delete' }
  | { kind: 'pin'; isPinned: boolean }
  | { kind: 'reaction'; emoji: string; isAdded: boolean };

/** A change that is displayed while the server's answer is awaited. */
export interface PendingChange {
  id: string;
  messageId: string;
  agentId: string;
  requestedAt: string;
  change: MessageChange;
}

export function applyPendingChange(message: Message, pending: PendingChange): Message {
  const { agentId, change, requestedAt } = pending;
  switch (change.kind) {
    case 'edit':
      return { ...message, body: change.body || null, edited_at: requestedAt };
    case 'delete':
      return {
        ...message,
        deleted: true,
        body: null,
        attachments: [],
        reactions: [],
        pinned: false,
      };
    case 'pin':
      return {
        ...message,
        pinned: change.isPinned,
        pinned_at: change.isPinned ? requestedAt : null,
      };
    case 'reaction': {
      const ownReaction = { agent_id: agentId, emoji: change.emoji };
      const reactions = message.reactions.filter(
        ({ agent_id, emoji }) => agent_id !== agentId || emoji !== change.emoji
      );
      return { ...message, reactions: change.isAdded ? [...reactions, ownReaction] : reactions };
    }
  }
}
