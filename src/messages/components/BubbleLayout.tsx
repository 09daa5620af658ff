import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { i18n } from '../../i18n';
import { useServices } from '../../native/services';
import { createThemedStyles, spacing } from '../../theme';
import type { BubbleTone } from '../bubbleTone';

const LONG_PRESS_DURATION_MS = 350;

interface BubbleLayoutProps {
  tone: BubbleTone;
  startsGroup: boolean;
  /** Shown above a colleague's group. */
  senderName?: string;
  isHighlighted?: boolean;
  accessibilityLabel: string;
  onLongPress?: () => void;
  attachments: ReactNode;
  text: ReactNode;
  footer: ReactNode;
}

/** Aligns the parts of a message, sent or unsent, and opens its actions on a long press. */
export function BubbleLayout({
  tone,
  startsGroup,
  senderName,
  isHighlighted = false,
  accessibilityLabel,
  onLongPress,
  attachments,
  text,
  footer,
}: BubbleLayoutProps) {
  const styles = useStyles();
  const { haptics } = useServices();
  const alignment = tone === 'incoming' ? styles.incoming : styles.outgoing;
  const heading = [tone === 'note' && i18n.t('messages.note'), senderName]
    .filter(Boolean)
    .join(' · ');
  const longPress = Gesture.LongPress()
    .enabled(onLongPress !== undefined)
    .minDuration(LONG_PRESS_DURATION_MS)
    .runOnJS(true)
    .onStart(() => {
      haptics.playLightImpact();
      onLongPress?.();
    });

  return (
    <View
      style={[
        styles.row,
        alignment,
        startsGroup && styles.groupStart,
        isHighlighted && styles.highlighted,
      ]}
    >
      {startsGroup && heading !== '' && (
        <View style={styles.heading}>
          {tone === 'note' && <Icon color="warning" icon={Lock} size={12} />}
          <Text
            color={tone === 'note' ? 'warning' : 'textMuted'}
            numberOfLines={1}
            style={styles.headingText}
            variant="caption"
            weight="semibold"
          >
            {heading}
          </Text>
        </View>
      )}
      <GestureDetector gesture={longPress} touchAction="pan-y">
        <View collapsable={false} style={[styles.content, alignment]}>
          {attachments}
          {/* Attachments stay outside, because an accessible view hides its children's actions. */}
          <View
            accessibilityActions={
              onLongPress && [{ name: 'longpress', label: i18n.t('messages.actions.title') }]
            }
            accessible
            aria-label={accessibilityLabel}
            onAccessibilityAction={onLongPress}
            role="article"
            style={[styles.text, alignment, !text && styles.labelOnly]}
          >
            {text}
          </View>
        </View>
      </GestureDetector>
      {footer}
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    row: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: 1.5 },
    incoming: { alignItems: 'flex-start' },
    outgoing: { alignItems: 'flex-end' },
    groupStart: { paddingTop: spacing.sm },
    highlighted: { backgroundColor: colors.accentSoft },
    heading: {
      alignItems: 'center',
      flexDirection: 'row',
      gap: spacing.xs,
      maxWidth: '78%',
      paddingHorizontal: spacing.xs,
    },
    headingText: { flexShrink: 1 },
    content: { gap: 3, maxWidth: '78%' },
    text: { maxWidth: '100%' },
    // Screen readers skip a view without an area.
    labelOnly: { alignSelf: 'stretch', height: 3, marginTop: -6 },
  })
);
