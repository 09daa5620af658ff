import SearchX from 'lucide-react-native/icons/search-x';
import Zap from 'lucide-react-native/icons/zap';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { QuickReply } from '../../api/quickReplyApi';
import { CardList } from '../../components/CardList';
import { EmptyState } from '../../components/EmptyState';
import { SectionLabel } from '../../components/SectionLabel';
import { QueryPlaceholder } from '../../state/QueryPlaceholder';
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
    if (replies) {
      return (
        <EmptyState
          description={t('quickReplies.noMatch.description')}
          icon={SearchX}
          title={t('quickReplies.noMatch.title')}
          tone="neutral"
        />
      );
    }
    return (
      <QueryPlaceholder
        errorTitle={t('quickReplies.failed.load')}
        offlineText={{
          title: t('quickReplies.notCached.title'),
          description: t('quickReplies.notCached.description'),
        }}
        query={request}
      />
    );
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
