import { buildQuickReply } from '../../test/quickReplies';
import { buildQuickReplyRows } from './quickReplyRows';

const REPLIES = [
  buildQuickReply({ title: 'Shipping' }),
  buildQuickReply({ title: 'Refund', favorite: true }),
  buildQuickReply({ title: 'Apology' }),
];

it.each([
  [{ query: '', repeatsFavorites: true }, 'favorites Refund all Apology Refund Shipping'],
  [{ query: '', repeatsFavorites: false }, 'favorites Refund others Apology Shipping'],
  [{ query: 'refund', repeatsFavorites: true }, 'Refund'],
])('with %j lists %s', (options, expected) => {
  const rows = buildQuickReplyRows(REPLIES, options);

  const labels = rows.map(row => (row.type === 'label' ? row.section : row.reply.title));
  expect(labels.join(' ')).toBe(expected);
});
