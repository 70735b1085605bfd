import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';

import { ROOT, runTool } from './tools';

export type Phone = 'android' | 'ios';

export type Bundle = {
  file: string;
  code: string;
  /** The absolute path of every module inside. */
  sources: string[];
};

/** Makes the release bundle with the command that Gradle and Xcode run. */
export async function buildBundle(
  platform: Phone,
  apiUrl: string,
  folder: string,
): Promise<Bundle> {
  const file = path.join(folder, `${platform}.js`);
  await runTool(
    '.bin/react-native',
    [
      'bundle',
      `--platform=${platform}`,
      '--entry-file=index.js',
      '--dev=false',
      '--minify=false',
      `--bundle-output=${file}`,
      `--sourcemap-output=${file}.map`,
    ],
    { STEPOFF_API_URL: apiUrl },
  );
  const map = await readFile(`${file}.map`, 'utf8');
  const { sources } = JSON.parse(map) as Pick<Bundle, 'sources'>;
  return { file, code: await readFile(file, 'utf8'), sources };
}

/** Compiles a bundle for Hermes and gives the size of the bytecode. */
export async function compileBundle(file: string): Promise<number> {
  const host = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
  await runTool(`hermes-compiler/hermesc/${host}/hermesc`, [
    '-emit-binary',
    '-O',
    '-w',
    `-out=${file}.hbc`,
    file,
  ]);
  return (await stat(`${file}.hbc`)).size;
}

export function findBundleFaults(
  { code, sources }: Bundle,
  apiUrl: string,
): string[] {
  const strays = sources
    .map(source => path.relative(ROOT, source))
    .filter(source => /^(dev|server)\//.test(source))
    .map(source => `${source} is in the release bundle`);
  return code.includes(apiUrl)
    ? strays
    : [...strays, 'STEPOFF_API_URL did not reach the release bundle'];
}
