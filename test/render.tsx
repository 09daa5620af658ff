import { NavigationContainer } from '@react-navigation/native';
import { render } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider } from 'react-redux';

import { App } from '../src/App';
import { ToastProvider } from '../src/components/Toast';
import { ServicesContext } from '../src/native/services';
import { useAppSelector } from '../src/state/hooks';
import { useOfflineResources } from '../src/state/useOfflineResources';
import { ActiveStoreContext, selectActiveStore } from '../src/stores/activeStore';
import { advanceTime } from './advanceTime';
import { createTestServices, type TestServices } from './createTestServices';
import { FakeServer } from './FakeServer';
import { startSignedInApp, type TestApp } from './TestApp';

/** Long enough for the animation frames in which lists lay out and queries notify. */
const FIRST_RENDER_MS = 100;

/** Renders the whole app, signed in as `server.profile` unless `isSignedIn` is false. */
export async function renderApp(
  server = new FakeServer(),
  { services = createTestServices(server), isSignedIn = true } = {}
): Promise<{ server: FakeServer; services: TestServices }> {
  if (isSignedIn) {
    (await startSignedInApp(server, services)).stop();
    await advanceTime();
  }
  render(<App services={services} />);
  await advanceTime();
  await advanceTime(FIRST_RENDER_MS);
  return { server, services };
}

/** Renders `element` inside an open store of `app`, or of a new signed-in app. */
export async function renderWithProviders(element: ReactElement, app?: TestApp): Promise<TestApp> {
  const { services, store } = (app ??= await startSignedInApp());
  render(element, {
    wrapper: ({ children }: { children: ReactNode }) => (
      <ServicesContext value={services}>
        <Provider store={store}>
          <GestureHandlerRootView>
            <ToastProvider>
              <ActiveStoreProvider>
                <OfflineResources />
                <NavigationContainer>{children}</NavigationContainer>
              </ActiveStoreProvider>
            </ToastProvider>
          </GestureHandlerRootView>
        </Provider>
      </ServicesContext>
    ),
  });
  await advanceTime(FIRST_RENDER_MS);
  return app;
}

function ActiveStoreProvider({ children }: { children: ReactNode }) {
  const activeStore = useAppSelector(selectActiveStore);
  return activeStore && <ActiveStoreContext value={activeStore}>{children}</ActiveStoreContext>;
}

function OfflineResources() {
  useOfflineResources();
  return null;
}
