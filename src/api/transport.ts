import axios, { type AxiosAdapter, type AxiosInstance } from 'axios';

const REQUEST_TIMEOUT_MS = 30_000;

/** An unauthenticated axios instance. It stays on XHR, since `fetch` cannot upload a file URI. */
export function createTransport(apiUrl: string, adapter?: AxiosAdapter): AxiosInstance {
  return axios.create({
    adapter: adapter ?? 'xhr',
    baseURL: apiUrl,
    paramsSerializer: { indexes: null },
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });
}
