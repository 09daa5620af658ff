import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { BUBBLE_COLORS, type BubbleTone } from '../../messages/bubbleTone';
import { radii, sizes, spacing, useColors } from '../../theme';

interface DocumentCardProps {
  name: string;
  caption: string;
  tone: BubbleTone;
  /** Replaces the file icon. */
  status?: ReactNode;
}

export function DocumentCard({ name, caption, tone, status }: DocumentCardProps) {
  const colors = useColors();
  const { background, text } = BUBBLE_COLORS[tone];
  return (
    <View
      style={[
        styles.card,
        tone === 'incoming' ? styles.incoming : styles.outgoing,
        { backgroundColor: colors[background] },
        tone === 'note' && { borderColor: colors.warning, borderWidth: 1 },
      ]}
    >
      <View style={styles.icon}>
        <View style={[styles.iconTint, { backgroundColor: colors[text] }]} />
        <View>{status ?? <Icon color={text} icon={getDocumentIcon(name)} size={22} />}</View>
      </View>
      <View style={styles.text}>
        <Text color={text} ellipsizeMode="middle" numberOfLines={1} weight="bold">
          {name}
        </Text>
        <Text color={text} style={styles.caption} variant="caption" weight="regular">
          {caption}
        </Text>
      </View>
    </View>
  );
}

export function getDocumentIcon(name: string) {
  return /\.xlsx?$/i.test(name) ? FileSpreadsheet : FileText;
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    borderRadius: radii.card,
    flexDirection: 'row',
    gap: spacing.md,
    maxWidth: '100%',
    padding: 10,
    paddingRight: spacing.lg,
  },
  incoming: { borderBottomLeftRadius: radii.joined },
  outgoing: { borderBottomRightRadius: radii.joined },
  icon: {
    alignItems: 'center',
    height: sizes.touchTarget,
    justifyContent: 'center',
    width: sizes.touchTarget,
  },
  iconTint: { borderRadius: radii.field, inset: 0, opacity: 0.1, position: 'absolute' },
  text: { flexShrink: 1, gap: 1 },
  caption: { fontVariant: ['tabular-nums'] },
});
