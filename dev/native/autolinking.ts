import { readdirSync } from 'node:fs';

import type { Phone } from './bundle';
import { runTool } from './tools';

type ReactNativeConfig = {
  dependencies: Record<string, { platforms: Partial<Record<Phone, unknown>> }>;
};
type ExpoModules = { modules: { packageName: string }[] };

const PACKAGE_FOLDER = /^.*\/node_modules\/((?:@[^/]+\/)?[^/]+)/;

async function autolink<Answer>(command: string, platform: string) {
  const args = [command, '--platform', platform, '--json'];
  return JSON.parse(
    await runTool('.bin/expo-modules-autolinking', args),
  ) as Answer;
}

/** Asks for React Native's libraries and for Expo's as `settings.gradle` and the Podfile do. */
export async function listLinked(platform: Phone): Promise<string[]> {
  const [{ dependencies }, { modules }] = await Promise.all([
    autolink<ReactNativeConfig>('react-native-config', platform),
    autolink<ExpoModules>('resolve', platform === 'ios' ? 'apple' : platform),
  ]);
  return [
    ...Object.keys(dependencies).filter(
      name => dependencies[name].platforms[platform],
    ),
    ...modules.map(({ packageName }) => packageName),
  ];
}

/** The packages among a bundle's sources that have a native half. */
export function listNativeLibraries(sources: string[]): string[] {
  const folders = new Map<string, string>();
  for (const source of sources) {
    const [folder, name] = PACKAGE_FOLDER.exec(source) ?? [];
    if (folder && name !== 'react-native') {
      folders.set(folder, name);
    }
  }
  return [...folders]
    .filter(([folder]) =>
      readdirSync(folder).some(entry =>
        /^(android|ios|.*\.podspec)$/.test(entry),
      ),
    )
    .map(([, name]) => name);
}

export const findLinkFaults = (libraries: string[], linked: string[]) =>
  libraries
    .filter(name => !linked.includes(name))
    .map(name => `${name} is in the bundle, but its native code is not linked`);
