import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, durationsMs, radii, sizes, spacing } from '../theme';
import { Text } from './Text';

const DISMISS_SWIPE_DISTANCE = 40;

export interface SheetController {
  isVisible: boolean;
  open: () => void;
  close: () => void;
  /** Closes the sheet and then runs `action`: iOS presents nothing while a modal is dismissing. */
  closeThen: (action: () => void) => void;
  handleHidden: () => void;
}

export function useSheet(): SheetController {
  const [isVisible, setIsVisible] = useState(false);
  const deferredAction = useRef<(() => void) | null>(null);
  const [actions] = useState(() => ({
    open: () => {
      Keyboard.dismiss();
      setIsVisible(true);
    },
    close: () => {
      setIsVisible(false);
    },
    closeThen: (action: () => void) => {
      deferredAction.current = action;
      setIsVisible(false);
    },
    handleHidden: () => {
      const action = deferredAction.current;
      deferredAction.current = null;
      action?.();
    },
  }));
  // A modal ignores focus, so it would stay above a chat that a notification opens.
  const navigation = useContext(NavigationContext);
  useEffect(() => navigation?.addListener('blur', actions.close), [actions, navigation]);
  return { isVisible, ...actions };
}

export interface ItemSheetController<Item> extends SheetController {
  /** Stays set after the sheet closes, so that its content remains during the animation. */
  item: Item | null;
  openWithItem: (item: Item) => void;
}

/** For a sheet that is about one of several items. */
export function useItemSheet<Item>(): ItemSheetController<Item> {
  const controller = useSheet();
  const [item, setItem] = useState<Item | null>(null);
  const { open } = controller;
  const openWithItem = useCallback(
    (nextItem: Item) => {
      setItem(nextItem);
      open();
    },
    [open]
  );
  return { ...controller, item, openWithItem };
}

interface SheetProps {
  controller: SheetController;
  title: string;
  /** Keeps `title` for screen readers only. */
  isTitleHidden?: boolean;
  headerAction?: ReactNode;
  /** Turn off when `children` scroll by themselves. */
  isScrollable?: boolean;
  children: ReactNode;
}

/** Mounts nothing until it first opens: a screen has several sheets, and most stay closed. */
export function Sheet(props: SheetProps) {
  const [hasOpened, setHasOpened] = useState(false);
  if (props.controller.isVisible && !hasOpened) {
    setHasOpened(true);
  }
  return hasOpened && <SheetModal {...props} />;
}

function SheetModal({
  controller,
  title,
  isTitleHidden = false,
  headerAction,
  isScrollable = true,
  children,
}: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // react-native-modal replaces a duration of 0 with its default.
  const durationMs = useReducedMotion() ? 1 : durationsMs.base;
  const swipeDown = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(spacing.sm)
    .onEnd(event => {
      if (event.translationY > DISMISS_SWIPE_DISTANCE) {
        controller.close();
      }
    });
  // On iOS `onModalHide` fires before the native dismissal ends.
  const hiddenHandler =
    Platform.OS === 'ios'
      ? { onDismiss: controller.handleHidden }
      : { onModalHide: controller.handleHidden };
  const contentStyle = [styles.content, { paddingBottom: insets.bottom + spacing.lg }];

  return (
    <Modal
      animationInTiming={durationMs}
      animationOutTiming={durationMs}
      aria-label={title}
      backdropOpacity={0.6}
      backdropTransitionInTiming={durationMs}
      backdropTransitionOutTiming={durationMs}
      isVisible={controller.isVisible}
      onBackButtonPress={controller.close}
      statusBarTranslucent
      style={styles.modal}
      useNativeDriverForBackdrop
      {...hiddenHandler}
    >
      <GestureHandlerRootView style={styles.root}>
        <KeyboardAvoidingView behavior="padding" style={styles.root}>
          <Pressable
            aria-label={t('common.dismiss')}
            onPress={controller.close}
            role="button"
            style={[styles.dismissArea, { minHeight: insets.top + sizes.touchTarget }]}
          />
          <View onAccessibilityEscape={controller.close} style={styles.sheet}>
            <GestureDetector gesture={swipeDown}>
              <View collapsable={false} style={styles.header}>
                <View style={styles.handle} />
                {!isTitleHidden && (
                  <View style={styles.titleRow}>
                    <Text role="heading" style={styles.title} variant="heading">
                      {title}
                    </Text>
                    {headerAction}
                  </View>
                )}
              </View>
            </GestureDetector>
            {isScrollable ? (
              <ScrollView
                alwaysBounceVertical={false}
                contentContainerStyle={contentStyle}
                keyboardShouldPersistTaps="handled"
              >
                {children}
              </ScrollView>
            ) : (
              <View style={[contentStyle, styles.fixedContent]}>{children}</View>
            )}
          </View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    modal: { margin: 0 },
    root: { flex: 1 },
    dismissArea: { flexGrow: 1 },
    sheet: {
      backgroundColor: colors.surface,
      borderTopLeftRadius: radii.sheet,
      borderTopRightRadius: radii.sheet,
      flexShrink: 1,
    },
    header: { paddingBottom: spacing.sm, paddingHorizontal: spacing.lg },
    handle: {
      alignSelf: 'center',
      backgroundColor: colors.border,
      borderRadius: radii.full,
      height: 4,
      marginVertical: spacing.sm,
      width: 36,
    },
    titleRow: {
      alignItems: 'center',
      flexDirection: 'row',
      gap: spacing.md,
      minHeight: sizes.touchTarget,
    },
    title: { flex: 1 },
    content: { gap: spacing.md, paddingHorizontal: spacing.lg },
    fixedContent: { flexShrink: 1 },
  })
);
