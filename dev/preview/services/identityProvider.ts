import type { IdentityProvider } from '../../../src/native/deviceServices';
import { createAuthorizationRequest } from '../../identity/authorizationRequest';

const POPUP_POLL_INTERVAL_MS = 50;

export function createPopupIdentityProvider(issuer: string, clientId: string): IdentityProvider {
  return {
    async requestAuthorization() {
      // Browsers allow a popup only while the click is being handled, so it opens before any await.
      const popup = window.open('', '_blank', 'popup,width=440,height=820');
      if (popup === null) {
        throw new Error('The browser blocked the sign-in popup');
      }
      const redirectUri = `${window.location.origin}/callback.html`;
      const request = await createAuthorizationRequest({ issuer, clientId, redirectUri });
      popup.location.href = request.url;

      const callbackUrl = await waitForCallbackUrl(popup, redirectUri);
      popup.close();
      return callbackUrl === null ? null : request.parseCallback(callbackUrl);
    },
  };
}

/** Resolves to null if the user closes `popup` first. */
async function waitForCallbackUrl(popup: Window, redirectUri: string): Promise<string | null> {
  while (!popup.closed) {
    const url = readSameOriginUrl(popup);
    if (url?.startsWith(redirectUri)) {
      return url;
    }
    await new Promise(resolve => setTimeout(resolve, POPUP_POLL_INTERVAL_MS));
  }
  return null;
}

function readSameOriginUrl(popup: Window): string | null {
  try {
    return popup.location.href;
  } catch {
    // Reading the location throws a SecurityError while the popup shows the identity provider.
    return null;
  }
}
