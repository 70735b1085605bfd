import { hasStatus, isCutOff, messageOf, unlessMissing } from '@/api/ApiError';
import type { UserApi } from '@/api/routes';
import type { Note } from '@core/contract/notes';

import type { FileStore } from '../device/device';
import { fileNameOf } from '../locker';
import { tryEach } from '../tryEach';

import { settledEntry, type Notebook, type NoteEntry } from './notebook';

const PHOTO_IS_MISSING = 409;
const NOTE_IS_GONE = 410;

/** Sends every unsent change. One that fails is marked and kept, and holds up no other. */
export function pushNotes(api: UserApi, files: FileStore, notebook: Notebook) {
  const amend = (id: string, amended: (now: NoteEntry) => NoteEntry | null) =>
    notebook.change(() => {
      const now = notebook.entryOf(id);
      return new Map(now ? [[id, amended(now)]] : []);
    });

  /** False for a photo that neither side has any more, which must not hold up its note forever. */
  async function sendPhoto(noteId: string, path: string): Promise<boolean> {
    const uri = notebook.photoUris.get()[path];
    if (!uri) {
      const firstByte = { first: 0, last: 0 };
      return Boolean(await api.fileBytes(path, firstByte).catch(unlessMissing));
    }
    const name = fileNameOf(path);
    const form = await files.formOf([{ uri, name }]);
    await api.putPhoto(name.replace('.jpg', ''), form);
    // On a weak signal, each try then gets further. A full disk only loses that head start.
    await amend(noteId, now => ({
      ...now,
      sentPhotos: [...now.sentPhotos, path],
    })).catch(() => {});
    return true;
  }

  async function sendNote(note: Note, sentPhotos: string[]) {
    const { id, userId, movedFromSet, ...write } = note;
    const photos = [];
    for (const path of write.photos) {
      if (sentPhotos.includes(path) || (await sendPhoto(id, path))) {
        photos.push(path);
      }
    }
    return settledEntry(await api.putNote(id, { ...write, photos }));
  }

  /** Gives what the phone should then hold. */
  async function sendChange({ note, unsent, sentPhotos }: NoteEntry) {
    if (unsent === 'delete') {
      await api.deleteNote(note.id);
      return null;
    }
    return sendNote(note, sentPhotos).catch((error: unknown) => {
      if (hasStatus(error, PHOTO_IS_MISSING)) {
        return sendNote(note, []);
      }
      if (hasStatus(error, NOTE_IS_GONE)) {
        return null;
      }
      throw error;
    });
  }

  async function push(entry: NoteEntry) {
    let outcome: (now: NoteEntry) => NoteEntry | null;
    try {
      const answered = await sendChange(entry);
      outcome = () => answered;
    } catch (error) {
      if (isCutOff(error)) {
        throw error;
      }
      outcome = now => ({ ...now, problem: messageOf(error) });
    }
    // If the note was edited or deleted meanwhile, that is still to be sent.
    await amend(entry.note.id, now =>
      now.note === entry.note && now.unsent === entry.unsent
        ? outcome(now)
        : now,
    );
  }

  const queue = notebook.entries.get().filter(entry => entry.unsent);
  return tryEach(queue.map(entry => () => push(entry)));
}
