import type { FileStore } from '@/services/device/device';
import { unique } from '@core/lists';

/** Blobs by path. A `Map` will do. */
export type Shelf = {
  get: (path: string) => Promise<Blob | undefined> | Blob | undefined;
  set: (path: string, blob: Blob) => unknown;
  delete: (path: string) => unknown;
  keys: () => Promise<string[]> | Iterable<string>;
};

const blobAt = async (uri: string) => (await fetch(uri)).blob();

/** A phone's file store, on any shelf of blobs. */
export function blobFiles(shelf: Shelf): FileStore {
  const pathsUnder = async (folder: string) =>
    [...(await shelf.keys())].filter(path => path.startsWith(`${folder}/`));
  const write = async (path: string, blob: Blob) =>
    void (await shelf.set(path, blob));
  async function read(path: string): Promise<Blob> {
    const blob = await shelf.get(path);
    if (!blob) {
      throw new Error(`No such file: ${path}`);
    }
    return blob;
  }

  return {
    readText: async path => (await read(path)).text(),
    writeText: (path, text) => write(path, new Blob([text])),
    appendBytes: async (path, bytes) =>
      write(path, new Blob([(await shelf.get(path)) ?? '', bytes.slice()])),
    copyIn: async (uri, path) =>
      write(path, new Blob([await (await blobAt(uri)).arrayBuffer()])),
    move: async (from, to) => {
      await write(to, await read(from));
      await shelf.delete(from);
    },
    remove: async path => {
      for (const each of [path, ...(await pathsUnder(path))]) {
        await shelf.delete(each);
      }
    },
    sizeOf: async path => (await shelf.get(path))?.size ?? null,
    list: async folder =>
      unique(
        (await pathsUnder(folder)).map(
          path => path.slice(folder.length + 1).split('/')[0],
        ),
      ),
    uriOf: async path => URL.createObjectURL(await read(path)),
    formOf: async files => {
      const form = new FormData();
      for (const { uri, name } of files) {
        form.append('files', await blobAt(uri), name);
      }
      return form;
    },
  };
}
