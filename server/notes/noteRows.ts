/** Every write of a note goes through here, with its ensemble locked, so that `/sync` misses none. */
import type { Note } from '@core/contract/notes';
import { groupBy, unique } from '@core/lists';

import { discard } from '../media/looseFiles';
import type { Reader, Transaction } from '../store/store';

/**
 * The lock makes ticks commit in rising order. They keep up with real time so
 * that a restored backup does not use the same ones again.
 */
async function tick(tx: Transaction, ensembleId: string) {
  const [ensemble] = await tx.find('ensembles', { id: ensembleId });
  const noteClock = Math.max(ensemble.noteClock + 1, Date.now());
  await tx.update('ensembles', { id: ensembleId }, { noteClock });
  return { ensembleId, changedAtTick: noteClock };
}

export async function writeNotes(
  tx: Transaction,
  ensembleId: string,
  notes: Note[],
): Promise<void> {
  const stamp = await tick(tx, ensembleId);
  await tx.put(
    'notes',
    notes.map(note => ({ ...note, ...stamp })),
  );
}

/** Discards those of a user's photos that none of their notes shows any more. */
export async function dropPhotos(
  tx: Transaction,
  userId: string,
  photos: string[],
): Promise<void> {
  if (photos.length > 0) {
    const notes = await tx.find('notes', { userId });
    const shown = new Set(notes.flatMap(note => note.photos));
    await discard(
      tx,
      unique(photos).filter(path => !shown.has(path)),
    );
  }
}

/** A deleted note's id is remembered, so that no phone can bring it back. */
export async function deleteNotes(
  tx: Transaction,
  ensembleId: string,
  notes: Pick<Note, 'id' | 'userId' | 'photos'>[],
): Promise<void> {
  const stamp = await tick(tx, ensembleId);
  await tx.put(
    'deletedNotes',
    notes.map(({ id, userId }) => ({ id, userId, ...stamp })),
  );
  for (const [userId, own] of groupBy(notes, note => note.userId)) {
    await tx.remove('notes', { userId, id: own.map(note => note.id) });
    await dropPhotos(
      tx,
      userId,
      own.flatMap(note => note.photos),
    );
  }
}

/** Where a note on a set belongs after any number of rewrites. Null if the set went with its song or show. */
export async function homeOf(
  reader: Reader,
  { drillFileId, setId }: Pick<Note, 'drillFileId' | 'setId'>,
  movedFromSet: string | null = null,
): Promise<Pick<Note, 'setId' | 'movedFromSet'> | null> {
  const [set] = await reader.find('sets', { id: setId, drillFileId });
  if (set) {
    return { setId: set.id, movedFromSet };
  }
  const [retired] = await reader.find('retiredSets', { setId, drillFileId });
  return retired
    ? homeOf(
        reader,
        { drillFileId, setId: retired.successorId },
        movedFromSet ?? retired.number,
      )
    : null;
}

/** Moves or deletes the notes on sets that are gone. A move leaves `updatedAt` alone, so that it beats no edit. */
export async function rehomeNotes(
  tx: Transaction,
  ensembleId: string,
  goneSetIds: string[],
): Promise<void> {
  const stranded = await tx.find('notes', { setId: goneSetIds });
  for (const notes of groupBy(stranded, note => note.setId).values()) {
    const home = await homeOf(tx, notes[0]);
    if (home) {
      const moved = notes.map(note => ({
        ...note,
        setId: home.setId,
        movedFromSet: note.movedFromSet ?? home.movedFromSet,
      }));
      await writeNotes(tx, ensembleId, moved);
    } else {
      await deleteNotes(tx, ensembleId, notes);
    }
  }
}
