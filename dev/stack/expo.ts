import type { ClientConfig } from './clientConfig';
import type { Command } from './processes';

export function buildExpoCommand(
  projectDirectory: string,
  args: string[],
  env: Record<string, string> = {}
): Command {
  return {
    executable: process.execPath,
    args: [require.resolve('expo/bin/cli'), ...args],
    cwd: projectDirectory,
    env: {
      BROWSER: 'none',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      EXPO_OFFLINE: '1',
      ...env,
    },
  };
}

/** The variables that Metro inlines into the phone bundle. */
export function buildPhoneEnvironment(config: ClientConfig): Record<string, string> {
  return {
    EXPO_PUBLIC_API_URL: config.apiUrl,
    EXPO_PUBLIC_OIDC_ISSUER: config.issuer,
    EXPO_PUBLIC_OIDC_CLIENT_ID: config.clientId,
  };
}
