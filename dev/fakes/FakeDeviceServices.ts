import type {
  AuthorizationGrant,
  DeviceServices,
  IdentityProvider,
  Locale,
} from '../../src/native/deviceServices';
import { FakeStateSource } from './FakeStateSource';
import { FakeKeyValueStorage, FakeRefreshTokenStorage } from './FakeStorage';
import { FakeWebSocket } from './FakeWebSocket';

export class FakeIdentityProvider implements IdentityProvider {
  /** Null simulates a cancellation, and an Error a failure. */
  result: AuthorizationGrant | Error | null = {
    code: 'authorization-code',
    codeVerifier: 'code-verifier',
    nonce: 'nonce',
    redirectUri: 'app.shopbell.agent://oauth/callback',
  };

  requestAuthorization(): Promise<AuthorizationGrant | null> {
    return this.result instanceof Error
      ? Promise.reject(this.result)
      : Promise.resolve(this.result);
  }
}

// Shared by all instances, so that ids stay unique across a simulated restart.
let generatedUuidCount = 0;

/** In-memory device services that record what the app did with them. */
export class FakeDeviceServices implements DeviceServices {
  apiUrl = 'https://api.example.com';
  identityProvider = new FakeIdentityProvider();
  refreshTokenStorage = new FakeRefreshTokenStorage();
  storage = new FakeKeyValueStorage();
  /** `network.setValue(false)` goes offline. */
  network = new FakeStateSource(true);
  /** `lifecycle.setValue(false)` moves the app to the background. */
  lifecycle = new FakeStateSource(true);
  locale: Locale = { languageTag: 'en-US', uses24HourClock: true, timeZone: 'UTC' };
  /** Every socket that the app opened, oldest first. */
  sockets: FakeWebSocket[] = [];
  isSplashScreenVisible = true;

  haptics = {
    impactCount: 0,
    playLightImpact: (): void => {
      this.haptics.impactCount += 1;
    },
  };

  clipboard = {
    text: '',
    copyText: (text: string): void => {
      this.clipboard.text = text;
    },
  };

  links = {
    openedUrls: [] as string[],
    hasOpenedSettings: false,
    openUrl: (url: string): Promise<void> => {
      this.links.openedUrls.push(url);
      return Promise.resolve();
    },
    openSettings: (): Promise<void> => {
      this.links.hasOpenedSettings = true;
      return Promise.resolve();
    },
  };

  openSocket = (url: string, accessToken: string): WebSocket => {
    const socket = new FakeWebSocket(url, accessToken);
    this.sockets.push(socket);
    return socket as unknown as WebSocket;
  };

  generateUuid = (): string => {
    generatedUuidCount += 1;
    return `00000000-0000-4000-8000-${String(generatedUuidCount).padStart(12, '0')}`;
  };

  hideSplashScreen = (): void => {
    this.isSplashScreenVisible = false;
  };
}
