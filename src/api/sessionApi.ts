import type { AxiosInstance } from 'axios';

import type { AuthorizationGrant } from '../native/deviceServices';
import type { Schemas } from './schemas';

export type TokenPair = Schemas['TokenPair'];

export async function createSession(
  transport: AxiosInstance,
  grant: AuthorizationGrant
): Promise<TokenPair> {
  const form: Schemas['SessionCreate'] = {
    code: grant.code,
    code_verifier: grant.codeVerifier,
    nonce: grant.nonce,
    redirect_uri: grant.redirectUri,
  };
  return (await transport.post<TokenPair>('/auth/session', form)).data;
}

export async function refreshSession(
  transport: AxiosInstance,
  refreshToken: string
): Promise<TokenPair> {
  const form: Schemas['SessionRefresh'] = { refresh_token: refreshToken };
  return (await transport.post<TokenPair>('/auth/refresh', form)).data;
}

export async function deleteSession(transport: AxiosInstance, refreshToken: string): Promise<void> {
  const tokens = await refreshSession(transport, refreshToken);
  await transport.delete('/auth/session', {
    headers: { Authorization: `Bearer ${tokens.access_token}` },
  });
}
