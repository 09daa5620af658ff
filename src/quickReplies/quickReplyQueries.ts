import {
  deleteQuickReply,
  listQuickReplies,
  saveQuickReply,
  updateFavorite,
  type QuickReply,
} from '../api/quickReplyApi';
import { resourceApi } from '../state/resourceApi';
import { useActiveStore } from '../stores/activeStore';

const listQueries = resourceApi.injectEndpoints({
  endpoints: build => ({
    listQuickReplies: build.query<QuickReply[], string>({
      query: storeId => api => listQuickReplies(api, storeId),
      providesTags: ['quick_replies'],
    }),
  }),
});

// A rollback is the inverse update, not `undo()`, whose array indexes a refetch can invalidate.
export const quickReplyQueries = listQueries.injectEndpoints({
  endpoints: build => ({
    saveQuickReply: build.mutation<QuickReply, QuickReply>({
      query: reply => api => saveQuickReply(api, reply),
      invalidatesTags: ['quick_replies'],
      async onQueryStarted(_reply, { dispatch, queryFulfilled }) {
        const response = await queryFulfilled.catch(() => null);
        if (response) {
          dispatch(upsertCachedReply(response.data));
        }
      },
    }),
    updateFavorite: build.mutation<QuickReply, QuickReply>({
      query: reply => api => updateFavorite(api, reply),
      invalidatesTags: ['quick_replies'],
      async onQueryStarted(reply, { dispatch, queryFulfilled }) {
        dispatch(upsertCachedReply(reply));
        await queryFulfilled.catch(() =>
          dispatch(upsertCachedReply({ ...reply, favorite: !reply.favorite }))
        );
      },
    }),
    deleteQuickReply: build.mutation<null, QuickReply>({
      query: reply => api => deleteQuickReply(api, reply),
      invalidatesTags: ['quick_replies'],
      async onQueryStarted(reply, { dispatch, queryFulfilled }) {
        dispatch(removeCachedReply(reply));
        await queryFulfilled.catch(() => dispatch(upsertCachedReply(reply)));
      },
    }),
  }),
});

export function useQuickRepliesSubscription(storeId: string): void {
  listQueries.endpoints.listQuickReplies.useQuerySubscription(storeId);
}

/** Reads the cached replies, in no particular order. `StoreNavigator` keeps them fetched. */
export function useQuickReplies(): QuickReply[] | undefined {
  const { storeId } = useActiveStore();
  return listQueries.endpoints.listQuickReplies.useQueryState(storeId, {
    selectFromResult: ({ currentData }) => ({ replies: currentData }),
  }).replies;
}

function upsertCachedReply(reply: QuickReply) {
  return listQueries.util.updateQueryData('listQuickReplies', reply.store_id, replies => [
    ...replies.filter(({ id }) => id !== reply.id),
    reply,
  ]);
}

function removeCachedReply(reply: QuickReply) {
  return listQueries.util.updateQueryData('listQuickReplies', reply.store_id, replies =>
    replies.filter(({ id }) => id !== reply.id)
  );
}
