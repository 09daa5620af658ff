import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { Text } from './Text';

interface FieldGroupProps {
  label: string;
  children: ReactNode;
}

/** Labels its children the way a `TextField` is labelled. */
export function FieldGroup({ label, children }: FieldGroupProps) {
  return (
    <View style={styles.group}>
      <Text color="textMuted" role="heading" variant="label">
        {label}
      </Text>
      {children}
    </View>
  );
}

interface ChipRowProps {
  children: ReactNode;
}

export function ChipRow({ children }: ChipRowProps) {
  return <View style={styles.chips}>{children}</View>;
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
