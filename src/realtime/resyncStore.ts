import { convertToApiError } from '../api/ApiError';
import { refreshProfile } from '../auth/profileThunks';
import { syncFailed, syncRequested } from '../conversations/conversationsSlice';
import { flushPendingReads, removeErasedConversations } from '../conversations/conversationThunks';
import { loadInbox, loadUnreadConversations } from '../conversations/inboxThunks';
import { resyncConversation } from '../messages/threadThunks';
import { resourceApi, STORE_RESOURCES } from '../state/resourceApi';
import type { AppThunk } from '../state/store';

/**
 * Refetches everything that events keep up to date. Start, reconnection and return to the
 * foreground all arrive here, after the server has confirmed the subscription.
 */
export function resyncStore(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    dispatch(syncRequested());
    const { openConversationId } = getState().threads;
    dispatch(resourceApi.util.invalidateTags(STORE_RESOURCES));
    const results = await Promise.allSettled([
      dispatch(loadInbox()),
      openConversationId && dispatch(resyncConversation(openConversationId)),
      dispatch(loadUnreadConversations()),
      dispatch(removeErasedConversations()),
      dispatch(flushPendingReads()),
      dispatch(refreshProfile()),
    ]);

    const needsRetry = results.some(
      result => result.status === 'rejected' && convertToApiError(result.reason).isTransient
    );
    if (needsRetry) {
      dispatch(syncFailed());
    }
  };
}
