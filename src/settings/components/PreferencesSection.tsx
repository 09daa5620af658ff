import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useTranslation } from 'react-i18next';

import { useNotificationPermission } from '../../alerts/useNotificationPermission';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Sheet, useSheet } from '../../components/Sheet';
import {
  appearanceChanged,
  selectAppearance,
  type Appearance,
} from '../../preferences/preferencesSlice';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { useActiveStore } from '../../stores/activeStore';

const APPEARANCES: Appearance[] = ['system', 'light', 'dark'];

export function PreferencesSection() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { membership } = useActiveStore();
  const { permission } = useNotificationPermission();
  const selectedAppearance = useAppSelector(selectAppearance);
  const appearanceSheet = useSheet();
  const notificationStatus =
    permission === 'granted' && !membership.push_enabled
      ? t('settings.notifications.paused')
      : permission && t(`settings.notifications.status.${permission}`);

  return (
    <>
      <ListGroup>
        <ListRow
          hasChevron
          icon={Bell}
          onPress={() => navigation.navigate('NotificationSettings')}
          title={t('settings.notifications.title')}
          value={notificationStatus}
        />
        <ListRow
          hasChevron
          icon={SunMoon}
          onPress={appearanceSheet.open}
          title={t('settings.appearance.title')}
          value={t(`settings.appearance.${selectedAppearance}`)}
        />
      </ListGroup>
      <Sheet controller={appearanceSheet} title={t('settings.appearance.title')}>
        <ListGroup>
          {APPEARANCES.map(appearance => (
            <ListRow
              isSelected={appearance === selectedAppearance}
              key={appearance}
              onPress={() => {
                dispatch(appearanceChanged(appearance));
                appearanceSheet.close();
              }}
              title={t(`settings.appearance.${appearance}`)}
            />
          ))}
        </ListGroup>
      </Sheet>
    </>
  );
}
