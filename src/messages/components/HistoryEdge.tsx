import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Spinner } from '../../components/Spinner';
import { Text } from '../../components/Text';
import { spacing } from '../../theme';

interface HistoryEdgeProps {
  hasMore: boolean;
  hasFailed: boolean;
  onRetry: () => void;
}

/** The edge of the loaded messages. Its height is constant, so the list does not shift. */
export function HistoryEdge({ hasMore, hasFailed, onRetry }: HistoryEdgeProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.edge}>
      {hasMore && !hasFailed && <Spinner />}
      {hasMore && hasFailed && (
        <>
          <Text color="textMuted" style={styles.text} variant="caption">
            {t('messages.loadMoreFailed')}
          </Text>
          <Button label={t('common.retry')} onPress={onRetry} size="compact" variant="plain" />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  edge: {
    alignItems: 'center',
    flexDirection: 'row',
    justifyContent: 'center',
    minHeight: 52,
    paddingHorizontal: spacing.lg,
  },
  text: { flexShrink: 1, textAlign: 'center' },
});
