import path from 'node:path';

import type { ClientConfig } from './clientConfig';
import { DATA_DIRECTORY } from './paths';

export const LOOPBACK_ADDRESS = '127.0.0.1';

const DEFAULT_PORTS = {
  api: 8000,
  metro: 8081,
  preview: 8082,
  widget: 8083,
  identity: 8084,
  mail: 8085,
  smtp: 8025,
};

export type Ports = typeof DEFAULT_PORTS;

/** Everything that differs between `npm run dev` and a run of the end-to-end tests. */
export interface StackSettings extends ClientConfig {
  ports: Ports;
  previewUrl: string;
  widgetUrl: string;
  mailUrl: string;
  databaseUrl: string;
  mediaDirectory: string;
}

export function mapPorts(getPort: (defaultPort: number, index: number) => number): Ports {
  const entries = Object.entries(DEFAULT_PORTS);
  return Object.fromEntries(
    entries.map(([name, defaultPort], index) => [name, getPort(defaultPort, index)])
  ) as Ports;
}

export function buildStackSettings(ports: Ports): StackSettings {
  return {
    ports,
    apiUrl: `http://localhost:${ports.api}`,
    issuer: `http://localhost:${ports.identity}`,
    clientId: 'shopbell-app',
    previewUrl: `http://localhost:${ports.preview}`,
    widgetUrl: `http://localhost:${ports.widget}`,
    mailUrl: `http://localhost:${ports.mail}`,
    databaseUrl: process.env.DATABASE_URL ?? 'postgresql:///shopbell',
    mediaDirectory: path.join(DATA_DIRECTORY, 'media'),
  };
}

export function readDevSettings(): StackSettings {
  const portOffset = Number(process.env.DEV_PORT_OFFSET ?? 0);
  const settings = buildStackSettings(mapPorts(defaultPort => defaultPort + portOffset));
  return {
    ...settings,
    apiUrl: process.env.DEV_API_URL ?? settings.apiUrl,
    issuer: process.env.DEV_ISSUER_URL ?? settings.issuer,
  };
}

export function getClientConfig({ apiUrl, issuer, clientId }: StackSettings): ClientConfig {
  return { apiUrl, issuer, clientId };
}

export function buildServerEnvironment(settings: StackSettings): Record<string, string> {
  return {
    DATABASE_URL: settings.databaseUrl,
    SECRET_KEY: 'local-development-key-4f1c9a7e52b83d60a9c4e7f1',
    PUBLIC_URL: settings.apiUrl,
    OIDC_ISSUER: settings.issuer,
    OIDC_CLIENT_ID: settings.clientId,
    MEDIA_DIRECTORY: settings.mediaDirectory,
    SMTP_URL: `smtp://${LOOPBACK_ADDRESS}:${settings.ports.smtp}`,
    MAIL_FROM: 'shopbell@example.com',
    CORS_ORIGINS: [settings.previewUrl, settings.widgetUrl].join(','),
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'WARNING',
    // Every local client has the same address, and so shares one rate limit.
    SESSIONS_PER_MINUTE: '10000',
  };
}
