const { getDefaultConfig } = require('expo/metro-config');

const {
  EXPO_PUBLIC_API_URL: apiUrl,
  EXPO_PUBLIC_OIDC_ISSUER: issuer,
  EXPO_PUBLIC_OIDC_CLIENT_ID: clientId,
} = process.env;

function assertReleaseSettings() {
  const urls = { EXPO_PUBLIC_API_URL: apiUrl, EXPO_PUBLIC_OIDC_ISSUER: issuer };
  for (const [name, url] of Object.entries(urls)) {
    if (!url?.startsWith('https://')) {
      throw new Error(`A release build requires an https URL in ${name}, got ${url}`);
    }
  }
  if (!clientId) {
    throw new Error('A release build requires EXPO_PUBLIC_OIDC_CLIENT_ID');
  }
}

if (process.env.NODE_ENV === 'production') {
  assertReleaseSettings();
}

const config = getDefaultConfig(__dirname);

// Babel inlines these values, and Metro's transform cache is not keyed by the environment.
config.cacheVersion = [apiUrl, issuer, clientId].join(' ');
config.resolver.blockList.push(/\/server\/\.venv\//);

module.exports = config;
