/** Takes in what the server has of the user's notes. */
import { unlessMissing } from '@/api/ApiError';
import type { UserApi } from '@/api/routes';
import type { SyncAnswer } from '@core/contract/sync';

import { tryEach } from '../tryEach';

import { confirmedDate, type Clocks } from './dating';
import { settledEntry, type EntryChanges, type Notebook } from './notebook';

/** An unsent change stays, and the server settles it when it is sent. */
export async function mergeNotes(
  notebook: Notebook,
  answer: SyncAnswer,
  clocks: Clocks,
) {
  const showIds = answer.drillFiles.map(file => file.id);
  await notebook.change(() => {
    const changes: EntryChanges = new Map();
    for (const entry of notebook.entries.get()) {
      const { note, unsent, dating } = entry;
      if (dating) {
        const dated = { ...note, updatedAt: confirmedDate(dating, clocks) };
        changes.set(note.id, { ...entry, note: dated, dating: null });
      } else if (!unsent && !showIds.includes(note.drillFileId)) {
        changes.set(note.id, null);
      }
    }
    for (const note of answer.notes) {
      if (!notebook.entryOf(note.id)?.unsent) {
        changes.set(note.id, settledEntry(note));
      }
    }
    answer.deletedNoteIds
      .filter(notebook.entryOf)
      .forEach(id => changes.set(id, null));
    return changes;
  });
  // The cursor moves only once what it covers is stored.
  await notebook.moveCursor(answer.cursor);
}

/** Fetches the photos that were added on another phone. */
export function pullPhotos(api: UserApi, notebook: Notebook) {
  const missing = notebook.entries
    .get()
    .flatMap(entry => entry.note.photos)
    .filter(path => !notebook.photoUris.get()[path]);
  return tryEach(
    missing.map(path => async () => {
      const bytes = await api.fileBytes(path).catch(unlessMissing);
      if (bytes) {
        await notebook.storePhoto(path, bytes);
      }
    }),
  );
}
