import {
  appendFile,
  copyFile,
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readdir,
  readFile,
  stat,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { fromByteArray } from 'base64-js';

import { StorageFullError, type FileStore } from './device';
import { failedOnFullDisk } from './fullDisk';

/**
 * Not the system's cache folder, which may be emptied before a rehearsal with no
 * signal. iOS moves this folder between launches, so its address is never stored.
 */
const ROOT = `${DocumentDirectoryPath}/stepoff`;

const absolute = (path: string) => `${ROOT}/${path}`;

/** The library takes `content://` addresses as they are, but decodes no `file://` one. */
const sourceOf = (uri: string) =>
  uri.startsWith('file://') ? decodeURIComponent(uri) : uri;

async function writeTo(path: string, write: (target: string) => Promise<void>) {
  const target = absolute(path);
  try {
    // The server holds all of this, so it stays out of the user's iCloud space.
    await mkdir(target.slice(0, target.lastIndexOf('/')), {
      NSURLIsExcludedFromBackupKey: true,
    });
    await write(target);
  } catch (error) {
    throw (await failedOnFullDisk(error)) ? new StorageFullError() : error;
  }
}

async function remove(path: string) {
  try {
    await unlink(absolute(path));
  } catch (error) {
    if (await exists(absolute(path))) {
      throw error;
    }
  }
}

/** iOS neither copies nor moves onto a file that exists. */
async function replace(path: string, write: (target: string) => Promise<void>) {
  await remove(path);
  await writeTo(path, write);
}

export const files: FileStore = {
  readText: path => readFile(absolute(path), 'utf8'),
  writeText: (path, text) =>
    writeTo(path, target => writeFile(target, text, 'utf8')),
  appendBytes: (path, bytes) =>
    writeTo(path, target => appendFile(target, fromByteArray(bytes), 'base64')),
  copyIn: (uri, path) =>
    replace(path, target => copyFile(sourceOf(uri), target)),
  move: (from, to) => replace(to, target => moveFile(absolute(from), target)),
  remove,
  sizeOf: async path =>
    (await exists(absolute(path))) ? (await stat(absolute(path))).size : null,
  list: async folder =>
    (await exists(absolute(folder))) ? readdir(absolute(folder)) : [],
  uriOf: async path => `file://${absolute(path)}`,
  async formOf(parts) {
    // React Native's form reads a part from its `uri`. Android refuses one with no type.
    const form = new FormData();
    for (const { uri, name } of parts) {
      const part = { uri, name, type: 'application/octet-stream' };
      form.append('files', part as unknown as Blob);
    }
    return form;
  },
};
