import Star from 'lucide-react-native/icons/star';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type AccessibilityProps } from 'react-native';

import type { QuickReply } from '../../api/quickReplyApi';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IsSwipedContext } from '../../components/swipeContext';
import { Touchable } from '../../components/Touchable';
import { sizes, spacing } from '../../theme';
import { formatSpokenSummary, QuickReplySummary } from './QuickReplySummary';

interface QuickReplyCardProps {
  reply: QuickReply;
  /** The body with its placeholders filled in. */
  text: string;
  lineCount?: number;
  onPress: () => void;
  onToggleFavorite: (reply: QuickReply) => void;
  accessibilityProps?: AccessibilityProps;
}

export function QuickReplyCard({
  reply,
  text,
  lineCount,
  onPress,
  onToggleFavorite,
  accessibilityProps,
}: QuickReplyCardProps) {
  const { t } = useTranslation();
  // A press on a swiped card ends the swipe or closes the row.
  const isSwiped = useContext(IsSwipedContext);
  const { title, favorite } = reply;
  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={formatSpokenSummary(title, text)}
        onPress={isSwiped ? undefined : onPress}
        style={styles.content}
        {...accessibilityProps}
      >
        <QuickReplySummary lineCount={lineCount} text={text} title={title} />
      </Touchable>
      <Touchable
        aria-checked={favorite}
        aria-label={t('quickReplies.favorite', { title })}
        onPress={isSwiped ? undefined : () => onToggleFavorite(reply)}
        role="checkbox"
        style={styles.star}
      >
        <Icon color={favorite ? 'favorite' : 'textMuted'} icon={Star} isFilled={favorite} />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', padding: 0 },
  content: { flex: 1, flexDirection: 'row', paddingLeft: spacing.md, paddingVertical: spacing.md },
  star: { alignItems: 'center', justifyContent: 'center', width: sizes.touchTarget },
});
