import { useNavigation } from '@react-navigation/native';
import Bot from 'lucide-react-native/icons/bot';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Flag from 'lucide-react-native/icons/flag';
import Moon from 'lucide-react-native/icons/moon';
import Timer from 'lucide-react-native/icons/timer';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SectionLabel } from '../../components/SectionLabel';
import { useToast } from '../../components/Toast';
import { useServices } from '../../native/services';
import { useActiveStore } from '../../stores/activeStore';
import { useMembers } from '../../stores/memberQueries';
import { formatMinutes } from '../../time/formatMinutes';
import { settingsQueries } from '../settingsQueries';
import { ReadOnlyNote } from './ReadOnlyNote';

const TIMER_ROWS = [
  { timerName: 'agent_delay_minutes', icon: Timer },
  { timerName: 'customer_idle_minutes', icon: Moon },
] as const;

export function StoreRulesSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const { links } = useServices();
  const { storeId, isAdmin } = useActiveStore();
  const { currentData: settings } = settingsQueries.endpoints.getStoreSettings.useQuery(storeId);
  const { currentData: autoReplies } = settingsQueries.endpoints.listAutoReplies.useQuery(storeId);
  const memberCount = useMembers()?.filter(({ active }) => active).length;
  const activeCount = autoReplies?.filter(({ active }) => active).length ?? 0;
  const autoReplyStatus =
    activeCount > 0
      ? t('settings.autoReplies.activeCount', { count: activeCount })
      : t('settings.autoReplies.none');
  const dashboardUrl = settings?.dashboard_url;

  function openDashboard(url: string): void {
    links.openUrl(url).catch(() => showToast({ text: t('settings.dashboardFailed') }));
  }

  return (
    <>
      <SectionLabel label={t('settings.storeRules')} />
      <ListGroup>
        {TIMER_ROWS.map(({ timerName, icon }) => (
          <ListRow
            hasChevron
            icon={icon}
            key={timerName}
            onPress={() => navigation.navigate('AlertTimer', { timerName })}
            title={t(`settings.timers.${timerName}.title`)}
            value={settings && formatMinutes(settings[timerName], 'short')}
          />
        ))}
        <ListRow
          hasChevron
          icon={Flag}
          onPress={() => navigation.navigate('Keywords')}
          title={t('settings.keywords.title')}
          value={settings && String(settings.keywords.length || t('settings.keywords.none'))}
        />
        <ListRow
          hasChevron
          icon={Bot}
          onPress={() => navigation.navigate('AutoReplies')}
          title={t('settings.autoReplies.title')}
          value={autoReplies && autoReplyStatus}
        />
        {isAdmin && (
          <ListRow
            hasChevron
            icon={Users}
            onPress={() => navigation.navigate('Team')}
            title={t('settings.team.title')}
            value={memberCount?.toString()}
          />
        )}
        {dashboardUrl ? (
          <ListRow
            icon={ExternalLink}
            onPress={() => openDashboard(dashboardUrl)}
            title={t('settings.dashboard')}
          />
        ) : null}
      </ListGroup>
      <ReadOnlyNote />
    </>
  );
}
