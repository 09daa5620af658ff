import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../theme';

interface ScrollContentProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** The scrolling body of a screen. It keeps the focused field above the keyboard. */
export function ScrollContent({ children, style }: ScrollContentProps) {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
      bottomOffset={spacing.xxxl}
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }, style]}
      keyboardShouldPersistTaps="handled"
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.lg },
});
