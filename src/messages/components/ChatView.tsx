import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Conversation } from '../../api/conversationApi';
import type { Message } from '../../api/messageApi';
import { ErrorBanner } from '../../components/ErrorBanner';
import { useItemSheet } from '../../components/Sheet';
import { selectOutboxItems, type OutboxItem } from '../../outbox/outboxSlice';
import { TypingIndicator } from '../../presence/components/TypingIndicator';
import { ConnectionBanner } from '../../realtime/ConnectionBanner';
import { selectIsOffline } from '../../realtime/connectionSlice';
import { useAppSelector } from '../../state/hooks';
import { spacing } from '../../theme';
import { Composer } from '../composer/Composer';
import { EditComposer, type MessageEdit } from '../composer/EditComposer';
import { selectThread } from '../threadSelectors';
import { useJumpTarget } from '../useJumpTarget';
import type { ThreadRequest } from '../useOpenThread';
import { MessageActionsSheet } from './MessageActionsSheet';
import { MessageList, type MessageListHandle } from './MessageList';
import { OutboxActionsSheet } from './OutboxActionsSheet';
import { PinnedBar } from './PinnedBar';
import { ThreadPlaceholder } from './ThreadPlaceholder';

interface ChatViewProps {
  conversation: Conversation;
  initialSequence?: number;
  threadRequest: ThreadRequest;
}

/** Everything below the conversation's header. */
export function ChatView({ conversation, initialSequence, threadRequest }: ChatViewProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const hasContent = useAppSelector(
    state =>
      selectThread(state, conversation.id)?.cursor != null ||
      selectOutboxItems(state, conversation.id).length > 0
  );
  const isOffline = useAppSelector(selectIsOffline);
  const jump = useJumpTarget(conversation.id, initialSequence);
  const list = useRef<MessageListHandle>(null);
  const messageSheet = useItemSheet<Message>();
  const outboxSheet = useItemSheet<OutboxItem>();
  const [edit, setEdit] = useState<MessageEdit | null>(null);

  const hasRows = hasContent && !jump.isLoadingInitialTarget;

  return (
    <>
      <PinnedBar conversationId={conversation.id} onSelect={jump.jumpToMessage} />
      <ConnectionBanner style={styles.banner} />
      {hasRows && threadRequest.errorCode && !isOffline && (
        <ErrorBanner
          onRetry={threadRequest.retry}
          style={styles.banner}
          text={t('messages.syncFailed')}
        />
      )}
      <KeyboardAvoidingView
        automaticOffset
        behavior="padding"
        // The keyboard covers the home indicator, for which the composer has padding.
        keyboardVerticalOffset={-insets.bottom}
        style={styles.body}
      >
        {hasRows ? (
          <MessageList
            conversation={conversation}
            // A jump mounts a new list at its target, which needs no measurement of other rows.
            key={jump.count}
            onMessageLongPress={messageSheet.openWithItem}
            onOutboxItemLongPress={outboxSheet.openWithItem}
            ref={list}
            targetSequence={jump.sequence}
          />
        ) : (
          <ThreadPlaceholder request={threadRequest} />
        )}
        <TypingIndicator conversation={conversation} />
        {edit ? (
          <EditComposer edit={edit} key={edit.message.id} onChange={setEdit} />
        ) : (
          <Composer conversation={conversation} onSend={() => list.current?.scrollToEnd()} />
        )}
      </KeyboardAvoidingView>
      {messageSheet.item && (
        <MessageActionsSheet
          controller={messageSheet}
          message={messageSheet.item}
          onEdit={message => setEdit({ message, text: message.body ?? '' })}
        />
      )}
      {outboxSheet.item && <OutboxActionsSheet controller={outboxSheet} item={outboxSheet.item} />}
    </>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  banner: { marginHorizontal: spacing.lg, marginTop: spacing.sm },
});
