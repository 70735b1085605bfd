import { z } from 'zod';

import { hasStatus, isKind, messageOf } from '@/api/ApiError';
import type { UserApi } from '@/api/routes';
import { observable } from '@/utils/observable';
import { coalesced } from '@/utils/turns';
import { syncSchema, type SyncAnswer } from '@core/contract/sync';

import { bookmarkSchema } from './drill/bookmarks';
import { shareOf } from './drill/copy';
import { openDrillCache } from './drill/drillCache';
import type { Locker } from './locker';
import { openNotebook } from './notes/notebook';
import { mergeNotes, pullPhotos, pushNotes } from './notes/noteSync';
import { openSettings } from './settings';

/** Who the user is and what their ensemble has, as of the last sync. */
const standingSchema = syncSchema
  .omit({ notes: true, deletedNoteIds: true, serverTime: true })
  .extend({ cursor: z.string().optional(), serverAheadMs: z.number() });
export type Standing = z.infer<typeof standingSchema>;

const standingOf = ({
  notes,
  deletedNoteIds,
  serverTime,
  ...standing
}: SyncAnswer): Standing => ({
  ...standing,
  serverAheadMs: Date.parse(serverTime) - Date.now(),
});

/**
 * Everything of one signed-in user, opened from the phone with no connection
 * needed. `first` is the answer that a new sign-in has just had.
 */
export async function openWorkspace(
  api: UserApi,
  locker: Locker,
  first?: SyncAnswer,
) {
  const records = locker.records('standing', standingSchema);
  const stored = first ? null : await records.read('last');
  const standing = observable<Standing>(
    stored ?? { ...standingOf(first ?? (await api.sync())), cursor: undefined },
  );
  if (!stored) {
    await records.write({ last: standing.get() });
  }
  /** Why the last sync failed, unless the phone was just offline. */
  const syncProblem = observable<string | null>(null);

  const [drill, notes, settings] = await Promise.all([
    openDrillCache(api, locker, () => ({
      drillFiles: standing.get().drillFiles,
      share: shareOf(standing.get().member),
    })),
    openNotebook(
      locker,
      () => Date.now() + standing.get().serverAheadMs,
      syncSoon,
    ),
    openSettings(api, locker, standing.get(), syncSoon),
  ]);
  if (notes.damaged) {
    standing.set({ ...standing.get(), cursor: undefined });
  }

  async function pull() {
    const { cursor, member } = standing.get();
    let answer = await api.sync(cursor);
    if (cursor && answer.member?.id !== member?.id) {
      answer = await api.sync();
    }
    const next = standingOf(answer);
    await mergeNotes(notes, answer);
    await settings.merge(answer);
    // The cursor moves only once what it covers is stored.
    await records.write({ last: next });
    standing.set(next);
    drill
      .refresh()
      .catch((error: unknown) => syncProblem.set(messageOf(error)));
  }

  const sync = coalesced(async () => {
    await pull();
    await pushNotes(api, locker.files, notes);
    await settings.push();
    await pullPhotos(api, notes);
    syncProblem.set(null);
  });

  function syncSoon(): void {
    sync().catch((error: unknown) => {
      const shownElsewhere =
        isKind(error, 'offline', 'canceled') || hasStatus(error, 401);
      syncProblem.set(shownElsewhere ? null : messageOf(error));
    });
  }

  return {
    api,
    standing,
    syncProblem,
    drill,
    notes,
    settings,
    bookmarks: locker.records('bookmarks', bookmarkSchema),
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
        Promise.allSettled([drill.refresh()]),
      ),
  };
}
export type Workspace = Awaited<ReturnType<typeof openWorkspace>>;
