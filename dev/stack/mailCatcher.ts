import type { Service } from './processes';
import { LOOPBACK_ADDRESS, type Ports } from './settings';

/** Accepts all mail on the SMTP port. The mail port serves an inbox page and GET /api/email. */
export async function startMailCatcher(ports: Ports): Promise<Service> {
  // maildev has no CommonJS export.
  const { MailDev } = await import('maildev');
  const mailCatcher = new MailDev({
    ip: LOOPBACK_ADDRESS,
    smtp: ports.smtp,
    webIp: LOOPBACK_ADDRESS,
    web: ports.mail,
    silent: true,
  });
  await mailCatcher.start();
  return { stop: () => mailCatcher.stop() };
}
