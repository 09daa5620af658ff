import Hand from 'lucide-react-native/icons/hand';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useTranslation } from 'react-i18next';

import type { Conversation } from '../../api/conversationApi';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Sheet, type SheetController } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useActiveStore } from '../../stores/activeStore';
import { useAgentNames, useMembers } from '../../stores/memberQueries';
import { useConversationActions } from '../useConversationActions';

interface AssignSheetProps {
  controller: SheetController;
  conversation: Conversation;
}

export function AssignSheet({ controller, conversation }: AssignSheetProps) {
  const { t } = useTranslation();
  const { agent, isAdmin } = useActiveStore();
  const getAgentName = useAgentNames();
  const members = useMembers()?.filter(({ active }) => active) ?? [];
  const { assign, take } = useConversationActions(conversation);
  const { assignee_id: assigneeId } = conversation;
  const isUnassigned = assigneeId === null;
  const isOwnedByColleague = !isUnassigned && assigneeId !== agent.id;

  function assignTo(agentId: string | null): void {
    controller.close();
    void (agentId === agent.id && isUnassigned ? take() : assign(agentId));
  }

  return (
    <Sheet controller={controller} title={t('conversations.assignSheet.title')}>
      {isUnassigned && (
        <Button icon={Hand} label={t('conversations.take')} onPress={() => assignTo(agent.id)} />
      )}
      {!isAdmin && (
        <Text color="textMuted">
          {isOwnedByColleague
            ? t('conversations.assignSheet.ownedHint', { name: getAgentName(assigneeId) })
            : t('conversations.assignSheet.agentHint')}
        </Text>
      )}
      {members.length > 0 && (
        <ListGroup>
          {members.map(({ agent_id: agentId, display_name: name, role }) => (
            <ListRow
              description={t(`stores.roles.${role}`)}
              isDisabled={!isAdmin && (agentId !== agent.id || isOwnedByColleague)}
              isSelected={agentId === assigneeId}
              key={agentId}
              leading={<Avatar id={agentId} name={name} size={36} />}
              onPress={() => assignTo(agentId)}
              title={agentId === agent.id ? t('conversations.assignSheet.ownName', { name }) : name}
            />
          ))}
        </ListGroup>
      )}
      <ListGroup>
        <ListRow
          icon={UserRoundX}
          isDisabled={isUnassigned || (isOwnedByColleague && !isAdmin)}
          onPress={() => assignTo(null)}
          title={t('conversations.assignSheet.unassign')}
        />
      </ListGroup>
    </Sheet>
  );
}
