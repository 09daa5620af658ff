import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { isStoreClosed, messagesReceived } from '../state/sharedActions';

export interface Typist {
  conversationId: string;
  /** Null for the customer. */
  agentId: string | null;
  isNote: boolean;
  /** Identifies the event, so that only the latest one's expiry removes the typist. */
  eventId: string;
}

const initialState: Typist[] = [];

export const typingSlice = createSlice({
  name: 'typing',
  initialState,
  reducers: {
    typingReported: (state, { payload }: PayloadAction<Typist>) => [
      ...state.filter(typist => !isTypist(typist, payload.conversationId, payload.agentId)),
      payload,
    ],
    typingExpired: (state, { payload: eventId }: PayloadAction<string>) =>
      state.filter(typist => typist.eventId !== eventId),
  },
  extraReducers: builder => {
    builder
      .addCase(messagesReceived, (state, { payload: { messages } }) =>
        state.filter(
          typist =>
            !messages.some(
              message =>
                message.sender_type !== 'system_auto' &&
                isTypist(typist, message.conversation_id, message.sender_agent_id)
            )
        )
      )
      .addMatcher(isStoreClosed, () => initialState);
  },
  selectors: {
    selectIsCustomerTyping: (state, conversationId: string) =>
      state.some(typist => isTypist(typist, conversationId, null)),
    selectTypingColleague: (state, conversationId: string) =>
      state.find(typist => typist.conversationId === conversationId && typist.agentId !== null),
  },
});

function isTypist(typist: Typist, conversationId: string, agentId: string | null): boolean {
  return typist.conversationId === conversationId && typist.agentId === agentId;
}

export const { typingExpired, typingReported } = typingSlice.actions;
export const { selectIsCustomerTyping, selectTypingColleague } = typingSlice.selectors;
