import { z } from 'zod';

import type { FileStore, StorageBackend } from './device/device';
import { recordsIn } from './storage';

const LOCKERS = 'users';

/** Removes whatever is in a folder but the names given. */
export async function keepOnly(
  files: FileStore,
  folder: string,
  names: string[],
) {
  for (const name of await files.list(folder)) {
    if (!names.includes(name)) {
      await files.remove(`${folder}/${name}`);
    }
  }
}

/** Removes the files that are left if the app closes in the middle of a sign-out. */
export async function sweepLockers(backend: StorageBackend, files: FileStore) {
  const ids = await recordsIn(backend, LOCKERS, z.unknown()).allIds();
  const userIds = ids.map(id => id.split('/')[0]);
  await keepOnly(files, LOCKERS, userIds);
}

/** One user's part of the phone. Whoever signs in next gets another, and sees nothing of this one. */
export function lockerOf(
  userId: string,
  backend: StorageBackend,
  files: FileStore,
) {
  const root = `${LOCKERS}/${userId}`;
  let emptied = false;
  return {
    userId,
    files,
    folder: (name: string) => `${root}/${name}`,
    records: <Value>(kind: string, schema: z.ZodType<Value>) => {
      const records = recordsIn(backend, `${root}/${kind}`, schema);
      // A screen that is closing may still write.
      const write: typeof records.write = async values =>
        emptied ? undefined : records.write(values);
      return { ...records, write };
    },
    empty: async () => {
      emptied = true;
      await recordsIn(backend, root, z.unknown()).keepOnly([]);
      await files.remove(root);
    },
  };
}
export type Locker = ReturnType<typeof lockerOf>;

/** A server path as one safe file name, with its extension kept for the player. */
export const fileNameOf = (path: string): string =>
  path.slice(path.lastIndexOf('/') + 1).replace(/[^\w.-]|^\./g, '_');
