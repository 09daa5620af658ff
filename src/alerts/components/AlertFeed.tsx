import { useNavigation, useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import Bell from 'lucide-react-native/icons/bell';
import { useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import type { Alert } from '../../api/alertApi';
import { HEADER_BANNER_STYLE } from '../../components/Banner';
import { CardList } from '../../components/CardList';
import { EmptyState } from '../../components/EmptyState';
import { ErrorBanner } from '../../components/ErrorBanner';
import { SectionLabel } from '../../components/SectionLabel';
import { Spinner } from '../../components/Spinner';
import { selectIsOffline } from '../../realtime/connectionSlice';
import { useAppSelector } from '../../state/hooks';
import { QueryPlaceholder } from '../../state/QueryPlaceholder';
import { useActiveStore } from '../../stores/activeStore';
import { useTimeFormats } from '../../time/timeFormats';
import { useServerTime } from '../../time/useServerTime';
import { alertQueries } from '../alertQueries';
import { buildFeedRows, type FeedRow } from '../feedRows';
import { AlertCard } from './AlertCard';

export function AlertFeed() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { storeId } = useActiveStore();
  const { formatDay } = useTimeFormats();
  const nowMs = useServerTime();
  const isOffline = useAppSelector(selectIsOffline);
  const feed = alertQueries.endpoints.listAlerts.useInfiniteQuery(storeId);
  const [markAlertsRead] = alertQueries.endpoints.markAlertsRead.useMutation();
  const list = useRef<FlashListRef<FeedRow>>(null);
  useScrollToTop(list);

  const pages = feed.currentData?.pages;
  const rows = useMemo(() => buildFeedRows(pages?.flatMap(({ items }) => items) ?? []), [pages]);
  const retryRequest = () =>
    void (feed.isFetchNextPageError ? feed.fetchNextPage() : feed.refetch());

  function openAlert({ id: alertId, conversation_id: conversationId, read }: Alert): void {
    navigation.navigate('Conversation', { conversationId });
    if (!read) {
      void markAlertsRead({ storeId, alertId });
    }
  }

  function loadNextPage(): void {
    if (feed.hasNextPage && !feed.isFetching && !feed.isFetchNextPageError) {
      void feed.fetchNextPage();
    }
  }

  return (
    <>
      {feed.isError && !isOffline && rows.length > 0 && (
        <ErrorBanner
          onRetry={retryRequest}
          style={HEADER_BANNER_STYLE}
          text={t('alerts.loadFailed')}
        />
      )}
      <CardList
        data={rows}
        getItemType={({ type }) => type}
        keyExtractor={({ key }) => key}
        ListEmptyComponent={
          pages ? (
            <EmptyState
              description={t('alerts.emptyDescription')}
              icon={Bell}
              title={t('alerts.emptyTitle')}
            />
          ) : (
            <QueryPlaceholder
              errorTitle={t('alerts.loadFailed')}
              offlineText={{
                title: t('alerts.offlineTitle'),
                description: t('alerts.offlineDescription'),
              }}
              query={feed}
              skeletonLeading="tile"
            />
          )
        }
        ListFooterComponent={feed.isFetchingNextPage ? <Spinner /> : null}
        onEndReached={loadNextPage}
        onEndReachedThreshold={1}
        onRefresh={feed.refetch}
        ref={list}
        renderItem={({ item: row }) =>
          row.type === 'day' ? (
            <SectionLabel label={formatDay(row.time, nowMs)} />
          ) : (
            <AlertCard alert={row.alert} nowMs={nowMs} onPress={() => openAlert(row.alert)} />
          )
        }
      />
    </>
  );
}
