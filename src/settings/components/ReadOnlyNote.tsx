import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useActiveStore } from '../../stores/activeStore';
import { sizes, spacing } from '../../theme';

/** Renders nothing for an admin. */
export function ReadOnlyNote() {
  const { t } = useTranslation();
  const { isAdmin } = useActiveStore();
  return isAdmin ? null : (
    <View style={styles.note}>
      <Icon color="textMuted" icon={Lock} size={sizes.smallIcon} />
      <Text color="textMuted" style={styles.text} variant="caption">
        {t('settings.readOnly')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1 },
});
