/** Checks everything about a release build that needs neither Xcode nor the Android SDK. */
import { mkdir, readFile, rm, stat } from 'node:fs/promises';
import path from 'node:path';

import { runCommandLine, SetupError } from '../dev/stack/commandLine';
import { buildExpoCommand, buildPhoneEnvironment } from '../dev/stack/expo';
import { ROOT_DIRECTORY } from '../dev/stack/paths';
import { runCommand } from '../dev/stack/processes';
import allowedGlobals from './allowedGlobals.json';
import { verifyNativeModules, type Platform } from './verifyNativeModules';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'build');
const MAX_BYTECODE_BYTES = 5.6 * 1024 * 1024;
const DEVELOPMENT_SOURCE = /^\/?(dev|e2e|scripts|test)\/|\.test\.tsx?$/;

const RELEASE_ENVIRONMENT = buildPhoneEnvironment({
  apiUrl: 'https://api.example.com',
  issuer: 'https://login.example.com',
  clientId: 'shopbell-app',
});

/** Runs the command that Gradle and Xcode run, and returns the bundled source paths. */
async function buildBundle(platform: Platform, bundlePath: string): Promise<string[]> {
  const sourceMapPath = `${bundlePath}.map`;
  const args = [
    'export:embed',
    ...['--platform', platform],
    ...['--dev', 'false'],
    ...['--minify', 'false'],
    ...['--bundle-output', bundlePath],
    ...['--sourcemap-output', sourceMapPath],
  ];
  await runCommand(buildExpoCommand(ROOT_DIRECTORY, args, RELEASE_ENVIRONMENT));
  const { sources } = JSON.parse(await readFile(sourceMapPath, 'utf8')) as { sources: string[] };
  return sources.map(source => source.replace(ROOT_DIRECTORY, ''));
}

/** Returns the globals that the bundle uses and that Hermes itself does not declare. */
async function compileBytecode(bundlePath: string, bytecodePath: string): Promise<string[]> {
  const { stderr } = await runCommand({
    executable: path.join(
      path.dirname(require.resolve('hermes-compiler/package.json')),
      process.platform === 'darwin' ? 'hermesc/osx-bin/hermesc' : 'hermesc/linux64-bin/hermesc'
    ),
    // As in a release build, the source map keeps debug information out of the bytecode.
    args: ['-O', '-emit-binary', '-output-source-map', '-out', bytecodePath, bundlePath],
    cwd: ROOT_DIRECTORY,
  });
  return [...new Set(stderr.match(/(?<=the variable ")[^"]+(?=" was not declared)/g))];
}

function assertEmpty(description: string, findings: string[]): void {
  if (findings.length > 0) {
    throw new SetupError(`${description}: ${findings.join(', ')}`);
  }
}

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1024 / 1024).toFixed(2)} MB`;
}

async function checkPlatform(platform: Platform): Promise<void> {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);
  await verifyNativeModules(platform, path.join(OUTPUT_DIRECTORY, `${platform}-codegen`));

  const sources = await buildBundle(platform, bundlePath);
  assertEmpty(
    `The ${platform} bundle contains development code`,
    sources.filter(source => DEVELOPMENT_SOURCE.test(source))
  );

  const globalNames = await compileBytecode(bundlePath, bytecodePath);
  const allowedNames = Object.values(allowedGlobals).flat();
  assertEmpty(
    `The ${platform} bundle uses globals that are not in scripts/allowedGlobals.json`,
    globalNames.filter(name => !allowedNames.includes(name))
  );

  const { size } = await stat(bytecodePath);
  console.log(`${platform}: ${formatMegabytes(size)} of bytecode, ${sources.length} modules`);
  if (size > MAX_BYTECODE_BYTES) {
    throw new SetupError(`The ${platform} bytecode exceeds ${formatMegabytes(MAX_BYTECODE_BYTES)}`);
  }
}

runCommandLine(async () => {
  await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
  await mkdir(OUTPUT_DIRECTORY);
  await checkPlatform('android');
  await checkPlatform('ios');
});
