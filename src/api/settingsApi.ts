import type { ApiClient } from './ApiClient';
import type { Schemas } from './schemas';

export type StoreSettings = Schemas['StoreSettingsRead'];

export function getStoreSettings(api: ApiClient, storeId: string): Promise<StoreSettings> {
  return api.get(`/stores/${storeId}/settings`);
}
