import './i18n';

import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { selectAuth } from './auth/authSlice';
import { ErrorBoundary } from './components/ErrorBoundary';
import { ToastProvider } from './components/Toast';
import { ServicesContext, useServices, type Services } from './native/services';
import { RootNavigator } from './navigation/RootNavigator';
import { AppearanceProvider } from './preferences/AppearanceProvider';
import { createRuntime } from './state/createRuntime';
import { useAppSelector } from './state/hooks';
import { fontSources } from './theme';

interface AppProps {
  services: Services;
}

export function App({ services }: AppProps) {
  const [runtime] = useState(() => createRuntime(services));
  useEffect(() => runtime.start(), [runtime]);

  return (
    <ServicesContext value={services}>
      <Provider store={runtime.store}>
        <GestureHandlerRootView style={styles.root}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KeyboardProvider>
              <AppearanceProvider>
                <AppContent />
              </AppearanceProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </Provider>
    </ServicesContext>
  );
}

/** Keeps the splash screen until the first screen can render with its fonts and saved data. */
function AppContent() {
  const { hideSplashScreen } = useServices();
  const isRestored = useAppSelector(state => selectAuth(state).isRestored);
  const [areFontsLoaded, fontError] = useFonts(fontSources);
  const [restartCount, setRestartCount] = useState(0);
  const isReady = isRestored && (areFontsLoaded || fontError !== null);
  useEffect(() => {
    if (isReady) {
      hideSplashScreen();
    }
  }, [isReady, hideSplashScreen]);

  return (
    isReady && (
      <ErrorBoundary key={restartCount} onRestart={() => setRestartCount(restartCount + 1)}>
        <ToastProvider>
          <RootNavigator />
        </ToastProvider>
      </ErrorBoundary>
    )
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
