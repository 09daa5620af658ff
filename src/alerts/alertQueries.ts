import {
  listAlerts,
  markAlertRead,
  markAllAlertsRead,
  type Alert,
  type AlertPage,
} from '../api/alertApi';
import { useAppDispatch, useServerEvents } from '../state/hooks';
import { resourceApi } from '../state/resourceApi';
import type { RootState } from '../state/store';
import { useActiveStore } from '../stores/activeStore';

const feedQueries = resourceApi.injectEndpoints({
  endpoints: build => ({
    listAlerts: build.infiniteQuery<AlertPage, string, string | null>({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: page => page.next_cursor,
      },
      query:
        ({ queryArg: storeId, pageParam: cursor }) =>
        api =>
          listAlerts(api, storeId, cursor),
      providesTags: ['alerts'],
    }),
  }),
});

export const alertQueries = feedQueries.injectEndpoints({
  endpoints: build => ({
    /** Without `alertId`, marks the whole feed. */
    markAlertsRead: build.mutation<unknown, { storeId: string; alertId?: string }>({
      query:
        ({ storeId, alertId }) =>
        api =>
          alertId ? markAlertRead(api, storeId, alertId) : markAllAlertsRead(api, storeId),
      onQueryStarted({ storeId, alertId }, { dispatch, queryFulfilled }) {
        const optimisticUpdate = dispatch(
          feedQueries.util.updateQueryData('listAlerts', storeId, ({ pages }) =>
            markCachedAlertsRead(pages, alertId)
          )
        );
        queryFulfilled.catch(optimisticUpdate.undo);
      },
      invalidatesTags: ['alerts'],
    }),
  }),
});

/** Keeps the feed fetched, and refetches it when the server raises an alert. */
export function useAlertsSubscription(storeId: string): void {
  const dispatch = useAppDispatch();
  alertQueries.endpoints.listAlerts.useInfiniteQuerySubscription(storeId);
  useServerEvents(event => {
    if (event.type === 'alert.created') {
      dispatch(resourceApi.util.invalidateTags(['alerts']));
    }
  });
}

export function useUnreadAlertCount(): number {
  const { storeId } = useActiveStore();
  return alertQueries.endpoints.listAlerts.useInfiniteQueryState(storeId, {
    selectFromResult: ({ currentData }) => ({ count: currentData?.pages[0]?.unread_count ?? 0 }),
  }).count;
}

export function selectAlert(state: RootState, storeId: string, alertId: string): Alert | undefined {
  const { data } = alertQueries.endpoints.listAlerts.select(storeId)(state);
  return data?.pages.flatMap(({ items }) => items).find(({ id }) => id === alertId);
}

function markCachedAlertsRead(pages: AlertPage[], alertId: string | undefined): void {
  const alerts = pages
    .flatMap(({ items }) => items)
    .filter(({ id, read }) => !read && (alertId === undefined || id === alertId));
  for (const alert of alerts) {
    alert.read = true;
  }
  for (const page of pages) {
    page.unread_count = alertId === undefined ? 0 : page.unread_count - alerts.length;
  }
}
