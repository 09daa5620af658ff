import Flag from 'lucide-react-native/icons/flag';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import type { Conversation } from '../../api/conversationApi';
import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { TouchableCard } from '../../components/Card';
import { CountBadge } from '../../components/CountBadge';
import { Text } from '../../components/Text';
import { formatCustomerName } from '../../customers/customerName';
import { settingsQueries } from '../../settings/settingsQueries';
import { useAgentNames } from '../../stores/memberQueries';
import { COMPACT_FONT_SCALE, spacing } from '../../theme';
import { formatDuration, MINUTE_MS, useTimeFormats } from '../../time/timeFormats';
import { useServerTime } from '../../time/useServerTime';
import { STATUS_TONES } from '../statusTones';
import { useRowPreview } from '../useRowPreview';

interface ConversationCardProps {
  conversation: Conversation;
  unreadCount: number;
  onPress: () => void;
  accessibilityProps: AccessibilityProps;
}

export function ConversationCard({
  conversation,
  unreadCount,
  onPress,
  accessibilityProps,
}: ConversationCardProps) {
  const { t } = useTranslation();
  const nowMs = useServerTime();
  const getAgentName = useAgentNames();
  const preview = useRowPreview(conversation);
  const overdueMs = useOverdueDuration(conversation, nowMs);
  const { assignee_id: assigneeId, customer, has_critical: isCritical } = conversation;

  const hasUnread = unreadCount > 0;
  const name = formatCustomerName(customer);
  const time = useTimeFormats().formatRelativeTime(conversation.last_message_at, nowMs);
  const status = t(`conversations.status.${conversation.status}`);
  const overdueLabel =
    overdueMs && t('inbox.row.unanswered', { duration: formatDuration(overdueMs) });
  const previewLabel = preview.label && t('inbox.row.prefix', { label: preview.label });
  const previewColor = hasUnread ? 'textPrimary' : 'textMuted';
  const spokenParts = [
    name,
    hasUnread && t('inbox.row.unreadCount', { count: unreadCount }),
    isCritical && t('inbox.row.critical'),
    overdueLabel,
    (previewLabel ?? '') + preview.text,
    time,
    status,
    assigneeId
      ? t('inbox.row.assignedTo', { name: getAgentName(assigneeId) })
      : t('conversations.unassigned'),
  ];

  return (
    <TouchableCard
      aria-label={spokenParts.filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.card}
      {...accessibilityProps}
    >
      <Avatar id={customer.id} name={customer.name} />
      <View style={styles.content}>
        <View style={styles.line}>
          <Text
            numberOfLines={1}
            style={styles.text}
            variant="name"
            weight={hasUnread ? 'heavy' : 'semibold'}
          >
            {name}
          </Text>
          <Text
            color={hasUnread ? 'accent' : 'textMuted'}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            variant="caption"
            weight={hasUnread ? 'bold' : 'medium'}
          >
            {time}
          </Text>
        </View>
        <View style={styles.line}>
          <Text
            color={previewLabel ? previewColor : (preview.color ?? previewColor)}
            numberOfLines={1}
            style={styles.text}
          >
            {previewLabel && (
              <Text
                color={preview.color ?? previewColor}
                weight={preview.color ? 'semibold' : 'regular'}
              >
                {previewLabel}
              </Text>
            )}
            {preview.text}
          </Text>
          <CountBadge count={unreadCount} />
        </View>
        <View style={styles.badges}>
          <Badge label={status} tone={STATUS_TONES[conversation.status]} />
          {isCritical && (
            <Badge icon={Flag} isIconFilled label={t('inbox.row.critical')} tone="danger" />
          )}
          {overdueLabel ? <Badge icon={Timer} label={overdueLabel} tone="warning" /> : null}
          <View style={styles.assignee}>
            {assigneeId ? (
              <Avatar id={assigneeId} name={getAgentName(assigneeId)} size={22} />
            ) : (
              <Text color="textMuted" maxFontSizeMultiplier={COMPACT_FONT_SCALE} variant="caption">
                {t('conversations.unassigned')}
              </Text>
            )}
          </View>
        </View>
      </View>
    </TouchableCard>
  );
}

/** How long the customer has waited, or null while that is within the store's delay. */
function useOverdueDuration(conversation: Conversation, nowMs: number): number | null {
  const { delayMinutes } = settingsQueries.endpoints.getStoreSettings.useQueryState(
    conversation.store_id,
    { selectFromResult: ({ currentData }) => ({ delayMinutes: currentData?.agent_delay_minutes }) }
  );
  if (conversation.unanswered_since === null || delayMinutes === undefined) {
    return null;
  }
  const waitedMs = nowMs - Date.parse(conversation.unanswered_since);
  return waitedMs >= delayMinutes * MINUTE_MS ? waitedMs : null;
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.md },
  content: { flex: 1, gap: 2 },
  line: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm, minHeight: 20 },
  // Right-to-left text starts at the left edge too, so the rows stay aligned.
  text: { flex: 1, textAlign: 'left' },
  badges: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 6,
    marginTop: spacing.xs,
    minHeight: 22,
  },
  assignee: { marginLeft: 'auto' },
});
