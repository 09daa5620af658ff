import { mkdir } from 'node:fs/promises';

import { startIdentityProvider } from '../identity/provider';
import { startMailCatcher } from '../mail/mailCatcher';
import { createDatabaseIfMissing } from './database';
import { waitUntilServing } from './http';
import { startProcess, stopServices, type ChildService, type Service } from './processes';
import { buildServerCommand, runServerCommand } from './python';
import { buildServerEnvironment, LOOPBACK_ADDRESS, type StackSettings } from './settings';

export interface Backend extends Service {
  processes: ChildService[];
}

/** Migrates the database, then starts the API, the worker and the stand-ins that they call. */
export async function startBackend(
  settings: StackSettings,
  writeLog: (line: string) => void
): Promise<Backend> {
  const environment = buildServerEnvironment(settings);
  await createDatabaseIfMissing(settings.databaseUrl);
  await mkdir(settings.mediaDirectory, { recursive: true });
  await runServerCommand(['migrate'], environment);

  const standIns = [await startIdentityProvider(settings), await startMailCatcher(settings.ports)];
  const serveArguments = ['serve', '--host', LOOPBACK_ADDRESS, '--port', `${settings.ports.api}`];
  const api = startProcess('api', buildServerCommand(serveArguments, environment), writeLog);
  const worker = startProcess('worker', buildServerCommand(['worker'], environment), writeLog);
  const stop = () => stopServices([api, worker, ...standIns]);

  try {
    await waitUntilServing(api, `http://${LOOPBACK_ADDRESS}:${settings.ports.api}/health/live`);
  } catch (error) {
    await stop();
    throw error;
  }
  return { processes: [api, worker], stop };
}
