import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../components/Toast';
import { describeError } from '../i18n/describeError';
import { useAppDispatch } from '../state/hooks';
import { changeMessage } from './changeMessage';
import type { MessageChange } from './messageChange';

/** Returns a function that requests a change, explains a refusal, and resolves to its success. */
export function useMessageChange(): (messageId: string, change: MessageChange) => Promise<boolean> {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  return useCallback(
    async (messageId, change) => {
      try {
        await dispatch(changeMessage(messageId, change));
        return true;
      } catch (error) {
        showToast({
          text: t(`messages.actions.failed.${change.kind}`, { reason: describeError(error) }),
        });
        return false;
      }
    },
    [dispatch, showToast, t]
  );
}
