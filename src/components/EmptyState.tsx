import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '../theme';
import { Button } from './Button';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  description: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ icon, title, description, tone, action }: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} size={72} tone={tone} />
      <Text role="heading" style={styles.title} variant="heading">
        {title}
      </Text>
      <Text color="textMuted" style={styles.description}>
        {description}
      </Text>
      {action && <Button {...action} size="compact" style={styles.action} variant="secondary" />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', flexGrow: 1, justifyContent: 'center', padding: spacing.xxl },
  title: { marginTop: spacing.lg, textAlign: 'center' },
  description: { marginTop: spacing.sm, maxWidth: 300, textAlign: 'center' },
  action: { marginTop: spacing.lg, paddingHorizontal: spacing.lg },
});
