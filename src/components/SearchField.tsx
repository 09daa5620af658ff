import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type StyleProp, type ViewStyle } from 'react-native';

import {
  createThemedStyles,
  radii,
  sizes,
  spacing,
  typography,
  useActiveColorScheme,
  useColors,
} from '../theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps {
  value: string;
  onChangeText: (value: string) => void;
  placeholder: string;
  autoFocus?: boolean;
  maxLength?: number;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({ style, ...inputProps }: SearchFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={[styles.field, style]}>
      <Icon color="textMuted" icon={Search} size={18} />
      <TextInput
        aria-label={inputProps.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        keyboardAppearance={useActiveColorScheme()}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.textMuted}
        returnKeyType="search"
        selectionColor={colors.accent}
        style={styles.input}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon={X}
          label={t('common.clearSearch')}
          onPress={() => {
            inputProps.onChangeText('');
          }}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    field: {
      alignItems: 'center',
      backgroundColor: colors.surface,
      borderColor: colors.border,
      borderRadius: radii.field,
      borderWidth: 1,
      flexDirection: 'row',
      gap: spacing.sm,
      paddingLeft: spacing.md,
    },
    input: {
      color: colors.textPrimary,
      flex: 1,
      fontFamily: typography.message.fontFamily,
      fontSize: typography.message.fontSize,
      minHeight: sizes.touchTarget,
      minWidth: 0,
      padding: 0,
    },
  })
);
