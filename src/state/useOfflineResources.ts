import { useAlertsSubscription } from '../alerts/alertQueries';
import { useQuickRepliesSubscription } from '../quickReplies/quickReplyQueries';
import { settingsQueries } from '../settings/settingsQueries';
import { useActiveStore } from '../stores/activeStore';
import { memberQueries } from '../stores/memberQueries';

/** Keeps these queries fetched and cached while a store is open, so that they work offline. */
export function useOfflineResources(): void {
  const { storeId } = useActiveStore();
  memberQueries.endpoints.listMembers.useQuerySubscription(storeId);
  settingsQueries.endpoints.getStoreSettings.useQuerySubscription(storeId);
  useAlertsSubscription(storeId);
  useQuickRepliesSubscription(storeId);
}
