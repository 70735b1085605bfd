import { isUtf8 } from 'node:buffer';
import { crc32 } from 'node:zlib';

import {
  getFileNameLowLevel,
  openPromise,
  type Entry,
  type ZipFile,
} from 'yauzl';

import { LIMITS } from '@core/contract/limits';

import { rethrowUnlessMalformed } from '../refusal';

import { tooManyFiles } from './allowance';

/** Leaves room for the folders and litter around the files. */
const MOST_ENTRIES = 10 * LIMITS.filesPerUpload;

/** What Finder and Explorer leave in folders and zips. */
export const isLitter = (path: string): boolean =>
  /(?:^|\/)(?:__MACOSX\/|(?:\._[^/]*|\.DS_Store|Icon\r|Thumbs\.db|desktop\.ini)$)/i.test(
    path,
  );

/** Finder writes names in UTF-8 without saying so. */
const nameOf = ({ generalPurposeBitFlag, fileNameRaw, extraFields }: Entry) =>
  isUtf8(fileNameRaw)
    ? fileNameRaw.toString().replaceAll('\\', '/')
    : getFileNameLowLevel(
        generalPurposeBitFlag,
        fileNameRaw,
        extraFields,
        false,
      );

async function* checkedContent(zip: ZipFile, entry: Entry) {
  const content: AsyncIterable<Buffer> = await zip.openReadStreamPromise(entry);
  let checksum = 0;
  for await (const chunk of content) {
    checksum = crc32(chunk, checksum);
    yield chunk;
  }
  if (checksum !== entry.crc32) {
    throw new Error('The checksum does not match.');
  }
}

/** Hands each of a zip's files to `store`, and answers what it made of them, or else what is wrong with the zip. */
export async function unzip<Stored>(
  diskPath: string,
  zipName: string,
  store: (name: string, content: AsyncIterable<Buffer>) => Promise<Stored>,
): Promise<Stored[] | string> {
  try {
    // Names never become paths here, so one such as `../x` need not fail the zip.
    const zip = await openPromise(diskPath, { decodeStrings: false });
    const stored: Stored[] = [];
    for await (const entry of zip.eachEntry()) {
      if (zip.entriesRead > MOST_ENTRIES) {
        throw tooManyFiles(zipName);
      }
      if (entry.isEncrypted()) {
        return 'The zip has a password. Unzip it and add its files.';
      }
      const name = nameOf(entry);
      if (!name.endsWith('/') && !isLitter(name)) {
        stored.push(await store(name, checkedContent(zip, entry)));
      }
    }
    return stored;
  } catch (error) {
    rethrowUnlessMalformed(error);
    return 'The zip is damaged, or packed in an unusual way. Try unzipping it and adding its files.';
  }
}
