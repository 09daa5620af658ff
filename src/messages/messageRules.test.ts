import { AGENT_ID, buildMessage, COLLEAGUE_ID } from '../../test';
import { canModifyMessage, canSendContent, isSingleEmoji } from './messageRules';

const DAY_MS = 24 * 60 * 60 * 1000;

it.each([
  ['whitespace', ' \n\t', 0, false],
  ['only NUL', '\u0000', 0, false],
  ['an attachment without text', '', 1, true],
  ['4,000 emoji', '😀'.repeat(4000), 0, true],
  ['4,000 characters inside whitespace', ` ${'a'.repeat(4000)}\n`, 0, true],
  ['4,001 characters with an attachment', 'a'.repeat(4001), 1, false],
])('decides whether %s can be sent', (_, text, attachmentCount, expected) => {
  expect(canSendContent(text, attachmentCount)).toBe(expected);
});

it.each([
  ['an own message at 24 hours', { sender_agent_id: AGENT_ID }, DAY_MS, true],
  ['an own message after 24 hours', { sender_agent_id: AGENT_ID }, DAY_MS + 1, false],
  ['a deleted message', { sender_agent_id: AGENT_ID, deleted: true }, 0, false],
  ["a colleague's message", { sender_agent_id: COLLEAGUE_ID }, 0, false],
  ["a customer's message", {}, 0, false],
])('decides whether %s can be modified', (_, overrides, ageMs, expected) => {
  expect(canModifyMessage(buildMessage(overrides), AGENT_ID, Date.now() + ageMs)).toBe(expected);
});

it.each([
  ['👍🏽', true],
  ['👩‍👩‍👧', true],
  ['👍👍', false],
  ['a👍', false],
  ['', false],
])('decides whether "%s" is one emoji', (text, expected) => {
  expect(isSingleEmoji(text)).toBe(expected);
});
