import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '../../components/Banner';
import { describeError } from '../../i18n/describeError';
import { spacing } from '../../theme';

interface SaveErrorProps {
  error: unknown;
}

/** A `SettingsPage` banner. It renders nothing without an error. */
export function SaveError({ error }: SaveErrorProps) {
  const { t } = useTranslation();
  return error ? (
    <Banner
      icon={CircleAlert}
      style={styles.banner}
      text={t('settings.saveFailed', { reason: describeError(error) })}
      tone="danger"
    />
  ) : null;
}

const styles = StyleSheet.create({
  banner: { marginBottom: spacing.md, marginHorizontal: spacing.lg },
});
