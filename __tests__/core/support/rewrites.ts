import { randomUUID } from 'node:crypto';

import { rewriteSong } from '@core/show/rewrite';

import { drill, march, rowsAt } from './drill';

/** A line that stands so many steps from the 50 in each set, with 8 counts to a set unless `at` gives each set's count. */
export function lineDraft(
  stops,
  { labels = ['T1', 'T2', 'T3'], at = stops.map((_, set) => set * 8) } = {},
) {
  return {
    sheet: rowsAt(...at),
    cast: labels.map((label, place) => ({
      label,
      at: march(...stops.map((x, set) => [at[set], x, 10 + place * 2])),
    })),
  };
}

/** Replaces the export that was imported first. */
export const rewrite = (show, draft, ...files) =>
  rewriteSong(
    show,
    show.songs.find(song => song.exportId === show.exports[0].id).id,
    [drill(draft), ...files],
    randomUUID,
  );
