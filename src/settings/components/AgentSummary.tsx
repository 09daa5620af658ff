import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Member } from '../../api/memberApi';
import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { Text } from '../../components/Text';
import { spacing } from '../../theme';

interface AgentSummaryProps {
  member: Pick<Member, 'agent_id' | 'display_name' | 'email' | 'role'>;
  /** Defaults to the member's name. */
  title?: string;
}

export function AgentSummary({ member, title = member.display_name }: AgentSummaryProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.summary}>
      <Avatar id={member.agent_id} name={member.display_name} />
      <View style={styles.identity}>
        <Text numberOfLines={2} style={styles.name} variant="name">
          {title}
        </Text>
        <Text color="textMuted" numberOfLines={1}>
          {member.email}
        </Text>
      </View>
      <Badge
        label={t(`stores.roles.${member.role}`)}
        tone={member.role === 'admin' ? 'accent' : 'neutral'}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', flexDirection: 'row', gap: spacing.md },
  identity: { flex: 1 },
  name: { textAlign: 'left' },
});
