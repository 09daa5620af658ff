import { appendFileSync } from 'node:fs';
import { mkdir, rm } from 'node:fs/promises';
import path from 'node:path';

import express from 'express';

import { startBackend } from '../../dev/stack/backend';
import { dropDatabase } from '../../dev/stack/database';
import { buildExpoCommand } from '../../dev/stack/expo';
import { serveHttp } from '../../dev/stack/http';
import { DATA_DIRECTORY, PREVIEW_DIRECTORY, ROOT_DIRECTORY } from '../../dev/stack/paths';
import { findFreePorts } from '../../dev/stack/ports';
import { runCommand, stopServices, type Service } from '../../dev/stack/processes';
import { buildStackSettings, getClientConfig, type StackSettings } from '../../dev/stack/settings';
import { startWidgetPage } from '../../dev/widget/server';

const SERVER_LOG_PATH = path.join(ROOT_DIRECTORY, 'test-results/server.log');

async function startPreview(settings: StackSettings, outputDirectory: string): Promise<Service> {
  const args = ['export', '--platform', 'web', '--no-minify', '--output-dir', outputDirectory];
  await runCommand(buildExpoCommand(PREVIEW_DIRECTORY, args));

  const app = express();
  app.get('/config.json', (_, response) => {
    response.json(getClientConfig(settings));
  });
  app.use(express.static(outputDirectory, { dotfiles: 'allow' }));
  return serveHttp(settings.ports.preview, app);
}

/** Starts the whole product on free ports and a database of its own. Returns the teardown. */
export default async function startTestStack(): Promise<() => Promise<void>> {
  const runName = `shopbell_e2e_${process.pid}`;
  const runDirectory = path.join(DATA_DIRECTORY, runName);
  const defaults = buildStackSettings(await findFreePorts());
  const databaseUrl = new URL(defaults.databaseUrl);
  databaseUrl.pathname = `/${runName}`;
  const settings: StackSettings = {
    ...defaults,
    databaseUrl: databaseUrl.href,
    mediaDirectory: path.join(runDirectory, 'media'),
  };
  // Worker processes inherit the environment.
  process.env.E2E_STACK_SETTINGS = JSON.stringify(settings);

  await mkdir(path.dirname(SERVER_LOG_PATH), { recursive: true });
  const results = await Promise.allSettled([
    startBackend(settings, line => appendFileSync(SERVER_LOG_PATH, `${line}\n`)),
    startPreview(settings, path.join(runDirectory, 'preview')),
    startWidgetPage(settings, []),
  ]);

  async function stopTestStack(): Promise<void> {
    await stopServices(results.flatMap(result => ('value' in result ? [result.value] : [])));
    await rm(runDirectory, { recursive: true, force: true });
    await dropDatabase(settings.databaseUrl);
  }

  const failure = results.find(result => result.status === 'rejected');
  if (failure) {
    await stopTestStack();
    throw new Error(`Start-up failed. Server log: ${SERVER_LOG_PATH}`, { cause: failure.reason });
  }
  return stopTestStack;
}
