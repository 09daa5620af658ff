import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { Button } from './Button';
import { Sheet, type SheetController } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps {
  controller: SheetController;
  title: string;
  description: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Runs after the sheet has closed. */
  onConfirm: () => void;
  children?: ReactNode;
}

export function ConfirmSheet({
  controller,
  title,
  description,
  confirmLabel,
  cancelLabel,
  isDestructive = true,
  onConfirm,
  children,
}: ConfirmSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet controller={controller} title={title}>
      <Text color="textSecondary" variant="message">
        {description}
      </Text>
      {children}
      <View style={styles.actions}>
        <Button
          label={confirmLabel}
          onPress={() => {
            controller.closeThen(onConfirm);
          }}
          variant={isDestructive ? 'danger' : 'primary'}
        />
        <Button
          label={cancelLabel ?? t('common.cancel')}
          onPress={controller.close}
          variant="secondary"
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm, marginTop: spacing.sm },
});
