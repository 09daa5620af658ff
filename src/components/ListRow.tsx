import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { COMPACT_FONT_SCALE, spacing } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  description?: string;
  value?: string;
  icon?: LucideIcon;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => void;
  hasChevron?: boolean;
  /** Makes the row one option of a single choice. */
  isSelected?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

export function ListRow({
  title,
  description,
  value,
  icon,
  leading,
  trailing,
  onPress,
  hasChevron = false,
  isSelected,
  isDestructive = false,
  isDisabled = false,
}: ListRowProps) {
  const enabledTitleColor = isDestructive ? 'danger' : 'textPrimary';
  const content = (
    <>
      {icon && <Icon color={isDestructive ? 'danger' : 'textSecondary'} icon={icon} />}
      {leading}
      <View style={styles.text}>
        <Text
          color={isDisabled ? 'textMuted' : enabledTitleColor}
          style={styles.title}
          variant="name"
        >
          {title}
        </Text>
        {description !== undefined && <Text color="textMuted">{description}</Text>}
      </View>
      {value !== undefined && (
        <Text color="textMuted" maxFontSizeMultiplier={COMPACT_FONT_SCALE} style={styles.value}>
          {value}
        </Text>
      )}
      {trailing}
      {isSelected && <Icon color="accent" icon={Check} />}
      {hasChevron && (
        <View style={styles.chevron}>
          <Icon color="textMuted" icon={ChevronRight} size={16} />
        </View>
      )}
    </>
  );
  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable
      aria-checked={isSelected}
      aria-label={[title, description, value].filter(Boolean).join(', ')}
      disabled={isDisabled}
      onPress={onPress}
      role={isSelected === undefined ? 'button' : 'radio'}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    minHeight: 50,
    paddingVertical: 10,
  },
  text: { flex: 1 },
  title: { fontSize: 15 },
  value: { maxWidth: '45%', textAlign: 'right' },
  chevron: { marginLeft: -spacing.sm },
});
