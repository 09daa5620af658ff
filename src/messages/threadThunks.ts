import { convertToApiError } from '../api/ApiError';
import { listMessages, listPins, type MessageQuery } from '../api/messageApi';
import { loadConversation } from '../conversations/conversationThunks';
import { messagesReceived } from '../state/sharedActions';
import type { AppThunk } from '../state/store';
import { getDisplayedRange } from './thread';
import { selectThread } from './threadSelectors';
import { cursorAdvanced, historyLoaded, pinsLoaded, threadReset } from './threadsSlice';

/** Brings an opened conversation, its messages and its pins up to date. */
export function resyncConversation(conversationId: string): AppThunk<Promise<void>> {
  return async dispatch => {
    await Promise.all([
      dispatch(loadConversation(conversationId)),
      dispatch(resyncMessages(conversationId)).catch((error: unknown) => {
        // `loadConversation` gets the same answer and removes the conversation.
        if (convertToApiError(error).code !== 'conversation_not_found') {
          throw error;
        }
      }),
    ]);
  };
}

export function loadOlderMessages(conversationId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const thread = selectThread(getState(), conversationId);
    const firstSequence = thread ? getDisplayedRange(thread).first : 1;
    if (firstSequence > 1) {
      await dispatch(loadHistory(conversationId, { before_sequence: firstSequence }));
    }
  };
}

export function loadNewerMessages(conversationId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const range = selectThread(getState(), conversationId)?.detachedRange;
    if (range) {
      await dispatch(loadHistory(conversationId, { after_sequence: range.last }));
    }
  };
}

/** Makes the displayed range include `sequence`. */
export function revealMessage(conversationId: string, sequence: number): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (selectThread(getState(), conversationId)?.cursor == null) {
      await dispatch(resyncMessages(conversationId));
    }
    const thread = selectThread(getState(), conversationId);
    const range = thread && getDisplayedRange(thread);
    const isDisplayed =
      range &&
      sequence >= range.first &&
      sequence <= range.last &&
      sequence in thread.messagesBySequence;
    if (!isDisplayed) {
      await dispatch(loadHistory(conversationId, { around_sequence: sequence }));
    }
  };
}

function resyncMessages(conversationId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api }) => {
    const after = selectThread(getState(), conversationId)?.cursor ?? null;
    const changes = after === null ? null : await listMessages(api, conversationId, { after });
    if (after !== null && changes && !changes.has_more) {
      dispatch(messagesReceived({ messages: changes.items }));
      dispatch(cursorAdvanced({ conversationId, after, revision: changes.revision }));
    } else {
      // After more than a page of changes, starting from the newest page is faster.
      const { items, revision } = await listMessages(api, conversationId);
      dispatch(threadReset({ conversationId, revision, firstSequence: items[0]?.sequence ?? 1 }));
      dispatch(messagesReceived({ messages: items, pageRevision: revision }));
    }
    await dispatch(loadPins(conversationId));
  };
}

/** Runs after the newest page, so that every later change to a pin is beyond the cursor. */
function loadPins(conversationId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api }) => {
    const thread = selectThread(getState(), conversationId);
    if (!thread || thread.arePinsLoaded) {
      return;
    }
    const messages = await listPins(api, conversationId);
    if (selectThread(getState(), conversationId)?.baseRevision === thread.baseRevision) {
      dispatch(messagesReceived({ messages, pageRevision: thread.baseRevision }));
      dispatch(pinsLoaded({ conversationId }));
    }
  };
}

function loadHistory(conversationId: string, query: MessageQuery): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api }) => {
    const { items, revision } = await listMessages(api, conversationId, query);
    const thread = selectThread(getState(), conversationId);
    const [first, last] = [items[0]?.sequence, items.at(-1)?.sequence];
    if (thread && revision >= thread.baseRevision && first && last) {
      const isJump = query.around_sequence !== undefined;
      dispatch(messagesReceived({ messages: items, pageRevision: revision }));
      dispatch(historyLoaded({ conversationId, range: { first, last }, isJump }));
    }
  };
}
