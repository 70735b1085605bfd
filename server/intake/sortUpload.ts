import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { join, posix } from 'node:path';
import { pipeline } from 'node:stream/promises';

import { groupBy } from '@core/lists';
import { nameKey, withoutExtension } from '@core/pyware/fileNames';
import type { StoredFile, UploadedFile } from '@core/show/show';

import type { MediaStorage } from '../media/mediaStorage';

import { checkSize, createAllowance } from './allowance';
import { audioProblem, formatOf, sizeLimitFor, sizeLimitOf } from './formats';
import { preparePicture } from './pictures';
import { isLitter, unzip } from './unzip';

export type SortedFile = Omit<UploadedFile, 'read'>;

/** A cloud drive's zip may hold the designer's zip, which may hold a `.3dz`. */
const DEEPEST_ZIP = 3;

const unlessFaulty = (
  kind: SortedFile['kind'],
  file: Omit<SortedFile, 'kind'>,
): SortedFile => ({ ...file, kind: file.problem ? 'other' : kind });

/**
 * Drops copies. Music and pictures are paired by name, so the same bytes under
 * a name of their own, as against "Opener (1)" or "Opener copy", are no copy.
 */
async function withoutCopies(root: string, files: SortedFile[]) {
  const likeness = ({ kind, name, sizeBytes }: SortedFile) => {
    const stem = withoutExtension(name).replace(
      /(?: ?\(\d+\)| (?:- )?copy(?: \d+)?)$/i,
      '',
    );
    return `${sizeBytes} ${kind === 'drill' ? '' : nameKey(stem)}`;
  };
  const copies = new Set<SortedFile>();
  const suspects = [...groupBy(files, likeness).values()].filter(
    alike => alike.length > 1,
  );
  for (const alike of suspects) {
    const seen = new Set<string>();
    for (const file of alike.sort((a, b) => a.name.length - b.name.length)) {
      const hash = createHash('sha256');
      await pipeline(createReadStream(join(root, file.path)), hash);
      const digest = hash.digest('hex');
      if (seen.has(digest)) {
        copies.add(file);
      }
      seen.add(digest);
    }
  }
  return files.filter(file => !copies.has(file));
}

/** Opens an upload's zips, tells each file by its content, and gives it the extension that it should have. */
export async function sortUpload(media: MediaStorage, sent: StoredFile[]) {
  const unzipped = createAllowance(media, sizeLimitFor);
  const zipNames: string[] = [];

  async function sortZip(
    zip: StoredFile,
    depth: number,
  ): Promise<SortedFile[]> {
    const entries =
      depth < DEEPEST_ZIP
        ? await unzip(join(media.root, zip.path), zip.name, (name, content) =>
            unzipped.store(posix.dirname(zip.path), name, content),
          )
        : 'It is inside too many other zips. Unzip it and add its files.';
    if (typeof entries === 'string') {
      return [{ ...zip, kind: 'other', problem: entries }];
    }
    const inside = await sortAll(entries, depth + 1);
    const holds = (kind: SortedFile['kind']) =>
      inside.some(file => file.kind === kind);
    // With an export beside the working file, it is the designer's folder and no `.3dz`.
    return holds('workingFile') && !holds('drill')
      ? [{ ...zip, kind: 'workingFile' }]
      : inside;
  }

  async function sortOne(
    unsorted: StoredFile,
    depth: number,
  ): Promise<SortedFile[]> {
    const format = await formatOf(join(media.root, unsorted.path));
    checkSize(unsorted, sizeLimitOf(format));
    const file = { ...unsorted, path: `${unsorted.path}.${format.extension}` };
    await media.move(unsorted.path, file.path);
    if (depth === 0 && format.kind === 'zip') {
      zipNames.push(withoutExtension(file.name));
    } else if (depth === 0) {
      unzipped.count(file);
    }

    switch (format.kind) {
      case 'zip':
        return sortZip(file, depth);
      case 'picture':
        return [
          unlessFaulty('picture', await preparePicture(media, file, format)),
        ];
      case 'audio': {
        const problem = await audioProblem(join(media.root, file.path), format);
        return [unlessFaulty('audio', { ...file, problem })];
      }
      default:
        return [{ ...file, kind: format.kind }];
    }
  }

  async function sortAll(files: StoredFile[], depth: number) {
    const sorted: SortedFile[] = [];
    for (const file of files) {
      sorted.push(...(await sortOne(file, depth)));
    }
    return sorted;
  }

  const sorted = await sortAll(
    sent.filter(file => !isLitter(file.name)),
    0,
  );
  return {
    files: await withoutCopies(media.root, sorted),
    packageName: zipNames.length === 1 ? zipNames[0] : undefined,
  };
}
