import { useCallback, useEffect, useState } from 'react';

import { useToast } from '../components/Toast';
import { describeError } from '../i18n/describeError';
import { useAppDispatch } from '../state/hooks';
import { revealMessage } from './threadThunks';

const HIGHLIGHT_DURATION_MS = 3000;

interface JumpTarget {
  /** The message that was jumped to, until its highlight ends. */
  sequence: number | undefined;
  /** Increases with each jump. */
  count: number;
  isLoadingInitialTarget: boolean;
  jumpToMessage: (sequence: number) => void;
}

/** Loads the page of a message before the list is pointed at it. */
export function useJumpTarget(
  conversationId: string,
  initialSequence: number | undefined
): JumpTarget {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [target, setTarget] = useState<{ sequence?: number; count: number }>({ count: 0 });
  const [isLoadingInitialTarget, setIsLoadingInitialTarget] = useState(
    initialSequence !== undefined
  );

  const jumpToMessage = useCallback(
    (sequence: number) => {
      dispatch(revealMessage(conversationId, sequence))
        .then(() => setTarget(({ count }) => ({ sequence, count: count + 1 })))
        .catch((error: unknown) => showToast({ text: describeError(error) }))
        .finally(() => setIsLoadingInitialTarget(false));
    },
    [conversationId, dispatch, showToast]
  );

  useEffect(() => {
    if (initialSequence !== undefined) {
      jumpToMessage(initialSequence);
    }
  }, [initialSequence, jumpToMessage]);

  useEffect(() => {
    if (target.sequence !== undefined) {
      const timer = setTimeout(() => setTarget({ count: target.count }), HIGHLIGHT_DURATION_MS);
      return () => clearTimeout(timer);
    }
  }, [target]);

  return { sequence: target.sequence, count: target.count, isLoadingInitialTarget, jumpToMessage };
}
