import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Message } from '../../api/messageApi';
import { Text } from '../../components/Text';
import { useActiveStore } from '../../stores/activeStore';
import { useAgentNames } from '../../stores/memberQueries';
import { createThemedStyles, spacing } from '../../theme';
import { useTimeFormats } from '../../time/timeFormats';
import { useServerTime } from '../../time/useServerTime';
import { useSenderName } from '../useSenderName';

interface DaySeparatorProps {
  time: string;
  isStartOfChat: boolean;
}

export function DaySeparator({ time, isStartOfChat }: DaySeparatorProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const nowMs = useServerTime();
  return (
    <>
      {isStartOfChat && (
        <Text color="textMuted" style={styles.start} variant="caption">
          {t('messages.startOfHistory')}
        </Text>
      )}
      <Text color="textMuted" role="heading" style={styles.day} variant="label">
        {useTimeFormats().formatDay(time, nowMs)}
      </Text>
    </>
  );
}

export function UnreadMarker() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.marker}>
      <View style={styles.markerLine} />
      <Text color="accent" variant="label">
        {t('messages.unreadMarker')}
      </Text>
      <View style={styles.markerLine} />
    </View>
  );
}

export function ActivityLine({ message }: { message: Message }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { agent } = useActiveStore();
  const getAgentName = useAgentNames();
  const actor = useSenderName(message);
  const time = useTimeFormats().formatClockTime(message.created_at);
  if (!message.activity) {
    return null;
  }

  const { kind, assignee_id: assigneeId } = message.activity;
  let text: string = t(`messages.activity.${kind}`, { actor, assignee: getAgentName(assigneeId) });
  if (kind === 'assigned' && assigneeId === message.sender_agent_id) {
    text = t('messages.activity.took', { actor });
  } else if (kind === 'assigned' && assigneeId === agent.id) {
    text = t('messages.activity.assignedToYou', { actor });
  }
  return (
    <Text color="textMuted" style={styles.activity} variant="caption">
      {`${text} · ${time}`}
    </Text>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    start: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg, textAlign: 'center' },
    day: { paddingBottom: spacing.xs, paddingTop: spacing.lg, textAlign: 'center' },
    marker: {
      alignItems: 'center',
      flexDirection: 'row',
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingTop: spacing.md,
    },
    markerLine: { backgroundColor: colors.accent, flex: 1, height: 1, opacity: 0.4 },
    activity: {
      paddingBottom: spacing.xs,
      paddingHorizontal: spacing.xxl,
      paddingTop: spacing.md,
      textAlign: 'center',
    },
  })
);
