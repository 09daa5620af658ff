import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldGroup } from '../components/FieldGroup';
import { ListGroup } from '../components/ListGroup';
import { StackPage } from '../components/StackPage';
import { SwitchRow } from '../components/SwitchRow';
import { Text } from '../components/Text';
import { setPushEnabled } from '../settings/accountThunks';
import { PermissionCard } from '../settings/components/PermissionCard';
import { SaveError } from '../settings/components/SaveError';
import { useAppDispatch } from '../state/hooks';
import { useActiveStore } from '../stores/activeStore';

export function NotificationSettingsScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { storeId, membership } = useActiveStore();
  const [pendingValue, setPendingValue] = useState<boolean | null>(null);
  const [error, setError] = useState<unknown>();
  const isPushEnabled = pendingValue ?? membership.push_enabled;

  async function savePushEnabled(isEnabled: boolean): Promise<void> {
    setPendingValue(isEnabled);
    setError(undefined);
    await dispatch(setPushEnabled(storeId, isEnabled)).catch(setError);
    setPendingValue(null);
  }

  return (
    <StackPage banner={<SaveError error={error} />} title={t('settings.notifications.title')}>
      <FieldGroup label={t('settings.notifications.thisPhone')}>
        <PermissionCard />
      </FieldGroup>
      <FieldGroup label={t('settings.notifications.thisStore')}>
        <ListGroup>
          <SwitchRow
            isDisabled={pendingValue !== null}
            isOn={isPushEnabled}
            onChange={isEnabled => void savePushEnabled(isEnabled)}
            title={t('settings.notifications.pushSwitch', { name: membership.store_name })}
          />
        </ListGroup>
        <Text color="textMuted" variant="caption">
          {t(`settings.notifications.${isPushEnabled ? 'pushHint' : 'pushOffHint'}`)}
        </Text>
      </FieldGroup>
    </StackPage>
  );
}
