import { advanceTime, startSignedInApp } from '../../test';
import { refreshProfile } from '../auth/profileThunks';
import { signOut } from '../auth/sessionThunks';

const REFRESH_ROUTE = 'POST /auth/refresh';

async function startAppWithExpiredToken() {
  const app = await startSignedInApp();
  app.server.accessTokens.clear();
  return app;
}

it('answers five concurrent 401s with one refresh and five retries', async () => {
  const app = await startAppWithExpiredToken();
  const earlierCount = app.server.http.listRequests('GET /me').length;

  await Promise.all(Array.from({ length: 5 }, () => app.dispatch(refreshProfile())));

  expect(app.server.http.listRequests(REFRESH_ROUTE)).toHaveLength(1);
  expect(app.server.http.listRequests('GET /me')).toHaveLength(earlierCount + 10);
});

it('stores the rotated refresh token', async () => {
  const app = await startAppWithExpiredToken();

  await app.dispatch(refreshProfile());

  expect(app.services.refreshTokenStorage.token).toBe([...app.server.refreshTokens].at(-1));
});

it.each([
  ['a lost response', http => http.loseNextResponse(REFRESH_ROUTE)],
  ['a server error', http => http.failNext(REFRESH_ROUTE, 503)],
  ["a proxy's 401", http => http.failNext(REFRESH_ROUTE, 401)],
])('stays signed in when a refresh ends with %s', async (_, injectFault) => {
  const app = await startAppWithExpiredToken();
  injectFault(app.server.http);

  await expect(app.dispatch(refreshProfile())).rejects.toThrow();

  await expect(app.dispatch(refreshProfile())).resolves.toBeUndefined();
});

it('stays signed in when the keychain cannot be read', async () => {
  const app = await startAppWithExpiredToken();
  jest.spyOn(app.services.refreshTokenStorage, 'readToken').mockRejectedValueOnce(new Error());

  await expect(app.dispatch(refreshProfile())).rejects.toThrow();

  await expect(app.dispatch(refreshProfile())).resolves.toBeUndefined();
});

it('uses the new access token when the keychain cannot be written', async () => {
  const app = await startAppWithExpiredToken();
  jest.spyOn(app.services.refreshTokenStorage, 'writeToken').mockRejectedValue(new Error());

  await expect(app.dispatch(refreshProfile())).resolves.toBeUndefined();
});

it('deletes the token at sign-out when the keychain cannot be read', async () => {
  const app = await startSignedInApp();
  jest.spyOn(app.services.refreshTokenStorage, 'readToken').mockRejectedValue(new Error());

  await app.dispatch(signOut());

  expect(app.services.refreshTokenStorage.token).toBeNull();
});

it('discards a refresh that finishes after sign-out', async () => {
  const app = await startAppWithExpiredToken();
  const releaseResponse = app.server.http.holdNextResponse(REFRESH_ROUTE);
  app.dispatch(refreshProfile()).catch(() => undefined);
  await advanceTime();

  await app.dispatch(signOut());
  releaseResponse();
  await advanceTime();

  expect(app.services.refreshTokenStorage.token).toBeNull();
});

it('does not restore the session for a request that starts during sign-out', async () => {
  const app = await startSignedInApp();

  void app.dispatch(signOut());
  app.dispatch(refreshProfile()).catch(() => undefined);
  await advanceTime();

  expect(app.services.refreshTokenStorage.token).toBeNull();
  expect(app.state.auth.profile).toBeNull();
});
