import { isCutOff, messageOf } from '@/api/ApiError';
import type { UserApi } from '@/api/routes';
import { observable } from '@/utils/observable';
import { coalesced } from '@/utils/turns';
import type { DrillFile } from '@core/contract/drillFiles';

import { fileNameOf, keepOnly, type Locker } from '../locker';

import {
  asFound,
  copySchema,
  folderOf,
  openCopy,
  partNames,
  type Copy,
} from './copy';
import { partialOf } from './download';
import { showFetcher, Superseded, type Wanted } from './showFetcher';

export type Holding = {
  copy?: Copy;
  /** From 0 to 1, while a download runs. */
  progress?: number;
  /** Why the last download failed, unless the phone was just offline. */
  problem?: string;
};

/** Keeps a copy of every wanted show on the phone, and of no other. */
export async function openDrillCache(
  api: UserApi,
  locker: Locker,
  wanted: Wanted,
) {
  const records = locker.records('copies', copySchema);
  const { values: recorded } = await records.readAll();
  const found = await Promise.all(recorded.map(copy => asFound(locker, copy)));
  const holdings = observable<Record<string, Holding | undefined>>(
    Object.fromEntries(
      found.filter(copy => copy !== null).map(copy => [copy.id, { copy }]),
    ),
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

  async function dropUnwanted(ready: DrillFile[]) {
    const ids = ready.map(file => file.id);
    const keptIds = ids.filter(id => copyOf(id)?.share === wanted.share());
    Object.keys(holdings.get())
      .filter(id => copyOf(id) && !keptIds.includes(id))
      .forEach(id => update(id, { copy: undefined }));

    // Files go before records, since a full disk may have no room to change a record.
    await keepOnly(locker.files, locker.folder('drill'), ids);
    for (const file of ready) {
      await tidy(file);
    }
    await records.keepOnly(keptIds);
  }

  /** Leaves in a show's folder the copy in use, and what has come of the newest one's media. */
  function tidy({ id, media }: DrillFile) {
    const copy = copyOf(id);
    const names = [...media, ...(copy?.media ?? [])].map(file =>
      fileNameOf(file.path),
    );
    return keepOnly(locker.files, folderOf(locker, id), [
      ...(copy ? partNames(copy) : []),
      ...names,
      ...names.map(partialOf),
    ]);
  }

  async function fetchShow(file: DrillFile) {
    const { fetchDrill, fetchMedia } = showFetcher(api, locker, wanted, file);
    // A first copy opens while its music comes. An old one stays until the new one is whole.
    if (!copyOf(file.id) && file.media.length > 0) {
      await keep(await fetchDrill());
    }
    await fetchMedia(progress => update(file.id, { progress }));
    const held = copyOf(file.id);
    const copy = held?.revision === file.revision ? held : await fetchDrill();
    await keep({ ...copy, whole: true });
    await tidy(file);
  }

  const refresh = coalesced(async () => {
    const ready = wanted.drillFiles().filter(file => file.status === 'ready');
    await dropUnwanted(ready);
    for (const file of ready) {
      const held = copyOf(file.id);
      if (held?.revision === file.revision && held.whole) {
        continue;
      }
      update(file.id, { progress: 0, problem: undefined });
      const problem = await fetchShow(file).then(
        () => undefined,
        (error: unknown) =>
          error instanceof Superseded || isCutOff(error)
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
        update(copy.id, { copy: show ? { ...copy, whole: false } : undefined });
        refresh().catch((error: unknown) =>
          update(copy.id, { problem: messageOf(error) }),
        );
      }
      return show;
    },
  };
}
export type DrillCache = Awaited<ReturnType<typeof openDrillCache>>;
