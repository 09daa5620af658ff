import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { spacing, useColors, type ColorName } from '../theme';

interface SpinnerProps {
  label?: string;
  color?: ColorName;
  padding?: number;
  style?: StyleProp<ViewStyle>;
}

export function Spinner({ label, color = 'textMuted', padding = spacing.lg, style }: SpinnerProps) {
  const { t } = useTranslation();
  const colors = useColors();
  // On phones `ActivityIndicator` ignores `aria-label`, so its parent carries the label.
  return (
    <View
      accessible
      aria-label={label ?? t('common.loading')}
      role="progressbar"
      style={[styles.spinner, { padding }, style]}
    >
      <ActivityIndicator aria-hidden color={colors[color]} />
    </View>
  );
}

const styles = StyleSheet.create({
  spinner: { alignItems: 'center', justifyContent: 'center' },
});
