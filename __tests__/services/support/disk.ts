import { StorageFullError } from '@/services/device/device';
import { blobFiles } from '@dev/browser/blobFiles';

const never = () => new Promise(() => {});
const sqliteFull = () =>
  new Error('database or disk is full (code 13 SQLITE_FULL)');

/** What a phone keeps while the app is closed. `full` lists what cannot grow: 'files', 'records' or both. */
export const emptyDisk = () => ({
  files: new Map(),
  records: new Map(),
  session: null,
  full: [],
});

export const copyOf = disk => ({
  ...disk,
  files: new Map(disk.files),
  records: new Map(disk.records),
});

export const namesIn = (shelf, pattern) =>
  [...shelf.keys()].filter(name => name.match(pattern));

/** The stores through which one run of the app reaches a disk. */
export function mount(disk) {
  const blobs = blobFiles(disk.files);
  let writesLeft = Infinity;
  let onStop = () => {};

  /** The write at which the app stops gets as far as `halfway`, and no write ever answers again. */
  async function write(whole, halfway = () => {}) {
    writesLeft--;
    if (writesLeft === -1) {
      await halfway();
      onStop();
    }
    return writesLeft < 0 ? never() : void (await whole());
  }

  async function grow(path, whole) {
    if (disk.full.includes('files')) {
      throw new StorageFullError();
    }
    return write(whole, async () => {
      const sizeBefore = disk.files.get(path)?.size ?? 0;
      await whole();
      const blob = disk.files.get(path);
      disk.files.set(path, blob.slice(0, (sizeBefore + blob.size) >> 1));
    });
  }

  const files = {
    ...blobs,
    writeText: (path, text) => grow(path, () => blobs.writeText(path, text)),
    appendBytes: (path, bytes) =>
      grow(path, () => blobs.appendBytes(path, bytes)),
    copyIn: (uri, path) => grow(path, () => blobs.copyIn(uri, path)),
    remove: path => write(() => blobs.remove(path)),
    // In two steps, as on a phone.
    move: async (from, to) => {
      await files.remove(to);
      await write(() => blobs.move(from, to));
    },
  };

  const storage = {
    getAllKeys: async () => [...disk.records.keys()],
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, disk.records.get(key) ?? null])),
    setMany: entries =>
      disk.full.includes('records')
        ? Promise.reject(sqliteFull())
        : write(() =>
            Object.entries(entries).forEach(entry =>
              disk.records.set(...entry),
            ),
          ),
    removeMany: keys =>
      write(() => keys.forEach(key => disk.records.delete(key))),
  };

  const tokens = {
    read: async () => disk.session,
    write: session => write(() => (disk.session = session)),
    clear: () => write(() => (disk.session = null)),
  };

  return {
    files,
    storage,
    tokens,
    /** Lets some more writes through, and resolves once the next has stopped the app. */
    stopAfter: writes =>
      new Promise(resolve => {
        writesLeft = writes;
        onStop = resolve;
      }),
    stop: () => (writesLeft = -1),
  };
}
