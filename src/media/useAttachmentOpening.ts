import { useNavigation } from '@react-navigation/native';

import type { Attachment } from '../api/messageApi';
import { useAttachmentSharing } from './useAttachmentSharing';

interface AttachmentOpening {
  sharingId: string | null;
  /** The viewer pages through the images among `relatedAttachments`. */
  openAttachment: (attachment: Attachment, relatedAttachments: Attachment[]) => void;
}

/** A password-protected PDF has no `page_count`, like every other type of document. */
export function hasViewer({ kind, page_count }: Attachment): boolean {
  return kind !== 'document' || page_count !== null;
}

export function useAttachmentOpening(): AttachmentOpening {
  const navigation = useNavigation();
  const { sharingId, shareAttachment } = useAttachmentSharing();
  return {
    sharingId,
    openAttachment(attachment, relatedAttachments) {
      if (!hasViewer(attachment)) {
        shareAttachment(attachment);
        return;
      }
      const images = relatedAttachments.filter(({ kind }) => kind === 'image');
      const gallery = images.some(({ id }) => id === attachment.id) ? images : [attachment];
      navigation.navigate('MediaViewer', { attachment, gallery });
    },
  };
}
