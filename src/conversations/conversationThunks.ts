import { ApiError, convertToApiError } from '../api/ApiError';
import {
  getConversation,
  listErasedConversationIds,
  updateAssignee,
  updateReadState,
  updateStatus,
  type Conversation,
  type ConversationStatus,
} from '../api/conversationApi';
import type { Message } from '../api/messageApi';
import { selectHasUndeliveredMessages } from '../outbox/outboxSlice';
import { conversationsErased } from '../state/sharedActions';
import type { AppThunk } from '../state/store';
import { requireActiveStoreId } from '../stores/activeStore';
import { selectReadCount } from './conversationSelectors';
import {
  conversationsReceived,
  erasureChecked,
  pendingReadSettled,
  readLocally,
  syncFailed,
} from './conversationsSlice';

export function loadConversation(conversationId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api }) => {
    const { generation } = getState().conversations;
    try {
      const conversation = await getConversation(api, conversationId);
      if (conversation.store_id === getState().auth.activeStoreId) {
        dispatch(conversationsReceived({ conversations: [conversation], generation }));
      }
    } catch (error) {
      if (convertToApiError(error).code !== 'conversation_not_found') {
        throw error;
      }
      dispatch(conversationsErased([conversationId]));
    }
  };
}

/** An event lacks the agent's read state, so that is fetched unless it is known to be current. */
export function receiveConversationUpdate(conversation: Conversation): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { generation, generationById, subscribedAt } = getState().conversations;
    const isReadStateKnown =
      generationById[conversation.id] === generation ||
      (subscribedAt !== null && Date.parse(conversation.created_at) > Date.parse(subscribedAt));
    const conversations = [conversation];
    if (isReadStateKnown) {
      dispatch(conversationsReceived({ conversations, generation }));
      return;
    }
    dispatch(conversationsReceived({ conversations }));
    try {
      await dispatch(loadConversation(conversation.id));
    } catch {
      // A row whose unread count may be too high is better than a chat that nobody sees.
      if (conversation.store_id === getState().auth.activeStoreId) {
        dispatch(conversationsReceived({ conversations, generation }));
        dispatch(syncFailed());
      }
    }
  };
}

export function removeErasedConversations(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api }) => {
    const { erasureCheckedAt, subscribedAt } = getState().conversations;
    if (subscribedAt === null) {
      return;
    }
    const storeId = requireActiveStoreId(getState());
    const ids = await listErasedConversationIds(api, storeId, erasureCheckedAt ?? subscribedAt);
    if (ids.length > 0) {
      dispatch(conversationsErased(ids));
    }
    dispatch(erasureChecked(subscribedAt));
  };
}

/** With `isTake`, fails as `already_assigned` if anyone was faster, and then loads who it was. */
export function assignConversation(
  conversationId: string,
  { assigneeId, isTake = false }: { assigneeId: string | null; isTake?: boolean }
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { api }) => {
    try {
      const form = { assignee_id: assigneeId, only_if_unassigned: isTake };
      const conversation = await updateAssignee(api, conversationId, form);
      dispatch(conversationsReceived({ conversations: [conversation] }));
    } catch (error) {
      if (convertToApiError(error).code === 'already_assigned') {
        await dispatch(loadConversation(conversationId));
      }
      throw error;
    }
  };
}

export function changeStatus(
  conversationId: string,
  { status, lastSeenSequence }: { status: ConversationStatus; lastSeenSequence?: number }
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api }) => {
    // A reply that arrives after the Close would reopen the chat.
    if (status === 'closed' && selectHasUndeliveredMessages(getState(), conversationId)) {
      throw new ApiError('unsent_messages');
    }
    const form = { status, last_seen_sequence: lastSeenSequence };
    const conversation = await updateStatus(api, conversationId, form);
    dispatch(conversationsReceived({ conversations: [conversation] }));
  };
}

/**
 * Takes effect at once. If the server cannot be told now, the next resync tells it.
 * `isForced` tells it even when no message is unread, which marks the chat's alerts as read.
 */
export function markRead(
  conversationId: string,
  { sequence, customer_message_count }: Pick<Message, 'sequence' | 'customer_message_count'>,
  { isForced }: { isForced: boolean }
): AppThunk {
  return (dispatch, getState) => {
    if (isForced || customer_message_count > selectReadCount(getState(), conversationId)) {
      dispatch(
        readLocally({
          conversation_id: conversationId,
          read_message_count: customer_message_count,
          sequence,
        })
      );
      dispatch(sendReadState(conversationId, sequence)).catch(() => dispatch(syncFailed()));
    }
  };
}

export function flushPendingReads(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const pendingReads = Object.entries(getState().conversations.pendingReadById);
    await Promise.all(pendingReads.map(([id, sequence]) => dispatch(sendReadState(id, sequence))));
  };
}

function sendReadState(id: string, sequence: number): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { api }) => {
    try {
      await updateReadState(api, id, { sequence });
    } catch (error) {
      if (convertToApiError(error).isTransient) {
        throw error;
      }
    }
    dispatch(pendingReadSettled({ id, sequence }));
  };
}
