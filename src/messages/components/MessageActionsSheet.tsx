import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import Trash from 'lucide-react-native/icons/trash';
import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';

import type { Message } from '../../api/messageApi';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Sheet, useSheet, type SheetController } from '../../components/Sheet';
import { useToast } from '../../components/Toast';
import { EmojiPickerSheet } from '../../emoji/EmojiPickerSheet';
import { useAppSelector } from '../../state/hooks';
import { useActiveStore } from '../../stores/activeStore';
import { useServerTime } from '../../time/useServerTime';
import type { MessageChange } from '../messageChange';
import { canModifyMessage, isSingleEmoji, MAX_PINNED_MESSAGES } from '../messageRules';
import { summarizeMessage } from '../messageSummary';
import { selectPinnedMessages } from '../threadSelectors';
import { useCopyText } from '../useCopyText';
import { useMessageChange } from '../useMessageChange';
import { MessageQuote } from './MessageQuote';
import { QuickReactions } from './QuickReactions';

interface MessageActionsSheetProps {
  controller: SheetController;
  message: Message;
  onEdit: (message: Message) => void;
}

export function MessageActionsSheet({ controller, message, onEdit }: MessageActionsSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { agent } = useActiveStore();
  const showToast = useToast();
  const copyText = useCopyText();
  const requestChange = useMessageChange();
  const deleteSheet = useSheet();
  const emojiSheet = useSheet();
  const canModify = canModifyMessage(message, agent.id, useServerTime());
  const isPinLimitReached = useAppSelector(
    state => selectPinnedMessages(state, message.conversation_id).length >= MAX_PINNED_MESSAGES
  );
  const { body, pinned } = message;
  const cannotPin = !pinned && isPinLimitReached && controller.isVisible;
  const ownEmoji = message.reactions
    .filter(item => item.agent_id === agent.id)
    .map(item => item.emoji);

  function applyChange(change: MessageChange): void {
    controller.close();
    void requestChange(message.id, change);
  }

  function toggleReaction(emoji: string): void {
    if (isSingleEmoji(emoji)) {
      applyChange({ kind: 'reaction', emoji, isAdded: !ownEmoji.includes(emoji) });
    } else {
      showToast({ text: t('errors.invalid_emoji') });
    }
  }

  return (
    <>
      <Sheet controller={controller} isTitleHidden title={t('messages.actions.title')}>
        <MessageQuote text={summarizeMessage(message)} />
        <QuickReactions
          onOpenPicker={() => controller.closeThen(emojiSheet.open)}
          onToggle={toggleReaction}
          ownEmoji={ownEmoji}
        />
        <ListGroup>
          {body && (
            <ListRow
              icon={Copy}
              onPress={() => {
                controller.close();
                copyText(body);
              }}
              title={t('messages.actions.copy')}
            />
          )}
          {canModify && (
            <ListRow
              icon={Pencil}
              onPress={() => controller.closeThen(() => onEdit(message))}
              title={t('messages.actions.edit')}
            />
          )}
          <ListRow
            description={cannotPin ? t('errors.pin_limit_exceeded') : undefined}
            icon={pinned ? PinOff : Pin}
            isDisabled={cannotPin}
            onPress={() => applyChange({ kind: 'pin', isPinned: !pinned })}
            title={t(pinned ? 'messages.actions.unpin' : 'messages.actions.pin')}
          />
          {body && message.sender_agent_id === agent.id && (
            <ListRow
              icon={Zap}
              onPress={() =>
                controller.closeThen(() =>
                  navigation.navigate('QuickReplyEditor', { initialBody: body })
                )
              }
              title={t('messages.actions.saveAsQuickReply')}
            />
          )}
          {canModify && (
            <ListRow
              icon={Trash}
              isDestructive
              onPress={() => controller.closeThen(deleteSheet.open)}
              title={t('common.delete')}
            />
          )}
        </ListGroup>
      </Sheet>
      <EmojiPickerSheet controller={emojiSheet} onSelect={toggleReaction} />
      <ConfirmSheet
        confirmLabel={t('common.delete')}
        controller={deleteSheet}
        description={t(
          message.is_note
            ? 'messages.deleteSheet.noteDescription'
            : 'messages.deleteSheet.description'
        )}
        onConfirm={() => applyChange({ kind: 'delete' })}
        title={t('messages.deleteSheet.title')}
      >
        <MessageQuote text={summarizeMessage(message)} />
      </ConfirmSheet>
    </>
  );
}
