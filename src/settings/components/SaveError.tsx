import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '../../components/Banner';
import { spacing } from '../../theme';
import { describeSettingsError } from '../describeSettingsError';

interface SaveErrorProps {
  error: unknown;
  /** For a long form, whose invalid field may be scrolled out of view. */
  hasInvalidField?: boolean;
}

/** A `SettingsPage` banner. It renders nothing while there is no failure. */
export function SaveError({ error, hasInvalidField = false }: SaveErrorProps) {
  const { t } = useTranslation();
  if (!error && !hasInvalidField) {
    return null;
  }
  const reason = hasInvalidField ? t('settings.invalidField') : describeSettingsError(error);
  return (
    <Banner
      icon={CircleAlert}
      style={styles.banner}
      text={t('settings.saveFailed', { reason })}
      tone="danger"
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginBottom: spacing.md, marginHorizontal: spacing.lg },
});
