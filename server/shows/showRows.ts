/** A show as rows of the drill tables, and back. */
import { isDeepStrictEqual } from 'node:util';

import type { Song } from '@core/drill/show';
import { groupBy } from '@core/lists';
import type { Show } from '@core/show/show';

import { inOrder, keyOf, PRIMARY_KEYS, type Rows } from '../store/rows';
import type { Reader, Transaction, Where } from '../store/store';

export const SHOW_TABLES = [
  'showSources',
  'songs',
  'surfaces',
  'sets',
  'performers',
  'positions',
] as const;

type ShowTable = (typeof SHOW_TABLES)[number];
type ShowRows = { [T in ShowTable]: Rows[T][] };

function rowsOf(
  drillFileId: string,
  { title, songs, ...sources }: Show,
): ShowRows {
  const ofSong = (song: Song) => ({ drillFileId, songId: song.id });
  return {
    showSources: [{ ...sources, drillFileId }],
    songs: songs.map(({ surface, sets, performers, ...song }) => ({
      ...song,
      drillFileId,
    })),
    surfaces: songs.map(song => ({ ...song.surface, ...ofSong(song) })),
    sets: songs.flatMap(song =>
      song.sets.map((set, index) => ({ ...set, ...ofSong(song), index })),
    ),
    performers: songs.flatMap(song =>
      song.performers.map(({ positions, ...performer }, index) => ({
        ...performer,
        ...ofSong(song),
        index,
      })),
    ),
    positions: songs.flatMap(song =>
      song.performers.map(({ id, positions }) => ({
        performerId: id,
        drillFileId,
        packed: positions,
      })),
    ),
  };
}

async function writeDifference<T extends ShowTable>(
  tx: Transaction,
  table: T,
  before: Rows[T][],
  after: Rows[T][],
) {
  const old = new Map(before.map(row => [keyOf(table, row), row]));
  await tx.put(
    table,
    after.filter(row => !isDeepStrictEqual(row, old.get(keyOf(table, row)))),
  );
  after.forEach(row => old.delete(keyOf(table, row)));
  if (old.size > 0) {
    const [key] = PRIMARY_KEYS[table];
    await tx.remove(table, { [key]: [...old.keys()] } as Where<T>);
  }
}

/** Writes only the rows that differ from those of the show as it is stored. */
export async function writeShow(
  tx: Transaction,
  drillFileId: string,
  show: Show,
  stored?: Show,
): Promise<void> {
  const before = stored && rowsOf(drillFileId, stored);
  const after = rowsOf(drillFileId, show);
  for (const table of SHOW_TABLES) {
    await writeDifference(tx, table, before?.[table] ?? [], after[table]);
  }
}

export async function readShow(
  reader: Reader,
  file: Rows['drillFiles'],
): Promise<Show> {
  const ofShow = { drillFileId: file.id };
  const bySong = <Row extends { drillFileId: string; songId: string }>(
    rows: Row[],
  ) => {
    const groups = groupBy(rows, row => row.songId);
    return (id: string) =>
      (groups.get(id) ?? []).map(({ drillFileId, songId, ...own }) => own);
  };
  const [{ exports, pictures, skipped }] = await reader.find(
    'showSources',
    ofShow,
  );
  const songs = inOrder(await reader.find('songs', ofShow));
  const surfacesOf = bySong(await reader.find('surfaces', ofShow));
  const setsOf = bySong(inOrder(await reader.find('sets', ofShow)));
  const castOf = bySong(inOrder(await reader.find('performers', ofShow)));
  const positions = Object.fromEntries(
    (await reader.find('positions', ofShow)).map(row => [
      row.performerId,
      row.packed,
    ]),
  );

  return {
    title: file.title,
    exports,
    pictures,
    skipped,
    songs: songs.map(({ drillFileId, ...song }) => ({
      ...song,
      surface: surfacesOf(song.id)[0],
      sets: setsOf(song.id).map(({ index, ...set }) => set),
      performers: castOf(song.id).map(({ index, ...performer }) => ({
        ...performer,
        positions: positions[performer.id],
      })),
    })),
  };
}
