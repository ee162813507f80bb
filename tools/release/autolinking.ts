import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { projectPath } from 'tools/shared/paths';
import { run, type Platform } from './run';

interface WithDependencies {
  dependencies: Record<string, unknown>;
}

/** The app's dependencies that have native code. */
export async function nativePackages(): Promise<string[]> {
  const { dependencies } = JSON.parse(
    await readFile(projectPath('package.json'), 'utf8'),
  ) as WithDependencies;
  return Object.keys(dependencies).filter(name =>
    existsSync(projectPath('node_modules', name, 'android')),
  );
}

const ask = async (command: string, platform: string): Promise<unknown> =>
  JSON.parse(
    await run('.bin/expo-modules-autolinking', [
      command,
      '--json',
      `--platform=${platform}`,
    ]),
  );

/** The React Native and Expo packages that get linked, by the commands that Gradle and CocoaPods run. */
export async function linkedPackages(platform: Platform): Promise<string[]> {
  const { dependencies } = (await ask(
    'react-native-config',
    platform,
  )) as WithDependencies;
  const { modules } = (await ask(
    'resolve',
    platform === 'ios' ? 'apple' : platform,
  )) as {
    modules: { packageName: string }[];
  };
  return [
    ...new Set([
      ...Object.keys(dependencies),
      ...modules.map(({ packageName }) => packageName),
    ]),
  ];
}
