import { useState } from 'react';

import { ApiError } from '../api/ApiError';
import type { Attachment } from '../api/messageApi';
import { useToast } from '../components/Toast';
import { describeErrorCode } from '../i18n/describeError';
import { useServices } from '../native/services';
import { useAppDispatch } from '../state/hooks';
import { fetchRenewedAttachment } from './mediaQueries';

export interface AttachmentSharing {
  /** The id of the attachment that is being downloaded for the share sheet. */
  sharingId: string | null;
  shareAttachment: (attachment: Attachment) => void;
}

export function useAttachmentSharing(): AttachmentSharing {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { shareSheet } = useServices();
  const [sharingId, setSharingId] = useState<string | null>(null);

  async function shareAttachment({ id }: Attachment): Promise<void> {
    setSharingId(id);
    try {
      // A cached message can hold an expired URL.
      await shareSheet.shareFile(await dispatch(fetchRenewedAttachment(id)));
    } catch (error) {
      const errorCode = error instanceof ApiError ? error.code : 'download_failed';
      showToast({ text: describeErrorCode(errorCode) });
    } finally {
      setSharingId(null);
    }
  }

  return {
    sharingId,
    shareAttachment(attachment) {
      if (attachment.id !== sharingId) {
        void shareAttachment(attachment);
      }
    },
  };
}
