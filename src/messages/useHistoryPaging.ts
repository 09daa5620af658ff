import { useRef, useState } from 'react';

import { useAppDispatch } from '../state/hooks';
import { loadNewerMessages, loadOlderMessages } from './threadThunks';

interface HistoryPaging {
  hasFailed: boolean;
  loadOlder: () => void;
  loadNewer: () => void;
}

/** Loads one page of history at a time. */
export function useHistoryPaging(conversationId: string): HistoryPaging {
  const dispatch = useAppDispatch();
  const pendingLoaders = useRef(new Set<typeof loadOlderMessages>());
  const [hasFailed, setHasFailed] = useState(false);

  async function loadPage(loader: typeof loadOlderMessages): Promise<void> {
    if (pendingLoaders.current.has(loader)) {
      return;
    }
    pendingLoaders.current.add(loader);
    setHasFailed(false);
    await dispatch(loader(conversationId)).catch(() => setHasFailed(true));
    pendingLoaders.current.delete(loader);
  }

  return {
    hasFailed,
    loadOlder: () => void loadPage(loadOlderMessages),
    loadNewer: () => void loadPage(loadNewerMessages),
  };
}
