import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { Text } from '../../components/Text';
import {
  createThemedStyles,
  radii,
  sizes,
  spacing,
  typography,
  useActiveColorScheme,
  useColors,
} from '../../theme';
import { MAX_TEXT_LENGTH, measureText } from '../messageRules';

const MAX_LINE_COUNT = 6;
const COUNTER_THRESHOLD = MAX_TEXT_LENGTH - 400;

interface ComposerFieldProps extends TextInputProps {
  value: string;
  leadingButton?: ReactNode;
  /** Buttons inside the field. */
  accessories?: ReactNode;
  submitButton: ReactNode;
  ref?: Ref<TextInput>;
}

export function ComposerField({
  leadingButton,
  accessories,
  submitButton,
  placeholder,
  ...inputProps
}: ComposerFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const counts = { length: measureText(inputProps.value), limit: MAX_TEXT_LENGTH };
  const isTooLong = counts.length > MAX_TEXT_LENGTH;
  const isEmpty = inputProps.value === '';
  return (
    <>
      {counts.length >= COUNTER_THRESHOLD && (
        <Text
          color={isTooLong ? 'danger' : 'textMuted'}
          role={isTooLong ? 'alert' : undefined}
          style={styles.counter}
          variant="caption"
        >
          {t(isTooLong ? 'messages.composer.tooLong' : 'common.lengthCounter', counts)}
        </Text>
      )}
      <View style={[styles.row, !leadingButton && styles.rowWithoutButton]}>
        {leadingButton}
        <View style={[styles.field, isTooLong && styles.invalidField]}>
          <View style={styles.inputContainer}>
            {/*
              This text sizes the field and doubles as a one-line placeholder. A multi-line input
              does not grow when its value is set from code, as a quick reply does.
            */}
            <Text
              aria-hidden
              color="textMuted"
              numberOfLines={isEmpty ? 1 : MAX_LINE_COUNT}
              style={[styles.sizingText, !isEmpty && styles.invisible]}
              variant="message"
            >
              {isEmpty ? placeholder : `${inputProps.value}\u200b`}
            </Text>
            <TextInput
              accessibilityHint={placeholder}
              aria-label={t('messages.composer.label')}
              keyboardAppearance={useActiveColorScheme()}
              maxFontSizeMultiplier={2}
              multiline
              selectionColor={colors.accent}
              style={[StyleSheet.absoluteFill, styles.input]}
              {...inputProps}
            />
          </View>
          {accessories}
        </View>
        {submitButton}
      </View>
    </>
  );
}

const VERTICAL_PADDING = (sizes.touchTarget - typography.message.lineHeight) / 2;

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    counter: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, textAlign: 'right' },
    row: {
      alignItems: 'flex-end',
      flexDirection: 'row',
      paddingLeft: spacing.xs,
      paddingRight: spacing.md,
      paddingTop: spacing.sm,
    },
    rowWithoutButton: { paddingLeft: spacing.md },
    field: {
      alignItems: 'flex-end',
      backgroundColor: colors.background,
      borderColor: colors.border,
      borderRadius: radii.field,
      borderWidth: 1,
      flex: 1,
      flexDirection: 'row',
      marginBottom: -1,
      marginRight: spacing.sm,
    },
    invalidField: { borderColor: colors.danger },
    inputContainer: {
      flex: 1,
      paddingLeft: spacing.md,
      paddingRight: spacing.xs,
      paddingVertical: VERTICAL_PADDING,
    },
    sizingText: { textAlign: 'left' },
    invisible: { opacity: 0 },
    input: {
      ...typography.message,
      color: colors.textPrimary,
      paddingBottom: VERTICAL_PADDING,
      paddingLeft: spacing.md,
      paddingRight: spacing.xs,
      paddingTop: VERTICAL_PADDING,
      textAlignVertical: 'top',
    },
  })
);
