import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from './ConfirmSheet';
import { useItemSheet } from './Sheet';

interface DiscardConfirmation {
  /** Render this element anywhere in the screen. */
  discardSheet: ReactElement;
  /** Leaves the screen without the confirmation, as after a save. */
  goBackWithoutConfirmation: () => void;
}

/** Intercepts the back button, gesture and key while `hasUnsavedChanges` is true. */
export function useDiscardConfirmation(hasUnsavedChanges: boolean): DiscardConfirmation {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sheet = useItemSheet<NavigationAction>();
  const isConfirmationSkipped = useRef(false);

  // Dispatching the intercepted action again does not run this callback a second time.
  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isConfirmationSkipped.current) {
      navigation.dispatch(data.action);
    } else {
      sheet.openWithItem(data.action);
    }
  });

  return {
    discardSheet: (
      <ConfirmSheet
        cancelLabel={t('common.discard.cancel')}
        confirmLabel={t('common.discard.confirm')}
        controller={sheet}
        description={t('common.discard.description')}
        onConfirm={() => {
          if (sheet.item) {
            navigation.dispatch(sheet.item);
          }
        }}
        title={t('common.discard.title')}
      />
    ),
    goBackWithoutConfirmation: () => {
      // A save can finish after the agent has already left.
      if (navigation.isFocused()) {
        isConfirmationSkipped.current = true;
        navigation.goBack();
      }
    },
  };
}
