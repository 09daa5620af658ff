import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Conversation } from '../../api/conversationApi';
import { Avatar } from '../../components/Avatar';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Sheet, useSheet, type SheetController } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useToast } from '../../components/Toast';
import { describeError } from '../../i18n/describeError';
import { SharedMedia } from '../../media/components/SharedMedia';
import { useAppDispatch } from '../../state/hooks';
import { useActiveStore } from '../../stores/activeStore';
import { spacing } from '../../theme';
import { formatCustomerName } from '../customerName';
import { eraseCustomer } from '../customerThunks';
import { CustomerDetails } from './CustomerDetails';

interface CustomerSheetProps {
  controller: SheetController;
  conversation: Conversation;
}

export function CustomerSheet({ controller, conversation }: CustomerSheetProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { isAdmin } = useActiveStore();
  const erasureSheet = useSheet();
  const { customer } = conversation;
  const name = formatCustomerName(customer);

  function requestErasure(): void {
    dispatch(eraseCustomer(conversation.id)).catch((error: unknown) =>
      showToast({ text: t('customers.erase.failed', { reason: describeError(error) }) })
    );
  }

  return (
    <>
      <Sheet controller={controller} isTitleHidden title={t('customers.title')}>
        <View style={styles.identity}>
          <Avatar id={customer.id} name={customer.name} size={64} />
          <Text role="heading" selectable style={styles.name} variant="heading">
            {name}
          </Text>
        </View>
        <CustomerDetails conversation={conversation} />
        <SharedMedia conversationId={conversation.id} onBeforeOpen={controller.closeThen} />
        {isAdmin && (
          <ListGroup>
            <ListRow
              icon={Trash}
              isDestructive
              onPress={() => controller.closeThen(erasureSheet.open)}
              title={t('customers.erase.action')}
            />
          </ListGroup>
        )}
      </Sheet>
      <ConfirmSheet
        confirmLabel={t('customers.erase.confirm')}
        controller={erasureSheet}
        description={t('customers.erase.description', { name })}
        onConfirm={requestErasure}
        title={t('customers.erase.title')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: spacing.sm, paddingBottom: spacing.xs },
  name: { maxWidth: '100%', textAlign: 'center' },
});
