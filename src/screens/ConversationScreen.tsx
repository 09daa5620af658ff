import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../components/EmptyState';
import { Screen } from '../components/Screen';
import { StackHeader } from '../components/StackHeader';
import { ConversationHeader } from '../conversations/components/ConversationHeader';
import { selectConversation, selectIsErased } from '../conversations/conversationSelectors';
import { ChatView } from '../messages/components/ChatView';
import { ThreadPlaceholder } from '../messages/components/ThreadPlaceholder';
import { useOpenThread } from '../messages/useOpenThread';
import type { ScreenProps } from '../navigation/routes';
import { useAppSelector } from '../state/hooks';

export function ConversationScreen({ navigation, route }: ScreenProps<'Conversation'>) {
  const { t } = useTranslation();
  const { conversationId, sequence } = route.params;
  const conversation = useAppSelector(state => selectConversation(state, conversationId));
  const isErased = useAppSelector(state => selectIsErased(state, conversationId));
  const threadRequest = useOpenThread(conversationId);

  if (conversation) {
    // A notification can change `conversationId`. The key closes the sheets of the previous chat.
    return (
      <Screen key={conversationId}>
        <ConversationHeader conversation={conversation} />
        <ChatView
          conversation={conversation}
          initialSequence={sequence}
          threadRequest={threadRequest}
        />
      </Screen>
    );
  }
  return (
    <Screen>
      <StackHeader />
      {isErased ? (
        <EmptyState
          action={{
            label: t('conversations.erased.back'),
            onPress: () => navigation.popTo('Tabs', { screen: 'Inbox' }),
          }}
          description={t('conversations.erased.description')}
          icon={MessageCircleOff}
          title={t('conversations.erased.title')}
          tone="neutral"
        />
      ) : (
        <ThreadPlaceholder request={threadRequest} />
      )}
    </Screen>
  );
}
