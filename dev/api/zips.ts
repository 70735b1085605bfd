import { buffer } from 'node:stream/consumers';

import { ZipFile } from 'yazl';

import type { ShowFile } from '@dev/demo/shows/showFile';

const APPLE_DOUBLE = Buffer.from('\0\x05\x16\x07\0\x02\0\0Mac OS X        ');
const DS_STORE = Buffer.from('\0\0\0\x01Bud1');

/** A name that ends in a slash is a folder. */
export async function zipOf(
  name: string,
  files: ShowFile[],
  compress = true,
): Promise<ShowFile> {
  const zip = new ZipFile();
  for (const file of files) {
    if (file.name.endsWith('/')) {
      zip.addEmptyDirectory(file.name);
    } else {
      zip.addBuffer(file.bytes, file.name, { compress });
    }
  }
  zip.end();
  return { name, bytes: await buffer(zip.outputStream) };
}

/** A folder as Finder compresses it: with decomposed accents, a `.DS_Store` and a `__MACOSX` twin of each file. */
export const finderZip = (folder: string, files: ShowFile[]) =>
  zipOf(`${folder}.zip`, [
    { name: `${folder}/`, bytes: Buffer.alloc(0) },
    { name: `${folder}/.DS_Store`, bytes: DS_STORE },
    ...files.flatMap(({ name, bytes }) => [
      { name: `${folder}/${name.normalize('NFD')}`, bytes },
      { name: `__MACOSX/${folder}/._${name}`, bytes: APPLE_DOUBLE },
    ]),
  ]);
