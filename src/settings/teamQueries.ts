import {
  cancelInvite,
  changeRole,
  createInvite,
  listInvites,
  revokeMember,
  type Invite,
  type InviteCreate,
  type Member,
  type Role,
} from '../api/memberApi';
import { resourceApi } from '../state/resourceApi';

export const teamQueries = resourceApi.injectEndpoints({
  endpoints: build => ({
    changeRole: build.mutation<Member, { storeId: string; agentId: string; role: Role }>({
      query:
        ({ storeId, agentId, role }) =>
        api =>
          changeRole(api, storeId, agentId, role),
      invalidatesTags: ['members'],
    }),
    revokeMember: build.mutation<unknown, { storeId: string; agentId: string }>({
      query:
        ({ storeId, agentId }) =>
        api =>
          revokeMember(api, storeId, agentId),
      invalidatesTags: ['members'],
    }),
    listInvites: build.query<Invite[], string>({
      query: storeId => api => listInvites(api, storeId),
      providesTags: ['invites'],
    }),
    createInvite: build.mutation<Invite, { storeId: string; form: InviteCreate }>({
      query:
        ({ storeId, form }) =>
        api =>
          createInvite(api, storeId, form),
      invalidatesTags: ['invites'],
    }),
    cancelInvite: build.mutation<unknown, { storeId: string; inviteId: string }>({
      query:
        ({ storeId, inviteId }) =>
        api =>
          cancelInvite(api, storeId, inviteId),
      invalidatesTags: ['invites'],
    }),
  }),
});
