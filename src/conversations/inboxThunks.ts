import { nanoid } from '@reduxjs/toolkit';

import { convertToApiError } from '../api/ApiError';
import { listConversations, markInboxRead, type InboxQuery } from '../api/conversationApi';
import { inboxViewChanged, selectInboxView } from '../preferences/preferencesSlice';
import type { AppThunk } from '../state/store';
import { requireActiveStoreId } from '../stores/activeStore';
import { selectCachedConversations, selectInboxIds } from './conversationSelectors';
import {
  conversationsReceived,
  inboxFailed,
  inboxLoaded,
  inboxRequested,
  readStatesReceived,
  unreadListsLoaded,
} from './conversationsSlice';
import { getSortKey, type InboxView } from './inboxView';

const PAGE_SIZE = 50;
const MAX_PAGE_SIZE = 100;

/** Fetches the top of the current view, as far down as it is loaded, within one request's limit. */
export function loadInbox(): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    const { range, generation } = getState().conversations;
    const loadedCount = range ? selectInboxIds(getState()).length : 0;
    const limit = Math.min(Math.max(loadedCount, PAGE_SIZE), MAX_PAGE_SIZE);
    return dispatch(loadPage({ limit }, generation));
  };
}

export function loadNextInboxPage(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { range, request } = getState().conversations;
    const isLoading = request?.errorCode === null;
    if (range?.nextCursor && !isLoading) {
      await dispatch(loadPage({ limit: PAGE_SIZE, cursor: range.nextCursor }, range.generation));
    }
  };
}

export function changeInboxView(change: Partial<InboxView>): AppThunk {
  return dispatch => {
    dispatch(inboxViewChanged(change));
    // The inbox shows the error that `inboxFailed` stores.
    dispatch(loadInbox()).catch(() => undefined);
  };
}

/** Fetches enough unread chats for the badges, which stop counting at 99. */
export function loadUnreadConversations(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api }) => {
    const storeId = requireActiveStoreId(getState());
    const { generation } = getState().conversations;
    const query = { unread: true, limit: MAX_PAGE_SIZE };
    const page = await listConversations(api, storeId, query);
    dispatch(conversationsReceived({ conversations: page.items, generation }));
    if (page.next_cursor) {
      const { items } = await listConversations(api, storeId, { ...query, scope: 'mine' });
      dispatch(conversationsReceived({ conversations: items, generation }));
    }
    dispatch(unreadListsLoaded(generation));
  };
}

export function markAllRead(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api }) => {
    const conversations = selectCachedConversations(getState());
    await markInboxRead(api, requireActiveStoreId(getState()));
    dispatch(
      readStatesReceived(
        conversations.map(({ id, customer_message_count }) => ({
          conversation_id: id,
          read_message_count: customer_message_count,
        }))
      )
    );
  };
}

function loadPage(
  position: Pick<InboxQuery, 'limit' | 'cursor'>,
  rangeGeneration: number
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api }) => {
    const storeId = requireActiveStoreId(getState());
    const view = selectInboxView(getState());
    const { generation } = getState().conversations;
    const id = nanoid();
    dispatch(inboxRequested({ id, isNextPage: Boolean(position.cursor) }));
    try {
      const { items, next_cursor } = await listConversations(api, storeId, {
        ...view,
        ...position,
      });
      const lastItem = items.at(-1);
      const lastKey = next_cursor && lastItem ? getSortKey(view.sort, lastItem) : null;
      dispatch(conversationsReceived({ conversations: items, generation }));
      dispatch(
        inboxLoaded({
          id,
          range: { generation: rangeGeneration, nextCursor: next_cursor, lastKey },
        })
      );
    } catch (error) {
      dispatch(inboxFailed({ id, errorCode: convertToApiError(error).code }));
      throw error;
    }
  };
}
