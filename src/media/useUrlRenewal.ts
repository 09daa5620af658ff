import { useState } from 'react';

import { getErrorCode } from '../api/ApiError';
import type { Attachment } from '../api/messageApi';
import { useAppDispatch } from '../state/hooks';
import { fetchRenewedAttachment } from './mediaQueries';

interface UrlRenewal {
  /** The attachment with the newest known URLs. */
  source: Attachment;
  handleLoadError: () => void;
}

/**
 * Native views do not report an HTTP status, so each load error asks the server for the current
 * URL. A different URL means that the old one expired; otherwise `onFailure` gets an error code.
 */
export function useUrlRenewal(
  attachment: Attachment,
  onFailure: (errorCode: string) => void
): UrlRenewal {
  const dispatch = useAppDispatch();
  const [renewedAttachment, setRenewedAttachment] = useState<Attachment | null>(null);
  const source = renewedAttachment?.id === attachment.id ? renewedAttachment : attachment;

  async function renewUrl(): Promise<void> {
    try {
      const result = await dispatch(fetchRenewedAttachment(attachment.id));
      if (result.url === source.url) {
        onFailure('media_load_failed');
      } else {
        setRenewedAttachment(result);
      }
    } catch (error) {
      onFailure(getErrorCode(error));
    }
  }

  return { source, handleLoadError: () => void renewUrl() };
}
