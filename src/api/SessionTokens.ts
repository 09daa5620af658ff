import type { AxiosInstance } from 'axios';

import type { AuthorizationGrant, RefreshTokenStorage } from '../native/deviceServices';
import { ApiError, convertToApiError } from './ApiError';
import { createSession, deleteSession, refreshSession } from './sessionApi';

/** Holds the access token in memory and the refresh token in the keychain. */
export class SessionTokens {
  private accessToken: string | null = null;
  private pendingRefresh: Promise<string> | null = null;
  /** Changes with each session, so that a late refresh cannot restore an ended one. */
  private sessionIndex = 0;
  /** Keeps a request that starts during sign-out from using the token before it is deleted. */
  private hasSessionEnded = false;

  constructor(
    private readonly transport: AxiosInstance,
    private readonly storage: RefreshTokenStorage,
    private readonly onSessionExpired: () => void
  ) {}

  async startSession(grant: AuthorizationGrant): Promise<void> {
    this.forgetAccessToken();
    const tokens = await createSession(this.transport, grant);
    await this.storage.writeToken(tokens.refresh_token);
    this.accessToken = tokens.access_token;
    this.hasSessionEnded = false;
  }

  /** Erases the tokens. The server is told in the background, so this also works offline. */
  async endSession(): Promise<void> {
    this.forgetAccessToken();
    this.hasSessionEnded = true;
    const refreshToken = await this.storage.readToken().catch(() => null);
    if (refreshToken !== null) {
      // On failure the server session expires unused: nobody holds its token any more.
      deleteSession(this.transport, refreshToken).catch(() => undefined);
    }
    await this.storage.deleteToken();
  }

  /** Concurrent callers share one refresh. */
  async getAccessToken(): Promise<string> {
    if (this.hasSessionEnded) {
      throw new ApiError('cancelled');
    }
    if (this.accessToken !== null) {
      return this.accessToken;
    }
    if (this.pendingRefresh === null) {
      const refresh = this.refreshTokens().finally(() => {
        if (this.pendingRefresh === refresh) {
          this.pendingRefresh = null;
        }
      });
      this.pendingRefresh = refresh;
    }
    return this.pendingRefresh;
  }

  /** Reports a token that the server refused. One that was already replaced is ignored. */
  invalidateAccessToken(accessToken: string): void {
    if (this.accessToken === accessToken) {
      this.accessToken = null;
    }
  }

  private async refreshTokens(): Promise<string> {
    const sessionIndex = this.sessionIndex;
    try {
      const refreshToken = await this.storage.readToken();
      if (refreshToken === null) {
        throw new ApiError('session_ended', 401);
      }
      const tokens = await refreshSession(this.transport, refreshToken);
      this.assertSameSession(sessionIndex);
      // If the write fails, the stored token stays valid, because its successor is never used.
      await this.storage.writeToken(tokens.refresh_token).catch(() => undefined);
      this.assertSameSession(sessionIndex);
      this.accessToken = tokens.access_token;
      return tokens.access_token;
    } catch (cause) {
      const error = convertToApiError(cause);
      // The code is checked because a captive portal or a proxy can also answer 401.
      if (error.code === 'session_ended' && sessionIndex === this.sessionIndex) {
        this.onSessionExpired();
      }
      throw error;
    }
  }

  private assertSameSession(sessionIndex: number): void {
    if (sessionIndex !== this.sessionIndex) {
      throw new ApiError('cancelled');
    }
  }

  private forgetAccessToken(): void {
    this.sessionIndex += 1;
    this.accessToken = null;
    this.pendingRefresh = null;
  }
}
