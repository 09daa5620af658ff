import { generateKeyPairSync, randomUUID } from 'node:crypto';

import express, { type RequestHandler } from 'express';
import Provider, { type Configuration } from 'oidc-provider';

import { createPageAssetRouter } from '../pages/assets';
import { serveHttp } from '../stack/http';
import type { Service } from '../stack/processes';
import type { StackSettings } from '../stack/settings';
import { renderLoginPage } from './loginPage';
import { createMemoryAdapter } from './memoryAdapter';
import type { Account } from './testLogins';

export const PHONE_REDIRECT_URI = 'app.shopbell.agent://oauth/callback';

const SESSION_COOKIE_NAME = 'shopbell_identity_session';
const TTL_SECONDS = 3600;

/** An OpenID Connect provider that signs anyone in without a password. The subject is the email. */
export async function startIdentityProvider(settings: StackSettings): Promise<Service> {
  const namesByEmail = new Map<string, string>();
  const provider = new Provider(settings.issuer, buildConfiguration(settings, namesByEmail));
  // Honors X-Forwarded-* headers from the https tunnel that an iPhone needs.
  provider.proxy = true;

  const app = express();
  app.use(createPageAssetRouter(), removeSessionCookie);
  app.get('/interaction/:uid', (_, response) => {
    response.send(renderLoginPage());
  });
  app.post('/interaction/:uid', express.urlencoded(), async (request, response) => {
    const { name, email } = request.body as Account;
    namesByEmail.set(email, name);
    const grant = new provider.Grant({ accountId: email, clientId: settings.clientId });
    grant.addOIDCScope('openid email profile');
    await provider.interactionFinished(request, response, {
      login: { accountId: email },
      consent: { grantId: await grant.save() },
    });
  });
  app.use(provider.callback());
  return serveHttp(settings.ports.identity, app);
}

/** Without a session the provider always shows the login page, so another person can sign in. */
const removeSessionCookie: RequestHandler = (request, _, next) => {
  request.headers.cookie = request.headers.cookie
    ?.split('; ')
    .filter(cookie => !cookie.startsWith(SESSION_COOKIE_NAME))
    .join('; ');
  next();
};

function buildConfiguration(
  settings: StackSettings,
  namesByEmail: Map<string, string>
): Configuration {
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  return {
    adapter: createMemoryAdapter,
    clients: [
      {
        client_id: settings.clientId,
        application_type: 'native',
        token_endpoint_auth_method: 'none',
        redirect_uris: [PHONE_REDIRECT_URI, `${settings.previewUrl}/callback.html`],
      },
    ],
    claims: { email: ['email', 'email_verified'], profile: ['name'] },
    // Puts the claims in the ID token, as company providers do, instead of only in /userinfo.
    conformIdTokenClaims: false,
    cookies: { keys: [randomUUID()], names: { session: SESSION_COOKIE_NAME } },
    features: { devInteractions: { enabled: false } },
    findAccount: (_, email) => ({
      accountId: email,
      claims: () => ({ sub: email, email, email_verified: true, name: namesByEmail.get(email) }),
    }),
    jwks: { keys: [privateKey.export({ format: 'jwk' })] },
    ttl: {
      AccessToken: TTL_SECONDS,
      Grant: TTL_SECONDS,
      IdToken: TTL_SECONDS,
      Interaction: TTL_SECONDS,
      Session: TTL_SECONDS,
    },
  };
}
