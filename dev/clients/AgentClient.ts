import type { AxiosInstance } from 'axios';

import { authorizeAccount } from '../identity/authorizeAccount';
import type { Account } from '../identity/testLogins';
import type { ClientConfig } from '../stack/clientConfig';
import { createHttpClient } from './httpClient';

/** Calls the API as a member of one store. */
export class AgentClient {
  private constructor(
    private readonly config: ClientConfig,
    /** Sends the agent's access token. Use it for routes that have no method here. */
    readonly http: AxiosInstance,
    readonly account: Account,
    readonly storeId: string
  ) {}

  static async signIn(
    config: ClientConfig,
    account: Account,
    storeId: string
  ): Promise<AgentClient> {
    const { code, codeVerifier, nonce, redirectUri } = await authorizeAccount(config, account);
    const { data: tokens } = await createHttpClient(config.apiUrl).post<{ access_token: string }>(
      '/auth/session',
      { code, code_verifier: codeVerifier, nonce, redirect_uri: redirectUri }
    );
    const http = createHttpClient(config.apiUrl, tokens.access_token);
    await http.get('/me');
    return new AgentClient(config, http, account, storeId);
  }

  /** Invites `account` and signs it in, which turns the invite into a membership. */
  async addMember(account: Account, role: 'admin' | 'agent'): Promise<AgentClient> {
    await this.http.post(`/stores/${this.storeId}/invites`, { email: account.email, role });
    return AgentClient.signIn(this.config, account, this.storeId);
  }
}
