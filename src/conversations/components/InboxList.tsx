import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { shallowEqual } from 'react-redux';

import { HEADER_BANNER_STYLE } from '../../components/Banner';
import { CardList } from '../../components/CardList';
import { ErrorBanner } from '../../components/ErrorBanner';
import { Spinner } from '../../components/Spinner';
import { selectInboxView } from '../../preferences/preferencesSlice';
import { selectIsOffline } from '../../realtime/connectionSlice';
import { resyncStore } from '../../realtime/resyncStore';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { useActiveStore } from '../../stores/activeStore';
import { spacing } from '../../theme';
import { selectInboxIds, selectInboxRequest } from '../conversationSelectors';
import { loadNextInboxPage } from '../inboxThunks';
import { InboxEmptyState } from './InboxEmptyState';
import { InboxRow } from './InboxRow';

export function InboxList() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { storeId } = useActiveStore();
  const conversationIds = useAppSelector(selectInboxIds, shallowEqual);
  const view = useAppSelector(selectInboxView);
  const request = useAppSelector(selectInboxRequest);
  const isOffline = useAppSelector(selectIsOffline);
  const list = useRef<FlashListRef<string>>(null);
  useScrollToTop(list);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [view, storeId]);

  const refreshInbox = () => dispatch(resyncStore());
  // The footer shows the error that the request stores.
  const loadNextPage = () => void dispatch(loadNextInboxPage()).catch(() => undefined);

  const hasFailed = Boolean(request?.errorCode) && !isOffline && conversationIds.length > 0;
  const renderFailure = (onRetry: () => void) => (
    <ErrorBanner
      onRetry={onRetry}
      style={request?.isNextPage ? styles.footer : HEADER_BANNER_STYLE}
      text={t('inbox.loadFailed')}
    />
  );
  const nextPageFooter = request?.errorCode ? (
    hasFailed && renderFailure(loadNextPage)
  ) : (
    <Spinner />
  );

  return (
    <>
      {hasFailed && !request?.isNextPage && renderFailure(() => void refreshInbox())}
      <CardList
        data={conversationIds}
        keyExtractor={getKey}
        ListEmptyComponent={InboxEmptyState}
        ListFooterComponent={(request?.isNextPage && nextPageFooter) || null}
        onEndReached={request?.errorCode ? undefined : loadNextPage}
        onEndReachedThreshold={1}
        onRefresh={refreshInbox}
        ref={list}
        renderItem={renderRow}
      />
    </>
  );
}

function getKey(conversationId: string): string {
  return conversationId;
}

function renderRow({ item }: { item: string }) {
  return <InboxRow conversationId={item} />;
}

const styles = StyleSheet.create({
  footer: { marginTop: spacing.sm },
});
