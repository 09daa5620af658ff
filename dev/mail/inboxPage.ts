import escapeHtml from 'escape-html';

import { renderPage } from '../pages/renderPage';

export interface Mail {
  recipients: string[];
  subject: string;
  text: string;
  receivedAt: string;
}

const EMPTY_STATE_HTML = '<p>No mail yet. Invite a colleague in the app, then reload.</p>';

export function renderInboxPage(mails: Mail[]): string {
  const contentHtml = mails.map(renderMail).join('') || EMPTY_STATE_HTML;
  return renderPage('Development inbox', 'Mail that the server sent', contentHtml);
}

function renderMail({ recipients, subject, text, receivedAt }: Mail): string {
  const time = new Date(receivedAt).toLocaleTimeString();
  return `<article class="card">
    <p><strong>${escapeHtml(subject)}</strong></p>
    <small>To ${escapeHtml(recipients.join(', '))} at ${time}</small>
    <p class="mail-text">${escapeHtml(text.trim())}</p>
  </article>`;
}
