import { useState } from 'react';

import { useAppDispatch } from '../state/hooks';
import type { AppThunk } from '../state/store';

export interface HistoryPaging {
  status: 'idle' | 'loading' | 'failed';
  loadPage: () => void;
}

/** Loads one page of history at a time, in one direction, while `hasMore` is true. */
export function useHistoryPaging(
  createRequest: () => AppThunk<Promise<void>>,
  hasMore: boolean
): HistoryPaging {
  const dispatch = useAppDispatch();
  const [status, setStatus] = useState<HistoryPaging['status']>('idle');

  function loadPage(): void {
    if (hasMore && status !== 'loading') {
      setStatus('loading');
      dispatch(createRequest()).then(
        () => setStatus('idle'),
        () => setStatus('failed')
      );
    }
  }

  return { status: hasMore ? status : 'idle', loadPage };
}
