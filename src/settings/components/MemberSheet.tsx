import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useTranslation } from 'react-i18next';

import type { Member, Role } from '../../api/memberApi';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Sheet, useSheet, type ItemSheetController } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useToast } from '../../components/Toast';
import { describeError } from '../../i18n/describeError';
import { useActiveStore } from '../../stores/activeStore';
import { teamQueries } from '../teamQueries';
import { RolePicker } from './RolePicker';

interface MemberSheetProps {
  controller: ItemSheetController<Member>;
}

export function MemberSheet({ controller }: MemberSheetProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { storeId, agent } = useActiveStore();
  const [changeRole] = teamQueries.endpoints.changeRole.useMutation();
  const [revokeMember] = teamQueries.endpoints.revokeMember.useMutation();
  const confirmationSheet = useSheet();
  if (!controller.item) {
    return null;
  }
  const { agent_id: agentId, display_name: name, email, role: currentRole } = controller.item;
  const removal = agentId === agent.id ? 'leave' : 'revoke';
  const showError = (error: unknown) => showToast({ text: describeError(error) });

  function selectRole(role: Role): void {
    controller.close();
    if (role !== currentRole) {
      changeRole({ storeId, agentId, role }).unwrap().catch(showError);
    }
  }

  return (
    <>
      <Sheet controller={controller} title={name}>
        <Text color="textMuted">{email}</Text>
        <RolePicker onSelect={selectRole} selectedRole={currentRole} />
        <ListGroup>
          <ListRow
            icon={UserRoundX}
            isDestructive
            onPress={() => controller.closeThen(confirmationSheet.open)}
            title={t(`settings.team.${removal}`)}
          />
        </ListGroup>
      </Sheet>
      <ConfirmSheet
        confirmLabel={t(`settings.team.${removal}Confirm`)}
        controller={confirmationSheet}
        description={t(`settings.team.${removal}Description`)}
        onConfirm={() => void revokeMember({ storeId, agentId }).unwrap().catch(showError)}
        title={t(`settings.team.${removal}Title`, { name })}
      />
    </>
  );
}
