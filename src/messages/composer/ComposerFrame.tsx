import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { COMPACT_FONT_SCALE, createThemedStyles, sizes, spacing } from '../../theme';

export interface ComposerMode {
  icon: LucideIcon;
  text: string;
  color: 'accent' | 'warning' | 'textMuted';
  exit?: { label: string; onPress: () => void };
}

interface ComposerFrameProps {
  /** Names what the composer does when that is not an ordinary reply. */
  mode?: ComposerMode;
  isNote: boolean;
  children: ReactNode;
}

export function ComposerFrame({ mode, isNote, children }: ComposerFrameProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.frame,
        isNote && styles.noteFrame,
        { paddingBottom: insets.bottom + spacing.sm },
      ]}
    >
      {mode && (
        <View style={[styles.mode, !mode.exit && styles.notice]}>
          <Icon color={mode.color} icon={mode.icon} size={sizes.smallIcon} />
          <Text
            color={mode.color}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={styles.modeText}
            variant="control"
            weight="semibold"
          >
            {mode.text}
          </Text>
          {mode.exit && <IconButton color={mode.color} icon={X} {...mode.exit} />}
        </View>
      )}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    frame: { backgroundColor: colors.surface, borderTopColor: colors.border, borderTopWidth: 1 },
    noteFrame: { backgroundColor: colors.warningSoft, borderTopColor: colors.warning },
    mode: {
      alignItems: 'center',
      flexDirection: 'row',
      gap: spacing.sm,
      marginBottom: -spacing.sm,
      paddingLeft: spacing.lg,
      paddingRight: spacing.md,
    },
    notice: { marginBottom: 0, paddingTop: spacing.sm },
    modeText: { flex: 1 },
  })
);
