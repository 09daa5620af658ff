import { listAttachments, renewAttachment } from '../api/mediaApi';
import type { Attachment } from '../api/messageApi';
import { resourceApi } from '../state/resourceApi';
import type { AppDispatch, AppThunk } from '../state/store';
import {
  attachFiles,
  type AttachmentProblem,
  type AttachmentSource,
  type DraftKey,
} from './attachmentThunks';

export const mediaQueries = resourceApi.injectEndpoints({
  endpoints: build => ({
    listAttachments: build.query<Attachment[], string>({
      query: conversationId => api => listAttachments(api, conversationId),
      // No event invalidates this list, so it is fetched each time that it is displayed.
      keepUnusedDataFor: 0,
    }),
    attachFiles: build.mutation<
      AttachmentProblem[],
      { draftKey: DraftKey; source: AttachmentSource }
    >({
      queryFn: async ({ draftKey, source }, { dispatch }) => ({
        data: await (dispatch as AppDispatch)(attachFiles(draftKey, source)),
      }),
    }),
  }),
});

export function fetchRenewedAttachment(mediaId: string): AppThunk<Promise<Attachment>> {
  return (_dispatch, _getState, { api }) => renewAttachment(api, mediaId);
}
