import { StyleSheet } from 'react-native';

import { spacing } from '../theme';
import { Text } from './Text';

interface SectionLabelProps {
  label: string;
}

export function SectionLabel({ label }: SectionLabelProps) {
  return (
    <Text color="textMuted" role="heading" style={styles.label} variant="label">
      {label}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: { paddingTop: spacing.sm },
});
