import type { ApiClient } from './ApiClient';

export async function deleteCustomer(api: ApiClient, conversationId: string): Promise<void> {
  await api.delete(`/conversations/${conversationId}/customer`);
}
