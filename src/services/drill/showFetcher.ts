import { v4 as newId } from 'uuid';

import type { UserApi } from '@/api/routes';
import type { DrillFile } from '@core/contract/drillFiles';
import { sum } from '@core/lists';

import { fileNameOf, type Locker } from '../locker';

import { folderOf, partNames, partsOf, readDrill, type Copy } from './copy';
import { DAMAGED_MESSAGE, download } from './download';

/** The shows that the phone should hold, and whose share of them. */
export type Wanted = {
  drillFiles: () => DrillFile[];
  /** As of the last sync. */
  share: () => string;
  shareOnServer: () => Promise<string>;
};

/** The show or the member's share of it changed during a download. */
export class Superseded extends Error {}

/** Brings the files of one revision of a show into its folder. */
export function showFetcher(
  api: UserApi,
  locker: Locker,
  wanted: Wanted,
  { id, revision, media }: DrillFile,
) {
  const folder = folderOf(locker, id);
  const share = wanted.share();

  function checkStillWanted() {
    const listed = wanted.drillFiles().find(file => file.id === id);
    if (wanted.share() !== share || listed?.revision !== revision) {
      throw new Superseded();
    }
  }

  async function fetchDrill(): Promise<Copy> {
    checkStillWanted();
    const texts = await Promise.all(
      partsOf(share).map(part => api.drillText(id, part)),
    );
    let drill;
    try {
      drill = readDrill(texts, revision);
    } catch {
      throw new Error(DAMAGED_MESSAGE);
    }
    // The drill does not say whose share it is, and a link may have changed since the sync.
    if (!drill || (await wanted.shareOnServer()) !== share) {
      throw new Superseded();
    }
    const copy = { id, revision, media, share, stamp: newId(), whole: false };
    for (const [index, name] of partNames(copy).entries()) {
      await locker.files.writeText(`${folder}/${name}`, texts[index]);
    }
    checkStillWanted();
    return copy;
  }

  async function fetchMedia(onProgress: (progress: number) => void) {
    const totalBytes = sum(media.map(file => file.sizeBytes));
    let doneBytes = 0;
    for (const file of media) {
      await download(api, locker.files, {
        ...file,
        to: `${folder}/${fileNameOf(file.path)}`,
        onProgress: bytes => {
          checkStillWanted();
          onProgress((doneBytes + bytes) / totalBytes);
        },
      });
      doneBytes += file.sizeBytes;
    }
  }

  return { fetchDrill, fetchMedia };
}
