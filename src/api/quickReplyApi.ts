import type { ApiClient } from './ApiClient';
import { convertToApiError } from './ApiError';
import type { Schemas } from './schemas';

export type QuickReply = Pick<
  Schemas['QuickReplyRead'],
  'id' | 'store_id' | 'title' | 'body' | 'favorite'
>;

export async function listQuickReplies(api: ApiClient, storeId: string): Promise<QuickReply[]> {
  return (await api.get<Schemas['QuickReplyList']>(`/stores/${storeId}/quick-replies`)).items;
}

/** Creates or replaces the reply. The app chooses the id, so a retry creates no duplicate. */
export function saveQuickReply(api: ApiClient, reply: QuickReply): Promise<QuickReply> {
  const { title, body, favorite } = reply;
  const form: Schemas['QuickReplyWrite'] = { title, body, favorite };
  return api.put(buildPath(reply), form);
}

export function updateFavorite(api: ApiClient, reply: QuickReply): Promise<QuickReply> {
  const form: Schemas['QuickReplyUpdate'] = { favorite: reply.favorite };
  return api.patch(buildPath(reply), form);
}

/** Also succeeds if the reply is already deleted. */
export async function deleteQuickReply(api: ApiClient, reply: QuickReply): Promise<void> {
  try {
    await api.delete(buildPath(reply));
  } catch (error) {
    if (convertToApiError(error).code !== 'quick_reply_not_found') {
      throw error;
    }
  }
}

function buildPath({ store_id, id }: QuickReply): string {
  return `/stores/${store_id}/quick-replies/${id}`;
}
