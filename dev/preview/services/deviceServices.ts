import type { DeviceServices } from '../../../src/native/deviceServices';
import type { ClientConfig } from '../../stack/clientConfig';
import { createPopupIdentityProvider } from './identityProvider';
import { appLifecycle, networkMonitor } from './monitors';
import { keyValueStorage, refreshTokenStorage } from './storage';

export function createBrowserDeviceServices(config: ClientConfig): DeviceServices {
  const { locale, timeZone } = Intl.DateTimeFormat().resolvedOptions();

  return {
    apiUrl: config.apiUrl,
    identityProvider: createPopupIdentityProvider(config.issuer, config.clientId),
    refreshTokenStorage,
    storage: keyValueStorage,
    network: networkMonitor,
    lifecycle: appLifecycle,
    // Desktop browsers have no haptic engine.
    haptics: { playLightImpact: () => undefined },
    clipboard: { copyText: text => void navigator.clipboard.writeText(text) },
    links: {
      openUrl(url) {
        window.open(url, '_blank', 'noopener');
        return Promise.resolve();
      },
      openSettings() {
        window.alert('A phone opens its system settings here. Use the site settings instead.');
        return Promise.resolve();
      },
    },
    locale: { languageTag: locale, uses24HourClock: null, timeZone },
    openSocket: (url, accessToken) => new WebSocket(url, ['bearer', accessToken]),
    generateUuid: () => crypto.randomUUID(),
    hideSplashScreen: () => document.getElementById('splash')?.remove(),
  };
}
