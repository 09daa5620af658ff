import Bot from 'lucide-react-native/icons/bot';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '../components/EmptyState';
import { IconButton } from '../components/IconButton';
import { StackPage } from '../components/StackPage';
import type { ScreenProps } from '../navigation/routes';
import { AutoReplyCard } from '../settings/components/AutoReplyCard';
import { ReadOnlyNote } from '../settings/components/ReadOnlyNote';
import { settingsQueries } from '../settings/settingsQueries';
import { QueryPlaceholder } from '../state/QueryPlaceholder';
import { useActiveStore } from '../stores/activeStore';
import { spacing } from '../theme';

export function AutoRepliesScreen({ navigation }: ScreenProps<'AutoReplies'>) {
  const { t } = useTranslation();
  const { storeId, isAdmin } = useActiveStore();
  const query = settingsQueries.endpoints.listAutoReplies.useQuery(storeId);
  const autoReplies = query.currentData;
  const openEditor = (autoReplyId?: string) =>
    navigation.navigate('AutoReplyEditor', { autoReplyId });
  const createAction = isAdmin
    ? { label: t('settings.autoReplies.create'), onPress: () => openEditor() }
    : undefined;

  return (
    <StackPage
      description={t('settings.autoReplies.description')}
      headerAction={createAction && <IconButton {...createAction} icon={Plus} variant="primary" />}
      title={t('settings.autoReplies.title')}
    >
      <ReadOnlyNote />
      {!autoReplies && <QueryPlaceholder errorTitle={t('settings.loadFailed')} query={query} />}
      {autoReplies?.length === 0 && (
        <EmptyState
          action={createAction && { ...createAction, label: t('settings.autoReplies.createFirst') }}
          description={t('settings.autoReplies.emptyDescription')}
          icon={Bot}
          title={t('settings.autoReplies.emptyTitle')}
        />
      )}
      <View style={styles.list}>
        {autoReplies?.map(autoReply => (
          <AutoReplyCard
            autoReply={autoReply}
            key={autoReply.id}
            onPress={isAdmin ? () => openEditor(autoReply.id) : undefined}
          />
        ))}
      </View>
    </StackPage>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
});
