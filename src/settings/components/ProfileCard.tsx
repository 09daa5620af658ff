import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { useActiveStore } from '../../stores/activeStore';
import { spacing } from '../../theme';

export function ProfileCard() {
  const { t } = useTranslation();
  const { agent, membership, isAdmin } = useActiveStore();
  return (
    <Card style={styles.card}>
      <Avatar id={agent.id} name={agent.display_name} />
      <View style={styles.identity}>
        <Text numberOfLines={2} variant="name" weight="bold">
          {agent.display_name}
        </Text>
        <Text color="textMuted" numberOfLines={1}>
          {agent.email}
        </Text>
      </View>
      <Badge label={t(`stores.roles.${membership.role}`)} tone={isAdmin ? 'accent' : 'neutral'} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', flexDirection: 'row', gap: spacing.md },
  identity: { flex: 1 },
});
