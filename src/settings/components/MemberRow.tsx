import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Member } from '../../api/memberApi';
import { Touchable } from '../../components/Touchable';
import { useActiveStore } from '../../stores/activeStore';
import { spacing } from '../../theme';
import { AgentSummary } from './AgentSummary';

interface MemberRowProps {
  member: Member;
  onPress: () => void;
}

export function MemberRow({ member, onPress }: MemberRowProps) {
  const { t } = useTranslation();
  const { agent, isAdmin } = useActiveStore();
  const { agent_id: agentId, display_name: name, email, role } = member;
  const title = agentId === agent.id ? t('settings.team.ownName', { name }) : name;
  return (
    <Touchable
      aria-label={[title, email, t(`stores.roles.${role}`)].join(', ')}
      disabled={!isAdmin}
      onPress={onPress}
      style={styles.row}
    >
      <AgentSummary member={member} title={title} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
});
