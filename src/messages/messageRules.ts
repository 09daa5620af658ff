import emojiRegex from 'emoji-regex';

import type { Message } from '../api/messageApi';

export const MAX_TEXT_LENGTH = 4000;
export const MAX_PINNED_MESSAGES = 20;
const EDIT_WINDOW_MS = 24 * 60 * 60 * 1000;

/** Cleans text as the server does. */
export function cleanText(text: string): string {
  return text.replaceAll('\u0000', '').trim();
}

/** Counts Unicode code points after cleaning, as the server does. */
export function measureText(text: string): number {
  return Array.from(cleanText(text)).length;
}

export function canSendContent(text: string, attachmentCount: number): boolean {
  const length = measureText(text);
  return length <= MAX_TEXT_LENGTH && (length > 0 || attachmentCount > 0);
}

export function canModifyMessage(message: Message, agentId: string, serverTimeMs: number): boolean {
  return (
    message.sender_agent_id === agentId &&
    !message.deleted &&
    serverTimeMs - Date.parse(message.created_at) <= EDIT_WINDOW_MS
  );
}

export function isSingleEmoji(text: string): boolean {
  return text.match(emojiRegex())?.[0] === text;
}
