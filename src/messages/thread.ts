import { weakMapMemoize } from '@reduxjs/toolkit';

import type { Message } from '../api/messageApi';

const CACHED_MESSAGE_COUNT = 50;

export interface SequenceRange {
  first: number;
  last: number;
}

/** What the phone knows of one conversation's messages. */
export interface Thread {
  /** Also holds messages outside the displayed range: pins, and changes that arrived early. */
  messagesBySequence: Record<number, Message>;
  /** Every change up to this revision is applied. Null until the newest page has loaded. */
  cursor: number | null;
  /** The revision of the last newest page. Older pages and events may lack changes. */
  baseRevision: number;
  /** The start of the loaded run that continues to the end of the conversation. */
  firstSequence: number;
  /** Displayed in place of that run after a jump into older history. */
  detachedRange: SequenceRange | null;
  arePinsLoaded: boolean;
  openedAtMs: number;
}

export function createThread(): Thread {
  return {
    messagesBySequence: {},
    cursor: null,
    baseRevision: 0,
    firstSequence: 1,
    detachedRange: null,
    arePinsLoaded: false,
    openedAtMs: 0,
  };
}

export function getDisplayedRange(thread: Thread): SequenceRange {
  return thread.detachedRange ?? { first: thread.firstSequence, last: Infinity };
}

export function listMessagesInRange(thread: Thread, { first, last }: SequenceRange): Message[] {
  // Integer keys enumerate in ascending order.
  return Object.values(thread.messagesBySequence).filter(
    ({ sequence }) => sequence >= first && sequence <= last
  );
}

/** Messages after a gap in `messages` cannot count as read: the missing ones were not displayed. */
export function findLastContiguousMessage(messages: Message[]): Message | undefined {
  return messages.find(({ sequence }, index) => messages[index + 1]?.sequence !== sequence + 1);
}

/** Keeps the newest page and the pins. */
export const buildThreadCache = weakMapMemoize((thread: Thread): Thread => {
  const loadedMessages = listMessagesInRange(thread, {
    first: thread.firstSequence,
    last: Infinity,
  });
  const firstSequence = loadedMessages.at(-CACHED_MESSAGE_COUNT)?.sequence ?? thread.firstSequence;
  const keptMessages = Object.values(thread.messagesBySequence).filter(
    ({ sequence, pinned }) => pinned || sequence >= firstSequence
  );
  return {
    ...thread,
    messagesBySequence: Object.fromEntries(keptMessages.map(item => [item.sequence, item])),
    firstSequence,
    detachedRange: null,
  };
});
