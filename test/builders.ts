import type { Conversation } from '../src/api/conversationApi';
import type { Member } from '../src/api/memberApi';
import type { Attachment, Message } from '../src/api/messageApi';
import type { Membership, Profile } from '../src/api/profileApi';
import type { StoreSettings } from '../src/api/settingsApi';
import type { LocalFile } from '../src/native/mediaServices';
import type { OutboxItem } from '../src/outbox/outboxSlice';

export const AGENT_ID = 'agent-1';
export const COLLEAGUE_ID = 'agent-2';
export const STORE_ID = 'store-1';
export const OTHER_STORE_ID = 'store-2';
export const CONVERSATION_ID = 'conversation-1';

let generatedIdCount = 0;

/** Ids sort in the order of their creation. */
export function generateId(prefix: string): string {
  generatedIdCount += 1;
  return `${prefix}-${String(generatedIdCount).padStart(8, '0')}`;
}

export function getCurrentTime(): string {
  return new Date().toISOString();
}

export function buildMembership(overrides: Partial<Membership> = {}): Membership {
  return {
    store_id: STORE_ID,
    store_name: 'Fern & Field',
    role: 'agent',
    push_enabled: true,
    ...overrides,
  };
}

export function buildProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    agent: { id: AGENT_ID, email: 'ana@example.com', display_name: 'Ana Silva', avatar_url: null },
    memberships: [buildMembership()],
    ...overrides,
  };
}

export function buildTwoStoreProfile(): Profile {
  const otherMembership = buildMembership({ store_id: OTHER_STORE_ID, store_name: 'Kite Goods' });
  return buildProfile({ memberships: [buildMembership(), otherMembership] });
}

/** Returns "1", "2", and so on: bodies that equal their messages' sequences. */
export function buildNumberedBodies(count: number): string[] {
  return Array.from({ length: count }, (_, index) => String(index + 1));
}

export function buildMember(overrides: Partial<Member> = {}): Member {
  return {
    agent_id: COLLEAGUE_ID,
    display_name: 'Ben Okafor',
    email: 'ben@example.com',
    avatar_url: null,
    role: 'agent',
    active: true,
    ...overrides,
  };
}

export function buildStoreSettings(overrides: Partial<StoreSettings> = {}): StoreSettings {
  return {
    store_id: STORE_ID,
    agent_delay_minutes: 10,
    customer_idle_minutes: 60,
    keywords: [],
    dashboard_url: null,
    ...overrides,
  };
}

export function buildConversation(overrides: Partial<Conversation> = {}): Conversation {
  const time = getCurrentTime();
  const customerId = generateId('customer');
  return {
    id: CONVERSATION_ID,
    store_id: STORE_ID,
    customer_id: customerId,
    customer: { id: customerId, name: 'Maya Chen', email: null, page_url: null },
    assignee_id: null,
    status: 'open',
    has_critical: false,
    created_at: time,
    last_message: buildMessagePreview(buildMessage()),
    last_message_at: time,
    last_customer_message_at: time,
    unanswered_since: time,
    revision: 1,
    last_sequence: 1,
    customer_message_count: 1,
    customer_read_sequence: 0,
    ...overrides,
  };
}

/** A customer's message, unless `overrides` has a `sender_agent_id`. */
export function buildMessage(overrides: Partial<Message> = {}): Message {
  return {
    id: generateId('message'),
    conversation_id: CONVERSATION_ID,
    client_id: generateId('client'),
    sequence: 1,
    revision: 1,
    customer_message_count: 1,
    sender_type: overrides.sender_agent_id ? 'agent' : 'customer',
    sender_agent_id: null,
    body: 'Hello',
    is_note: false,
    activity: null,
    critical_keywords: [],
    critical_ranges: [],
    reactions: [],
    created_at: getCurrentTime(),
    edited_at: null,
    deleted: false,
    pinned: false,
    pinned_at: null,
    pinned_by: null,
    attachments: [],
    ...overrides,
  };
}

export function buildMessagePreview(message: Message): Conversation['last_message'] {
  return {
    id: message.id,
    sender_type: message.sender_type,
    sender_agent_id: message.sender_agent_id,
    text: message.body,
    attachment_kind: message.attachments[0]?.kind ?? null,
    attachment_name: message.attachments[0]?.name ?? null,
    is_note: message.is_note,
    deleted: message.deleted,
  };
}

export function buildAttachment(overrides: Partial<Attachment> = {}): Attachment {
  const id = overrides.id ?? generateId('media');
  return {
    id,
    kind: 'image',
    name: 'photo.jpg',
    size_bytes: 2048,
    mime: 'image/jpeg',
    width: 800,
    height: 600,
    page_count: null,
    url: `https://api.example.com/media/${id}?token=signed`,
    thumbnail_url: `https://api.example.com/media/${id}/thumbnail?token=signed`,
    ...overrides,
  };
}

export function buildLocalFile(overrides: Partial<LocalFile> = {}): LocalFile {
  return {
    path: `${generateId('file')}.jpg`,
    kind: 'image',
    name: 'photo.jpg',
    mime: 'image/jpeg',
    sizeBytes: 2048,
    width: 800,
    height: 600,
    ...overrides,
  };
}

export function buildOutboxItem(overrides: Partial<OutboxItem> = {}): OutboxItem {
  return {
    clientId: generateId('client'),
    index: 1,
    storeId: STORE_ID,
    conversationId: CONVERSATION_ID,
    body: 'On its way',
    isNote: false,
    files: [],
    mediaIdByPath: {},
    createdAt: getCurrentTime(),
    status: 'pending',
    errorCode: null,
    ...overrides,
  };
}
