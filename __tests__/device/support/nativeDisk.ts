/** The native half of react-native-fs, with the refusals of its Kotlin and Objective-C. */
import { Buffer } from 'node:buffer';
import { posix } from 'node:path';

import { NativeModules } from 'react-native';

export const DOCUMENTS = '/app/Documents';
export const CACHES = '/app/Caches';

const emptyDisk = os => ({
  os,
  full: false,
  files: new Map(),
  folders: new Set([DOCUMENTS, CACHES]),
  notBackedUp: new Set(),
});

export const disk = emptyDisk('ios');
export const resetDisk = os => Object.assign(disk, emptyDisk(os));

export const nativeError = (code, message) =>
  Object.assign(new Error(message), { code });

const missing = path =>
  nativeError('ENOENT', `ENOENT: no such file or directory, open '${path}'`);
const everything = () => [...disk.files.keys(), ...disk.folders];

function demand(path) {
  if (!everything().includes(path)) {
    throw missing(path);
  }
  return disk.files.get(path);
}

function put(path, bytes) {
  demand(posix.dirname(path));
  if (disk.full) {
    throw disk.os === 'android'
      ? nativeError('RNFS', 'write failed: ENOSPC (No space left on device)')
      : missing(path);
  }
  disk.files.set(path, bytes);
}

function copy(from, to) {
  if (disk.os === 'ios' && disk.files.has(to)) {
    throw nativeError(
      'NSCocoaErrorDomain:516',
      'An item with the same name already exists.',
    );
  }
  put(to, demand(from));
}

NativeModules.ReactNativeFs = {
  getConstants: () => ({
    DocumentDirectoryPath: DOCUMENTS,
    CachesDirectoryPath: CACHES,
  }),
  async getFSInfo() {
    const reserve = disk.os === 'android' ? 500e6 : 30e6;
    return { freeSpace: disk.full ? reserve : 20e9 };
  },
  exists: async path => everything().includes(path),
  stat: async path => ({ size: demand(path).length }),
  readFile: async path => demand(path).toString('base64'),
  writeFile: async (path, base64) => put(path, Buffer.from(base64, 'base64')),
  async appendFile(path, base64) {
    const before = disk.files.get(path) ?? Buffer.alloc(0);
    put(path, Buffer.concat([before, Buffer.from(base64, 'base64')]));
  },
  copyFile: async (from, to) => copy(from, to),
  async moveFile(from, to) {
    copy(from, to);
    disk.files.delete(from);
  },
  async mkdir(path, options) {
    for (let folder = path; folder !== '/'; folder = posix.dirname(folder)) {
      disk.folders.add(folder);
    }
    if (options.NSURLIsExcludedFromBackupKey) {
      disk.notBackedUp.add(path);
    }
  },
  async readDir(folder) {
    demand(folder);
    return everything()
      .filter(path => posix.dirname(path) === folder)
      .map(path => ({ name: posix.basename(path), path }));
  },
  async unlink(top) {
    demand(top);
    for (const path of everything().filter(p =>
      `${p}/`.startsWith(`${top}/`),
    )) {
      disk.files.delete(path);
      disk.folders.delete(path);
    }
  },
};
