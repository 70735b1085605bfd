import { z } from 'zod';

import type { FileStore } from './device/device';
import { recordsIn, type StorageBackend } from './storage';

/** One user's part of the phone. Whoever signs in next gets another, and sees nothing of this one. */
export function lockerOf(
  userId: string,
  backend: StorageBackend,
  files: FileStore,
) {
  const root = `users/${userId}`;
  return {
    userId,
    files,
    folder: (name: string) => `${root}/${name}`,
    records: <Value>(kind: string, schema: z.ZodType<Value>) =>
      recordsIn(backend, `${root}/${kind}`, schema),
    /** Removes whatever is in a folder but the names given. */
    keepOnly: async (folder: string, names: string[]) => {
      for (const name of await files.list(folder)) {
        if (!names.includes(name)) {
          await files.remove(`${folder}/${name}`);
        }
      }
    },
    empty: async () => {
      await recordsIn(backend, root, z.unknown()).removeAll();
      await files.remove(root);
    },
  };
}
export type Locker = ReturnType<typeof lockerOf>;

/** A server path as one safe file name, with its extension kept for the player. */
export const fileNameOf = (path: string): string =>
  path.slice(path.lastIndexOf('/') + 1).replace(/[^\w.-]|^\./g, '_');
