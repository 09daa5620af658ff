import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { listMembers, type Member } from '../api/memberApi';
import { resourceApi } from '../state/resourceApi';
import { useActiveStore } from './activeStore';

export const memberQueries = resourceApi.injectEndpoints({
  endpoints: build => ({
    listMembers: build.query<Member[], string>({
      query: storeId => api => listMembers(api, storeId),
      providesTags: ['members'],
    }),
  }),
});

/** Reads the cached members, including revoked ones. `StoreNavigator` keeps them fetched. */
export function useMembers(): Member[] | undefined {
  const { storeId } = useActiveStore();
  return memberQueries.endpoints.listMembers.useQueryState(storeId, {
    selectFromResult: ({ currentData }) => ({ members: currentData }),
  }).members;
}

/** Returns a function from an agent id to a name. An erased agent's id is null or unlisted. */
export function useAgentNames(): (agentId: string | null) => string {
  const { t } = useTranslation();
  const members = useMembers();
  return useCallback(
    agentId =>
      members?.find(({ agent_id }) => agent_id === agentId)?.display_name ??
      t(members || agentId === null ? 'stores.formerAgent' : 'stores.unknownAgent'),
    [members, t]
  );
}
