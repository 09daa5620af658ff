import type { AxiosInstance, AxiosRequestConfig } from 'axios';

import { convertToApiError, type ApiError } from './ApiError';
import type { SessionTokens } from './SessionTokens';

export interface RequestOptions extends Omit<AxiosRequestConfig, 'signal'> {
  signal?: AbortSignal;
}

interface RequestObserver {
  onSuccess: () => void;
  onError: (error: ApiError) => void;
}

/** Sends authenticated requests, repeats one after a 401, and rejects only with `ApiError`. */
export class ApiClient {
  private readonly pendingRequests = new Set<AbortController>();

  constructor(
    private readonly transport: AxiosInstance,
    private readonly tokens: SessionTokens,
    private readonly observer: RequestObserver
  ) {}

  get<Result>(url: string, params?: object): Promise<Result> {
    return this.sendRequest({ method: 'GET', url, params });
  }

  post<Result>(url: string, data?: unknown, options?: RequestOptions): Promise<Result> {
    return this.sendRequest({ ...options, method: 'POST', url, data });
  }

  put<Result>(url: string, data?: unknown): Promise<Result> {
    return this.sendRequest({ method: 'PUT', url, data });
  }

  patch<Result>(url: string, data: unknown): Promise<Result> {
    return this.sendRequest({ method: 'PATCH', url, data });
  }

  delete<Result>(url: string): Promise<Result> {
    return this.sendRequest({ method: 'DELETE', url });
  }

  /**
   * Keeps responses for the previous agent or store out of the next one's state.
   * A request with its own `signal` is left to its caller, so that sends outlive a store switch.
   */
  cancelPendingRequests(): void {
    this.pendingRequests.forEach(controller => controller.abort());
  }

  private async sendRequest<Result>(config: RequestOptions): Promise<Result> {
    const controller = new AbortController();
    this.pendingRequests.add(controller);
    try {
      const signal = config.signal ?? controller.signal;
      const result = await this.sendWithToken<Result>({ ...config, signal });
      this.observer.onSuccess();
      return result;
    } catch (cause) {
      const error = convertToApiError(cause);
      this.observer.onError(error);
      throw error;
    } finally {
      this.pendingRequests.delete(controller);
    }
  }

  private async sendWithToken<Result>(config: RequestOptions, isRetry = false): Promise<Result> {
    const accessToken = await this.tokens.getAccessToken();
    try {
      const response = await this.transport.request<Result>({
        ...config,
        headers: { ...(config.headers as object), Authorization: `Bearer ${accessToken}` },
      });
      return response.data;
    } catch (error) {
      if (isRetry || convertToApiError(error).status !== 401) {
        throw error;
      }
      this.tokens.invalidateAccessToken(accessToken);
      return this.sendWithToken(config, true);
    }
  }
}
