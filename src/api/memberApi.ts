import type { ApiClient } from './ApiClient';
import type { Schemas } from './schemas';

export type Member = Schemas['MemberRead'];
export type Role = Schemas['Role'];
export type Invite = Schemas['InviteRead'];
export type InviteCreate = Schemas['InviteCreate'];

export async function listMembers(api: ApiClient, storeId: string): Promise<Member[]> {
  return (await api.get<Schemas['MemberList']>(`/stores/${storeId}/members`)).items;
}

export function changeRole(
  api: ApiClient,
  storeId: string,
  agentId: string,
  role: Role
): Promise<Member> {
  return api.patch(`/stores/${storeId}/members/${agentId}`, { role });
}

export function revokeMember(api: ApiClient, storeId: string, agentId: string): Promise<void> {
  return api.delete(`/stores/${storeId}/members/${agentId}`);
}

export async function listInvites(api: ApiClient, storeId: string): Promise<Invite[]> {
  return (await api.get<Schemas['InviteList']>(`/stores/${storeId}/invites`)).items;
}

export function createInvite(api: ApiClient, storeId: string, form: InviteCreate): Promise<Invite> {
  return api.post(`/stores/${storeId}/invites`, form);
}

export function cancelInvite(api: ApiClient, storeId: string, inviteId: string): Promise<void> {
  return api.delete(`/stores/${storeId}/invites/${inviteId}`);
}
