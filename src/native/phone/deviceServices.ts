import Clipboard from '@react-native-clipboard/clipboard';
import { randomUUID } from 'expo-crypto';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { getCalendars, getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { Linking } from 'react-native';

import type { DeviceServices, Locale } from '../deviceServices';
import { readBuildSettings } from './buildSettings';
import { createIdentityProvider } from './identityProvider';
import { appLifecycle } from './lifecycle';
import { createNetworkMonitor } from './network';
import { openSocket } from './socket';
import { keyValueStorage, refreshTokenStorage } from './storage';

/** Call before the first render: the splash screen stays visible until `hideSplashScreen`. */
export function createPhoneDeviceServices(): DeviceServices {
  void SplashScreen.preventAutoHideAsync();
  const { apiUrl, issuer, clientId } = readBuildSettings();

  return {
    apiUrl,
    identityProvider: createIdentityProvider({ issuer, clientId, generateNonce: randomUUID }),
    refreshTokenStorage,
    storage: keyValueStorage,
    network: createNetworkMonitor(apiUrl),
    lifecycle: appLifecycle,
    haptics: { playLightImpact: () => void impactAsync(ImpactFeedbackStyle.Light) },
    clipboard: { copyText: text => Clipboard.setString(text) },
    links: {
      async openUrl(url) {
        await Linking.openURL(url);
      },
      openSettings: () => Linking.openSettings(),
    },
    locale: readLocale(),
    openSocket,
    generateUuid: randomUUID,
    hideSplashScreen: SplashScreen.hide,
  };
}

function readLocale(): Locale {
  const [{ languageTag }] = getLocales();
  const [{ uses24hourClock, timeZone }] = getCalendars();
  return { languageTag, uses24HourClock: uses24hourClock, timeZone: timeZone ?? 'UTC' };
}
