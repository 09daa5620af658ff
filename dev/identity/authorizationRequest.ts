import type { AuthorizationGrant } from '../../src/native/deviceServices';

interface AuthorizationOptions {
  issuer: string;
  clientId: string;
  redirectUri: string;
}

interface AuthorizationRequest {
  url: string;
  /** Throws if `callbackUrl` reports an error or belongs to another request. */
  parseCallback(callbackUrl: string): AuthorizationGrant;
}

/** Starts the authorization code flow with PKCE. Runs in browsers and in Node. */
export async function createAuthorizationRequest({
  issuer,
  clientId,
  redirectUri,
}: AuthorizationOptions): Promise<AuthorizationRequest> {
  const state = crypto.randomUUID();
  const nonce = crypto.randomUUID();
  const codeVerifier = crypto.randomUUID() + crypto.randomUUID();
  const query = new URLSearchParams({
    client_id: clientId,
    redirect_uri: redirectUri,
    response_type: 'code',
    scope: 'openid email profile',
    code_challenge: await computeCodeChallenge(codeVerifier),
    code_challenge_method: 'S256',
    state,
    nonce,
  });

  return {
    url: `${issuer}/auth?${query.toString()}`,
    parseCallback(callbackUrl) {
      const { searchParams } = new URL(callbackUrl);
      const code = searchParams.get('code');
      if (code === null || searchParams.get('state') !== state) {
        throw new Error(`callbackUrl=${callbackUrl} has no code for state=${state}`);
      }
      return { code, codeVerifier, nonce, redirectUri };
    },
  };
}

async function computeCodeChallenge(codeVerifier: string): Promise<string> {
  const digest = await crypto.subtle.digest('SHA-256', new TextEncoder().encode(codeVerifier));
  const base64 = btoa(String.fromCharCode(...new Uint8Array(digest)));
  return base64.replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '');
}
