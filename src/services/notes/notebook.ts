import { v4 as newId } from 'uuid';
import { z } from 'zod';

import { observable } from '@/utils/observable';
import { takingTurns } from '@/utils/turns';
import {
  noteSchema,
  noteWriteSchema,
  type Note,
  type NoteWrite,
} from '@core/contract/notes';

import { checked } from '../checked';
import type { Locker } from '../locker';

import { openAlbum } from './album';
import { datingSchema, likelyDate, type Dating } from './dating';

const entrySchema = z.object({
  note: noteSchema,
  /** What the server has yet to hear of. */
  unsent: z.enum(['save', 'delete']).nullable(),
  /** Why the server last refused it. */
  problem: z.string().nullable(),
  /** The photos that the server is known to hold. */
  sentPhotos: z.array(z.string()),
  /** Kept from an edit until the next sync confirms its date. */
  dating: datingSchema.nullable(),
});
export type NoteEntry = z.infer<typeof entrySchema>;

/** A note that the phone and the server agree on. */
export const settledEntry = (note: Note): NoteEntry => ({
  note,
  unsent: null,
  problem: null,
  sentPhotos: note.photos,
  dating: null,
});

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
  readClocks: () => Pick<Dating, 'phoneMs' | 'lastSync'>,
  onChange: () => void,
) {
  const records = locker.records('notes', entrySchema);
  const cursors = locker.records('cursors', z.string());
  const stored = await records.readAll();
  // With no cursor the server sends every note, which mends those that are damaged.
  let cursor = stored.damaged ? null : await cursors.read('notes');
  const entries = observable(stored.values);
  const entryOf = (id?: string) =>
    entries.get().find(entry => entry.note.id === id);
  const photoPaths = () => entries.get().flatMap(entry => entry.note.photos);
  const album = await openAlbum(locker, photoPaths());
  const inTurn = takingTurns();

  /** A photo that cannot be removed now is removed the next time, and fails no save. */
  const sweepPhotos = () => album.keepOnly(photoPaths()).catch(() => {});

  async function store(changes: EntryChanges) {
    const kept = [...changes.values()].filter(entry => entry !== null);
    await records.write(
      Object.fromEntries(kept.map(entry => [entry.note.id, entry])),
    );
    await records.remove([...changes.keys()].filter(id => !changes.get(id)));
    if (changes.size > 0) {
      entries.set([
        ...entries.get().filter(entry => !changes.has(entry.note.id)),
        ...kept,
      ]);
    }
  }

  /** Every write goes through here, one at a time, so that none is decided on stale notes. */
  const change = (decide: () => EntryChanges | Promise<EntryChanges>) =>
    inTurn(async () => {
      try {
        await store(await decide());
      } finally {
        await sweepPhotos();
      }
    });

  async function entryFor(draft: NoteDraft): Promise<NoteEntry> {
    // A note that another phone deleted during the edit is saved as a new one.
    const before = entryOf(draft.id);
    const photos = [];
    for (const photo of draft.photos) {
      if ('uri' in photo) {
        photos.push(await album.addPicked(photo.uri));
      } else if (before?.note.photos.includes(photo.path)) {
        photos.push(photo.path);
      }
    }
    const clocks = readClocks();
    const afterLastMs = before ? Date.parse(before.note.updatedAt) + 1 : 0;
    const notBeforeMs = Math.max(clocks.lastSync.serverMs, afterLastMs);
    const dating = { ...clocks, notBeforeMs };
    const written = checked(noteWriteSchema, {
      ...draft,
      // A rewrite may have moved the note during the edit.
      setId: before?.note.setId ?? draft.setId,
      photos,
      updatedAt: likelyDate(dating),
    });
    return {
      note: {
        ...written,
        id: before?.note.id ?? newId(),
        userId: locker.userId,
        movedFromSet: before?.note.movedFromSet ?? null,
      },
      unsent: 'save',
      problem: null,
      sentPhotos: before?.sentPhotos ?? [],
      dating,
    };
  }

  await sweepPhotos();
  return {
    entries,
    /** Where each photo that is on this phone can be shown from, by its path. */
    photoUris: album.uris,
    /** How far the server's changes have been taken in. */
    cursor: () => cursor ?? undefined,
    moveCursor: async (next: string) => {
      if (next !== cursor) {
        await cursors.write({ notes: next });
        cursor = next;
      }
    },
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
      inTurn(() => album.addFetched(path, bytes)),
    /** Waits for whatever is being written. */
    settle: () => inTurn(async () => {}),
  };
}
export type Notebook = Awaited<ReturnType<typeof openNotebook>>;
