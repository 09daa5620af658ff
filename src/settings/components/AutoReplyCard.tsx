import type { LucideIcon } from 'lucide-react-native';
import Clock from 'lucide-react-native/icons/clock';
import Hand from 'lucide-react-native/icons/hand';
import Tag from 'lucide-react-native/icons/tag';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { AutoReply, AutoReplyTrigger } from '../../api/settingsApi';
import { Badge } from '../../components/Badge';
import { Card, TouchableCard } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { useServices } from '../../native/services';
import { spacing } from '../../theme';
import { describeHours } from '../businessHours';
import { formatCity } from '../timeZones';

export const TRIGGER_ICONS: Record<AutoReplyTrigger, LucideIcon> = {
  first_message: Hand,
  outside_hours: Clock,
  keyword: Tag,
};

interface AutoReplyCardProps {
  autoReply: AutoReply;
  /** Without it, the card is read-only and shows the whole reply. */
  onPress?: () => void;
}

export function AutoReplyCard({ autoReply, onPress }: AutoReplyCardProps) {
  const { t } = useTranslation();
  const { locale } = useServices();
  const { trigger, keyword, hours, body, active } = autoReply;
  const title = t(`settings.autoReplies.triggers.${trigger}`);
  const status = t(active ? 'settings.autoReplies.on' : 'settings.autoReplies.off');
  const condition = hours
    ? t('settings.hours.withTimeZone', {
        hours: describeHours(hours, locale),
        timeZone: formatCity(hours.tz),
      })
    : (keyword ?? t('settings.autoReplies.triggerHints.first_message'));

  const content = (
    <>
      <View style={styles.header}>
        <IconTile icon={TRIGGER_ICONS[trigger]} tone={active ? 'accent' : 'neutral'} />
        <View style={styles.titles}>
          <Text variant="name">{title}</Text>
          <Text color="textMuted" variant="caption">
            {condition}
          </Text>
        </View>
        <Badge label={status} tone={active ? 'success' : 'neutral'} />
      </View>
      <Text color="textSecondary" numberOfLines={onPress && 3}>
        {body}
      </Text>
    </>
  );
  return onPress ? (
    <TouchableCard
      aria-label={[title, status, condition, body].join(', ')}
      onPress={onPress}
      style={styles.card}
    >
      {content}
    </TouchableCard>
  ) : (
    <Card style={styles.card}>{content}</Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: { alignItems: 'center', flexDirection: 'row', gap: spacing.md },
  titles: { flex: 1, gap: 2 },
});
