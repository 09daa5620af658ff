// Babel replaces each `process.env.EXPO_PUBLIC_*` expression with its value at build time.
declare const process: { env: Record<string, string | undefined> };

export interface BuildSettings {
  apiUrl: string;
  issuer: string;
  clientId: string;
}

export function readBuildSettings(): BuildSettings {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  const issuer = process.env.EXPO_PUBLIC_OIDC_ISSUER;
  const clientId = process.env.EXPO_PUBLIC_OIDC_CLIENT_ID;
  if (!apiUrl || !issuer || !clientId) {
    throw new Error(
      'EXPO_PUBLIC_API_URL, EXPO_PUBLIC_OIDC_ISSUER and EXPO_PUBLIC_OIDC_CLIENT_ID must be set when Metro starts'
    );
  }
  return { apiUrl: apiUrl.replace(/\/+$/, ''), issuer, clientId };
}
