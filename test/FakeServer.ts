import type { Conversation } from '../src/api/conversationApi';
import type { Message } from '../src/api/messageApi';
import type { Profile } from '../src/api/profileApi';
import type { Schemas } from '../src/api/schemas';
import { CLOSE_CODES } from '../src/api/socketProtocol';
import {
  buildConversation,
  buildMessage,
  buildMessagePreview,
  buildProfile,
  generateId,
} from './builders';
import { FakeHttp, HttpError } from './FakeHttp';
import { FakeSocketServer } from './FakeSocketServer';
import { registerRoutes } from './serverRoutes';

/**
 * An in-memory model of the server, as one agent sees it. Its methods are what customers and
 * colleagues do: each changes the data and publishes the events of the sync protocol.
 */
export class FakeServer {
  readonly http = new FakeHttp();
  readonly sockets = new FakeSocketServer({
    isTokenValid: accessToken => this.accessTokens.has(accessToken),
    isMember: storeId => this.isMember(storeId),
  });
  readonly accessTokens = new Set<string>();
  readonly refreshTokens = new Set<string>();
  readonly conversationById = new Map<string, Conversation>();
  readonly messageById = new Map<string, Message>();
  readonly readCountById = new Map<string, number>();
  readonly erasures: { conversationId: string; erasedAtMs: number }[] = [];

  constructor(public profile: Profile = buildProfile()) {
    registerRoutes(this);
  }

  isMember(storeId: string): boolean {
    return this.profile.memberships.some(({ store_id }) => store_id === storeId);
  }

  getConversation(conversationId: string): Conversation {
    const conversation = this.conversationById.get(conversationId);
    if (!conversation) {
      throw new HttpError(404, 'conversation_not_found');
    }
    return conversation;
  }

  getMessage(messageId: string): Message {
    const message = this.messageById.get(messageId);
    if (!message) {
      throw new HttpError(404, 'message_not_found');
    }
    return message;
  }

  /** In the order of their sequences. */
  listMessages(conversationId: string): Message[] {
    return [...this.messageById.values()].filter(item => item.conversation_id === conversationId);
  }

  listAgentBodies(conversationId: string): (string | null)[] {
    return this.listMessages(conversationId)
      .filter(({ sender_agent_id }) => sender_agent_id === this.profile.agent.id)
      .map(({ body }) => body);
  }

  /** Creates a conversation that starts with one customer message for each of `bodies`. */
  createConversation(overrides: Partial<Conversation> = {}, bodies = ['Hello']): Conversation {
    const id = overrides.id ?? generateId('conversation');
    const counters = { revision: 0, last_sequence: 0, customer_message_count: 0 };
    this.conversationById.set(id, buildConversation({ id, ...counters, ...overrides }));
    bodies.forEach(body => this.createMessage(id, { body }));
    return this.updateConversation(id, overrides);
  }

  updateConversation(conversationId: string, change: Partial<Conversation>): Conversation {
    const previous = this.getConversation(conversationId);
    const conversation = { ...previous, revision: previous.revision + 1, ...change };
    this.conversationById.set(conversationId, conversation);
    this.sockets.publishEvent({ type: 'conversation.updated', conversation }, previous.store_id);
    return conversation;
  }

  eraseConversation(conversationId: string): void {
    const { store_id } = this.getConversation(conversationId);
    this.conversationById.delete(conversationId);
    this.erasures.push({ conversationId, erasedAtMs: Date.now() });
    const event = { type: 'conversation.deleted', conversation_id: conversationId } as const;
    this.sockets.publishEvent(event, store_id);
  }

  /** Creates a customer's message, unless `overrides` has a `sender_agent_id`. */
  createMessage(conversationId: string, overrides: Partial<Message> = {}): Message {
    const conversation = this.getConversation(conversationId);
    const isFromCustomer = buildMessage(overrides).sender_type === 'customer';
    const message = buildMessage({
      conversation_id: conversationId,
      sequence: conversation.last_sequence + 1,
      revision: conversation.revision + 1,
      customer_message_count: conversation.customer_message_count + Number(isFromCustomer),
      ...overrides,
    });
    const { created_at, customer_message_count, sequence } = message;
    this.saveMessage('message.created', message, {
      customer_message_count,
      last_message: buildMessagePreview(message),
      last_message_at: created_at,
      last_sequence: sequence,
      status: isFromCustomer ? 'open' : 'waiting_customer',
      unanswered_since: isFromCustomer ? (conversation.unanswered_since ?? created_at) : null,
      ...(isFromCustomer && { last_customer_message_at: created_at }),
    });
    return message;
  }

  updateMessage(messageId: string, change: Partial<Message>): Message {
    const previous = this.getMessage(messageId);
    const { revision, last_message } = this.getConversation(previous.conversation_id);
    const message = { ...previous, ...change, revision: revision + 1 };
    this.saveMessage('message.updated', message, {
      last_message: last_message.id === messageId ? buildMessagePreview(message) : last_message,
    });
    return message;
  }

  /** Moves the agent's read position, as any of their devices does. */
  markRead(conversationId: string, sequence: number): Schemas['ReadStateRead'] {
    const { store_id } = this.getConversation(conversationId);
    const readCount = Math.max(
      this.readCountById.get(conversationId) ?? 0,
      this.listMessages(conversationId)[sequence - 1]?.customer_message_count ?? 0
    );
    this.readCountById.set(conversationId, readCount);
    const readState = { conversation_id: conversationId, read_message_count: readCount };
    this.sockets.publishEvent({ type: 'read_state.updated', ...readState }, store_id);
    return readState;
  }

  revokeMembership(storeId: string): void {
    const memberships = this.profile.memberships.filter(({ store_id }) => store_id !== storeId);
    this.profile = { ...this.profile, memberships };
    this.sockets.closeSockets(CLOSE_CODES.forbidden);
  }

  endSession(): void {
    this.accessTokens.clear();
    this.refreshTokens.clear();
    this.sockets.closeSockets(CLOSE_CODES.unauthorized);
  }

  /** While unreachable, requests and connections fail, but the phone still reports a network. */
  setReachable(isReachable: boolean): void {
    this.http.isReachable = this.sockets.isReachable = isReachable;
    if (!isReachable) {
      this.sockets.closeSockets();
    }
  }

  private saveMessage(
    type: Schemas['MessageEvent']['type'],
    message: Message,
    conversationChange: Partial<Conversation>
  ): void {
    const { store_id } = this.getConversation(message.conversation_id);
    this.messageById.set(message.id, message);
    this.sockets.publishEvent({ type, message }, store_id);
    this.updateConversation(message.conversation_id, conversationChange);
  }
}
