import {
  deleteAutoReply,
  getStoreSettings,
  listAutoReplies,
  listTimeZones,
  saveAutoReply,
  updateStoreSettings,
  type AutoReply,
  type AutoReplyWrite,
  type StoreSettings,
  type StoreSettingsUpdate,
  type TimeZone,
} from '../api/settingsApi';
import { resourceApi } from '../state/resourceApi';

const ruleQueries = resourceApi.injectEndpoints({
  endpoints: build => ({
    getStoreSettings: build.query<StoreSettings, string>({
      query: storeId => api => getStoreSettings(api, storeId),
      providesTags: ['settings'],
    }),
    listAutoReplies: build.query<AutoReply[], string>({
      query: storeId => api => listAutoReplies(api, storeId),
      providesTags: ['auto_replies'],
    }),
    listTimeZones: build.query<TimeZone[], undefined>({
      query: () => listTimeZones,
    }),
  }),
});

export const settingsQueries = ruleQueries.injectEndpoints({
  endpoints: build => ({
    updateStoreSettings: build.mutation<
      StoreSettings,
      { storeId: string; update: StoreSettingsUpdate }
    >({
      query:
        ({ storeId, update }) =>
        api =>
          updateStoreSettings(api, storeId, update),
      // The next keyword change is built from the cache, so it cannot wait for the refetch.
      onQueryStarted({ storeId }, { dispatch, queryFulfilled }) {
        queryFulfilled.then(
          ({ data }) =>
            dispatch(ruleQueries.util.updateQueryData('getStoreSettings', storeId, () => data)),
          () => undefined
        );
      },
      invalidatesTags: ['settings'],
    }),
    saveAutoReply: build.mutation<
      AutoReply,
      { storeId: string; autoReplyId?: string; form: AutoReplyWrite }
    >({
      query:
        ({ storeId, autoReplyId, form }) =>
        api =>
          saveAutoReply(api, storeId, autoReplyId, form),
      invalidatesTags: ['auto_replies'],
    }),
    deleteAutoReply: build.mutation<unknown, { storeId: string; autoReplyId: string }>({
      query:
        ({ storeId, autoReplyId }) =>
        api =>
          deleteAutoReply(api, storeId, autoReplyId),
      invalidatesTags: ['auto_replies'],
    }),
  }),
});
