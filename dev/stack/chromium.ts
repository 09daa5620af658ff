import { existsSync } from 'node:fs';
import path from 'node:path';

import { SetupError } from './commandLine';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const MACOS_PATHS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

/** Playwright drives the installed browser and downloads none. */
export function findChromiumPath(): string {
  const searchDirectories = process.env.PATH?.split(path.delimiter) ?? [];
  const candidates = EXECUTABLE_NAMES.flatMap(name =>
    searchDirectories.map(directory => path.join(directory, name))
  );
  const chromiumPath =
    process.env.CHROMIUM_PATH ?? [...candidates, ...MACOS_PATHS].find(file => existsSync(file));
  if (chromiumPath === undefined) {
    throw new SetupError('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  }
  return chromiumPath;
}
