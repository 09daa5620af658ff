import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import Zap from 'lucide-react-native/icons/zap';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { QuickReply } from '../../api/quickReplyApi';
import { CardList } from '../../components/CardList';
import { CardListSkeleton } from '../../components/CardListSkeleton';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { SectionLabel } from '../../components/SectionLabel';
import { describeError } from '../../i18n/describeError';
import { selectIsOffline } from '../../realtime/connectionSlice';
import { useAppSelector } from '../../state/hooks';
import { useActiveStore } from '../../stores/activeStore';
import { quickReplyQueries } from '../quickReplyQueries';
import { buildQuickReplyRows } from '../quickReplyRows';

interface QuickReplyListProps {
  query: string;
  repeatsFavorites?: boolean;
  isRefreshable?: boolean;
  renderReply: (reply: QuickReply) => ReactElement;
  onCreate: () => void;
}

/** The list of the tab and of the composer's sheet, with its loading, error and empty states. */
export function QuickReplyList({
  query,
  repeatsFavorites = false,
  isRefreshable = false,
  renderReply,
  onCreate,
}: QuickReplyListProps) {
  const { t } = useTranslation();
  const { storeId } = useActiveStore();
  const isOffline = useAppSelector(selectIsOffline);
  const request = quickReplyQueries.useListQuickRepliesQuery(storeId);
  const replies = request.currentData;
  const rows = useMemo(
    () => buildQuickReplyRows(replies ?? [], { query, repeatsFavorites }),
    [replies, query, repeatsFavorites]
  );

  function renderEmptyState(): ReactElement {
    if (replies?.length === 0) {
      return (
        <EmptyState
          action={{ label: t('quickReplies.create'), onPress: onCreate }}
          description={t('quickReplies.empty.description')}
          icon={Zap}
          title={t('quickReplies.empty.title')}
        />
      );
    }
    if (replies || isOffline) {
      const state = replies ? 'noMatch' : 'notCached';
      return (
        <EmptyState
          description={t(`quickReplies.${state}.description`)}
          icon={replies ? SearchX : WifiOff}
          title={t(`quickReplies.${state}.title`)}
          tone="neutral"
        />
      );
    }
    if (request.isError) {
      return (
        <ErrorState
          description={describeError(request.error)}
          onRetry={() => void request.refetch()}
          title={t('quickReplies.failed.load')}
        />
      );
    }
    return <CardListSkeleton />;
  }

  return (
    <CardList
      data={rows}
      getItemType={row => row.type}
      keyExtractor={row => row.key}
      ListEmptyComponent={renderEmptyState()}
      onRefresh={isRefreshable ? request.refetch : undefined}
      renderItem={({ item }) =>
        item.type === 'label' ? (
          <SectionLabel label={t(`quickReplies.sections.${item.section}`)} />
        ) : (
          renderReply(item.reply)
        )
      }
    />
  );
}
