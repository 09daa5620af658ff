import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../components/Chip';
import { IconButton } from '../../components/IconButton';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Sheet, useSheet } from '../../components/Sheet';
import { useIsCompactLayout } from '../../components/useIsCompactLayout';
import { selectInboxView } from '../../preferences/preferencesSlice';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { spacing } from '../../theme';
import { selectMyUnreadConversationCount } from '../conversationSelectors';
import { changeInboxView } from '../inboxThunks';
import type { InboxSort } from '../inboxView';

const SORTS: InboxSort[] = ['newest', 'latest', 'oldest', 'longest_waiting'];

export function InboxControls() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const view = useAppSelector(selectInboxView);
  const count = useAppSelector(selectMyUnreadConversationCount);
  const sortSheet = useSheet();
  const isCompact = useIsCompactLayout();
  const sortLabel = t('inbox.sort.label', { name: t(`inbox.sort.${view.sort}.name`) });
  return (
    <View style={styles.controls}>
      <SegmentedControl
        onSelect={scope => dispatch(changeInboxView({ scope }))}
        segments={[
          {
            value: 'mine',
            label: t('inbox.mine'),
            count,
            accessibilityLabel: count > 0 ? t('inbox.mineLabel', { count }) : undefined,
          },
          { value: 'all', label: t('inbox.all') },
        ]}
        selectedValue={view.scope}
        style={styles.scope}
      />
      <Chip
        isChecked={view.unread}
        label={t('inbox.unread')}
        onPress={() => dispatch(changeInboxView({ unread: !view.unread }))}
      />
      {isCompact ? (
        <IconButton
          icon={ArrowDownUp}
          label={sortLabel}
          onPress={sortSheet.open}
          variant="outlined"
        />
      ) : (
        <Chip
          accessibilityLabel={sortLabel}
          icon={ArrowDownUp}
          label={t(`inbox.sort.${view.sort}.chip`)}
          onPress={sortSheet.open}
        />
      )}
      <Sheet controller={sortSheet} title={t('inbox.sort.title')}>
        <ListGroup>
          {SORTS.map(sort => (
            <ListRow
              description={t(`inbox.sort.${sort}.description`)}
              isSelected={sort === view.sort}
              key={sort}
              onPress={() => {
                dispatch(changeInboxView({ sort }));
                sortSheet.close();
              }}
              title={t(`inbox.sort.${sort}.name`)}
            />
          ))}
        </ListGroup>
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 6,
    paddingBottom: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  scope: { flexGrow: 1 },
});
