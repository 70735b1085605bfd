import type { Note, NoteWrite } from '@core/contract/notes';

import {
  changeEnsemble,
  drillFilesFor,
  isOwnPhoto,
  type Actor,
} from '../access';
import { claim } from '../media/looseFiles';
import type { MediaStorage } from '../media/mediaStorage';
import { Refusal } from '../refusal';
import type { Services } from '../services';
import type { Transaction } from '../store/store';

import { deleteNotes, dropPhotos, homeOf, writeNotes } from './noteRows';

/** A date in the future would beat every later edit. */
const believable = (time: string) =>
  new Date(Math.max(0, Math.min(Date.parse(time), Date.now()))).toISOString();

async function claimPhotos(
  tx: Transaction,
  media: MediaStorage,
  actor: Actor,
  paths: string[],
) {
  const missing = () =>
    new Refusal(409, "One of this note's photos has not reached the server.");
  if (!paths.every(path => isOwnPhoto(actor, path))) {
    throw missing();
  }
  // Claimed first, so that no sweep can take one after it is found.
  await claim(tx, paths);
  if ((await Promise.all(paths.map(path => media.has(path)))).includes(false)) {
    throw missing();
  }
}

/** The last write wins, and is the answer. */
export const saveNote = (
  services: Services,
  actor: Actor,
  id: string,
  write: NoteWrite,
) =>
  changeEnsemble(services, actor, async (tx): Promise<Note> => {
    const { userId, ensembleId } = actor;
    if ((await tx.find('deletedNotes', { userId, id })).length > 0) {
      throw new Refusal(410, 'That note was deleted.');
    }
    const [file] = await drillFilesFor(tx, actor, { id: write.drillFileId });
    const home = file && (await homeOf(tx, write));
    if (!home) {
      throw new Refusal(410, 'The drill that this note is on was deleted.');
    }
    const stored = (await tx.find('notes', { userId, id })).at(0);
    const updatedAt = believable(write.updatedAt);
    if (stored && stored.updatedAt > updatedAt) {
      return stored;
    }

    const earlierMove =
      stored?.setId === home.setId ? stored.movedFromSet : null;
    const note = {
      ...write,
      id,
      userId,
      updatedAt,
      setId: home.setId,
      movedFromSet: earlierMove ?? home.movedFromSet,
    };
    const had = stored?.photos ?? [];
    await claimPhotos(tx, services.media, actor, note.photos);
    await writeNotes(tx, ensembleId, [note]);
    await dropPhotos(
      tx,
      userId,
      had.filter(path => !note.photos.includes(path)),
    );
    return note;
  });

/** A note that has not arrived yet is deleted too, in case its write is still on the way. */
export const deleteNote = (services: Services, actor: Actor, id: string) =>
  changeEnsemble(services, actor, async tx => {
    const { userId, ensembleId } = actor;
    const [note = { id, userId, photos: [] }] = await tx.find('notes', {
      userId,
      id,
    });
    await deleteNotes(tx, ensembleId, [note]);
  });
