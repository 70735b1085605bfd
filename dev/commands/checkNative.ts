/** Checks as much of the phone builds as can be checked without Xcode or the Android SDK. */
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { MEGABYTE } from '@core/contract/limits';
import {
  findLinkFaults,
  listLinked,
  listNativeLibraries,
} from '@dev/native/autolinking';
import {
  buildBundle,
  compileBundle,
  findBundleFaults,
  type Phone,
} from '@dev/native/bundle';
import { checkWorklets } from '@dev/native/workletFaults';

const PHONES: Phone[] = ['android', 'ios'];
const API_URL = 'https://stepoff.invalid';

async function checkPhone(platform: Phone): Promise<string[]> {
  const folder = await mkdtemp(path.join(tmpdir(), 'stepoff-bundle-'));
  try {
    const bundle = await buildBundle(platform, API_URL, folder);
    const libraries = listNativeLibraries(bundle.sources);
    const [bytes, linked] = await Promise.all([
      compileBundle(bundle.file),
      listLinked(platform),
    ]);
    console.log(
      `${platform}: ${bundle.sources.length} modules, ${libraries.length} native libraries, ` +
        `${(bytes / MEGABYTE).toFixed(1)} MB of bytecode`,
    );
    return [
      ...findBundleFaults(bundle, API_URL),
      ...findLinkFaults(libraries, linked),
    ].map(fault => `${platform}: ${fault}`);
  } catch (error) {
    return [`${platform}: ${String(error)}`];
  } finally {
    await rm(folder, { recursive: true });
  }
}

async function main() {
  const worklets = checkWorklets(['App.tsx', 'src', 'core']);
  console.log(`worklets: ${worklets.count}`);

  const faults = [
    worklets.faults,
    ...(await Promise.all(PHONES.map(checkPhone))),
  ].flat();
  faults.forEach(fault => console.error(fault));
  process.exitCode = faults.length > 0 ? 1 : 0;
}

void main();
