import { useNavigation } from '@react-navigation/native';
import ListFilter from 'lucide-react-native/icons/list-filter';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';

import { HEADER_BANNER_STYLE } from '../components/Banner';
import { IconButton } from '../components/IconButton';
import { Screen } from '../components/Screen';
import { useSheet } from '../components/Sheet';
import { ActiveFilterBanner, FilterSheet } from '../conversations/components/FilterSheet';
import { InboxControls } from '../conversations/components/InboxControls';
import { InboxList } from '../conversations/components/InboxList';
import { ConnectionBanner } from '../realtime/ConnectionBanner';
import { TabHeader } from '../stores/components/TabHeader';

export function InboxScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const filterSheet = useSheet();
  return (
    <Screen>
      <TabHeader title={t('tabs.Inbox')}>
        <IconButton
          icon={ListFilter}
          label={t('inbox.filter.title')}
          onPress={filterSheet.open}
          variant="outlined"
        />
        <IconButton
          icon={Search}
          label={t('inbox.search')}
          onPress={() => navigation.navigate('Search')}
          variant="outlined"
        />
      </TabHeader>
      <InboxControls />
      <ActiveFilterBanner style={HEADER_BANNER_STYLE} />
      <ConnectionBanner style={HEADER_BANNER_STYLE} />
      <InboxList />
      <FilterSheet controller={filterSheet} />
    </Screen>
  );
}
