import type { ReactNode } from 'react';

import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { StackHeader } from '../../components/StackHeader';
import { Text } from '../../components/Text';
import { spacing } from '../../theme';

interface SettingsPageProps {
  title: string;
  description?: string;
  headerAction?: ReactNode;
  /** Stays below the header while the content scrolls. */
  banner?: ReactNode;
  children: ReactNode;
}

/** The layout of a screen that the Settings tab pushes. */
export function SettingsPage({
  title,
  description,
  headerAction,
  banner,
  children,
}: SettingsPageProps) {
  return (
    <Screen>
      <StackHeader title={title}>{headerAction}</StackHeader>
      {banner}
      <ScrollContent gap={spacing.lg}>
        {description !== undefined && <Text color="textSecondary">{description}</Text>}
        {children}
      </ScrollContent>
    </Screen>
  );
}
