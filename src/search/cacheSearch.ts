import type { Conversation } from '../api/conversationApi';
import type { Message } from '../api/messageApi';
import {
  MAX_CUSTOMER_RESULTS,
  MAX_MESSAGE_RESULTS,
  type MatchedMessage,
  type MatchSegment,
  type SearchResult,
} from '../api/searchApi';
import { containsTerms, highlightTerms, splitTerms } from './textMatching';

/** Code points that a snippet keeps before its first match. */
const SNIPPET_LEAD_LENGTH = 24;

type SearchableMessage = Omit<MatchedMessage, 'snippet'> & Pick<Message, 'body'>;

export interface CachedChat {
  conversation: Conversation;
  messages: Message[];
}

/** Searches by the server's rules: customers first, then messages, each newest first. */
export function searchCache(chats: CachedChat[], query: string): SearchResult[] {
  const terms = splitTerms(query);
  if (terms.length === 0) {
    return [];
  }
  const customerResults = chats
    .map(({ conversation }) => conversation)
    .filter(({ customer }) => containsTerms(`${customer.name} ${customer.email ?? ''}`, terms))
    .sort((first, second) => Date.parse(second.last_message_at) - Date.parse(first.last_message_at))
    .slice(0, MAX_CUSTOMER_RESULTS)
    .map(conversation => buildResult(conversation, null, terms));
  const messageResults = chats
    .flatMap(chat => listSearchableMessages(chat).map(message => ({ ...chat, message })))
    .filter(({ message }) => containsTerms(message.body ?? '', terms))
    .sort(
      (first, second) =>
        Date.parse(second.message.created_at) - Date.parse(first.message.created_at)
    )
    .slice(0, MAX_MESSAGE_RESULTS)
    .map(({ conversation, message }) => buildResult(conversation, message, terms));
  return [...customerResults, ...messageResults];
}

/** Adds the inbox preview if the thread lacks the last message, as an unopened chat does. */
function listSearchableMessages({ conversation, messages }: CachedChat): SearchableMessage[] {
  const preview = conversation.last_message;
  if (preview.deleted) {
    return messages.filter(({ id }) => id !== preview.id);
  }
  if (messages.some(({ id }) => id === preview.id)) {
    return messages;
  }
  const { last_message_at: created_at, last_sequence: sequence } = conversation;
  return [...messages, { ...preview, body: preview.text, created_at, sequence }];
}

function buildResult(
  conversation: Conversation,
  message: SearchableMessage | null,
  terms: string[]
): SearchResult {
  return {
    conversation,
    customer_name: highlightTerms(conversation.customer.name, terms),
    customer_email: highlightTerms(conversation.customer.email ?? '', terms),
    message: message && { ...message, snippet: buildSnippet(message.body ?? '', terms) },
  };
}

function buildSnippet(body: string, terms: string[]): MatchSegment[] {
  const segments = highlightTerms(body.replace(/\s+/g, ' '), terms);
  const [lead, ...rest] = segments;
  const leadCharacters = lead && !lead.is_match ? Array.from(lead.text) : [];
  if (leadCharacters.length <= SNIPPET_LEAD_LENGTH) {
    return segments;
  }
  const text = `…${leadCharacters.slice(-SNIPPET_LEAD_LENGTH).join('')}`;
  return [{ text, is_match: false }, ...rest];
}
