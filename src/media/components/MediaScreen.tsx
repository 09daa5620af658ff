import type { ReactNode } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colorsByScheme } from '../../theme';
import { DarkScheme } from './DarkScheme';

interface MediaScreenProps {
  children: ReactNode;
}

/** The black, full-screen frame of the camera and the viewer. */
export function MediaScreen({ children }: MediaScreenProps) {
  const insets = useSafeAreaInsets();
  return (
    <DarkScheme>
      <StatusBar barStyle="light-content" />
      <View style={[styles.screen, { paddingBottom: insets.bottom }]}>{children}</View>
    </DarkScheme>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: colorsByScheme.dark.backdrop, flex: 1 },
});
