import Ellipsis from 'lucide-react-native/icons/ellipsis';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Conversation } from '../../api/conversationApi';
import { Badge } from '../../components/Badge';
import { useAnnouncement } from '../../components/useAnnouncement';
import { formatShortCustomerName } from '../../customers/customerName';
import { useAppSelector } from '../../state/hooks';
import { useAgentNames } from '../../stores/memberQueries';
import { spacing } from '../../theme';
import { selectIsCustomerTyping, selectTypingColleague } from '../typingSlice';

interface TypingIndicatorProps {
  conversation: Conversation;
}

export function TypingIndicator({ conversation: { id, customer } }: TypingIndicatorProps) {
  const { t } = useTranslation();
  const getAgentName = useAgentNames();
  const isCustomerTyping = useAppSelector(state => selectIsCustomerTyping(state, id));
  const colleague = useAppSelector(state => selectTypingColleague(state, id));
  const colleagueText =
    colleague &&
    t(colleague.isNote ? 'messages.colleagueWritingNote' : 'messages.colleagueReplying', {
      name: getAgentName(colleague.agentId),
    });
  useAnnouncement(colleagueText);
  if (!isCustomerTyping && !colleagueText) {
    return null;
  }
  return (
    <View style={styles.row}>
      {isCustomerTyping && (
        <Badge
          icon={Ellipsis}
          label={t('messages.customerTyping', { name: formatShortCustomerName(customer) })}
        />
      )}
      {colleagueText && (
        <View style={styles.colleague}>
          <Badge icon={PencilLine} label={colleagueText} tone="warning" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  colleague: { marginLeft: 'auto' },
});
