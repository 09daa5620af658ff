import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { Banner } from '../../components/Banner';
import { useNotificationPermission } from '../useNotificationPermission';

interface PermissionHintProps {
  style?: StyleProp<ViewStyle>;
}

export function PermissionHint({ style }: PermissionHintProps) {
  const { t } = useTranslation();
  const { permission, enableNotifications } = useNotificationPermission();
  if (permission === undefined || permission === 'granted') {
    return null;
  }
  return (
    <Banner
      action={{
        label: t(permission === 'denied' ? 'common.openSettings' : 'alerts.turnOn'),
        onPress: () => void enableNotifications(),
      }}
      icon={BellOff}
      style={style}
      text={t('alerts.permissionHint')}
      tone="neutral"
    />
  );
}
