import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COMPACT_FONT_SCALE, spacing } from '../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface StackHeaderProps {
  title?: string;
  /** Follows the title, or fills the row when there is none. */
  children?: ReactNode;
}

/** The header of a pushed screen. */
export function StackHeader({ title, children }: StackHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.header,
        title !== undefined && styles.titledHeader,
        { paddingTop: insets.top + spacing.sm },
      ]}
    >
      <View style={styles.backButton}>
        <IconButton
          icon={ChevronLeft}
          label={t('common.back')}
          onPress={() => {
            navigation.goBack();
          }}
        />
      </View>
      {title !== undefined && (
        <Text
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          numberOfLines={2}
          role="heading"
          style={styles.title}
          variant="heading"
        >
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 6,
    paddingBottom: spacing.sm,
    paddingRight: spacing.md,
  },
  // Aligns the action with the content. A header without a title needs the width for its children.
  titledHeader: { paddingRight: spacing.lg },
  backButton: { marginRight: -6 },
  title: { flex: 1 },
});
