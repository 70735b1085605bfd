import { v4 as newId } from 'uuid';
import { z } from 'zod';

import { observable } from '@/utils/observable';
import { takingTurns } from '@/utils/turns';
import {
  noteSchema,
  noteWriteSchema,
  photoPath,
  type NoteWrite,
} from '@core/contract/notes';

import { fileNameOf, type Locker } from '../locker';

const entrySchema = z.object({
  note: noteSchema,
  /** What the server has yet to hear of. */
  unsent: z.enum(['save', 'delete']).nullable(),
  /** Why the server last refused it. */
  problem: z.string().nullable(),
  /** The photos that the server is known to hold. */
  sentPhotos: z.array(z.string()),
});
export type NoteEntry = z.infer<typeof entrySchema>;

/** A photo that a note already has, or one just picked. */
export type DraftPhoto = { path: string } | { uri: string };
export type NoteDraft = Omit<NoteWrite, 'photos' | 'updatedAt'> & {
  id?: string;
  photos: DraftPhoto[];
};

/** What to store for each note that changes. Null removes it. */
export type EntryChanges = Map<string, NoteEntry | null>;

/** The user's notes as the phone holds them. A save is on disk before it shows, or is sent. */
export async function openNotebook(
  locker: Locker,
  serverNow: () => number,
  onChange: () => void,
) {
  const records = locker.records('notes', entrySchema);
  const stored = await records.readAll();
  const entries = observable(stored.values);
  const photoUris = observable<Record<string, string | undefined>>({});
  const photoFolder = locker.folder('photos');
  const photoFile = (path: string) => `${photoFolder}/${fileNameOf(path)}`;
  const entryOf = (id?: string) =>
    entries.get().find(entry => entry.note.id === id);
  const inTurn = takingTurns();

  /** Drops photos that no note has, and finds the rest. */
  async function indexPhotos() {
    const paths = entries.get().flatMap(entry => entry.note.photos);
    await locker.keepOnly(photoFolder, paths.map(fileNameOf));
    const held = await locker.files.list(photoFolder);
    const uris = paths
      .filter(path => held.includes(fileNameOf(path)))
      .map(
        async path =>
          [
            path,
            photoUris.get()[path] ??
              (await locker.files.uriOf(photoFile(path))),
          ] as const,
      );
    photoUris.set(Object.fromEntries(await Promise.all(uris)));
  }

  /** Every write goes through here, one at a time, so that none is decided on stale notes. */
  const change = (decide: () => EntryChanges | Promise<EntryChanges>) =>
    inTurn(async () => {
      const changes = await decide();
      if (changes.size === 0) {
        return;
      }
      const kept = [...changes.values()].filter(entry => entry !== null);
      await records.write(
        Object.fromEntries(kept.map(entry => [entry.note.id, entry])),
      );
      await records.remove([...changes.keys()].filter(id => !changes.get(id)));
      entries.set([
        ...entries.get().filter(entry => !changes.has(entry.note.id)),
        ...kept,
      ]);
      await indexPhotos();
    });

  async function keepPhoto(photo: DraftPhoto): Promise<string> {
    if ('path' in photo) {
      return photo.path;
    }
    const path = photoPath(locker.userId, newId());
    await locker.files.copyIn(photo.uri, photoFile(path));
    return path;
  }

  async function entryFor(draft: NoteDraft): Promise<NoteEntry> {
    // A note that another phone deleted during the edit is saved as a new one.
    const before = entryOf(draft.id);
    const present = draft.photos.filter(
      photo => 'uri' in photo || before?.note.photos.includes(photo.path),
    );
    // An edit is always later than what it edits, whatever the clocks say.
    const afterLast = before ? Date.parse(before.note.updatedAt) + 1 : 0;
    const written = noteWriteSchema.safeParse({
      ...draft,
      photos: await Promise.all(present.map(keepPhoto)),
      updatedAt: new Date(Math.max(serverNow(), afterLast)).toISOString(),
    });
    if (!written.success) {
      throw new Error(written.error.issues[0].message);
    }
    return {
      note: {
        ...written.data,
        id: before?.note.id ?? newId(),
        userId: locker.userId,
        movedFromSet: before?.note.movedFromSet ?? null,
      },
      unsent: 'save',
      problem: null,
      sentPhotos: before?.sentPhotos ?? [],
    };
  }

  await indexPhotos();
  return {
    entries,
    /** Where each photo that is on this phone can be shown from, by its path. */
    photoUris,
    /** Whether a stored note could not be read, so that the server should send them all again. */
    damaged: stored.damaged,
    entryOf,
    change,
    save: (draft: NoteDraft) =>
      change(async () => {
        const entry = await entryFor(draft);
        return new Map([[entry.note.id, entry]]);
      }).then(onChange),
    remove: (id: string) =>
      change(() => {
        const entry = entryOf(id);
        return new Map(
          entry ? [[id, { ...entry, unsent: 'delete', problem: null }]] : [],
        );
      }).then(onChange),
    /** Stores a photo that was added on another phone. */
    storePhoto: (path: string, bytes: Uint8Array) =>
      inTurn(async () => {
        const partial = `${photoFile(path)}.part`;
        await locker.files.remove(partial);
        await locker.files.appendBytes(partial, bytes);
        await locker.files.move(partial, photoFile(path));
        await indexPhotos();
      }),
  };
}
export type Notebook = Awaited<ReturnType<typeof openNotebook>>;
