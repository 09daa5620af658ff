import { convertToApiError } from '../api/ApiError';
import { uploadFile } from '../api/mediaApi';
import { sendMessage } from '../api/messageApi';
import { selectDraft } from '../drafts/draftsSlice';
import { canSendContent, cleanText } from '../messages/messageRules';
import type { LocalFile } from '../native/mediaServices';
import { selectClockOffsetMs } from '../realtime/connectionSlice';
import { messagesReceived } from '../state/sharedActions';
import type { AppThunk } from '../state/store';
import { requireActiveStoreId } from '../stores/activeStore';
import {
  messageQueued,
  uploadFinished,
  uploadProgressed,
  uploadsExpired,
  type OutboxItem,
} from './outboxSlice';

/** Moves the conversation's draft to the outbox. A second tap finds the draft empty. */
export function queueDraft(conversationId: string): AppThunk {
  return (dispatch, getState, { services }) => {
    const state = getState();
    const { text, isNote, files } = selectDraft(state, conversationId);
    if (canSendContent(text, files.length)) {
      dispatch(
        messageQueued({
          clientId: services.generateUuid(),
          storeId: requireActiveStoreId(state),
          conversationId,
          body: cleanText(text),
          isNote,
          files,
          createdAt: new Date(Date.now() + selectClockOffsetMs(state)).toISOString(),
        })
      );
    }
  };
}

/** Makes one attempt to upload the files of `item` and to send it. */
export function deliverItem(item: OutboxItem, signal: AbortSignal): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { api, persistence }) => {
    // The draft's removal must be stored first, or a restart would offer to send the text again.
    await persistence.waitForWrites();
    const attachments = [];
    for (const file of item.files) {
      const id =
        item.mediaIdByPath[file.path] ?? (await dispatch(uploadItemFile(item, file, signal)));
      attachments.push({ id });
    }
    try {
      const form = { client_id: item.clientId, body: item.body, is_note: item.isNote, attachments };
      const message = await sendMessage(api, item.conversationId, form, signal);
      dispatch(messagesReceived({ messages: [message] }));
    } catch (error) {
      const hasEarlierUploads = Object.keys(item.mediaIdByPath).length > 0;
      if (convertToApiError(error).code !== 'upload_expired' || !hasEarlierUploads) {
        throw error;
      }
      dispatch(uploadsExpired({ clientId: item.clientId }));
      await dispatch(deliverItem({ ...item, mediaIdByPath: {} }, signal));
    }
  };
}

function uploadItemFile(
  { clientId, storeId }: OutboxItem,
  file: LocalFile,
  signal: AbortSignal
): AppThunk<Promise<string>> {
  return async (dispatch, _getState, { api, services }) => {
    const { path } = file;
    const onProgress = (progress: number | null) => dispatch(uploadProgressed({ path, progress }));
    try {
      onProgress(0);
      const form = await services.files.createUploadForm(file);
      const { id } = await uploadFile(api, storeId, form, { signal, onProgress });
      dispatch(uploadFinished({ clientId, path, mediaId: id }));
      return id;
    } finally {
      onProgress(null);
    }
  };
}
