import type { Attachment, Message } from '../api/messageApi';
import { i18n } from '../i18n';

/** One line that stands for a message: its text, or else its first attachment. */
export function summarizeContent(
  text: string | null,
  attachment: Pick<Attachment, 'kind' | 'name'> | undefined
): string {
  const line = text?.trim().replace(/\s+/g, ' ') ?? '';
  if (line !== '' || !attachment) {
    return line;
  }
  if (attachment.kind === 'document') {
    return attachment.name;
  }
  return i18n.t(attachment.kind === 'image' ? 'messages.photo' : 'messages.video');
}

export function summarizeMessage(message: Message): string {
  return message.deleted
    ? i18n.t('messages.deleted')
    : summarizeContent(message.body, message.attachments[0]);
}
