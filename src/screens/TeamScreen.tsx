import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';

import type { Member } from '../api/memberApi';
import { FieldGroup } from '../components/FieldGroup';
import { IconButton } from '../components/IconButton';
import { ListGroup } from '../components/ListGroup';
import { useItemSheet } from '../components/Sheet';
import { StackPage } from '../components/StackPage';
import type { ScreenProps } from '../navigation/routes';
import { InviteList } from '../settings/components/InviteList';
import { MemberRow } from '../settings/components/MemberRow';
import { MemberSheet } from '../settings/components/MemberSheet';
import { QueryPlaceholder } from '../state/QueryPlaceholder';
import { useActiveStore } from '../stores/activeStore';
import { memberQueries } from '../stores/memberQueries';

/** Only admins open it. It turns read-only for one who is demoted meanwhile. */
export function TeamScreen({ navigation }: ScreenProps<'Team'>) {
  const { t } = useTranslation();
  const { storeId, isAdmin } = useActiveStore();
  const query = memberQueries.endpoints.listMembers.useQuery(storeId);
  const members = query.currentData?.filter(({ active }) => active);
  const memberSheet = useItemSheet<Member>();

  return (
    <StackPage
      headerAction={
        isAdmin && (
          <IconButton
            icon={UserPlus}
            label={t('settings.invite.title')}
            onPress={() => navigation.navigate('Invite')}
            variant="primary"
          />
        )
      }
      title={t('settings.team.title')}
    >
      {members ? (
        <FieldGroup label={t('settings.team.members')}>
          <ListGroup>
            {members.map(member => (
              <MemberRow
                key={member.agent_id}
                member={member}
                onPress={() => memberSheet.openWithItem(member)}
              />
            ))}
          </ListGroup>
        </FieldGroup>
      ) : (
        <QueryPlaceholder errorTitle={t('settings.team.loadFailed')} query={query} />
      )}
      {isAdmin && <InviteList />}
      <MemberSheet controller={memberSheet} />
    </StackPage>
  );
}
