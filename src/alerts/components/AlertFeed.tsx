import { useNavigation, useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Alert } from '../../api/alertApi';
import { Banner } from '../../components/Banner';
import { CardList } from '../../components/CardList';
import { SectionLabel } from '../../components/SectionLabel';
import { Spinner } from '../../components/Spinner';
import { selectIsOffline } from '../../realtime/connectionSlice';
import { useAppSelector } from '../../state/hooks';
import { useActiveStore } from '../../stores/activeStore';
import { spacing } from '../../theme';
import { useTimeFormats } from '../../time/timeFormats';
import { useServerTime } from '../../time/useServerTime';
import { alertQueries } from '../alertQueries';
import { buildFeedRows, type FeedRow } from '../feedRows';
import { AlertCard } from './AlertCard';
import { FeedPlaceholder } from './FeedPlaceholder';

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
        <Banner
          action={{ label: t('common.retry'), onPress: retryRequest }}
          icon={CircleAlert}
          style={styles.banner}
          text={t('alerts.loadFailed')}
          tone="danger"
        />
      )}
      <CardList
        data={rows}
        getItemType={({ type }) => type}
        keyExtractor={({ key }) => key}
        ListEmptyComponent={
          <FeedPlaceholder
            error={feed.isError ? feed.error : undefined}
            isLoaded={pages !== undefined}
            onRetry={retryRequest}
          />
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

const styles = StyleSheet.create({
  banner: { marginBottom: spacing.sm, marginHorizontal: spacing.lg },
});
