import { useTranslation } from 'react-i18next';

import { StackPage } from '../components/StackPage';
import type { ScreenProps } from '../navigation/routes';
import { StoreList } from '../stores/components/StoreList';

export function StorePickerScreen({ navigation }: ScreenProps<'StorePicker'>) {
  const { t } = useTranslation();
  return (
    <StackPage title={t('stores.switchTitle')}>
      <StoreList onOpened={() => navigation.popTo('Tabs', { screen: 'Inbox' })} />
    </StackPage>
  );
}
