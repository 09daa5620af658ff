import { useTranslation } from 'react-i18next';

import { Screen } from '../components/Screen';
import { ScrollContent } from '../components/ScrollContent';
import { StackHeader } from '../components/StackHeader';
import type { ScreenProps } from '../navigation/routes';
import { StoreList } from '../stores/components/StoreList';

export function StorePickerScreen({ navigation }: ScreenProps<'StorePicker'>) {
  const { t } = useTranslation();
  return (
    <Screen>
      <StackHeader title={t('stores.switchTitle')} />
      <ScrollContent>
        <StoreList onOpened={() => navigation.popTo('Tabs', { screen: 'Inbox' })} />
      </ScrollContent>
    </Screen>
  );
}
