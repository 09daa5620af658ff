import type { ApiClient } from './ApiClient';
import type { Schemas } from './schemas';

export type Agent = Schemas['AgentRead'];
export type Membership = Schemas['MembershipRead'];
export type Profile = Schemas['Profile'];

export function getProfile(api: ApiClient): Promise<Profile> {
  return api.get('/me');
}

export function updatePushEnabled(
  api: ApiClient,
  storeId: string,
  isEnabled: boolean
): Promise<Membership> {
  return api.patch(`/stores/${storeId}/membership`, { push_enabled: isEnabled });
}

export function createDeletionRequest(api: ApiClient): Promise<Schemas['DeletionRequestRead']> {
  return api.post('/me/deletion-request');
}
