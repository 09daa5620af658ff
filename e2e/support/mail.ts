import type { Mail } from '../../dev/mail/inboxPage';
import type { StackSettings } from '../../dev/stack/settings';

/** Lists what the mail catcher received for `recipient`, newest first. Use with `expect.poll`. */
export async function listMail(settings: StackSettings, recipient: string): Promise<Mail[]> {
  const response = await fetch(`${settings.mailUrl}/mails.json`);
  const mails = (await response.json()) as Mail[];
  return mails.filter(mail => mail.recipients.includes(recipient));
}
