import { readFileSync } from 'node:fs';

import { APP_VERSION } from './appVersion';

it.each([
  ['package.json', /"version": "(.+)"/],
  ['android/app/build.gradle', /versionName "(.+)"/],
  ['ios/Shopbell/Info.plist', /CFBundleShortVersionString<\/key>\s*<string>(.+)</],
])('equals the version in %s', (path, pattern) => {
  expect(pattern.exec(readFileSync(path, 'utf8'))[1]).toBe(APP_VERSION);
});
