import { nanoid } from '@reduxjs/toolkit';

import type { Schemas } from '../api/schemas';
import { selectAgentId } from '../auth/authSlice';
import type { AppThunk } from '../state/store';
import { typingExpired, typingReported } from './typingSlice';

export const TYPING_REPORT_INTERVAL_MS = 3000;
export const TYPING_EXPIRY_MS = 6000;

export function showTypingIndicator(event: Schemas['TypingEvent']): AppThunk {
  return (dispatch, getState) => {
    if (event.agent_id === selectAgentId(getState())) {
      return;
    }
    const eventId = nanoid();
    dispatch(
      typingReported({
        conversationId: event.conversation_id,
        agentId: event.agent_id,
        isNote: event.is_note,
        eventId,
      })
    );
    setTimeout(() => dispatch(typingExpired(eventId)), TYPING_EXPIRY_MS);
  };
}

export function reportTyping(conversationId: string, isNote: boolean): AppThunk {
  return (_dispatch, _getState, { socket }) => {
    socket.sendCommand({ type: 'typing', conversation_id: conversationId, is_note: isNote });
  };
}
