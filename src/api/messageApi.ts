import type { ApiClient } from './ApiClient';
import type { operations } from './schema';
import type { Schemas } from './schemas';

export type Attachment = Schemas['Attachment'];
export type Message = Schemas['MessageRead'];
export type MessagePage = Schemas['MessagePage'];
export type MessageQuery = NonNullable<operations['list_messages']['parameters']['query']>;

export function listMessages(
  api: ApiClient,
  conversationId: string,
  query: MessageQuery = {}
): Promise<MessagePage> {
  return api.get(`/conversations/${conversationId}/messages`, query);
}

export async function listPins(api: ApiClient, conversationId: string): Promise<Message[]> {
  return (await api.get<Schemas['MessageList']>(`/conversations/${conversationId}/pins`)).items;
}

export function sendMessage(
  api: ApiClient,
  conversationId: string,
  form: Schemas['MessageCreate'],
  signal: AbortSignal
): Promise<Message> {
  return api.post(`/conversations/${conversationId}/messages`, form, { signal });
}

export function editMessage(api: ApiClient, messageId: string, body: string): Promise<Message> {
  return api.patch(`/messages/${messageId}`, { body } satisfies Schemas['MessageUpdate']);
}

export function deleteMessage(api: ApiClient, messageId: string): Promise<Message> {
  return api.delete(`/messages/${messageId}`);
}

export function setPin(api: ApiClient, messageId: string, isPinned: boolean): Promise<Message> {
  const path = `/messages/${messageId}/pin`;
  return isPinned ? api.put(path) : api.delete(path);
}

export function setReaction(
  api: ApiClient,
  messageId: string,
  emoji: string,
  isAdded: boolean
): Promise<Message> {
  const path = `/messages/${messageId}/reactions/${encodeURIComponent(emoji)}`;
  return isAdded ? api.put(path) : api.delete(path);
}
