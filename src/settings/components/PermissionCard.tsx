import type { LucideIcon } from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useNotificationPermission } from '../../alerts/useNotificationPermission';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import type { NotificationPermission } from '../../native/notificationServices';
import { useServices } from '../../native/services';
import { spacing, type Tone } from '../../theme';

const TILES: Record<NotificationPermission, { icon: LucideIcon; tone: Tone }> = {
  granted: { icon: BellRing, tone: 'success' },
  denied: { icon: BellOff, tone: 'warning' },
  undetermined: { icon: Bell, tone: 'accent' },
};

export function PermissionCard() {
  const { t } = useTranslation();
  const { links } = useServices();
  const { permission, enableNotifications } = useNotificationPermission();
  if (permission === undefined) {
    return null;
  }
  return (
    <Card style={styles.card}>
      <View style={styles.status}>
        <IconTile {...TILES[permission]} />
        <View style={styles.text}>
          <Text variant="name">{t(`settings.notifications.headline.${permission}`)}</Text>
          <Text color="textMuted">{t(`settings.notifications.explanation.${permission}`)}</Text>
        </View>
      </View>
      {permission === 'undetermined' && (
        <Button
          label={t('alerts.prompt.confirm')}
          onPress={() => void enableNotifications()}
          size="compact"
        />
      )}
      <Button
        label={t('settings.notifications.systemSettings')}
        onPress={() => void links.openSettings()}
        size="compact"
        variant={permission === 'denied' ? 'primary' : 'secondary'}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  status: { flexDirection: 'row', gap: spacing.md, marginBottom: spacing.xs },
  text: { flex: 1, gap: 2 },
});
