import type { ApiClient } from './ApiClient';
import type { Schemas } from './schemas';

export type StoreSettings = Schemas['StoreSettingsRead'];
export type StoreSettingsUpdate = Schemas['StoreSettingsUpdate'];
export type AutoReply = Schemas['AutoReplyRead'];
export type AutoReplyWrite = Schemas['AutoReplyWrite'];
export type AutoReplyTrigger = Schemas['AutoReplyTrigger'];
export type BusinessHours = Schemas['BusinessHours'];
export type TimeZone = Schemas['TimeZone'];

export function getStoreSettings(api: ApiClient, storeId: string): Promise<StoreSettings> {
  return api.get(`/stores/${storeId}/settings`);
}

export function updateStoreSettings(
  api: ApiClient,
  storeId: string,
  update: StoreSettingsUpdate
): Promise<StoreSettings> {
  return api.patch(`/stores/${storeId}/settings`, update);
}

export async function listAutoReplies(api: ApiClient, storeId: string): Promise<AutoReply[]> {
  return (await api.get<Schemas['AutoReplyList']>(`/stores/${storeId}/auto-replies`)).items;
}

/** Without `autoReplyId`, creates an auto-reply. */
export function saveAutoReply(
  api: ApiClient,
  storeId: string,
  autoReplyId: string | undefined,
  form: AutoReplyWrite
): Promise<AutoReply> {
  const url = `/stores/${storeId}/auto-replies`;
  return autoReplyId ? api.put(`${url}/${autoReplyId}`, form) : api.post(url, form);
}

export function deleteAutoReply(
  api: ApiClient,
  storeId: string,
  autoReplyId: string
): Promise<void> {
  return api.delete(`/stores/${storeId}/auto-replies/${autoReplyId}`);
}

export async function listTimeZones(api: ApiClient): Promise<TimeZone[]> {
  return (await api.get<Schemas['TimeZoneList']>('/time-zones')).items;
}
