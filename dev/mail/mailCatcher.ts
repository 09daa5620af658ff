import { once } from 'node:events';

import express from 'express';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { createPageAssetRouter } from '../pages/assets';
import { serveHttp } from '../stack/http';
import type { Service } from '../stack/processes';
import { LOOPBACK_ADDRESS, type Ports } from '../stack/settings';
import { renderInboxPage, type Mail } from './inboxPage';

/** Keeps all mail in memory, and lists it, newest first, as a page and as /mails.json. */
export async function startMailCatcher(ports: Ports): Promise<Service> {
  const mails: Mail[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        const recipients = envelope.rcptTo.map(({ address }) => address);
        mails.unshift({ recipients, subject, text, receivedAt: new Date().toISOString() });
        callback();
      }, callback);
    },
  });
  smtpServer.on('error', error => console.error(`[mail] ${error.message}`));
  await once(smtpServer.listen(ports.smtp, LOOPBACK_ADDRESS), 'listening');

  const app = express();
  app.use(createPageAssetRouter());
  app.get('/', (_, response) => {
    response.send(renderInboxPage(mails));
  });
  app.get('/mails.json', (_, response) => {
    response.json(mails);
  });
  const httpServer = await serveHttp(ports.mail, app);

  return {
    async stop() {
      await httpServer.stop();
      await new Promise<void>(resolve => smtpServer.close(resolve));
    },
  };
}
