import path from 'node:path';

import express, { Router } from 'express';

import { PREVIEW_DIRECTORY } from '../stack/paths';

/** Serves the styles, fonts and icon that the development pages share. */
export function createPageAssetRouter(): Router {
  const fontDirectory = path.dirname(require.resolve('@expo-google-fonts/inter/package.json'));
  return Router()
    .use('/styles', express.static(path.join(__dirname, 'styles')))
    .use('/fonts', express.static(fontDirectory))
    .get('/icon.svg', express.static(path.join(PREVIEW_DIRECTORY, 'public')));
}
