import { tmpdir } from 'node:os';
import path from 'node:path';

import { findLinkFaults, listNativeLibraries } from '@dev/native/autolinking';
import { buildBundle, findBundleFaults } from '@dev/native/bundle';
import { ROOT } from '@dev/native/tools';

const API_URL = 'https://stepoff.invalid';
const inRoot = (...files) => files.map(file => path.join(ROOT, file));

test.each([
  ['android', 'http://stepoff.invalid'],
  ['ios', ''],
])(
  'a release for %s is not bundled with the address "%s"',
  async (platform, apiUrl) => {
    await expect(buildBundle(platform, apiUrl, tmpdir())).rejects.toThrow(
      "Set STEPOFF_API_URL to the server's https:// address.",
    );
  },
);

test('development and server code in a bundle is found', () => {
  const sources = inRoot(
    'src/services/device/files.ts',
    'dev/logins.ts',
    'server/main.ts',
    'node_modules/any/dev/index.js',
  );
  expect(findBundleFaults({ sources, code: API_URL }, API_URL)).toEqual([
    'dev/logins.ts is in the release bundle',
    'server/main.ts is in the release bundle',
  ]);
});

test('a bundle that holds another address is found', () => {
  expect(
    findBundleFaults({ sources: [], code: 'https://earlier.invalid' }, API_URL),
  ).toEqual([expect.stringContaining('STEPOFF_API_URL')]);
});

test('a native library that is bundled but not linked is found', () => {
  const libraries = listNativeLibraries(
    inRoot(
      'node_modules/zod/index.js',
      'node_modules/react-native/index.js',
      'node_modules/expo-image/src/index.ts',
      'node_modules/@dr.pogodin/react-native-fs/src/index.ts',
    ),
  );
  expect(findLinkFaults(libraries, ['expo-image'])).toEqual([
    expect.stringContaining('@dr.pogodin/react-native-fs'),
  ]);
});
