import type { LucideIcon } from 'lucide-react-native';
import Archive from 'lucide-react-native/icons/archive';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { ErrorBanner } from '../../components/ErrorBanner';
import { FieldGroup } from '../../components/FieldGroup';
import { Icon } from '../../components/Icon';
import { Sheet, type SheetController } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { describeError } from '../../i18n/describeError';
import { useAppDispatch } from '../../state/hooks';
import { useActiveStore } from '../../stores/activeStore';
import { spacing, type ColorName } from '../../theme';
import { requestDataDeletion } from '../accountThunks';

const ERASED_ITEMS = ['erasedProfile', 'erasedActivity', 'erasedLocal'] as const;

interface DeletionSheetProps {
  controller: SheetController;
}

export function DeletionSheet({ controller }: DeletionSheetProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { isAdmin } = useActiveStore();
  const [isSending, setIsSending] = useState(false);
  const [failureReason, setFailureReason] = useState<string | null>(null);

  async function sendRequest(): Promise<void> {
    setIsSending(true);
    setFailureReason(null);
    try {
      await dispatch(requestDataDeletion());
    } catch (error) {
      setFailureReason(describeError(error));
      setIsSending(false);
    }
  }

  return (
    <Sheet controller={controller} title={t('settings.deletion.title')}>
      <Text color="textSecondary" variant="message">
        {t('settings.deletion.description')}
      </Text>
      <FieldGroup label={t('settings.deletion.erasedLabel')}>
        {ERASED_ITEMS.map(item => (
          <Consequence color="danger" icon={X} key={item} text={t(`settings.deletion.${item}`)} />
        ))}
      </FieldGroup>
      <FieldGroup label={t('settings.deletion.keptLabel')}>
        <Consequence color="textMuted" icon={Archive} text={t('settings.deletion.keptMessages')} />
      </FieldGroup>
      {isAdmin && <Text color="textMuted">{t('settings.deletion.adminHint')}</Text>}
      {failureReason !== null && (
        <ErrorBanner text={t('settings.deletion.failed', { reason: failureReason })} />
      )}
      <View style={styles.actions}>
        <Button
          isLoading={isSending}
          label={t('settings.deletion.confirm')}
          onPress={() => void sendRequest()}
          variant="danger"
        />
        <Button
          isDisabled={isSending}
          label={t('common.cancel')}
          onPress={controller.close}
          variant="secondary"
        />
      </View>
    </Sheet>
  );
}

interface ConsequenceProps {
  icon: LucideIcon;
  color: ColorName;
  text: string;
}

function Consequence({ icon, color, text }: ConsequenceProps) {
  return (
    <View style={styles.consequence}>
      <Icon color={color} icon={icon} size={18} />
      <Text style={styles.consequenceText}>{text}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm, marginTop: spacing.sm },
  consequence: { flexDirection: 'row', gap: spacing.sm },
  consequenceText: { flex: 1 },
});
