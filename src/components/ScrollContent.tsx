import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../theme';

interface ScrollContentProps {
  children: ReactNode;
  gap?: number;
}

/** The scrolling body of a screen. It keeps the focused field above the keyboard. */
export function ScrollContent({ children, gap = spacing.sm }: ScrollContentProps) {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
      bottomOffset={spacing.xxxl}
      contentContainerStyle={[styles.content, { gap, paddingBottom: insets.bottom + spacing.lg }]}
      keyboardShouldPersistTaps="handled"
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.lg },
});
