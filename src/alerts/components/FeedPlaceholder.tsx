import Bell from 'lucide-react-native/icons/bell';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import { CardListSkeleton } from '../../components/CardListSkeleton';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { describeError } from '../../i18n/describeError';
import { selectIsOffline } from '../../realtime/connectionSlice';
import { useAppSelector } from '../../state/hooks';

interface FeedPlaceholderProps {
  isLoaded: boolean;
  error: unknown;
  onRetry: () => void;
}

/** What the feed shows while it has no rows. */
export function FeedPlaceholder({ isLoaded, error, onRetry }: FeedPlaceholderProps) {
  const { t } = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);
  if (isLoaded) {
    return (
      <EmptyState
        description={t('alerts.emptyDescription')}
        icon={Bell}
        title={t('alerts.emptyTitle')}
      />
    );
  }
  if (isOffline) {
    return (
      <EmptyState
        description={t('alerts.offlineDescription')}
        icon={WifiOff}
        title={t('alerts.offlineTitle')}
        tone="neutral"
      />
    );
  }
  if (error) {
    return (
      <ErrorState
        description={describeError(error)}
        onRetry={onRetry}
        title={t('alerts.loadFailed')}
      />
    );
  }
  return <CardListSkeleton leading="tile" />;
}
