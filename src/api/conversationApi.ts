import type { ApiClient } from './ApiClient';
import type { operations } from './schema';
import type { Schemas } from './schemas';

export type Conversation = Schemas['ConversationRead'];
export type ConversationStatus = Schemas['ConversationStatus'];
export type InboxConversation = Schemas['InboxConversation'];
export type InboxPage = Schemas['InboxPage'];
export type InboxQuery = NonNullable<operations['list_conversations']['parameters']['query']>;
export type ReadState = Schemas['ReadStateRead'];

export function listConversations(
  api: ApiClient,
  storeId: string,
  query: InboxQuery
): Promise<InboxPage> {
  return api.get(`/stores/${storeId}/conversations`, query);
}

export async function listErasedConversationIds(
  api: ApiClient,
  storeId: string,
  since: string
): Promise<string[]> {
  const path = `/stores/${storeId}/erased-conversations`;
  return (await api.get<Schemas['ErasedConversationList']>(path, { since })).items;
}

export function getConversation(
  api: ApiClient,
  conversationId: string
): Promise<InboxConversation> {
  return api.get(`/conversations/${conversationId}`);
}

export function updateAssignee(
  api: ApiClient,
  conversationId: string,
  form: Schemas['AssigneeUpdate']
): Promise<InboxConversation> {
  return api.put(`/conversations/${conversationId}/assignee`, form);
}

export function updateStatus(
  api: ApiClient,
  conversationId: string,
  form: Schemas['StatusUpdate']
): Promise<InboxConversation> {
  return api.put(`/conversations/${conversationId}/status`, form);
}

export function updateReadState(
  api: ApiClient,
  conversationId: string,
  form: Schemas['ReadStateUpdate']
): Promise<ReadState> {
  return api.put(`/conversations/${conversationId}/read-state`, form);
}

export async function markInboxRead(api: ApiClient, storeId: string): Promise<void> {
  await api.put(`/stores/${storeId}/read-state`);
}
