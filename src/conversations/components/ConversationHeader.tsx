import Check from 'lucide-react-native/icons/check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Conversation } from '../../api/conversationApi';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { useSheet } from '../../components/Sheet';
import { StackHeader } from '../../components/StackHeader';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useIsCompactLayout } from '../../components/useIsCompactLayout';
import { CustomerSheet } from '../../customers/components/CustomerSheet';
import { formatCustomerName, getFirstName } from '../../customers/customerName';
import { useAppSelector } from '../../state/hooks';
import { useActiveStore } from '../../stores/activeStore';
import { useAgentNames } from '../../stores/memberQueries';
import { COMPACT_FONT_SCALE, createThemedStyles, sizes, spacing, toneColors } from '../../theme';
import { selectUnreadCount } from '../conversationSelectors';
import { STATUS_TONES } from '../statusTones';
import { useConversationActions } from '../useConversationActions';
import { AssignSheet } from './AssignSheet';

interface ConversationHeaderProps {
  conversation: Conversation;
}

export function ConversationHeader({ conversation }: ConversationHeaderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isCompact = useIsCompactLayout();
  const { agent } = useActiveStore();
  const getAgentName = useAgentNames();
  const { toggleClosed } = useConversationActions(conversation);
  const hasUnread = useAppSelector(state => selectUnreadCount(state, conversation.id) > 0);
  const [isChangingStatus, setIsChangingStatus] = useState(false);
  const assignSheet = useSheet();
  const customerSheet = useSheet();
  const { assignee_id: assigneeId, customer, status } = conversation;

  async function changeStatus(): Promise<void> {
    setIsChangingStatus(true);
    // A chat is read only up to the last message displayed, so an unread one has unseen messages.
    await toggleClosed({ lastSeenSequence: hasUnread ? 0 : conversation.last_sequence });
    setIsChangingStatus(false);
  }

  function formatAssignee(): string {
    if (assigneeId === null) {
      return t('conversations.unassigned');
    }
    return assigneeId === agent.id ? t('common.you') : getFirstName(getAgentName(assigneeId));
  }

  const name = formatCustomerName(customer);
  const summary = `${t(`conversations.status.${status}`)}, ${formatAssignee()}`;
  const assignProps = { label: t('conversations.assign'), onPress: assignSheet.open };
  const statusProps = {
    icon: status === 'closed' ? RotateCcw : Check,
    label: t(status === 'closed' ? 'conversations.reopen' : 'conversations.close'),
    onPress: () => void changeStatus(),
  };

  return (
    <View style={styles.header}>
      <StackHeader>
        <Touchable
          aria-label={t('conversations.customerDetails', { name, summary })}
          onPress={customerSheet.open}
          style={styles.customer}
        >
          <Avatar id={customer.id} name={customer.name} size={36} />
          <View style={styles.titles}>
            <Text
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              numberOfLines={1}
              style={styles.name}
              variant="name"
              weight="bold"
            >
              {name}
            </Text>
            <Text
              color="textMuted"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              numberOfLines={1}
              variant="caption"
            >
              <Text
                color={toneColors[STATUS_TONES[status]].foreground}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                variant="caption"
                weight="bold"
              >
                {t(`conversations.shortStatus.${status}`)}
              </Text>
              {` · ${formatAssignee()}`}
            </Text>
          </View>
        </Touchable>
        {!isCompact ? (
          <>
            <Button {...assignProps} size="compact" variant="secondary" />
            <Button
              {...statusProps}
              isLoading={isChangingStatus}
              size="compact"
              variant="secondary"
            />
          </>
        ) : (
          <>
            <IconButton {...assignProps} icon={UserRoundPlus} variant="outlined" />
            <IconButton {...statusProps} isDisabled={isChangingStatus} variant="outlined" />
          </>
        )}
      </StackHeader>
      <AssignSheet controller={assignSheet} conversation={conversation} />
      <CustomerSheet controller={customerSheet} conversation={conversation} />
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    header: {
      backgroundColor: colors.surface,
      borderBottomColor: colors.border,
      borderBottomWidth: 1,
    },
    customer: {
      alignItems: 'center',
      flex: 1,
      flexDirection: 'row',
      gap: spacing.sm,
      minHeight: sizes.touchTarget,
    },
    titles: { flex: 1 },
    name: { textAlign: 'left' },
  })
);
