import { useTranslation } from 'react-i18next';

import type { QuickReply } from '../api/quickReplyApi';
import { useToast } from '../components/Toast';
import { i18n } from '../i18n';
import { describeError } from '../i18n/describeError';
import { useServices } from '../native/services';
import { quickReplyQueries } from './quickReplyQueries';

export function describeFailure(
  action: 'save' | 'favorite' | 'delete' | 'restore',
  error: unknown
): string {
  return i18n.t(`quickReplies.failed.${action}`, { reason: describeError(error) });
}

export function useFavoriteToggle(onFailure: (text: string) => void): (reply: QuickReply) => void {
  const { haptics } = useServices();
  const [updateFavorite] = quickReplyQueries.useUpdateFavoriteMutation();
  return reply => {
    haptics.playLightImpact();
    updateFavorite({ ...reply, favorite: !reply.favorite })
      .unwrap()
      .catch((error: unknown) => onFailure(describeFailure('favorite', error)));
  };
}

/** Returns a function that deletes a reply at once and offers Undo in a toast. */
export function useUndoableDeletion(): (reply: QuickReply) => void {
  const { t } = useTranslation();
  const showToast = useToast();
  const [deleteReply] = quickReplyQueries.useDeleteQuickReplyMutation();
  const [saveReply] = quickReplyQueries.useSaveQuickReplyMutation();

  async function restoreReply(reply: QuickReply): Promise<void> {
    const { error } = await saveReply(reply);
    if (error) {
      showToast({
        text: describeFailure('restore', error),
        action: { label: t('common.retry'), onPress: () => void restoreReply(reply) },
      });
    }
  }

  return reply => {
    const deletion = deleteReply(reply).unwrap();
    const settledDeletion = deletion.catch((error: unknown) =>
      showToast({ text: describeFailure('delete', error) })
    );
    showToast({
      text: t('quickReplies.deleted', { title: reply.title }),
      action: {
        label: t('common.undo'),
        // A PUT that reached the server before the DELETE would be deleted by it.
        onPress: () => void settledDeletion.then(() => restoreReply(reply)),
      },
    });
  };
}
