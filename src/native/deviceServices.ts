/** The result of the authorization code flow with PKCE. The server redeems it. */
export interface AuthorizationGrant {
  code: string;
  codeVerifier: string;
  nonce: string;
  redirectUri: string;
}

export interface IdentityProvider {
  /** Opens the company sign-in page. Resolves to null on cancellation and rejects on failure. */
  requestAuthorization(): Promise<AuthorizationGrant | null>;
}

export interface RefreshTokenStorage {
  readToken(): Promise<string | null>;
  writeToken(refreshToken: string): Promise<void>;
  deleteToken(): Promise<void>;
}

/** The subset of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

export type Unsubscribe = () => void;

export interface NetworkMonitor {
  /** Calls `listener` with the current state, then on each change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface AppLifecycle {
  /** Calls `listener` with the current state, then on each change. */
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface Haptics {
  playLightImpact(): void;
}

export interface Clipboard {
  copyText(text: string): void;
}

export interface SystemLinks {
  openUrl(url: string): Promise<void>;
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
}

export interface Locale {
  /** BCP 47 tag, such as "en-GB". */
  languageTag: string;
  /** Null when the device has no preference beyond `languageTag`. */
  uses24HourClock: boolean | null;
  /** IANA name, such as "Europe/Berlin". */
  timeZone: string;
}

export interface DeviceServices {
  /** Origin of the API, without a trailing slash. */
  apiUrl: string;
  identityProvider: IdentityProvider;
  refreshTokenStorage: RefreshTokenStorage;
  storage: KeyValueStorage;
  network: NetworkMonitor;
  lifecycle: AppLifecycle;
  haptics: Haptics;
  clipboard: Clipboard;
  links: SystemLinks;
  locale: Locale;
  /** Phones send `accessToken` as a Bearer header, browsers as subprotocols `bearer, <token>`. */
  openSocket: (url: string, accessToken: string) => WebSocket;
  generateUuid: () => string;
  hideSplashScreen: () => void;
}
