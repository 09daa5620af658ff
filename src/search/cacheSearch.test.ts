import { buildConversation, buildMessage, buildMessagePreview } from '../../test/builders';
import type { Message } from '../api/messageApi';
import { searchCache, type CachedChat } from './cacheSearch';

function buildChat(lastMessage: Message, messages: Message[] = []): CachedChat {
  const conversation = buildConversation({
    customer: { id: 'customer-1', name: 'Maya Chen', email: 'maya@oak.example', page_url: null },
    last_message: buildMessagePreview(lastMessage),
  });
  return { conversation, messages };
}

it('lists a matching customer before a matching message', () => {
  const message = buildMessage({ body: 'The oak stand' });

  const results = searchCache([buildChat(message, [message])], 'oak');

  expect(results.map(result => result.message?.id)).toEqual([undefined, message.id]);
});

it('lists the newest message first', () => {
  const older = buildMessage({ body: 'Refund?', created_at: '2027-01-01T10:00:00Z' });
  const newer = buildMessage({ body: 'Refund!', created_at: '2027-01-02T10:00:00Z' });

  const results = searchCache([buildChat(newer, [older, newer])], 'refund');

  expect(results.map(result => result.message?.id)).toEqual([newer.id, older.id]);
});

it('finds the inbox preview of a chat that was never opened', () => {
  const message = buildMessage({ body: 'Order #48213' });

  expect(searchCache([buildChat(message)], '4821')).toMatchObject([
    { message: { id: message.id } },
  ]);
});

it('skips a cached message whose preview says that it is deleted', () => {
  const message = buildMessage({ body: 'Door code 7731' });
  const chat = buildChat({ ...message, body: null, deleted: true }, [message]);

  expect(searchCache([chat], '7731')).toEqual([]);
});

it('starts the snippet shortly before a late match', () => {
  const message = buildMessage({ body: `${'🌿'.repeat(500)}refund` });

  expect(searchCache([buildChat(message)], 'refund')[0]?.message?.snippet).toEqual([
    { text: `…${'🌿'.repeat(24)}`, is_match: false },
    { text: 'refund', is_match: true },
  ]);
});

it('finds nothing for a query of only invisible characters', () => {
  expect(searchCache([buildChat(buildMessage())], '\u200b')).toEqual([]);
});
