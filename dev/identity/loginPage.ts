import escapeHtml from 'escape-html';

import { renderPage } from '../pages/renderPage';
import { TEST_LOGINS, TEST_STORES, type Account } from './testLogins';

const CUSTOM_ACCOUNT_FORM_HTML = `<h2 class="label">Or sign in as anyone</h2>
  <form method="post" class="card custom-account">
    <label>Name <input name="name" required autocomplete="off" /></label>
    <label>Email <input name="email" type="email" required autocomplete="off" /></label>
    <button class="primary">Sign in</button>
  </form>`;

export function renderLoginPage(): string {
  const accountFormsHtml = Object.values(TEST_LOGINS).map(renderAccountForm).join('');
  return renderPage(
    'Development sign-in',
    'Choose a test account',
    accountFormsHtml + CUSTOM_ACCOUNT_FORM_HTML
  );
}

function renderAccountForm(account: Account): string {
  const initials = account.name.replace(/(\S)\S*\s*/g, '$1');
  return `<form method="post">
    <input type="hidden" name="name" value="${escapeHtml(account.name)}" />
    <input type="hidden" name="email" value="${escapeHtml(account.email)}" />
    <button class="card account">
      <span class="avatar" aria-hidden="true">${escapeHtml(initials)}</span>
      <span>
        <strong>${escapeHtml(account.name)}</strong> <small>${escapeHtml(account.email)}</small>
        <span class="memberships">${escapeHtml(describeMemberships(account))}</span>
      </span>
    </button>
  </form>`;
}

function describeMemberships(account: Account): string {
  const descriptions = TEST_STORES.flatMap(store => {
    if (store.admin === account) {
      return [`Admin of ${store.name}`];
    }
    return store.agents.includes(account) ? [`Agent at ${store.name}`] : [];
  });
  return descriptions.join(', ') || 'Not linked to a store';
}
