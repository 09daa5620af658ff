import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { createThemedStyles } from '../theme';

interface ScreenProps {
  children: ReactNode;
}

export function Screen({ children }: ScreenProps) {
  const styles = useStyles();
  return <View style={styles.screen}>{children}</View>;
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    screen: { backgroundColor: colors.background, flex: 1 },
  })
);
