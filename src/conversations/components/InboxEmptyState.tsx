import CheckCheck from 'lucide-react-native/icons/check-check';
import ListFilter from 'lucide-react-native/icons/list-filter';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';

import { CardListSkeleton } from '../../components/CardListSkeleton';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { OfflineState } from '../../components/OfflineState';
import { describeErrorCode } from '../../i18n/describeError';
import { selectInboxView } from '../../preferences/preferencesSlice';
import { selectIsOffline } from '../../realtime/connectionSlice';
import { resyncStore } from '../../realtime/resyncStore';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import {
  selectCachedConversations,
  selectInboxRequest,
  selectLoadedRange,
} from '../conversationSelectors';
import { changeInboxView } from '../inboxThunks';
import { hasFilters, NO_FILTERS, type InboxView } from '../inboxView';

const NARROWING_ICONS = { filter: ListFilter, unread: CheckCheck, mine: UserRound };

/** Explains why the inbox has no rows. */
export function InboxEmptyState() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOffline = useAppSelector(selectIsOffline);
  const isLoaded = useAppSelector(state => selectLoadedRange(state) !== null);
  const hasSavedChats = useAppSelector(state => selectCachedConversations(state).length > 0);
  const errorCode = useAppSelector(state => selectInboxRequest(state)?.errorCode);
  const narrowing = getNarrowing(useAppSelector(selectInboxView));

  if (!isLoaded && !isOffline) {
    return errorCode ? (
      <ErrorState
        description={describeErrorCode(errorCode)}
        onRetry={() => void dispatch(resyncStore())}
        title={t('inbox.loadFailed')}
      />
    ) : (
      <CardListSkeleton hasBadge leading="avatar" />
    );
  }
  if (!isLoaded && !hasSavedChats) {
    return (
      <OfflineState
        description={t('inbox.empty.offlineDescription')}
        title={t('inbox.empty.offlineTitle')}
      />
    );
  }
  if (narrowing) {
    return (
      <EmptyState
        action={{
          label: t('inbox.empty.showAll'),
          onPress: () => dispatch(changeInboxView({ scope: 'all', unread: false, ...NO_FILTERS })),
        }}
        description={t(`inbox.empty.${narrowing}Description`)}
        icon={NARROWING_ICONS[narrowing]}
        title={t(`inbox.empty.${narrowing}Title`)}
      />
    );
  }
  return (
    <EmptyState
      description={t('inbox.empty.description')}
      icon={MessagesSquare}
      title={t('inbox.empty.title')}
    />
  );
}

function getNarrowing(view: InboxView): keyof typeof NARROWING_ICONS | null {
  if (hasFilters(view)) {
    return 'filter';
  }
  if (view.unread) {
    return 'unread';
  }
  return view.scope === 'mine' ? 'mine' : null;
}
