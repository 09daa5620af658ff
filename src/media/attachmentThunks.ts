import { draftChanged, selectDraft } from '../drafts/draftsSlice';
import type { LocalFile, TemporaryFile } from '../native/mediaServices';
import { messageDiscarded, type OutboxItem } from '../outbox/outboxSlice';
import type { AppThunk } from '../state/store';
import { MAX_ATTACHMENT_COUNT } from './fileFormats';
import { prepareFile, type FileProblem } from './prepareFile';

export interface DraftKey {
  storeId: string;
  conversationId: string;
}

/** The name of a picker service, or a file from the camera. */
export type AttachmentSource = 'libraryPicker' | 'documentPicker' | TemporaryFile;

export type AttachmentProblem = FileProblem | { reason: 'denied' | 'pickerFailed' };

/** Adds the acceptable files of `source` to the draft, and returns why the others were refused. */
export function attachFiles(
  draftKey: DraftKey,
  source: AttachmentSource
): AppThunk<Promise<AttachmentProblem[]>> {
  return async (dispatch, getState, { services }) => {
    if (typeof source === 'object') {
      return dispatch(addFiles(draftKey, [source]));
    }
    const { files } = selectDraft(getState(), draftKey.conversationId);
    const result = await services[source]
      .pickFiles(MAX_ATTACHMENT_COUNT - files.length)
      .catch(() => ({ status: 'pickerFailed' as const }));
    if (result.status === 'picked') {
      return dispatch(addFiles(draftKey, result.files));
    }
    return result.status === 'cancelled' ? [] : [{ reason: result.status }];
  };
}

function addFiles(draftKey: DraftKey, files: TemporaryFile[]): AppThunk<Promise<FileProblem[]>> {
  return async (dispatch, getState, { services }) => {
    const problems: FileProblem[] = [];
    // Files are prepared one at a time, because each decoded photo can take 200 MB of memory.
    for (const file of files) {
      const result = await prepareFile(services, file);
      const draftFiles = selectDraft(getState(), draftKey.conversationId).files;
      if ('reason' in result) {
        problems.push(result);
      } else if (draftFiles.length < MAX_ATTACHMENT_COUNT) {
        dispatch(draftChanged({ ...draftKey, files: [...draftFiles, result] }));
      } else {
        problems.push({ reason: 'tooMany', name: file.name });
        await services.files.deleteFile(result.path);
      }
    }
    return problems;
  };
}

export function removeFile(draftKey: DraftKey, { path }: LocalFile): AppThunk {
  return (dispatch, getState) => {
    const { files } = selectDraft(getState(), draftKey.conversationId);
    dispatch(draftChanged({ ...draftKey, files: files.filter(file => file.path !== path) }));
  };
}

/** Stops the upload and returns the message to the composer, so that its text is not lost. */
export function cancelUpload(item: OutboxItem): AppThunk {
  return (dispatch, getState) => {
    const { clientId, conversationId, storeId } = item;
    const state = getState();
    // A second tap can arrive before the bubble is removed.
    if (!state.outbox.items.some(queuedItem => queuedItem.clientId === clientId)) {
      return;
    }
    const draft = selectDraft(state, conversationId);
    // The draft takes the files first: a file that nothing refers to is deleted.
    dispatch(
      draftChanged({
        conversationId,
        storeId,
        text: [item.body, draft.text].filter(Boolean).join('\n'),
        // No part of a note may become a reply to the customer.
        isNote: item.isNote || draft.isNote,
        files: [...draft.files, ...item.files].slice(0, MAX_ATTACHMENT_COUNT),
      })
    );
    dispatch(messageDiscarded({ clientId }));
  };
}
