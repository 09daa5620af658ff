import type { Conversation, InboxConversation, InboxQuery } from '../src/api/conversationApi';
import type { Message, MessagePage, MessageQuery } from '../src/api/messageApi';
import type { Schemas } from '../src/api/schemas';
import {
  compareSortKeys,
  DEFAULT_INBOX_VIEW,
  getSortKey,
  matchesView,
  type InboxView,
  type SortKey,
} from '../src/conversations/inboxView';
import {
  buildAttachment,
  buildMember,
  buildStoreSettings,
  generateId,
  getCurrentTime,
} from './builders';
import { HttpError, type FakeRequest, type Route } from './FakeHttp';
import type { FakeServer } from './FakeServer';

const PAGE_SIZE = 50;

/** Registers the routes that the app calls on its own. A test replaces one with `setHandler`. */
export function registerRoutes(server: FakeServer): void {
  registerSessionRoutes(server);
  registerStoreRoutes(server);
  registerConversationRoutes(server);
  registerMessageRoutes(server);
}

/** Checks the token and the membership. `handler` receives the `:id` of the path. */
function addRoute(
  server: FakeServer,
  route: Route,
  handler: (id: string, request: FakeRequest) => unknown
): void {
  server.http.setHandler(route, request => {
    const { id = '' } = request.params;
    if (!server.accessTokens.has(request.accessToken ?? '')) {
      throw new HttpError(401, 'invalid_token');
    }
    const isStoreRoute = request.path.startsWith('/stores/');
    const storeId = isStoreRoute ? id : server.conversationById.get(id)?.store_id;
    if (storeId && !server.isMember(storeId)) {
      throw new HttpError(403, 'membership_revoked');
    }
    return handler(id, request);
  });
}

function registerSessionRoutes(server: FakeServer): void {
  function issueTokens(): Schemas['TokenPair'] {
    const tokens = { access_token: generateId('access'), refresh_token: generateId('refresh') };
    server.accessTokens.add(tokens.access_token);
    server.refreshTokens.add(tokens.refresh_token);
    return tokens;
  }

  server.http.setHandler('POST /auth/session', issueTokens);
  server.http.setHandler('POST /auth/refresh', ({ body }) => {
    if (!server.refreshTokens.has((body as Schemas['SessionRefresh']).refresh_token)) {
      throw new HttpError(401, 'session_ended');
    }
    return issueTokens();
  });
  addRoute(server, 'DELETE /auth/session', () => server.endSession());
  addRoute(server, 'GET /me', () => server.profile);
  addRoute(server, 'PUT /me/device', () => null);
}

function registerStoreRoutes(server: FakeServer): void {
  addRoute(server, 'GET /stores/:id/alerts', () => ({
    items: [],
    next_cursor: null,
    unread_count: 0,
  }));
  addRoute(server, 'GET /stores/:id/auto-replies', () => ({ items: [] }));
  addRoute(server, 'GET /stores/:id/quick-replies', () => ({ items: [] }));
  addRoute(server, 'GET /stores/:id/settings', store_id => buildStoreSettings({ store_id }));
  addRoute(server, 'GET /stores/:id/members', storeId => {
    const { id: agent_id, ...agent } = server.profile.agent;
    const membership = server.profile.memberships.find(({ store_id }) => store_id === storeId);
    return { items: [buildMember({ agent_id, ...agent, role: membership?.role }), buildMember()] };
  });
  addRoute(server, 'GET /stores/:id/erased-conversations', (_, { query }) => ({
    items: server.erasures
      .filter(({ erasedAtMs }) => erasedAtMs >= Date.parse(query.since as string))
      .map(({ conversationId }) => conversationId),
  }));
  addRoute(server, 'GET /stores/:id/conversations', (storeId, { query }) =>
    listInboxPage(server, storeId, query)
  );
  addRoute(server, 'PUT /stores/:id/read-state', storeId => {
    listConversations(server, storeId).forEach(({ id, customer_message_count }) =>
      server.readCountById.set(id, customer_message_count)
    );
  });
}

function registerConversationRoutes(server: FakeServer): void {
  addRoute(server, 'GET /conversations/:id', id =>
    addReadState(server, server.getConversation(id))
  );
  addRoute(server, 'PUT /conversations/:id/assignee', (id, { body }) => {
    const { assignee_id, only_if_unassigned } = body as Schemas['AssigneeUpdate'];
    if (only_if_unassigned && server.getConversation(id).assignee_id !== null) {
      throw new HttpError(409, 'already_assigned');
    }
    return addReadState(server, server.updateConversation(id, { assignee_id }));
  });
  addRoute(server, 'PUT /conversations/:id/status', (id, { body }) => {
    const { status } = body as Schemas['StatusUpdate'];
    return addReadState(server, server.updateConversation(id, { status }));
  });
  addRoute(server, 'PUT /conversations/:id/read-state', (id, { body }) =>
    server.markRead(id, (body as Schemas['ReadStateUpdate']).sequence)
  );
  addRoute(server, 'GET /conversations/:id/pins', id => ({
    items: server.listMessages(id).filter(({ pinned }) => pinned),
  }));
  addRoute(server, 'GET /conversations/:id/messages', (id, { query }) =>
    listMessagePage(server, id, query)
  );
  addRoute(server, 'POST /conversations/:id/messages', (id, { body }) => {
    const { attachments = [], ...form } = body as Schemas['MessageCreate'];
    return (
      server.listMessages(id).find(({ client_id }) => client_id === form.client_id) ??
      server.createMessage(id, {
        ...form,
        body: form.body || null,
        attachments: attachments.map(reference => buildAttachment(reference)),
        sender_agent_id: server.profile.agent.id,
      })
    );
  });
}

function registerMessageRoutes(server: FakeServer): void {
  function setReaction(id: string, emoji: string, isAdded: boolean): Message {
    const agent_id = server.profile.agent.id;
    const reactions = server
      .getMessage(id)
      .reactions.filter(item => item.agent_id !== agent_id || item.emoji !== emoji);
    return server.updateMessage(id, {
      reactions: isAdded ? [...reactions, { agent_id, emoji }] : reactions,
    });
  }

  addRoute(server, 'POST /media', () => buildAttachment());
  addRoute(server, 'PATCH /messages/:id', (id, { body }) =>
    server.updateMessage(id, { ...(body as Schemas['MessageUpdate']), edited_at: getCurrentTime() })
  );
  addRoute(server, 'DELETE /messages/:id', id =>
    server.updateMessage(id, {
      deleted: true,
      body: null,
      attachments: [],
      reactions: [],
      pinned: false,
    })
  );
  addRoute(server, 'PUT /messages/:id/pin', id =>
    server.updateMessage(id, { pinned: true, pinned_at: getCurrentTime() })
  );
  addRoute(server, 'DELETE /messages/:id/pin', id =>
    server.updateMessage(id, { pinned: false, pinned_at: null })
  );
  addRoute(server, 'PUT /messages/:id/reactions/:emoji', (id, { params: { emoji = '' } }) =>
    setReaction(id, emoji, true)
  );
  addRoute(server, 'DELETE /messages/:id/reactions/:emoji', (id, { params: { emoji = '' } }) =>
    setReaction(id, emoji, false)
  );
}

function addReadState(server: FakeServer, conversation: Conversation): InboxConversation {
  const readCount = server.readCountById.get(conversation.id) ?? 0;
  return {
    ...conversation,
    read_message_count: readCount,
    unread_count: conversation.customer_message_count - readCount,
  };
}

function listConversations(server: FakeServer, storeId: string): InboxConversation[] {
  return [...server.conversationById.values()]
    .filter(({ store_id }) => store_id === storeId)
    .map(conversation => addReadState(server, conversation));
}

function listInboxPage(
  server: FakeServer,
  storeId: string,
  { cursor, limit = PAGE_SIZE, ...filters }: InboxQuery
): Schemas['InboxPage'] {
  const view = { ...DEFAULT_INBOX_VIEW, ...filters } as InboxView;
  const agentId = server.profile.agent.id;
  const rows = listConversations(server, storeId)
    .filter(item => matchesView(view, item, { agentId, unreadCount: item.unread_count }))
    .map(item => ({ item, key: getSortKey(view.sort, item) }))
    .filter(({ key }) => !cursor || compareSortKeys(key, JSON.parse(cursor) as SortKey) > 0)
    .sort((first, second) => compareSortKeys(first.key, second.key));
  return {
    items: rows.slice(0, limit).map(({ item }) => item),
    next_cursor: rows.length > limit ? JSON.stringify(rows[limit - 1]?.key) : null,
  };
}

function listMessagePage(server: FakeServer, id: string, query: MessageQuery): MessagePage {
  const { after, after_sequence, around_sequence, before_sequence } = query;
  const { revision, last_sequence } = server.getConversation(id);
  const messages = server.listMessages(id);
  if (after != null) {
    const changes = messages
      .filter(message => message.revision > after)
      .sort((first, second) => first.revision - second.revision);
    const items = changes.slice(0, PAGE_SIZE);
    return {
      items,
      revision: items.at(-1)?.revision ?? after,
      has_more: changes.length > PAGE_SIZE,
    };
  }
  if (after_sequence != null) {
    const end = after_sequence + PAGE_SIZE;
    return { items: messages.slice(after_sequence, end), revision, has_more: end < last_sequence };
  }
  const pageEnd = before_sequence != null ? before_sequence - 1 : last_sequence;
  const end = around_sequence != null ? around_sequence + PAGE_SIZE / 2 : pageEnd;
  const start = Math.max(0, end - PAGE_SIZE);
  return { items: messages.slice(start, end), revision, has_more: start > 0 };
}
