import { addListener } from '@reduxjs/toolkit';
import { useEffect, useEffectEvent } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';

import type { ServerEvent } from '../api/socketProtocol';
import { serverEventReceived } from './sharedActions';
import type { AppDispatch, AppStore, RootState } from './store';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppStore = useStore.withTypes<AppStore>();

export function useServerEvents(listener: (event: ServerEvent) => void): void {
  const dispatch = useAppDispatch();
  const handleEvent = useEffectEvent(listener);
  useEffect(
    () =>
      dispatch(
        addListener({
          actionCreator: serverEventReceived,
          effect: ({ payload }) => handleEvent(payload),
        })
      ),
    [dispatch]
  );
}
