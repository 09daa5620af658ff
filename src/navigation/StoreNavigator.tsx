import { NavigationContainer, type Theme } from '@react-navigation/native';
import { useMemo } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { NotificationController } from '../alerts/NotificationController';
import { ConversationScreen } from '../screens/ConversationScreen';
import { QuickReplyEditorScreen } from '../screens/QuickReplyEditorScreen';
import { SearchScreen } from '../screens/SearchScreen';
import { StorePickerScreen } from '../screens/StorePickerScreen';
import { useOfflineResources } from '../state/useOfflineResources';
import { fontFamilies, useActiveColorScheme, useColors } from '../theme';
import { MainTabs } from './MainTabs';
import { mediaScreens } from './mediaScreens';
import { settingsScreens } from './settingsScreens';
import { Stack } from './Stack';

/** Every screen of an open store. */
export function StoreNavigator() {
  const theme = useNavigationTheme();
  const animation = useReducedMotion() ? 'none' : 'default';
  useOfflineResources();
  return (
    <NavigationContainer documentTitle={{ enabled: false }} theme={theme}>
      <Stack.Navigator screenOptions={{ animation, headerShown: false }}>
        <Stack.Screen component={MainTabs} name="Tabs" />
        <Stack.Screen component={ConversationScreen} name="Conversation" />
        <Stack.Screen component={QuickReplyEditorScreen} name="QuickReplyEditor" />
        <Stack.Screen component={SearchScreen} name="Search" />
        <Stack.Screen component={StorePickerScreen} name="StorePicker" />
        {mediaScreens}
        {settingsScreens}
      </Stack.Navigator>
      <NotificationController />
    </NavigationContainer>
  );
}

function useNavigationTheme(): Theme {
  const colors = useColors();
  const isDark = useActiveColorScheme() === 'dark';
  return useMemo(
    () => ({
      dark: isDark,
      colors: {
        background: colors.background,
        border: colors.border,
        card: colors.surface,
        notification: colors.danger,
        primary: colors.accent,
        text: colors.textPrimary,
      },
      fonts: {
        regular: { fontFamily: fontFamilies.regular, fontWeight: 'normal' },
        medium: { fontFamily: fontFamilies.medium, fontWeight: 'normal' },
        bold: { fontFamily: fontFamilies.bold, fontWeight: 'normal' },
        heavy: { fontFamily: fontFamilies.heavy, fontWeight: 'normal' },
      },
    }),
    [colors, isDark]
  );
}
