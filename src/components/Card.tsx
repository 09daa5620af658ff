import type { ComponentProps } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { createThemedStyles, radii, spacing } from '../theme';
import { Touchable } from './Touchable';

export function Card({ style, ...props }: ViewProps) {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...props} />;
}

export function TouchableCard({ style, ...props }: ComponentProps<typeof Touchable>) {
  const styles = useStyles();
  return <Touchable style={[styles.card, style]} {...props} />;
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
