import { useState, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import {
  createThemedStyles,
  radii,
  spacing,
  typography,
  useActiveColorScheme,
  useColors,
} from '../theme';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface TextFieldProps extends TextInputProps {
  label: string;
  hint?: string;
  error?: string;
  /** Shown opposite the label, such as "12 / 40". */
  counter?: string;
  ref?: Ref<TextInput>;
}

export function TextField({ label, hint, error, counter, style, ...inputProps }: TextFieldProps) {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <Text color="textMuted" variant="label">
          {label}
        </Text>
        {counter !== undefined && (
          <Text color={error ? 'danger' : 'textMuted'} variant="caption">
            {counter}
          </Text>
        )}
      </View>
      <TextInput
        aria-label={label}
        keyboardAppearance={useActiveColorScheme()}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.textMuted}
        selectionColor={colors.accent}
        {...inputProps}
        onBlur={event => {
          setIsFocused(false);
          inputProps.onBlur?.(event);
        }}
        onFocus={event => {
          setIsFocused(true);
          inputProps.onFocus?.(event);
        }}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
          style,
        ]}
      />
      {error ? (
        <Text color="danger" role="alert" variant="caption">
          {error}
        </Text>
      ) : (
        hint !== undefined && (
          <Text color="textMuted" variant="caption">
            {hint}
          </Text>
        )
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    field: { gap: spacing.sm },
    labelRow: { alignItems: 'center', flexDirection: 'row', justifyContent: 'space-between' },
    input: {
      backgroundColor: colors.surface,
      borderColor: colors.border,
      borderRadius: radii.field,
      borderWidth: 1,
      color: colors.textPrimary,
      fontFamily: typography.message.fontFamily,
      fontSize: typography.message.fontSize,
      minHeight: 48,
      padding: spacing.md,
    },
    // iOS misaligns the text of a single-line field that has a line height.
    multiline: {
      lineHeight: typography.message.lineHeight,
      minHeight: 132,
      textAlignVertical: 'top',
    },
    focused: { borderColor: colors.accent },
    invalid: { borderColor: colors.danger },
  })
);
