/**
 * What is stored on the phone, and under which keys.
 *
 * The device and agent data must open in every later release, so a change to their shape needs a
 * new version and a migration. The cache is only refetched when its version changes.
 */

import { weakMapMemoize } from '@reduxjs/toolkit';

import type { Profile } from '../api/profileApi';
import { buildConversationCache, type ConversationCache } from '../conversations/conversationCache';
import type { Draft } from '../drafts/draftsSlice';
import { buildThreadCache, type Thread } from '../messages/thread';
import type { OutboxItem } from '../outbox/outboxSlice';
import type { Preferences } from '../preferences/preferencesSlice';
import type { Entries } from './StorageMirror';
import type { RootState } from './store';

export const DEVICE_PREFIX = 'shopbell/device/v1/';
export const AGENTS_ROOT = 'shopbell/agent/';
export const CACHES_ROOT = 'shopbell/cache/';

export const getAgentPrefix = (agentId: string) => `${AGENTS_ROOT}${agentId}/v1/`;
export const getCachePrefix = (agentId: string, storeId: string) =>
  `${CACHES_ROOT}${agentId}/${storeId}/v1/`;

/** The `resourceApi` queries that work offline. Each takes the store id as its argument. */
const CACHED_ENDPOINTS = [
  'getStoreSettings',
  'listAlerts',
  'listAutoReplies',
  'listMembers',
  'listQuickReplies',
];

export interface DeviceData {
  preferences?: Partial<Preferences>;
  profile?: Profile;
  activeStoreId?: string;
}

export interface AgentData {
  outbox: OutboxItem[];
  drafts: Record<string, Draft>;
}

export interface StoreCache {
  conversations?: ConversationCache;
  threads: Record<string, Thread>;
  resources: Record<string, unknown>;
}

interface CachedQuery {
  endpointName?: string;
  originalArgs?: unknown;
  data?: object;
}

export function buildDeviceEntries({ auth, preferences }: RootState): Entries {
  const data = { preferences, profile: auth.profile, activeStoreId: auth.activeStoreId };
  return new Map(Object.entries(data).filter(([, value]) => value !== null));
}

export function parseDeviceEntries(entries: Entries): DeviceData {
  return Object.fromEntries(entries);
}

/** One key per item, because Android cannot read a value over 2 MB. */
export function buildAgentEntries({ outbox, drafts }: RootState): Entries {
  return new Map<string, unknown>([
    ...outbox.items.map(item => [`outbox/${item.clientId}`, item] as const),
    ...Object.entries(drafts).map(([id, draft]) => [`draft/${id}`, draft] as const),
  ]);
}

export function parseAgentEntries(entries: Entries): AgentData {
  const outbox = Object.values(readGroup<OutboxItem>(entries, 'outbox/'));
  return {
    outbox: outbox.sort((first, second) => first.index - second.index),
    drafts: readGroup<Draft>(entries, 'draft/'),
  };
}

export function buildCacheEntries(state: RootState, storeId: string): Entries {
  const { conversations, threads, resources } = state;
  const entries: Entries = new Map([['conversations', buildConversationCache(state)]]);
  for (const [id, thread] of Object.entries(threads.byConversationId)) {
    if (thread.cursor !== null && id in conversations.byId) {
      entries.set(`thread/${id}`, buildThreadCache(thread));
    }
  }
  // The endpoints are injected by other modules, so the state's type does not know them.
  const queries = Object.values(resources.queries) as CachedQuery[];
  for (const { endpointName = '', originalArgs, data } of queries) {
    if (CACHED_ENDPOINTS.includes(endpointName) && originalArgs === storeId && data) {
      entries.set(`resource/${endpointName}`, keepFirstPage(data));
    }
  }
  return entries;
}

export function parseCacheEntries(entries: Entries): StoreCache {
  return {
    conversations: entries.get('conversations') as ConversationCache | undefined,
    threads: readGroup<Thread>(entries, 'thread/'),
    resources: readGroup(entries, 'resource/'),
  };
}

/** Bounds the data of an infinite query. Other data is returned as it is. */
const keepFirstPage = weakMapMemoize((data: { pages?: unknown[]; pageParams?: unknown[] }) =>
  data.pages ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams?.slice(0, 1) } : data
);

function readGroup<Value>(entries: Entries, prefix: string): Record<string, Value> {
  return Object.fromEntries(
    [...entries]
      .filter(([name]) => name.startsWith(prefix))
      .map(([name, value]) => [name.slice(prefix.length), value as Value])
  );
}
