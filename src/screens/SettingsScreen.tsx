import { useTranslation } from 'react-i18next';

import { Screen } from '../components/Screen';
import { ScrollContent } from '../components/ScrollContent';
import { AccountSection } from '../settings/components/AccountSection';
import { PreferencesSection } from '../settings/components/PreferencesSection';
import { ProfileCard } from '../settings/components/ProfileCard';
import { StoreRulesSection } from '../settings/components/StoreRulesSection';
import { TabHeader } from '../stores/components/TabHeader';

export function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <TabHeader title={t('tabs.Settings')} />
      <ScrollContent>
        <ProfileCard />
        <PreferencesSection />
        <StoreRulesSection />
        <AccountSection />
      </ScrollContent>
    </Screen>
  );
}
