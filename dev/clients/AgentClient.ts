import { randomUUID } from 'node:crypto';

import type { AxiosInstance } from 'axios';

import { authorizeAccount } from '../identity/authorizeAccount';
import type { Account } from '../identity/testLogins';
import type { ClientConfig } from '../stack/clientConfig';
import { createHttpClient, postFile } from './httpClient';
import type { Schemas } from './schemas';

/** Calls the API as a member of one store. */
export class AgentClient {
  private constructor(
    private readonly config: ClientConfig,
    /** Sends the agent's access token. Use it for routes that have no method here. */
    readonly http: AxiosInstance,
    readonly id: string,
    readonly account: Account,
    readonly storeId: string
  ) {}

  static async signIn(
    config: ClientConfig,
    account: Account,
    storeId: string
  ): Promise<AgentClient> {
    const { code, codeVerifier, nonce, redirectUri } = await authorizeAccount(config, account);
    const { data: tokens } = await createHttpClient(config.apiUrl).post<Schemas['TokenPair']>(
      '/auth/session',
      { code, code_verifier: codeVerifier, nonce, redirect_uri: redirectUri }
    );
    const http = createHttpClient(config.apiUrl, tokens.access_token);
    const { data: profile } = await http.get<Schemas['Profile']>('/me');
    return new AgentClient(config, http, profile.agent.id, account, storeId);
  }

  /** Invites `account` and signs it in, which turns the invite into a membership. */
  async addMember(account: Account, role: Schemas['Role']): Promise<AgentClient> {
    await this.http.post(`/stores/${this.storeId}/invites`, { email: account.email, role });
    return AgentClient.signIn(this.config, account, this.storeId);
  }

  /** Searches the first page of the inbox. */
  async findConversation(customerName: string): Promise<Schemas['InboxConversation']> {
    const { data: page } = await this.http.get<Schemas['InboxPage']>(
      `/stores/${this.storeId}/conversations`,
      { params: { scope: 'all' } }
    );
    const conversation = page.items.find(item => item.customer.name === customerName);
    if (conversation === undefined) {
      throw new Error(`store_id=${this.storeId} has no conversation with "${customerName}"`);
    }
    return conversation;
  }

  async listMessages(conversationId: string): Promise<Schemas['MessageRead'][]> {
    const url = `/conversations/${conversationId}/messages`;
    return (await this.http.get<Schemas['MessagePage']>(url)).data.items;
  }

  async sendMessage(
    conversationId: string,
    body: string | null,
    fields: Partial<Schemas['MessageCreate']> = {}
  ): Promise<Schemas['MessageRead']> {
    const url = `/conversations/${conversationId}/messages`;
    const form = { client_id: randomUUID(), body, ...fields };
    return (await this.http.post<Schemas['MessageRead']>(url, form)).data;
  }

  uploadFile(file: File): Promise<Schemas['Attachment']> {
    return postFile(this.http, `/media?store_id=${this.storeId}`, file);
  }

  async setAssignee(conversationId: string, assigneeId: string | null): Promise<void> {
    await this.http.put(`/conversations/${conversationId}/assignee`, { assignee_id: assigneeId });
  }

  async setStatus(conversationId: string, status: Schemas['ConversationStatus']): Promise<void> {
    await this.http.put(`/conversations/${conversationId}/status`, { status });
  }
}
