import type { ApiClient } from './ApiClient';
import type { Schemas } from './schemas';

export type Member = Schemas['MemberRead'];

export async function listMembers(api: ApiClient, storeId: string): Promise<Member[]> {
  return (await api.get<Schemas['MemberList']>(`/stores/${storeId}/members`)).items;
}
