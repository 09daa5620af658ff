import type { Attachment } from '../../api/messageApi';
export function MessageAttachments(_props: {
  attachments: Attachment[];
  tone: 'incoming' | 'own' | 'colleague' | 'note' | 'auto';
}) {
  return null;
}
