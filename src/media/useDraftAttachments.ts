import { selectDraft } from '../drafts/draftsSlice';
import type { LocalFile } from '../native/mediaServices';
import { useAppDispatch, useAppSelector } from '../state/hooks';
import { useActiveStore } from '../stores/activeStore';
import { removeFile, type AttachmentProblem, type AttachmentSource } from './attachmentThunks';
import { mediaQueries } from './mediaQueries';

interface DraftAttachments {
  files: LocalFile[];
  isPreparing: boolean;
  /** Of the latest selection, until they are dismissed. */
  problems: AttachmentProblem[];
  attachFiles: (source: AttachmentSource) => void;
  removeFile: (file: LocalFile) => void;
  dismissProblems: () => void;
}

export function useDraftAttachments(conversationId: string): DraftAttachments {
  const dispatch = useAppDispatch();
  const draftKey = { storeId: useActiveStore().storeId, conversationId };
  const files = useAppSelector(state => selectDraft(state, conversationId).files);
  // The fixed key shares one result between the attach button, the tray and the camera screen.
  const [startAttaching, { data, isLoading, reset }] = mediaQueries.useAttachFilesMutation({
    fixedCacheKey: `attachFiles:${conversationId}`,
  });
  return {
    files,
    isPreparing: isLoading,
    problems: data ?? [],
    attachFiles: source => void startAttaching({ draftKey, source }),
    removeFile: file => dispatch(removeFile(draftKey, file)),
    dismissProblems: reset,
  };
}
