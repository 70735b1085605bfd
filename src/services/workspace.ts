import { z } from 'zod';

import { isCutOff, messageOf } from '@/api/ApiError';
import type { UserApi } from '@/api/routes';
import { observable, sameJson } from '@/utils/observable';
import { coalesced } from '@/utils/turns';
import { can } from '@core/contract/members';
import { syncSchema, type SyncAnswer } from '@core/contract/sync';

import { bookmarkSchema } from './drill/bookmarks';
import { shareOf } from './drill/copy';
import { openDrillCache } from './drill/drillCache';
import type { Locker } from './locker';
import { clocksSchema } from './notes/dating';
import { openNotebook } from './notes/notebook';
import { mergeNotes, pullPhotos } from './notes/pull';
import { pushNotes } from './notes/push';
import { openSettings } from './settings';
import { tryEach } from './tryEach';

/** Who the user is and what their ensemble has, as of the last sync. */
const standingSchema = syncSchema.omit({
  cursor: true,
  serverTime: true,
  notes: true,
  deletedNoteIds: true,
});
export type Standing = z.infer<typeof standingSchema>;

const lastSyncSchema = z.object({
  standing: standingSchema,
  clocks: clocksSchema,
});

/**
 * Everything of one signed-in user, opened from the phone with no connection
 * needed. `first` is the answer that a new sign-in has just had.
 */
export async function openWorkspace(
  api: UserApi,
  locker: Locker,
  phoneNow: () => number,
  first?: SyncAnswer,
) {
  const lastSyncOf = (answer: SyncAnswer) => ({
    standing: standingSchema.parse(answer),
    clocks: { serverMs: Date.parse(answer.serverTime), phoneMs: phoneNow() },
  });
  const records = locker.records('sync', lastSyncSchema);
  const stored = first ? null : await records.read('last');
  let last = stored ?? lastSyncOf(first ?? (await api.sync()));
  if (!stored) {
    await records.write({ last });
  }
  const standing = observable(last.standing, sameJson);
  /** Why the last sync failed, unless the phone was just offline. */
  const syncProblem = observable<string | null>(null);
  const report = (error: unknown) =>
    syncProblem.set(isCutOff(error) ? null : messageOf(error));

  const bookmarks = locker.records('bookmarks', bookmarkSchema);
  const notes = await openNotebook(
    locker,
    () => ({ phoneMs: phoneNow(), lastSync: last.clocks }),
    syncSoon,
  );
  const settings = await openSettings(api, locker, last.standing, syncSoon);
  const drill = await openDrillCache(api, locker, {
    drillFiles: () => standing.get().drillFiles,
    share: () => shareOf(standing.get().member),
    shareOnServer: async () => shareOf((await api.sync(notes.cursor())).member),
  });

  const sync = coalesced(async () => {
    const answer = await api.sync(notes.cursor());
    last = lastSyncOf(answer);
    standing.set(last.standing);
    const noteSteps = [
      () => mergeNotes(notes, answer, last.clocks),
      () => pushNotes(api, locker.files, notes),
      () => pullPhotos(api, notes),
    ];
    await tryEach([
      () => records.write({ last }),
      async () => void drill.refresh().catch(report),
      () => bookmarks.keepOnly(answer.drillFiles.map(file => file.id)),
      () => settings.merge(answer),
      settings.push,
      ...(can(answer.member?.role, 'readDrill') ? noteSteps : []),
    ]);
    syncProblem.set(null);
  });

  function syncSoon(): void {
    sync().catch(report);
  }

  return {
    api,
    standing,
    syncProblem,
    drill,
    notes,
    settings,
    bookmarks,
    /** Rejects with the reason if it fails. Downloads go on after it. */
    sync,
    syncSoon,
    /**
     * Makes a change on the server and takes in its effects. It syncs after a
     * failure too, since a change whose answer was lost may have been made.
     */
    andSync: async <Result>(change: Promise<Result>): Promise<Result> => {
      const result = await change.catch((error: unknown) => {
        syncSoon();
        throw error;
      });
      await sync().catch(syncSoon);
      return result;
    },
    /** Waits for whatever is being written, once the connection has been closed. */
    settle: () =>
      Promise.allSettled([sync()]).then(() =>
        Promise.allSettled([drill.refresh(), notes.settle()]),
      ),
  };
}
export type Workspace = Awaited<ReturnType<typeof openWorkspace>>;
