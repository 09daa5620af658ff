import LogOut from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';

import { SignOutSheet, useSignOut } from '../auth/components/SignOutSheet';
import { ListGroup } from '../components/ListGroup';
import { ListRow } from '../components/ListRow';
import { Screen } from '../components/Screen';
import { ScrollContent } from '../components/ScrollContent';
import { ProfileCard } from '../settings/components/ProfileCard';
import { TabHeader } from '../stores/components/TabHeader';

export function SettingsScreen() {
  const { t } = useTranslation();
  const { requestSignOut, sheet } = useSignOut();
  return (
    <Screen>
      <TabHeader title={t('tabs.Settings')} />
      <ScrollContent>
        <ProfileCard />
        <ListGroup>
          <ListRow icon={LogOut} onPress={requestSignOut} title={t('auth.signOut')} />
        </ListGroup>
      </ScrollContent>
      <SignOutSheet controller={sheet} />
    </Screen>
  );
}
