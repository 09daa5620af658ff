import type { ServerEvent } from '../api/socketProtocol';
import { readStatesReceived } from '../conversations/conversationsSlice';
import { receiveConversationUpdate } from '../conversations/conversationThunks';
import { showTypingIndicator } from '../presence/typingThunks';
import { resourceApi } from '../state/resourceApi';
import {
  conversationsErased,
  messagesReceived,
  serverEventReceived,
  storeSubscribed,
} from '../state/sharedActions';
import type { AppThunk } from '../state/store';
import { resyncStore } from './resyncStore';

export function handleServerEvent(event: ServerEvent): AppThunk {
  return dispatch => {
    switch (event.type) {
      case 'subscribed':
        dispatch(storeSubscribed({ serverTime: event.server_time, receivedAtMs: Date.now() }));
        void dispatch(resyncStore());
        break;
      case 'message.created':
      case 'message.updated':
      case 'reaction.changed':
        dispatch(messagesReceived({ messages: [event.message] }));
        break;
      case 'conversation.updated':
        void dispatch(receiveConversationUpdate(event.conversation));
        break;
      case 'conversation.deleted':
        dispatch(conversationsErased([event.conversation_id]));
        dispatch(resourceApi.util.invalidateTags(['alerts']));
        break;
      case 'read_state.updated':
        dispatch(readStatesReceived([event]));
        break;
      case 'typing':
        dispatch(showTypingIndicator(event));
        break;
      case 'store.updated':
        dispatch(resourceApi.util.invalidateTags([event.resource]));
        if (event.resource === 'read_states') {
          void dispatch(resyncStore());
        }
        break;
      default:
        dispatch(serverEventReceived(event));
    }
  };
}
