import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../theme';
import { Screen } from './Screen';
import { ScrollContent } from './ScrollContent';
import { StackHeader } from './StackHeader';
import { Text } from './Text';

interface StackPageProps {
  title: string;
  description?: string;
  headerAction?: ReactNode;
  /** Stays below the header while the content scrolls. */
  banner?: ReactNode;
  children: ReactNode;
}

/** The layout of a pushed screen with scrolling content, such as a form. */
export function StackPage({ title, description, headerAction, banner, children }: StackPageProps) {
  return (
    <Screen>
      <StackHeader title={title}>{headerAction}</StackHeader>
      {banner}
      <ScrollContent style={styles.content}>
        {description !== undefined && <Text color="textSecondary">{description}</Text>}
        {children}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingTop: spacing.sm },
});
