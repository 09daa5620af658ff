import type { QuickReply } from '../src/api/quickReplyApi';
import { generateId, STORE_ID } from './builders';
import type { FakeRequest } from './FakeHttp';
import type { FakeServer } from './FakeServer';

export const QUICK_REPLY_ROUTES = {
  list: 'GET /stores/:storeId/quick-replies',
  save: 'PUT /stores/:storeId/quick-replies/:id',
  update: 'PATCH /stores/:storeId/quick-replies/:id',
  delete: 'DELETE /stores/:storeId/quick-replies/:id',
} as const;

export function buildQuickReply(overrides: Partial<QuickReply> = {}): QuickReply {
  return {
    id: generateId('quick-reply'),
    store_id: STORE_ID,
    title: 'Shipping',
    body: 'It ships today.',
    favorite: false,
    ...overrides,
  };
}

/** Adds the quick reply routes to `server`. Returns a function that lists the stored replies. */
export function registerQuickReplyRoutes(
  server: FakeServer,
  replies: QuickReply[] = []
): () => QuickReply[] {
  const replyById = new Map(replies.map(reply => [reply.id, reply]));
  const listReplies = () => [...replyById.values()];
  function storeReply({ params: { id = '' }, body }: FakeRequest): QuickReply {
    const reply = buildQuickReply({ ...replyById.get(id), ...(body as object), id });
    replyById.set(id, reply);
    return reply;
  }
  server.http.setHandler(QUICK_REPLY_ROUTES.list, () => ({ items: listReplies() }));
  server.http.setHandler(QUICK_REPLY_ROUTES.save, storeReply);
  server.http.setHandler(QUICK_REPLY_ROUTES.update, storeReply);
  server.http.setHandler(QUICK_REPLY_ROUTES.delete, ({ params: { id = '' } }) => {
    replyById.delete(id);
  });
  return listReplies;
}
