import type { StackSettings } from '../../dev/stack/settings';

interface Mail {
  to: { address: string }[];
  subject: string;
  text?: string;
  html?: string;
}

/** Lists what the mail catcher received for `recipient`. Use it with `expect.poll`. */
export async function listMail(settings: StackSettings, recipient: string): Promise<Mail[]> {
  const response = await fetch(`${settings.mailUrl}/api/email`);
  const mails = (await response.json()) as Mail[];
  return mails.filter(mail => mail.to.some(({ address }) => address === recipient));
}
