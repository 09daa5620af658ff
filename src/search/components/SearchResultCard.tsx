import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import type { MatchedMessage, SearchResult } from '../../api/searchApi';
import { Avatar } from '../../components/Avatar';
import { TouchableCard } from '../../components/Card';
import { Text } from '../../components/Text';
import { conversationsReceived } from '../../conversations/conversationsSlice';
import { formatCustomerName } from '../../customers/customerName';
import { i18n } from '../../i18n';
import { useAppDispatch } from '../../state/hooks';
import { COMPACT_FONT_SCALE, spacing } from '../../theme';
import { useTimeFormats } from '../../time/timeFormats';
import { useServerTime } from '../../time/useServerTime';
import { HighlightedText } from './HighlightedText';

interface SearchResultCardProps {
  result: SearchResult;
}

export function SearchResultCard({ result }: SearchResultCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { conversation, message } = result;
  const { customer } = conversation;
  const name = formatCustomerName(customer);
  const time = useTimeFormats().formatRelativeTime(
    message?.created_at ?? conversation.last_message_at,
    useServerTime()
  );
  const status = { text: t(`conversations.status.${conversation.status}`), is_match: false };
  const details = message?.snippet ?? (customer.email ? result.customer_email : [status]);
  const senderPrefix = message ? formatSenderPrefix(message) : '';

  function openResult(): void {
    Keyboard.dismiss();
    // The chat may not be in the inbox's pages, and its header needs it at once.
    dispatch(conversationsReceived({ conversations: [conversation] }));
    navigation.navigate('Conversation', {
      conversationId: conversation.id,
      sequence: message?.sequence,
    });
  }

  return (
    <TouchableCard
      aria-label={[name, senderPrefix + details.map(({ text }) => text).join(''), time].join(', ')}
      onPress={openResult}
      style={styles.card}
    >
      <Avatar id={customer.id} name={customer.name} />
      <View style={styles.content}>
        <View style={styles.line}>
          <Text numberOfLines={1} style={[styles.text, styles.name]} variant="name">
            {customer.name && !message ? <HighlightedText segments={result.customer_name} /> : name}
          </Text>
          <Text color="textMuted" maxFontSizeMultiplier={COMPACT_FONT_SCALE} variant="caption">
            {time}
          </Text>
        </View>
        <Text color="textSecondary" numberOfLines={3} style={styles.text}>
          <Text color={message?.is_note ? 'warning' : 'textMuted'} weight="medium">
            {senderPrefix}
          </Text>
          <HighlightedText segments={details} />
        </Text>
      </View>
    </TouchableCard>
  );
}

function formatSenderPrefix({ sender_type, is_note }: MatchedMessage): string {
  if (sender_type === 'customer') {
    return '';
  }
  const label = i18n.t(`search.sender.${is_note ? 'note' : sender_type}`);
  return i18n.t('inbox.row.prefix', { label });
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.md },
  content: { flex: 1, gap: 2 },
  line: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm },
  name: { flex: 1 },
  text: { textAlign: 'left' },
});
