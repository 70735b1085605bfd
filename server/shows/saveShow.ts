import { sum, unique } from '@core/lists';
import { filesOf, mediaOf, type Show } from '@core/show/show';

import { discard } from '../media/looseFiles';
import { rehomeNotes } from '../notes/noteRows';
import type { RetiredSet, Rows } from '../store/rows';
import type { Transaction } from '../store/store';

import { writeShow } from './showRows';

type DrillFileRow = Rows['drillFiles'];

/** Raises the revision, and discards the files that the changes leave out. */
export async function reviseDrillFile(
  tx: Transaction,
  file: DrillFileRow,
  changes: Partial<DrillFileRow> & Pick<DrillFileRow, 'filePaths'>,
): Promise<DrillFileRow> {
  const revised = { ...changes, revision: file.revision + 1 };
  await tx.update('drillFiles', { id: file.id }, revised);
  await discard(
    tx,
    file.filePaths.filter(path => !changes.filePaths.includes(path)),
  );
  return { ...file, ...revised };
}

const setIdsOf = (show?: Show) =>
  show?.songs.flatMap(song => song.sets.map(set => set.id)) ?? [];

/**
 * Makes `show` the next revision after `stored`, which must be the latest.
 * Notes on a retired set move to its successor, and those on any other set
 * that is gone are deleted.
 */
export async function saveShow(
  tx: Transaction,
  stored: { file: DrillFileRow; show?: Show },
  show: Show,
  retiredSets: RetiredSet[] = [],
) {
  const { id: drillFileId, ensembleId } = stored.file;
  await writeShow(tx, drillFileId, show, stored.show);
  await tx.put(
    'retiredSets',
    retiredSets.map(set => ({ ...set, drillFileId })),
  );
  const kept = new Set(setIdsOf(show));
  await rehomeNotes(
    tx,
    ensembleId,
    setIdsOf(stored.show).filter(id => !kept.has(id)),
  );

  const files = filesOf(show);
  const file = await reviseDrillFile(tx, stored.file, {
    status: 'ready',
    message: null,
    title: show.title,
    songCount: show.songs.length,
    sizeBytes: sum(files.map(each => each.sizeBytes)),
    filePaths: files.map(each => each.path),
    audioPaths: unique(show.songs.flatMap(song => song.audioPath ?? [])),
    media: mediaOf(show).map(({ path, sizeBytes }) => ({ path, sizeBytes })),
  });
  return { file, show };
}

/** Whether nothing has changed or deleted the show since `file` was read. */
export async function isLatest(
  tx: Transaction,
  { blobPath, revision }: DrillFileRow,
): Promise<boolean> {
  return (await tx.find('drillFiles', { blobPath, revision })).length > 0;
}
