import { authorize } from 'react-native-app-auth';

import { createIdentityProvider } from './identityProvider';

jest.mock('react-native-app-auth', () => ({ authorize: jest.fn() }));

const identityProvider = createIdentityProvider({
  issuer: 'https://login.example.com',
  clientId: 'shopbell',
  generateNonce: () => 'nonce-1',
});

it('returns the unredeemed code with the nonce that it sent', async () => {
  authorize.mockResolvedValue({ authorizationCode: 'code-1', codeVerifier: 'verifier-1' });

  const grant = await identityProvider.requestAuthorization();

  expect(authorize.mock.calls[0][0]).toMatchObject({
    skipCodeExchange: true,
    additionalParameters: { nonce: 'nonce-1' },
  });
  expect(grant).toEqual({
    code: 'code-1',
    codeVerifier: 'verifier-1',
    nonce: 'nonce-1',
    redirectUri: 'app.shopbell.agent://oauth/callback',
  });
});

it.each([
  'User cancelled flow',
  'The operation couldn’t be completed. (org.openid.appauth.general error -3.)',
  'Der Vorgang konnte nicht abgeschlossen werden. (org.openid.appauth.general-Fehler -3.)',
])('resolves to null for the cancellation message "%s"', async message => {
  authorize.mockRejectedValue(new Error(message));

  await expect(identityProvider.requestAuthorization()).resolves.toBeNull();
});

it('rejects for any other AppAuth error', async () => {
  const error = new Error('(org.openid.appauth.general error -5.)');
  authorize.mockRejectedValue(error);

  await expect(identityProvider.requestAuthorization()).rejects.toBe(error);
});

it('rejects a result without a code verifier', async () => {
  authorize.mockResolvedValue({ authorizationCode: 'code-1' });

  await expect(identityProvider.requestAuthorization()).rejects.toThrow('codeVerifier');
});
