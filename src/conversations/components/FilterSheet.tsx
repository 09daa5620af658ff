import CheckCheck from 'lucide-react-native/icons/check-check';
import Flag from 'lucide-react-native/icons/flag';
import ListFilter from 'lucide-react-native/icons/list-filter';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { ConversationStatus } from '../../api/conversationApi';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/FieldGroup';
import { SectionLabel } from '../../components/SectionLabel';
import { Sheet, type SheetController } from '../../components/Sheet';
import { useToast } from '../../components/Toast';
import { describeError } from '../../i18n/describeError';
import { selectInboxView } from '../../preferences/preferencesSlice';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { spacing } from '../../theme';
import { selectUnreadConversationCount } from '../conversationSelectors';
import { changeInboxView, markAllRead } from '../inboxThunks';
import { hasFilters, NO_FILTERS } from '../inboxView';

const STATUSES: ConversationStatus[] = ['open', 'waiting_customer', 'closed'];

interface FilterSheetProps {
  controller: SheetController;
}

export function FilterSheet({ controller }: FilterSheetProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const view = useAppSelector(selectInboxView);
  const hasUnread = useAppSelector(state => selectUnreadConversationCount(state) > 0);

  function toggleStatus(toggled: ConversationStatus): void {
    const status = STATUSES.filter(item => view.status.includes(item) !== (item === toggled));
    dispatch(changeInboxView({ status }));
  }

  function markEverythingRead(): void {
    controller.close();
    dispatch(markAllRead()).then(
      () => showToast({ text: t('inbox.filter.markedAllRead') }),
      (error: unknown) => showToast({ text: describeError(error) })
    );
  }

  return (
    <Sheet
      controller={controller}
      headerAction={
        hasFilters(view) && (
          <Button
            label={t('inbox.filter.clear')}
            onPress={() => dispatch(changeInboxView(NO_FILTERS))}
            size="compact"
            variant="plain"
          />
        )
      }
      title={t('inbox.filter.title')}
    >
      <SectionLabel label={t('inbox.filter.status')} />
      <ChipRow>
        {STATUSES.map(status => (
          <Chip
            isChecked={view.status.includes(status)}
            key={status}
            label={t(`conversations.status.${status}`)}
            onPress={() => toggleStatus(status)}
          />
        ))}
      </ChipRow>
      <SectionLabel label={t('inbox.filter.only')} />
      <ChipRow>
        <Chip
          icon={UserRoundX}
          isChecked={view.unassigned}
          label={t('conversations.unassigned')}
          // No unassigned chat is under Mine, so this filter also selects All.
          onPress={() => dispatch(changeInboxView({ unassigned: !view.unassigned, scope: 'all' }))}
        />
        <Chip
          icon={Flag}
          isChecked={view.critical}
          label={t('inbox.row.critical')}
          onPress={() => dispatch(changeInboxView({ critical: !view.critical }))}
        />
      </ChipRow>
      <View style={styles.actions}>
        <Button label={t('inbox.filter.done')} onPress={controller.close} />
        <Button
          icon={CheckCheck}
          isDisabled={!hasUnread}
          label={t('inbox.filter.markAllRead')}
          onPress={markEverythingRead}
          variant="secondary"
        />
      </View>
    </Sheet>
  );
}

interface ActiveFilterBannerProps {
  style: StyleProp<ViewStyle>;
}

/** A forgotten filter would hide waiting customers, so it stays in view. */
export function ActiveFilterBanner({ style }: ActiveFilterBannerProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const view = useAppSelector(selectInboxView);
  if (!hasFilters(view)) {
    return null;
  }
  const names = [
    ...view.status.map(status => t(`conversations.status.${status}`)),
    view.unassigned && t('conversations.unassigned'),
    view.critical && t('inbox.row.critical'),
  ];
  return (
    <Banner
      action={{
        label: t('inbox.filter.clear'),
        onPress: () => dispatch(changeInboxView(NO_FILTERS)),
      }}
      icon={ListFilter}
      style={style}
      text={t('inbox.filter.active', { names: names.filter(Boolean).join(', ') })}
      tone="accent"
    />
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm, marginTop: spacing.md },
});
