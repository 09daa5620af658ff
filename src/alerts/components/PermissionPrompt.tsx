import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useSheet } from '../../components/Sheet';
import {
  notificationPromptSeen,
  selectHasSeenNotificationPrompt,
} from '../../preferences/preferencesSlice';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { useNotificationPermission } from '../useNotificationPermission';

/** Gives the reason for notifications once per sign-in, before the system's own dialog. */
export function PermissionPrompt() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const hasSeenPrompt = useAppSelector(selectHasSeenNotificationPrompt);
  const { permission, enableNotifications } = useNotificationPermission();
  const sheet = useSheet();
  const { open: openSheet } = sheet;
  useEffect(() => {
    if (permission === 'undetermined' && !hasSeenPrompt) {
      dispatch(notificationPromptSeen());
      openSheet();
    }
  }, [dispatch, hasSeenPrompt, openSheet, permission]);

  return (
    <ConfirmSheet
      cancelLabel={t('alerts.prompt.cancel')}
      confirmLabel={t('alerts.prompt.confirm')}
      controller={sheet}
      description={t('alerts.prompt.description')}
      isDestructive={false}
      onConfirm={() => void enableNotifications()}
      title={t('alerts.prompt.title')}
    />
  );
}
