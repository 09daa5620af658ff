import { useContext, type ComponentProps } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { createThemedStyles, radii, spacing } from '../theme';
import { IsSwipedContext } from './swipeContext';
import { Touchable } from './Touchable';

export function Card({ style, ...props }: ViewProps) {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...props} />;
}

/** Ignores a press while it is swiped aside: that press ends the swipe, or closes the row. */
export function TouchableCard({ style, onPress, ...props }: ComponentProps<typeof Touchable>) {
  const styles = useStyles();
  const isSwiped = useContext(IsSwipedContext);
  return (
    <Touchable onPress={isSwiped ? undefined : onPress} style={[styles.card, style]} {...props} />
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    card: {
      backgroundColor: colors.surface,
      borderColor: colors.border,
      borderRadius: radii.card,
      borderWidth: 1,
      padding: spacing.md,
    },
  })
);
