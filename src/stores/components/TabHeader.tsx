import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { COMPACT_FONT_SCALE, sizes, spacing } from '../../theme';
import { useActiveStore } from '../activeStore';

interface TabHeaderProps {
  title: string;
  /** Outlined icon buttons. */
  children?: ReactNode;
}

export function TabHeader({ title, children }: TabHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { membership, hasOtherStores } = useActiveStore();
  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.xs }]}>
      <View style={styles.titles}>
        <View aria-hidden={hasOtherStores} style={styles.storeName}>
          <Text
            color="textMuted"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            numberOfLines={1}
            style={styles.storeNameText}
            variant="control"
            weight="semibold"
          >
            {membership.store_name}
          </Text>
          {hasOtherStores && <Icon color="textMuted" icon={ChevronDown} size={sizes.smallIcon} />}
        </View>
        <Text
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          numberOfLines={1}
          role="heading"
          variant="title"
        >
          {title}
        </Text>
        {hasOtherStores && (
          <Touchable
            aria-label={t('stores.switchStore', { name: membership.store_name })}
            onPress={() => navigation.navigate('StorePicker')}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.sm,
    paddingBottom: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  titles: { flex: 1 },
  storeName: { alignItems: 'center', flexDirection: 'row', gap: spacing.xs },
  storeNameText: { flexShrink: 1 },
});
