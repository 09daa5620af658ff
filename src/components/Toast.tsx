import { createContext, useContext, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, radii, sizes, spacing } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

const TOAST_DURATION_MS = 5000;
/** Clears the tab bar and a one-line composer. */
const BOTTOM_OFFSET = 76;

export interface Toast {
  text: string;
  action?: { label: string; onPress: () => void };
}

const ToastContext = createContext<((toast: Toast) => void) | null>(null);

export function useToast(): (toast: Toast) => void {
  const showToast = useContext(ToastContext);
  if (showToast === null) {
    throw new Error('useToast was called outside ToastProvider');
  }
  return showToast;
}

interface ToastProviderProps {
  children: ReactNode;
}

export function ToastProvider({ children }: ToastProviderProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<Toast | null>(null);
  useAnnouncement(toast?.text);
  useEffect(() => {
    if (!toast) {
      return;
    }
    const timer = setTimeout(() => {
      setToast(null);
    }, TOAST_DURATION_MS);
    return () => {
      clearTimeout(timer);
    };
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          style={[
            styles.container,
            {
              bottom: insets.bottom + BOTTOM_OFFSET,
              pointerEvents: toast.action ? 'auto' : 'none',
            },
          ]}
        >
          <View role="alert" style={styles.toast}>
            <Text color="background" style={styles.text} weight="medium">
              {toast.text}
            </Text>
            {toast.action && (
              <Touchable
                aria-label={toast.action.label}
                onPress={() => {
                  setToast(null);
                  toast.action?.onPress();
                }}
                style={styles.action}
              >
                <Text color="background" weight="heavy">
                  {toast.action.label}
                </Text>
              </Touchable>
            )}
          </View>
        </KeyboardStickyView>
      )}
    </ToastContext>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    container: { left: spacing.lg, position: 'absolute', right: spacing.lg },
    toast: {
      alignItems: 'center',
      backgroundColor: colors.textPrimary,
      borderRadius: radii.field,
      flexDirection: 'row',
      gap: spacing.md,
      paddingHorizontal: spacing.lg,
    },
    text: { flex: 1, minWidth: 0, paddingVertical: 14 },
    action: {
      alignItems: 'flex-end',
      justifyContent: 'center',
      minHeight: sizes.touchTarget,
      minWidth: sizes.touchTarget,
    },
  })
);
