import axios, { isAxiosError, type AxiosInstance } from 'axios';

import type { Schemas } from './schemas';

/** An axios instance whose errors name the request and include the response body. */
export function createHttpClient(apiUrl: string, token?: string): AxiosInstance {
  const http = axios.create({
    baseURL: apiUrl,
    headers: token === undefined ? {} : { Authorization: `Bearer ${token}` },
    proxy: false,
  });
  http.interceptors.response.use(undefined, (error: unknown) => {
    if (isAxiosError(error) && error.response) {
      const { config, status } = error.response;
      const body = JSON.stringify(error.response.data);
      error.message = `${http.getUri(config)} returned status=${status}: ${body}`;
    }
    throw error;
  });
  return http;
}

export async function postFile(
  http: AxiosInstance,
  url: string,
  file: File
): Promise<Schemas['Attachment']> {
  const form = new FormData();
  form.append('file', file);
  return (await http.post<Schemas['Attachment']>(url, form)).data;
}
