import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { spacing, type ColorName } from '../../theme';

interface BubbleFooterProps {
  children: ReactNode;
}

export function BubbleFooter({ children }: BubbleFooterProps) {
  return <View style={styles.footer}>{children}</View>;
}

interface FooterIconProps {
  icon: LucideIcon;
  label: string;
  color?: ColorName;
  isFilled?: boolean;
}

export function FooterIcon({ label, color = 'textMuted', ...iconProps }: FooterIconProps) {
  return (
    <View accessible aria-label={label} role="img">
      <Icon color={color} size={12} {...iconProps} />
    </View>
  );
}

interface FooterTextProps {
  parts: (string | false | null)[];
}

export function FooterText({ parts }: FooterTextProps) {
  return (
    <Text color="textMuted" variant="caption" weight="regular">
      {parts.filter(Boolean).join(' · ')}
    </Text>
  );
}

const styles = StyleSheet.create({
  footer: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    maxWidth: '85%',
    paddingBottom: 2,
    paddingHorizontal: spacing.xs,
  },
});
