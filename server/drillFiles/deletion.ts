import { changeEnsemble, drillFileFor, type Actor } from '../access';
import { discard } from '../media/looseFiles';
import { deleteNotes } from '../notes/noteRows';
import type { Services } from '../services';
import { SHOW_TABLES } from '../shows/showRows';
import type { Rows } from '../store/rows';
import type { Transaction, Where } from '../store/store';

/** Deletes a show with its files, and everybody's notes on it with their photos. */
export async function deleteDrillFile(
  tx: Transaction,
  { id, ensembleId, blobPath }: Rows['drillFiles'],
): Promise<void> {
  const ofShow = { drillFileId: id };
  await deleteNotes(tx, ensembleId, await tx.find('notes', ofShow));
  for (const table of [...SHOW_TABLES, 'retiredSets', 'rewrites'] as const) {
    await tx.remove(table, ofShow);
  }
  await tx.remove('drillFiles', { id });
  await discard(tx, [blobPath]);
}

/** A show that is gone already is no error, so that a lost reply can be asked for again. */
export const deleteShow = (
  services: Services,
  actor: Actor,
  which: Where<'drillFiles'>,
) =>
  changeEnsemble(services, actor, async tx => {
    if ((await tx.find('drillFiles', which)).length > 0) {
      await deleteDrillFile(tx, await drillFileFor(tx, actor, which));
    }
  });
