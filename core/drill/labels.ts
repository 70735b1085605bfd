import { groupBy, unique } from '../lists';

import type { Performer, Song } from './show';

/** The form in which typed labels are compared: "t 3" and "T–3" both find T3, but "1-11" is not "11-1". */
const labelKey = (label: string): string =>
  label
    .normalize('NFKC')
    .replace(/[\s\u200b\u2010-\u2015\u2212-]+/g, '-')
    .replace(/(\d-(?=\d))|-/g, '$1')
    .toUpperCase();

/** The entry with exactly this label, else the only one that it could mean. */
export function findByLabel<Entry extends { label: string }>(
  entries: readonly Entry[],
  label: string,
): Entry | undefined {
  const exact = entries.find(entry => entry.label === label);
  if (exact) {
    return exact;
  }
  const key = labelKey(label);
  const alike = entries.filter(entry => labelKey(entry.label) === key);
  return alike.length === 1 ? alike[0] : undefined;
}

type Casts = readonly Pick<Song, 'exportId' | 'performers'>[];

function spellingIn(songs: Casts, typed: string): string | undefined {
  const labels = unique(
    songs.flatMap(song => song.performers.map(each => each.label)),
  );
  return findByLabel(
    labels.map(label => ({ label })),
    typed,
  )?.label;
}

/**
 * Who a label stands for in each song. It takes one spelling for the whole show,
 * since t1 and T1 may be two people. A label that the import made up holds
 * within one export only: `homeExportId`, or else the first export that has it.
 */
export function performersByLabel(
  songs: Casts,
  label: string,
  homeExportId?: string,
): (Performer | undefined)[] {
  const spelling = spellingIn(songs, label);
  const found = songs.map(song =>
    song.performers.find(each => each.label === spelling),
  );
  const home = homeExportId ?? songs.find((_, index) => found[index])?.exportId;
  return found.map((performer, index) =>
    performer?.labelOrigin === 'cast' || songs[index].exportId === home
      ? performer
      : undefined,
  );
}

/** Orders labels and file names as people do: T2 before T10. */
export const compareNaturally = new Intl.Collator('en', { numeric: true })
  .compare;

/** The cast by section, narrowed to the labels that start as typed, or else to such sections. */
export function searchCast<Entry extends { label: string; section: string }>(
  cast: readonly Entry[],
  typed: string,
): { section: string; entries: Entry[] }[] {
  const key = labelKey(typed);
  const byLabel = cast.filter(entry => labelKey(entry.label).startsWith(key));
  const found =
    byLabel.length > 0
      ? byLabel
      : cast.filter(entry => labelKey(entry.section).includes(key));
  found.sort((a, b) => compareNaturally(a.label, b.label));
  return [...groupBy(found, entry => entry.section)]
    .map(([section, entries]) => ({ section, entries }))
    .sort((a, b) => compareNaturally(a.section, b.section));
}
