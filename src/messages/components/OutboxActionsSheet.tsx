import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Sheet, type SheetController } from '../../components/Sheet';
import { messageDiscarded, type OutboxItem } from '../../outbox/outboxSlice';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { summarizeContent } from '../messageSummary';
import { useCopyText } from '../useCopyText';
import { MessageQuote } from './MessageQuote';

interface OutboxActionsSheetProps {
  controller: SheetController;
  item: OutboxItem;
}

export function OutboxActionsSheet({ controller, item }: OutboxActionsSheetProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const copyText = useCopyText();
  // The message can be delivered while the sheet is open.
  const isUnsent = useAppSelector(state =>
    state.outbox.items.some(({ clientId }) => clientId === item.clientId)
  );
  return (
    <Sheet controller={controller} isTitleHidden title={t('messages.actions.title')}>
      <MessageQuote text={summarizeContent(item.body, item.files[0])} />
      <ListGroup>
        {item.body !== '' && (
          <ListRow
            icon={Copy}
            onPress={() => {
              controller.close();
              copyText(item.body);
            }}
            title={t('messages.actions.copy')}
          />
        )}
        <ListRow
          icon={Trash}
          isDestructive
          isDisabled={!isUnsent}
          onPress={() => {
            controller.close();
            dispatch(messageDiscarded({ clientId: item.clientId }));
          }}
          title={t('messages.discard')}
        />
      </ListGroup>
    </Sheet>
  );
}
