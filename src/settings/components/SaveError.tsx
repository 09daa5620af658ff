import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '../../components/Banner';
import { spacing } from '../../theme';
import { describeSettingsError } from '../describeSettingsError';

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
      text={t('settings.saveFailed', { reason: describeSettingsError(error) })}
      tone="danger"
    />
  ) : null;
}

const styles = StyleSheet.create({
  banner: { marginBottom: spacing.md, marginHorizontal: spacing.lg },
});
