import { StyleSheet, View } from 'react-native';

import type { Message } from '../../api/messageApi';
import { Text } from '../../components/Text';
import { useServices } from '../../native/services';
import { createThemedStyles, radii, spacing, useColors } from '../../theme';
import { BUBBLE_COLORS, type BubbleTone } from '../bubbleTone';
import { splitText } from '../textSegments';

interface TextBubbleProps {
  text: string;
  tone: BubbleTone;
  criticalRanges?: Message['critical_ranges'];
  /** Squares the top corner that faces the sender's previous bubble. */
  isContinuation?: boolean;
  isDeleted?: boolean;
}

export function TextBubble({
  text,
  tone,
  criticalRanges,
  isContinuation = false,
  isDeleted = false,
}: TextBubbleProps) {
  const styles = useStyles();
  const colors = useColors();
  const { links } = useServices();
  const bubbleColors = BUBBLE_COLORS[tone];
  const variant = isDeleted || tone === 'auto' ? 'body' : 'message';
  const topRadius = isContinuation ? radii.joined : radii.card;
  return (
    <View
      style={[
        styles.bubble,
        tone === 'incoming'
          ? { borderBottomLeftRadius: radii.joined, borderTopLeftRadius: topRadius }
          : { borderBottomRightRadius: radii.joined, borderTopRightRadius: topRadius },
        isDeleted ? styles.deleted : { backgroundColor: colors[bubbleColors.background] },
        tone === 'auto' && styles.auto,
        tone === 'note' && !isDeleted && styles.note,
      ]}
    >
      <Text color={isDeleted ? 'textMuted' : bubbleColors.text} variant={variant}>
        {splitText(text, criticalRanges).map(({ text: segment, url, isCritical }, index) =>
          url === null && !isCritical ? (
            segment
          ) : (
            <Text
              color={isCritical ? 'danger' : bubbleColors.link}
              key={index}
              onPress={url ? () => void links.openUrl(url).catch(() => undefined) : undefined}
              role={url ? 'link' : undefined}
              style={[url !== null && styles.link, isCritical && styles.keyword]}
              variant={variant}
              weight={isCritical ? 'bold' : 'regular'}
            >
              {segment}
            </Text>
          )
        )}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    bubble: {
      borderRadius: radii.card,
      maxWidth: '100%',
      paddingHorizontal: spacing.md,
      paddingVertical: 9,
    },
    auto: { borderColor: colors.textMuted, borderStyle: 'dashed', borderWidth: 1 },
    note: { borderColor: colors.warning, borderWidth: 1 },
    deleted: { borderColor: colors.border, borderWidth: 1 },
    link: { textDecorationLine: 'underline' },
    keyword: { backgroundColor: colors.dangerSoft },
  })
);
