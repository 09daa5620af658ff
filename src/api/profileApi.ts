import type { ApiClient } from './ApiClient';
import type { Schemas } from './schemas';

export type Agent = Schemas['AgentRead'];
export type Membership = Schemas['MembershipRead'];
export type Profile = Schemas['Profile'];

export function getProfile(api: ApiClient): Promise<Profile> {
  return api.get('/me');
}
