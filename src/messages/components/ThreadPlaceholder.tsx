import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ErrorState } from '../../components/ErrorState';
import { OfflineState } from '../../components/OfflineState';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { describeErrorCode } from '../../i18n/describeError';
import { selectIsOffline } from '../../realtime/connectionSlice';
import { useAppSelector } from '../../state/hooks';
import { radii, spacing } from '../../theme';
import type { ThreadRequest } from '../useOpenThread';

const SKELETON_BUBBLES = [
  { width: '62%', height: 62, alignSelf: 'flex-start' },
  { width: '48%', height: 40, alignSelf: 'flex-end' },
  { width: '70%', height: 62, alignSelf: 'flex-end' },
  { width: '40%', height: 40, alignSelf: 'flex-start' },
] as const;

interface ThreadPlaceholderProps {
  request: ThreadRequest;
}

/** Stands in for messages that have not loaded. */
export function ThreadPlaceholder({ request }: ThreadPlaceholderProps) {
  const { t } = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);
  if (isOffline) {
    return (
      <OfflineState
        description={t('conversations.notCached.description')}
        title={t('conversations.notCached.title')}
      />
    );
  }
  if (request.errorCode) {
    return (
      <ErrorState
        description={describeErrorCode(request.errorCode)}
        onRetry={request.retry}
        title={t('conversations.loadFailed')}
      />
    );
  }
  return (
    <Skeleton style={styles.skeleton}>
      {SKELETON_BUBBLES.map(({ width, height, alignSelf }) => (
        <SkeletonBlock
          borderRadius={radii.card}
          height={height}
          key={width}
          style={{ alignSelf }}
          width={width}
        />
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { flex: 1, gap: spacing.md, justifyContent: 'flex-end', padding: spacing.lg },
});
