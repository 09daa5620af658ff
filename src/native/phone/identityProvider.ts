import { authorize } from 'react-native-app-auth';

import type { IdentityProvider } from '../deviceServices';

/** Its scheme is registered in android/app/build.gradle and ios/Shopbell/Info.plist. */
const REDIRECT_URI = 'app.shopbell.agent://oauth/callback';

// The library has no error code for cancellation, so only AppAuth's message identifies it. The iOS
// message is localized, but always contains the error domain and code.
const ANDROID_CANCELLATION = /User cancelled flow/;
const IOS_CANCELLATION = /org\.openid\.appauth\.general\D*-3\b/;

interface IdentityProviderOptions {
  issuer: string;
  clientId: string;
  generateNonce: () => string;
}

export function createIdentityProvider({
  issuer,
  clientId,
  generateNonce,
}: IdentityProviderOptions): IdentityProvider {
  return {
    async requestAuthorization() {
      // With skipCodeExchange the library does not return a nonce that it generated itself.
      const nonce = generateNonce();
      try {
        const { authorizationCode, codeVerifier } = await authorize({
          issuer,
          clientId,
          redirectUrl: REDIRECT_URI,
          scopes: ['openid', 'email', 'profile'],
          skipCodeExchange: true,
          // prompt=login stops the browser's session from signing the previous agent in again.
          additionalParameters: { nonce, prompt: 'login' },
          dangerouslyAllowInsecureHttpRequests: __DEV__,
        });
        if (!codeVerifier) {
          throw new Error(`The authorization result of issuer=${issuer} has no codeVerifier`);
        }
        return { code: authorizationCode, codeVerifier, nonce, redirectUri: REDIRECT_URI };
      } catch (error) {
        if (isCancellation(error)) {
          return null;
        }
        throw error;
      }
    },
  };
}

function isCancellation(error: unknown): boolean {
  return (
    error instanceof Error &&
    (ANDROID_CANCELLATION.test(error.message) || IOS_CANCELLATION.test(error.message))
  );
}
