import { hasStatus, isKind, messageOf } from '@/api/ApiError';
import type { UserApi } from '@/api/routes';
import { can } from '@core/contract/members';
import type { Note } from '@core/contract/notes';
import type { SyncAnswer } from '@core/contract/sync';

import type { FileStore } from '../device/device';
import { fileNameOf } from '../locker';

import type { EntryChanges, Notebook, NoteEntry } from './notebook';

const CONFLICT = 409;
const GONE = 410;

const settled = (note: Note): NoteEntry => ({
  note,
  unsent: null,
  problem: null,
  sentPhotos: note.photos,
});

/** Takes in the server's changes. An unsent change stays, and the server settles it when it is sent. */
export const mergeNotes = (notebook: Notebook, answer: SyncAnswer) =>
  notebook.change(() => {
    const changes: EntryChanges = new Map();
    if (can(answer.member?.role, 'readDrill')) {
      for (const { note, unsent } of notebook.entries.get()) {
        if (
          !unsent &&
          !answer.drillFiles.some(file => file.id === note.drillFileId)
        ) {
          changes.set(note.id, null);
        }
      }
    }
    for (const note of answer.notes) {
      if (!notebook.entryOf(note.id)?.unsent) {
        changes.set(note.id, settled(note));
      }
    }
    answer.deletedNoteIds.forEach(id => changes.set(id, null));
    return changes;
  });

/** Sends one change, and gives what the phone should then hold. */
async function sendEntry(
  api: UserApi,
  files: FileStore,
  notebook: Notebook,
  entry: NoteEntry,
) {
  const { id, userId, movedFromSet, ...write } = entry.note;
  if (entry.unsent === 'delete') {
    await api.deleteNote(id);
    return null;
  }
  const photos = [];
  for (const path of write.photos) {
    const uri = notebook.photoUris.get()[path];
    const name = fileNameOf(path);
    if (uri && !entry.sentPhotos.includes(path)) {
      await api.putPhoto(
        name.replace('.jpg', ''),
        await files.formOf([{ uri, name }]),
      );
    }
    // A photo that neither side has any more must not hold up its note for ever.
    if (uri || entry.sentPhotos.includes(path)) {
      photos.push(path);
    }
  }
  return settled(await api.putNote(id, { ...write, photos }));
}

/** Sends every unsent change. One that fails is marked and kept, and holds up no other. */
export async function pushNotes(
  api: UserApi,
  files: FileStore,
  notebook: Notebook,
) {
  for (const entry of notebook.entries.get().filter(each => each.unsent)) {
    const { id } = entry.note;
    const outcome = await sendEntry(api, files, notebook, entry).catch(
      (error: unknown) => {
        if (isKind(error, 'offline', 'canceled') || hasStatus(error, 401)) {
          throw error;
        }
        // A conflict is a photo that the server lacks, so the next try sends them all.
        const sentPhotos = hasStatus(error, CONFLICT) ? [] : entry.sentPhotos;
        return hasStatus(error, GONE)
          ? null
          : { ...entry, sentPhotos, problem: messageOf(error) };
      },
    );
    // If the note was edited meanwhile, that edit is still to be sent.
    await notebook.change(
      () => new Map(notebook.entryOf(id) === entry ? [[id, outcome]] : []),
    );
  }
}

/** Fetches the photos that were added on another phone. */
export async function pullPhotos(api: UserApi, notebook: Notebook) {
  for (const path of notebook.entries
    .get()
    .flatMap(entry => entry.note.photos)) {
    if (!notebook.photoUris.get()[path]) {
      await api.fileBytes(path).then(
        bytes => notebook.storePhoto(path, bytes),
        (error: unknown) => {
          if (!hasStatus(error, 404)) {
            throw error;
          }
        },
      );
    }
  }
}
