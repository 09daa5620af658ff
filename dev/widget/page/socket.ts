import ReconnectingWebSocket from 'reconnecting-websocket';

import type { Schemas } from '../../clients/schemas';
import type { WidgetApi } from '../../clients/WidgetApi';
import { getElement } from './dom';
import type { MessageHistory } from './MessageHistory';

const TYPING_DISPLAY_MS = 5000;
const TYPING_THROTTLE_MS = 2500;

/** Applies the socket's events to the page, and returns a function that reports typing. */
export function connectSocket(api: WidgetApi, history: MessageHistory): () => void {
  const status = getElement('connection-status', HTMLElement);
  const typingIndicator = getElement('typing', HTMLElement);
  const socket = new ReconnectingWebSocket(api.socketUrl, api.socketProtocols, {
    maxEnqueuedMessages: 0,
  });
  let typingTimer: number | undefined;
  let lastTypingReportTime = 0;

  socket.onclose = () => {
    status.textContent = 'Reconnecting…';
  };

  socket.onmessage = ({ data }: MessageEvent<string>) => {
    const event = JSON.parse(data) as Schemas['WidgetEvent'];
    switch (event.type) {
      case 'ready':
        status.textContent = `Chatting as ${api.visitor.visitor_name}`;
        history.refetch();
        break;
      case 'message.created':
        typingIndicator.hidden = true;
        history.addMessage(event.message);
        break;
      case 'message.updated':
        history.updateMessage(event.message);
        break;
      case 'message.deleted':
        history.deleteMessage(event.message_id);
        break;
      case 'typing':
        typingIndicator.hidden = false;
        window.clearTimeout(typingTimer);
        typingTimer = window.setTimeout(() => (typingIndicator.hidden = true), TYPING_DISPLAY_MS);
        break;
    }
  };

  return () => {
    if (Date.now() - lastTypingReportTime > TYPING_THROTTLE_MS) {
      lastTypingReportTime = Date.now();
      socket.send(JSON.stringify({ type: 'typing' }));
    }
  };
}
