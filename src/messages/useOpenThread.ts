import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';

import { getErrorCode } from '../api/ApiError';
import { useAppDispatch, useAppSelector, useAppStore } from '../state/hooks';
import { returnedToEnd, threadClosed, threadOpened } from './threadsSlice';
import { resyncConversation } from './threadThunks';

export interface ThreadRequest {
  /** Set when the chat could not be brought up to date, until the next attempt or resync. */
  errorCode: string | null;
  retry: () => void;
}

/** Makes the conversation the open one, and syncs it, while its screen has focus. */
export function useOpenThread(conversationId: string): ThreadRequest {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const generation = useAppSelector(state => state.conversations.generation);
  const [failure, setFailure] = useState<{ errorCode: string; generation: number } | null>(null);

  const syncThread = useCallback(() => {
    setFailure(null);
    dispatch(resyncConversation(conversationId)).catch((error: unknown) => {
      const { generation } = store.getState().conversations;
      setFailure({ errorCode: getErrorCode(error), generation });
    });
  }, [conversationId, dispatch, store]);

  useFocusEffect(
    useCallback(() => {
      dispatch(threadOpened({ conversationId, openedAtMs: Date.now() }));
      syncThread();
      return () => dispatch(threadClosed({ conversationId }));
    }, [conversationId, dispatch, syncThread])
  );
  useEffect(
    () => () => void dispatch(returnedToEnd({ conversationId })),
    [conversationId, dispatch]
  );

  return {
    errorCode: failure?.generation === generation ? failure.errorCode : null,
    retry: syncThread,
  };
}
