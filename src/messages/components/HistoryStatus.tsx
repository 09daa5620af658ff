import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../components/Banner';
import { Spinner } from '../../components/Spinner';
import { createThemedStyles, radii, spacing } from '../../theme';
import type { HistoryPaging } from '../useHistoryPaging';

interface HistoryStatusProps {
  paging: HistoryPaging;
  edge: 'top' | 'bottom';
}

/** Floats over the list: a row that comes and goes would shift the messages. */
export function HistoryStatus({ paging, edge }: HistoryStatusProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  if (paging.status === 'loading') {
    return (
      <View style={[styles.spinner, styles[edge]]}>
        <Spinner padding={spacing.sm} />
      </View>
    );
  }
  return (
    paging.status === 'failed' && (
      <Banner
        action={{ label: t('common.retry'), onPress: paging.loadPage }}
        icon={CircleAlert}
        style={[styles.failure, styles[edge]]}
        text={t('messages.loadMoreFailed')}
        tone="neutral"
      />
    )
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    top: { position: 'absolute', top: spacing.sm },
    bottom: { bottom: spacing.xxxl + spacing.lg, position: 'absolute' },
    spinner: {
      alignSelf: 'center',
      backgroundColor: colors.surface,
      borderColor: colors.border,
      borderRadius: radii.full,
      borderWidth: 1,
    },
    failure: { borderColor: colors.border, borderWidth: 1, left: spacing.lg, right: spacing.lg },
  })
);
