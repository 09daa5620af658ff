import Store from 'lucide-react-native/icons/store';
import { useTranslation } from 'react-i18next';

import { selectAuth } from '../../auth/authSlice';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { openStore } from '../openStore';

interface StoreListProps {
  onOpened?: () => void;
}

export function StoreList({ onOpened }: StoreListProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { profile, activeStoreId } = useAppSelector(selectAuth);
  return (
    <ListGroup>
      {profile?.memberships.map(({ store_id, store_name, role }) => (
        <ListRow
          description={t(`stores.roles.${role}`)}
          hasChevron={activeStoreId === null}
          isSelected={activeStoreId === null ? undefined : store_id === activeStoreId}
          key={store_id}
          leading={<IconTile icon={Store} />}
          onPress={() => void dispatch(openStore(store_id)).then(onOpened)}
          title={store_name}
        />
      ))}
    </ListGroup>
  );
}
