import { mkdirSync } from 'node:fs';
import {
  access,
  mkdir,
  readdir,
  rename,
  rm,
  writeFile,
} from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';

import { codeOf } from '../refusal';

/** Stored files. Paths are relative, and only ever made by the server. */
export type MediaStorage = {
  /** The folder on disk, from which downloads are sent and in which the intake works. */
  root: string;
  write(path: string, content: Buffer | AsyncIterable<Buffer>): Promise<void>;
  /** Into a folder that exists. */
  move(from: string, to: string): Promise<void>;
  has(path: string): Promise<boolean>;
  /** The paths of what a folder holds. */
  list(folder: string): Promise<string[]>;
  /** A file or a whole folder, if it is there. */
  remove(path: string): Promise<void>;
};

export function diskStorage(mediaDir: string): MediaStorage {
  const root = resolve(mediaDir);
  const onDisk = (path: string) => join(root, path);
  mkdirSync(root, { recursive: true });
  return {
    root,
    async write(path, content) {
      await mkdir(dirname(onDisk(path)), { recursive: true });
      await writeFile(onDisk(path), content, { flush: true });
    },
    move: (from, to) => rename(onDisk(from), onDisk(to)),
    has: path =>
      access(onDisk(path)).then(
        () => true,
        (error: Error) => codeOf(error) !== 'ENOENT' && Promise.reject(error),
      ),
    list: async folder =>
      (await readdir(onDisk(folder))).map(name => `${folder}/${name}`),
    remove: path => rm(onDisk(path), { recursive: true, force: true }),
  };
}
