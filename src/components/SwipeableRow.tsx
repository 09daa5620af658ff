import type { LucideIcon } from 'lucide-react-native';
import { useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { useServices } from '../native/services';
import { COMPACT_FONT_SCALE, radii, spacing, toneColors, useColors, type Tone } from '../theme';
import { Icon } from './Icon';
import { IsSwipedContext } from './swipeContext';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface RowAction {
  label: string;
  icon: LucideIcon;
  tone: Tone;
  onPress: () => void;
}

interface SwipeableRowProps {
  /** Identifies the content, so that a recycled list cell starts closed. */
  itemId: string;
  actions: RowAction[];
  children: ReactNode;
}

/** Reveals `actions` on a swipe to the left. Give the child `buildAccessibilityActions(actions)`. */
export function SwipeableRow({ itemId, actions, children }: SwipeableRowProps) {
  const { haptics } = useServices();
  const colors = useColors();
  const swipeable = useRef<SwipeableMethods>(null);
  const [revealedItemId, setRevealedItemId] = useState<string | null>(null);
  const isRevealed = revealedItemId === itemId;
  useLayoutEffect(() => {
    swipeable.current?.reset();
    setRevealedItemId(null);
  }, [itemId]);

  // The container always has its final width, because the swipe distance is measured from it.
  const renderActions = () => (
    <View style={[styles.actions, { width: actions.length * (ACTION_WIDTH + spacing.sm) }]}>
      {isRevealed &&
        actions.map(({ label, icon, tone, onPress }) => (
          <Touchable
            aria-label={label}
            key={label}
            onPress={() => {
              haptics.playLightImpact();
              swipeable.current?.close();
              onPress();
            }}
            style={[styles.action, { backgroundColor: colors[toneColors[tone].background] }]}
          >
            <Icon color={toneColors[tone].foreground} icon={icon} />
            <Text
              color={toneColors[tone].foreground}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              style={styles.label}
              variant="badge"
            >
              {label}
            </Text>
          </Touchable>
        ))}
    </View>
  );

  return (
    <Swipeable
      onSwipeableClose={() => {
        setRevealedItemId(null);
      }}
      onSwipeableOpenStartDrag={() => {
        setRevealedItemId(itemId);
      }}
      overshootRight={false}
      ref={swipeable}
      renderRightActions={renderActions}
    >
      <IsSwipedContext value={isRevealed}>{children}</IsSwipedContext>
    </Swipeable>
  );
}

/** Offers the swipe actions to screen readers, which cannot swipe. */
export function buildAccessibilityActions(actions: RowAction[]): AccessibilityProps {
  return {
    accessibilityActions: actions.map(({ label }) => ({ name: label, label })),
    onAccessibilityAction: event => {
      actions.find(({ label }) => label === event.nativeEvent.actionName)?.onPress();
    },
  };
}

const ACTION_WIDTH = 68;

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.sm, paddingLeft: spacing.sm },
  action: {
    alignItems: 'center',
    borderRadius: radii.card,
    gap: spacing.xs,
    justifyContent: 'center',
    width: ACTION_WIDTH,
  },
  label: { textAlign: 'center' },
});
