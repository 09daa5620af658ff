import { nanoid } from '@reduxjs/toolkit';

import type { ApiClient } from '../api/ApiClient';
import { deleteMessage, editMessage, setPin, setReaction, type Message } from '../api/messageApi';
import { selectAgentId } from '../auth/authSlice';
import { selectClockOffsetMs } from '../realtime/connectionSlice';
import { messagesReceived } from '../state/sharedActions';
import type { AppThunk } from '../state/store';
import type { MessageChange } from './messageChange';
import { changeRequested, changeSettled } from './threadsSlice';

/** The last request for each message. The next one waits for it, so quick toggles keep their order. */
const lastRequestByMessageId = new Map<string, Promise<unknown>>();

/** Displays `change` at once. If the server refuses it, rolls it back and rejects. */
export function changeMessage(messageId: string, change: MessageChange): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api }) => {
    const id = nanoid();
    const agentId = selectAgentId(getState()) ?? '';
    const requestedAt = new Date(Date.now() + selectClockOffsetMs(getState())).toISOString();
    dispatch(changeRequested({ id, messageId, agentId, requestedAt, change }));

    const request = Promise.allSettled([lastRequestByMessageId.get(messageId)]).then(() =>
      sendChange(api, messageId, change)
    );
    lastRequestByMessageId.set(messageId, request);
    try {
      dispatch(messagesReceived({ messages: [await request] }));
    } finally {
      dispatch(changeSettled(id));
      if (lastRequestByMessageId.get(messageId) === request) {
        lastRequestByMessageId.delete(messageId);
      }
    }
  };
}

function sendChange(api: ApiClient, messageId: string, change: MessageChange): Promise<Message> {
  switch (change.kind) {
    case 'edit':
      return editMessage(api, messageId, change.body);
    case 'delete':
      return deleteMessage(api, messageId);
    case 'pin':
      return setPin(api, messageId, change.isPinned);
    case 'reaction':
      return setReaction(api, messageId, change.emoji, change.isAdded);
  }
}
