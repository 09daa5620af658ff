import type { ApiClient } from './ApiClient';
import { ApiError } from './ApiError';
import type { Attachment } from './messageApi';
import type { Schemas } from './schemas';

export const UPLOAD_STALL_TIMEOUT_MS = 30_000;

interface UploadOptions {
  signal: AbortSignal;
  /** Receives a fraction from 0 to 1. */
  onProgress: (progress: number) => void;
}

/** Has no total timeout, so that a large file on a slow network finishes while it progresses. */
export async function uploadFile(
  api: ApiClient,
  storeId: string,
  form: FormData,
  { signal, onProgress }: UploadOptions
): Promise<Attachment> {
  const controller = new AbortController();
  const abortUpload = () => controller.abort();
  let stallTimer = setTimeout(abortUpload, UPLOAD_STALL_TIMEOUT_MS);
  signal.addEventListener('abort', abortUpload);
  if (signal.aborted) {
    abortUpload();
  }
  try {
    return await api.post('/media', form, {
      headers: { 'Content-Type': 'multipart/form-data' },
      params: { store_id: storeId },
      signal: controller.signal,
      timeout: 0,
      onUploadProgress: ({ progress = 0 }) => {
        clearTimeout(stallTimer);
        stallTimer = setTimeout(abortUpload, UPLOAD_STALL_TIMEOUT_MS);
        onProgress(progress);
      },
    });
  } catch (error) {
    throw controller.signal.aborted && !signal.aborted ? new ApiError('timeout') : error;
  } finally {
    clearTimeout(stallTimer);
    signal.removeEventListener('abort', abortUpload);
  }
}

/** Returns the attachment with newly signed URLs. */
export function renewAttachment(api: ApiClient, mediaId: string): Promise<Attachment> {
  return api.get(`/media/${mediaId}/url`);
}

/** Returns the attachments of the conversation's 50 newest messages that have any. */
export async function listAttachments(
  api: ApiClient,
  conversationId: string
): Promise<Attachment[]> {
  const { items } = await api.get<Schemas['MessageList']>(`/conversations/${conversationId}/media`);
  return items.flatMap(({ attachments }) => attachments);
}

/** The server renders page `pageNumber`, counted from 1, as a JPEG. */
export function buildPdfPageUrl({ url }: Attachment, pageNumber: number): string {
  return url.replace('?', `/pages/${pageNumber}?`);
}
