import ArrowUp from 'lucide-react-native/icons/arrow-up';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Lock from 'lucide-react-native/icons/lock';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import Zap from 'lucide-react-native/icons/zap';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import type { Conversation } from '../../api/conversationApi';
import { IconButton } from '../../components/IconButton';
import { useSheet } from '../../components/Sheet';
import { useCursorInsertion } from '../../components/useCursorInsertion';
import { formatShortCustomerName } from '../../customers/customerName';
import { draftChanged, selectDraft, type DraftContent } from '../../drafts/draftsSlice';
import { AttachButton } from '../../media/components/AttachButton';
import { AttachmentTray } from '../../media/components/AttachmentTray';
import { useServices } from '../../native/services';
import { queueDraft } from '../../outbox/outboxThunks';
import { reportTyping, TYPING_REPORT_INTERVAL_MS } from '../../presence/typingThunks';
import { QuickReplySheet } from '../../quickReplies/components/QuickReplySheet';
import { QuickReplySuggestions } from '../../quickReplies/components/QuickReplySuggestions';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { canSendContent } from '../messageRules';
import { ComposerField } from './ComposerField';
import { ComposerFrame, type ComposerMode } from './ComposerFrame';

interface ComposerProps {
  conversation: Conversation;
  onSend: () => void;
}

export function Composer({ conversation, onSend }: ComposerProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const { id: conversationId, store_id: storeId } = conversation;
  const { text, isNote, files } = useAppSelector(state => selectDraft(state, conversationId));
  const quickReplySheet = useSheet();
  const typingReportedAtMs = useRef(0);
  const name = formatShortCustomerName(conversation.customer);

  const changeDraft = (change: Partial<DraftContent>) =>
    dispatch(draftChanged({ conversationId, storeId, ...change }));
  const { inputProps, insertText, replaceText, focusInput } = useCursorInsertion(text, nextText =>
    changeDraft({ text: nextText })
  );

  function handleTyping(nextText: string): void {
    changeDraft({ text: nextText });
    if (nextText !== '' && Date.now() - typingReportedAtMs.current >= TYPING_REPORT_INTERVAL_MS) {
      typingReportedAtMs.current = Date.now();
      dispatch(reportTyping(conversationId, isNote));
    }
  }

  function sendDraft(): void {
    haptics.playLightImpact();
    typingReportedAtMs.current = 0;
    dispatch(queueDraft(conversationId));
    onSend();
  }

  function startNote(): void {
    changeDraft({ isNote: true });
    focusInput();
  }

  function getMode(): ComposerMode | undefined {
    if (isNote) {
      const exit = {
        label: t('messages.composer.endNote'),
        onPress: () => changeDraft({ isNote: false }),
      };
      return {
        icon: Lock,
        text: t('messages.composer.noteHint', { name }),
        color: 'warning',
        exit,
      };
    }
    if (conversation.status === 'closed') {
      return { icon: CircleCheck, text: t('conversations.closedNotice'), color: 'textMuted' };
    }
  }

  return (
    <ComposerFrame isNote={isNote} mode={getMode()}>
      <QuickReplySuggestions
        composerText={text}
        conversation={conversation}
        onSelect={replaceText}
      />
      <AttachmentTray conversationId={conversationId} />
      <ComposerField
        accessories={
          <>
            {!isNote && text === '' && (
              <IconButton
                icon={StickyNote}
                label={t('messages.composer.startNote')}
                onPress={startNote}
              />
            )}
            <IconButton
              icon={Zap}
              label={t('messages.composer.quickReplies')}
              onPress={quickReplySheet.open}
            />
          </>
        }
        leadingButton={<AttachButton conversationId={conversationId} />}
        onChangeText={handleTyping}
        placeholder={
          isNote
            ? t('messages.composer.notePlaceholder')
            : t('messages.composer.placeholder', { name })
        }
        submitButton={
          <IconButton
            icon={isNote ? Lock : ArrowUp}
            isDisabled={!canSendContent(text, files.length)}
            label={t(isNote ? 'messages.composer.sendNote' : 'messages.composer.send')}
            onPress={sendDraft}
            variant={isNote ? 'warning' : 'primary'}
          />
        }
        value={text}
        {...inputProps}
      />
      <QuickReplySheet
        controller={quickReplySheet}
        conversation={conversation}
        onInsert={insertText}
      />
    </ComposerFrame>
  );
}
