import CheckCheck from 'lucide-react-native/icons/check-check';
import { useTranslation } from 'react-i18next';

import { alertQueries, useUnreadAlertCount } from '../alerts/alertQueries';
import { AlertFeed } from '../alerts/components/AlertFeed';
import { PermissionHint } from '../alerts/components/PermissionHint';
import { HEADER_BANNER_STYLE } from '../components/Banner';
import { IconButton } from '../components/IconButton';
import { Screen } from '../components/Screen';
import { useToast } from '../components/Toast';
import { describeError } from '../i18n/describeError';
import { ConnectionBanner } from '../realtime/ConnectionBanner';
import { useActiveStore } from '../stores/activeStore';
import { TabHeader } from '../stores/components/TabHeader';

export function NotificationsScreen() {
  const { t } = useTranslation();
  const showToast = useToast();
  const { storeId } = useActiveStore();
  const unreadCount = useUnreadAlertCount();
  const [markAlertsRead] = alertQueries.endpoints.markAlertsRead.useMutation();

  async function markAllRead(): Promise<void> {
    const { error } = await markAlertsRead({ storeId });
    if (error) {
      showToast({ text: describeError(error) });
    }
  }

  return (
    <Screen>
      <TabHeader title={t('tabs.Notifications')}>
        <IconButton
          icon={CheckCheck}
          isDisabled={unreadCount === 0}
          label={t('alerts.markAllRead')}
          onPress={() => void markAllRead()}
          variant="outlined"
        />
      </TabHeader>
      <ConnectionBanner style={HEADER_BANNER_STYLE} />
      <PermissionHint style={HEADER_BANNER_STYLE} />
      <AlertFeed key={storeId} />
    </Screen>
  );
}
