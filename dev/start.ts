/** `npm run dev`: starts the server, its stand-ins, Metro and the browser preview. */
import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { startBackend } from './stack/backend';
import { runCommandLine } from './stack/commandLine';
import { buildExpoCommand, buildPhoneEnvironment } from './stack/expo';
import { waitUntilServing } from './stack/http';
import { PREVIEW_DIRECTORY, ROOT_DIRECTORY } from './stack/paths';
import { assertPortsAreFree } from './stack/ports';
import { startProcess, stopServices, type ChildService, type Service } from './stack/processes';
import { getClientConfig, readDevSettings, type StackSettings } from './stack/settings';
import { createMissingTestStores } from './stack/stores';
import { startWidgetPage } from './widget/server';

function startMetro(settings: StackSettings): ChildService {
  const args = ['start', '--port', `${settings.ports.metro}`];
  const command = buildExpoCommand(ROOT_DIRECTORY, args, buildPhoneEnvironment(settings));
  return startProcess('metro', command, console.log);
}

async function startPreview(settings: StackSettings): Promise<ChildService> {
  const configPath = path.join(PREVIEW_DIRECTORY, 'public/config.json');
  await writeFile(configPath, JSON.stringify(getClientConfig(settings)));
  const args = ['start', '--web', '--localhost', '--port', `${settings.ports.preview}`];
  return startProcess('preview', buildExpoCommand(PREVIEW_DIRECTORY, args), console.log);
}

function printUrls(settings: StackSettings): void {
  console.log(`
Shopbell is running. Press Ctrl-C to stop.

  App preview      ${settings.previewUrl}  (the sign-in page lists the test accounts)
  At phone size    ${settings.previewUrl}/phone.html
  Customer widget  ${settings.widgetUrl}
  Mail inbox       ${settings.mailUrl}
  API              ${settings.apiUrl}
  Sign-in issuer   ${settings.issuer}
  Metro            http://localhost:${settings.ports.metro}  (npm run ios, npm run android)

For sample chats, run: npm run dev:seed
`);
}

/** Adds each service to `services` as it starts, and returns the child processes among them. */
async function startServices(services: Service[]): Promise<ChildService[]> {
  const settings = readDevSettings();
  await assertPortsAreFree(settings.ports);

  const backend = await startBackend(settings, console.log);
  const metro = startMetro(settings);
  services.push(backend, metro);
  const preview = await startPreview(settings);
  services.push(preview);
  services.push(await startWidgetPage(settings, await createMissingTestStores(settings)));

  await waitUntilServing(preview, settings.previewUrl);
  printUrls(settings);
  return [...backend.processes, metro, preview];
}

runCommandLine(async () => {
  const shutdown = new AbortController();
  const shutdownRequested = once(shutdown.signal, 'abort');
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => shutdown.abort());
  }

  const services: Service[] = [];
  try {
    const processes = await startServices(services);
    for (const child of processes) {
      void child.exited.then(() => console.log(`[${child.name}] Exited.`));
    }
    await shutdownRequested;
  } catch (error) {
    // Ctrl-C also reaches the child processes, whose exit is then not a failure.
    if (!shutdown.signal.aborted) {
      throw error;
    }
  } finally {
    await stopServices(services);
  }
});
