import { v4 as newId } from 'uuid';

import { isKind, messageOf } from '@/api/ApiError';
import type { UserApi } from '@/api/routes';
import { observable } from '@/utils/observable';
import { coalesced } from '@/utils/turns';
import type { DrillFile } from '@core/contract/drillFiles';
import { sum } from '@core/lists';

import { fileNameOf, type Locker } from '../locker';

import {
  copySchema,
  folderOf,
  openCopy,
  partName,
  partsOf,
  readDrill,
  type Copy,
} from './copy';
import { download } from './download';

export type Holding = {
  copy?: Copy;
  /** From 0 to 1, while a download runs. */
  progress?: number;
  /** Why the last download failed, unless the phone was just offline. */
  problem?: string;
};

/** The shows that the phone should hold, and whose share of them. */
export type Wanted = { drillFiles: DrillFile[]; share: string };

/** The show or the member's share of it changed during a download. */
class Superseded extends Error {}

/** Keeps a copy of every wanted show on the phone, and of no other. */
export async function openDrillCache(
  api: UserApi,
  locker: Locker,
  wanted: () => Wanted,
) {
  const { files } = locker;
  const records = locker.records('copies', copySchema);
  const { values: copies } = await records.readAll();
  const holdings = observable<Record<string, Holding | undefined>>(
    Object.fromEntries(copies.map(copy => [copy.id, { copy }])),
  );

  const copyOf = (id: string) => holdings.get()[id]?.copy;
  const update = (id: string, change: Holding) =>
    holdings.set({
      ...holdings.get(),
      [id]: { ...holdings.get()[id], ...change },
    });
  async function keep(copy: Copy) {
    await records.write({ [copy.id]: copy });
    update(copy.id, { copy });
  }
  async function drop(id: string) {
    await records.remove([id]);
    update(id, { copy: undefined });
  }

  function checkStillWanted({ id, revision, share }: Copy) {
    const now = wanted();
    if (
      now.share !== share ||
      now.drillFiles.find(file => file.id === id)?.revision !== revision
    ) {
      throw new Superseded();
    }
  }

  async function fetchDrill(
    { id, revision, media }: DrillFile,
    share: string,
  ): Promise<Copy> {
    const copy = { id, revision, media, share, stamp: newId(), whole: false };
    const parts = partsOf(share);
    const texts = await Promise.all(parts.map(part => api.drillText(id, part)));
    let drill;
    try {
      drill = readDrill(texts, revision);
    } catch {
      throw new Error('The download came out damaged. Try again.');
    }
    if (!drill) {
      throw new Superseded();
    }
    for (const [index, part] of parts.entries()) {
      await files.writeText(
        `${folderOf(locker, id)}/${partName(copy, part)}`,
        texts[index],
      );
    }
    checkStillWanted(copy);
    return copy;
  }

  async function fetchMedia(copy: Copy) {
    const totalBytes = sum(copy.media.map(file => file.sizeBytes));
    let doneBytes = 0;
    for (const file of copy.media) {
      await download(api, files, {
        ...file,
        to: `${folderOf(locker, copy.id)}/${fileNameOf(file.path)}`,
        onProgress: bytes => {
          checkStillWanted(copy);
          update(copy.id, { progress: (doneBytes + bytes) / totalBytes });
        },
      });
      doneBytes += file.sizeBytes;
    }
  }

  async function fetchShow(file: DrillFile, share: string) {
    const held = copyOf(file.id);
    const copy =
      held?.revision === file.revision ? held : await fetchDrill(file, share);
    // A first copy opens while its music comes. An old one stays until the new one is whole.
    if (!held && copy.media.length > 0) {
      await keep(copy);
    }
    await fetchMedia(copy);
    await keep({ ...copy, whole: true });
    await locker.keepOnly(folderOf(locker, copy.id), [
      ...partsOf(share).map(part => partName(copy, part)),
      ...copy.media.map(({ path }) => fileNameOf(path)),
    ]);
  }

  const refresh = coalesced(async () => {
    const { drillFiles, share } = wanted();
    const ready = drillFiles.filter(file => file.status === 'ready');
    const ids = ready.map(file => file.id);
    for (const [id, holding] of Object.entries(holdings.get())) {
      if (
        holding?.copy &&
        (!ids.includes(id) || holding.copy.share !== share)
      ) {
        await drop(id);
      }
    }
    await locker.keepOnly(locker.folder('drill'), ids);

    for (const file of ready) {
      const held = copyOf(file.id);
      if (held?.revision === file.revision && held.whole) {
        continue;
      }
      update(file.id, { progress: 0, problem: undefined });
      const problem = await fetchShow(file, share).then(
        () => undefined,
        (error: unknown) =>
          error instanceof Superseded || isKind(error, 'offline', 'canceled')
            ? undefined
            : messageOf(error),
      );
      update(file.id, { progress: undefined, problem });
    }
  });

  return {
    holdings,
    /** Drops what is no longer wanted and downloads what is missing. */
    refresh,
    /** Null if the copy turns out to be damaged. Whatever is damaged is downloaded again. */
    open: async (copy: Copy) => {
      const show = await openCopy(locker, copy);
      const lacksMedia =
        copy.whole && copy.media.some(({ path }) => !show?.mediaUris[path]);
      if ((!show || lacksMedia) && copyOf(copy.id) === copy) {
        await (show ? keep({ ...copy, whole: false }) : drop(copy.id));
        void refresh();
      }
      return show;
    },
  };
}
export type DrillCache = Awaited<ReturnType<typeof openDrillCache>>;
