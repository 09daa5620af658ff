import path from 'node:path';

import { build } from 'esbuild';
import express from 'express';

import { createPageAssetRouter } from '../pages/assets';
import { serveHttp } from '../stack/http';
import type { Service } from '../stack/processes';
import type { StackSettings } from '../stack/settings';
import type { StoreSummary } from '../stack/stores';

export async function startWidgetPage(
  settings: StackSettings,
  stores: StoreSummary[]
): Promise<Service> {
  const app = express();
  app.use(createPageAssetRouter(), express.static(path.join(__dirname, 'public')));
  app.get('/config.json', (_, response) => {
    response.json({ apiUrl: settings.apiUrl, stores });
  });
  app.get('/widget.js', async (_, response) => {
    const entryPoints = [path.join(__dirname, 'page/main.ts')];
    const { outputFiles } = await build({ entryPoints, bundle: true, write: false });
    response.type('js').send(outputFiles[0]?.text);
  });
  return serveHttp(settings.ports.widget, app);
}
