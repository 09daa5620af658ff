import type { AuthorizationGrant } from '../../src/native/deviceServices';
import type { ClientConfig } from '../stack/clientConfig';
import { createAuthorizationRequest } from './authorizationRequest';
import { PHONE_REDIRECT_URI } from './provider';
import type { Account } from './testLogins';

/** Completes the login page over HTTP, as a phone's browser would. */
export async function authorizeAccount(
  { issuer, clientId }: ClientConfig,
  { name, email }: Account
): Promise<AuthorizationGrant> {
  const cookies: string[] = [];

  async function fetchRedirectUrl(url: string, form?: URLSearchParams): Promise<string> {
    const response = await fetch(url, {
      method: form ? 'POST' : 'GET',
      body: form,
      headers: { Cookie: cookies.join('; ') },
      redirect: 'manual',
    });
    cookies.push(...response.headers.getSetCookie().map(cookie => cookie.replace(/;.*/, '')));
    const location = response.headers.get('Location');
    if (location === null) {
      throw new Error(`Expected a redirect from ${url}, got status=${response.status}`);
    }
    return new URL(location, url).href;
  }

  const request = await createAuthorizationRequest({
    issuer,
    clientId,
    redirectUri: PHONE_REDIRECT_URI,
  });
  const loginPageUrl = await fetchRedirectUrl(request.url);
  const resumeUrl = await fetchRedirectUrl(loginPageUrl, new URLSearchParams({ name, email }));
  return request.parseCallback(await fetchRedirectUrl(resumeUrl));
}
