import { existsSync } from 'node:fs';
import path from 'node:path';

import { SetupError } from '../dev/stack/commandLine';
import { ROOT_DIRECTORY } from '../dev/stack/paths';
import { runCommand } from '../dev/stack/processes';
import { dependencies } from '../package.json';

export type Platform = 'android' | 'ios';

async function runNodeScript(scriptPath: string, args: string[]): Promise<string> {
  const { stdout } = await runCommand({
    executable: process.execPath,
    args: [path.join(ROOT_DIRECTORY, 'node_modules', scriptPath), ...args],
    cwd: ROOT_DIRECTORY,
  });
  return stdout;
}

function runAutolinking(command: string, platform: Platform): Promise<string> {
  return runNodeScript('expo/bin/autolinking', [command, '--platform', platform, '--json']);
}

async function listLinkedPackages(platform: Platform): Promise<string[]> {
  const expoConfig = JSON.parse(await runAutolinking('resolve', platform)) as {
    modules: { packageName: string }[];
  };
  const reactNativeConfig = JSON.parse(await runAutolinking('react-native-config', platform)) as {
    dependencies: Record<string, unknown>;
  };
  return [
    ...expoConfig.modules.map(module => module.packageName),
    ...Object.keys(reactNativeConfig.dependencies),
  ];
}

function hasNativeCode(packageName: string, platform: Platform): boolean {
  return existsSync(path.join(ROOT_DIRECTORY, 'node_modules', packageName, platform));
}

/** Fails if a dependency's native code is not linked, is installed twice, or fails codegen. */
export async function verifyNativeModules(
  platform: Platform,
  codegenDirectory: string
): Promise<void> {
  const { duplicates } = JSON.parse(await runAutolinking('verify', platform)) as {
    duplicates: { name: string }[];
  };
  if (duplicates.length > 0) {
    const names = duplicates.map(duplicate => duplicate.name).join(', ');
    throw new SetupError(`Native packages are installed more than once: ${names}`);
  }

  const linkedPackages = await listLinkedPackages(platform);
  const unlinkedPackages = Object.keys(dependencies).filter(
    name => hasNativeCode(name, platform) && !linkedPackages.includes(name)
  );
  if (unlinkedPackages.length > 0) {
    throw new SetupError(`Autolinking on ${platform} omits: ${unlinkedPackages.join(', ')}`);
  }

  await runNodeScript('react-native/scripts/generate-codegen-artifacts.js', [
    ...['--path', ROOT_DIRECTORY],
    ...['--targetPlatform', platform],
    ...['--outputPath', codegenDirectory],
  ]);
}
