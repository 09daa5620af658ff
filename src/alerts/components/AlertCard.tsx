import { isSameDay } from 'date-fns/isSameDay';
import type { LucideIcon } from 'lucide-react-native';
import Flag from 'lucide-react-native/icons/flag';
import Moon from 'lucide-react-native/icons/moon';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Alert } from '../../api/alertApi';
import { TouchableCard } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { COMPACT_FONT_SCALE, createThemedStyles, radii, spacing, type Tone } from '../../theme';
import { useTimeFormats } from '../../time/timeFormats';
import { describeAlert } from '../alertText';

const TILES: Record<Alert['kind'], { icon: LucideIcon; tone: Tone }> = {
  critical: { icon: Flag, tone: 'danger' },
  agent_delay: { icon: Timer, tone: 'warning' },
  customer_idle: { icon: Moon, tone: 'accent' },
};

interface AlertCardProps {
  alert: Alert;
  nowMs: number;
  onPress: () => void;
}

export function AlertCard({ alert, nowMs, onPress }: AlertCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatClockTime, formatRelativeTime } = useTimeFormats();
  const { title, body } = describeAlert(alert);
  const time = isSameDay(alert.created_at, nowMs)
    ? formatRelativeTime(alert.created_at, nowMs)
    : formatClockTime(alert.created_at);
  return (
    <TouchableCard
      aria-label={[!alert.read && t('alerts.unread'), title, body, time].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.card}
    >
      <IconTile {...TILES[alert.kind]} />
      <View style={styles.content}>
        <Text
          numberOfLines={3}
          style={[styles.text, styles.title]}
          variant="name"
          weight={alert.read ? 'semibold' : 'heavy'}
        >
          {title}
        </Text>
        <Text
          color={alert.read ? 'textMuted' : 'textSecondary'}
          numberOfLines={3}
          style={styles.text}
        >
          {body}
        </Text>
      </View>
      <View style={styles.status}>
        <Text color="textMuted" maxFontSizeMultiplier={COMPACT_FONT_SCALE} variant="caption">
          {time}
        </Text>
        {!alert.read && <View style={styles.unreadDot} />}
      </View>
    </TouchableCard>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    card: { flexDirection: 'row', gap: spacing.md },
    content: { flex: 1, gap: 2 },
    // Right-to-left text starts at the left edge too, so the rows stay aligned.
    text: { textAlign: 'left' },
    title: { fontSize: 15 },
    status: { alignItems: 'flex-end', gap: spacing.md, paddingTop: 2 },
    unreadDot: { backgroundColor: colors.accent, borderRadius: radii.full, height: 8, width: 8 },
  })
);
