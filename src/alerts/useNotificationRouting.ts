import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { selectAuth } from '../auth/authSlice';
import type { NotificationTarget } from '../native/notificationServices';
import { useServices } from '../native/services';
import { useAppStore } from '../state/hooks';
import { openStore } from '../stores/openStore';

/** Opens the chat of a pressed notification, in whichever of the agent's stores it is. */
export function useNotificationRouting(): void {
  const navigation = useNavigation();
  const store = useAppStore();
  const { notificationCenter } = useServices();

  useEffect(() => {
    const isStoreActive = (storeId: string) =>
      selectAuth(store.getState()).activeStoreId === storeId;

    async function switchStore(storeId: string): Promise<void> {
      navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Inbox' }));
      // A form with unsaved changes refuses to close, and must not save into another store.
      if (navigation.getState()?.index === 0) {
        await store.dispatch(openStore(storeId));
      }
    }

    async function openTarget({ storeId, conversationId }: NotificationTarget): Promise<void> {
      if (!isStoreActive(storeId)) {
        await switchStore(storeId);
      }
      if (isStoreActive(storeId)) {
        navigation.navigate('Conversation', { conversationId });
      }
    }

    return notificationCenter.subscribeToPresses(target => void openTarget(target));
  }, [navigation, notificationCenter, store]);
}
