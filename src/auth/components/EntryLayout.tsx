import ConciergeBell from 'lucide-react-native/icons/concierge-bell';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../../components/Icon';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { COMPACT_FONT_SCALE, createThemedStyles, radii, spacing } from '../../theme';

interface EntryLayoutProps {
  title: string;
  description: string;
  illustration?: ReactNode;
  children: ReactNode;
}

/** The frame of the screens that come before a store is open. */
export function EntryLayout({ title, description, illustration, children }: EntryLayoutProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Screen>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[
          styles.content,
          { paddingBottom: insets.bottom + spacing.md, paddingTop: insets.top },
        ]}
      >
        <View style={styles.illustration}>{illustration}</View>
        <View style={styles.logo}>
          <Icon color="onAccent" icon={ConciergeBell} size={30} />
        </View>
        <Text maxFontSizeMultiplier={COMPACT_FONT_SCALE} role="heading" variant="display">
          {title}
        </Text>
        <Text color="textSecondary" variant="message">
          {description}
        </Text>
        <View style={styles.actions}>{children}</View>
      </ScrollView>
    </Screen>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.xl },
    illustration: { flexGrow: 1, justifyContent: 'center', paddingVertical: spacing.xl },
    logo: {
      alignItems: 'center',
      backgroundColor: colors.accent,
      borderRadius: radii.card,
      height: 56,
      justifyContent: 'center',
      width: 56,
    },
    actions: { gap: spacing.sm, marginTop: spacing.lg },
  })
);
