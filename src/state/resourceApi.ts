import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';

import type { ApiClient } from '../api/ApiClient';
import { convertToApiError } from '../api/ApiError';
import type { StoreResource } from '../api/socketProtocol';

export const STORE_RESOURCES: StoreResource[] = [
  'alerts',
  'auto_replies',
  'invites',
  'members',
  'quick_replies',
  'read_states',
  'settings',
];

export interface RequestFailure {
  code: string;
  status: number | null;
}

type ApiRequest = (api: ApiClient) => Promise<unknown>;

const runApiRequest: BaseQueryFn<ApiRequest, unknown, RequestFailure> = async (
  request,
  { extra }
) => {
  try {
    return { data: (await request((extra as { api: ApiClient }).api)) ?? null };
  } catch (error) {
    const { code, status } = convertToApiError(error);
    return { error: { code, status } };
  }
};

/**
 * The cache of every resource that is refetched whole when a `store.updated` event names its tag.
 * Each domain injects its endpoints. Conversations and messages have revisions and their own slices.
 */
export const resourceApi = createApi({
  reducerPath: 'resources',
  baseQuery: runApiRequest,
  tagTypes: STORE_RESOURCES,
  endpoints: () => ({}),
});
