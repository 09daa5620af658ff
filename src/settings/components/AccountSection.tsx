import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SignOutSheet, useSignOut } from '../../auth/components/SignOutSheet';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { useSheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { spacing } from '../../theme';
import { APP_VERSION } from '../appVersion';
import { DeletionSheet } from './DeletionSheet';

export function AccountSection() {
  const { t } = useTranslation();
  const { requestSignOut, sheet: signOutSheet } = useSignOut();
  const deletionSheet = useSheet();
  return (
    <View style={styles.section}>
      <ListGroup>
        <ListRow icon={LogOut} onPress={requestSignOut} title={t('auth.signOut')} />
        <ListRow
          icon={Trash}
          isDestructive
          onPress={deletionSheet.open}
          title={t('settings.deletion.action')}
        />
      </ListGroup>
      <Text color="textMuted" style={styles.version} variant="caption">
        {t('settings.version', { version: APP_VERSION })}
      </Text>
      <SignOutSheet controller={signOutSheet} />
      <DeletionSheet controller={deletionSheet} />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: spacing.sm },
  version: { marginTop: spacing.lg, textAlign: 'center' },
});
