/** Carries what staff set on an export over to its rewrite. */
import type { Song } from '../drill/show';
import { groupBy } from '../lists';

import { dotCount, matchSets, nearestSet } from './matchSets';
import type { ReadDrill } from './readDrill';
import {
  setsOfExport,
  type DrillExport,
  type ExportSet,
  type Show,
} from './show';

/** The old song that each new part takes over, where the file now splits differently: the one with most of its sets. */
function heirsBySets(
  olds: ExportSet[],
  drill: ReadDrill,
): (string | undefined)[] {
  const news = setsOfExport(drill.songs, drill.source);
  const matches = matchSets(olds, news);
  const moves = olds.map(({ song }, place) => ({
    songId: song.id,
    part: news[matches.get(place) ?? nearestSet(olds, news, matches, place)]
      .song.index,
  }));
  const claims = [
    ...groupBy(moves, ({ songId, part }) => `${songId} ${part}`).values(),
  ];

  const heirs: (string | undefined)[] = [];
  for (const [{ songId, part }] of claims.sort((a, b) => b.length - a.length)) {
    if (!heirs.includes(songId)) {
      heirs[part] ??= songId;
    }
  }
  return heirs;
}

/** The new drill under the old export's ids, with the titles, music and removals that staff chose. */
export function inPlaceOf(
  show: Show,
  old: DrillExport,
  drill: ReadDrill,
): ReadDrill {
  const olds = setsOfExport(show.songs, old);
  const sameParts = old.parts.length === drill.songs.length;
  const heirs = sameParts
    ? old.parts.map(part => part.songId)
    : heirsBySets(olds, drill);
  const parts = drill.source.parts.map((part, index) => ({
    ...part,
    songId: heirs[index] ?? part.songId,
  }));
  const songs = drill.songs.flatMap((song, index) => {
    const { songId } = parts[index];
    const before = show.songs.find(each => each.id === songId);
    const oldPart = old.parts.find(each => each.songId === songId);
    const renamed = before && before.title !== oldPart?.importedTitle;
    return sameParts && !before
      ? []
      : {
          ...song,
          id: songId,
          exportId: old.id,
          title: renamed ? before.title : song.title,
          audioStartMs: olds[0].song.audioStartMs,
        };
  });
  return {
    songs,
    source: {
      ...drill.source,
      id: old.id,
      parts,
      audio: old.audio,
      sync: old.sync,
    },
  };
}

/**
 * The show's songs with an export's rewritten `parts` in their old places. A new
 * part goes before the one that follows it in the file, or else after them all.
 */
export function inStaffOrder(show: Show, parts: Song[]): Song[] {
  const olds = show.songs.filter(song => song.exportId === parts[0].exportId);
  const replacements = new Map(olds.map(song => [song.id, [] as Song[]]));
  let waiting: Song[] = [];
  for (const part of parts) {
    waiting.push(part);
    if (replacements.has(part.id)) {
      replacements.set(part.id, waiting);
      waiting = [];
    }
  }
  replacements.get(olds[olds.length - 1].id)?.push(...waiting);
  return show.songs.flatMap(song => replacements.get(song.id) ?? song);
}

/** The count of the new drill on which the move into an old set now steps off. */
function newStepOff(
  olds: ExportSet[],
  news: ExportSet[],
  matches: Map<number, number>,
  place: number,
): number {
  const kept = [...matches].sort(([a], [b]) => a - b);
  const [oldBefore, newBefore] = kept.filter(([old]) => old < place).pop() ?? [
    0, -1,
  ];
  const match = matches.get(place);
  if (match !== undefined) {
    // A set inserted before it may only have split its move in two.
    const asLong = dotCount(news[match]) - olds[place].set.counts;
    const split = news
      .slice(newBefore + 1, match)
      .some(each => each.stepOff === asLong);
    return split ? asLong : news[match].stepOff;
  }
  // The set is gone, so its move gives way to whichever lies as far past the last set that stayed.
  const newAfter = kept.find(([old]) => old > place)?.[1] ?? news.length;
  const earliest = newBefore < 0 ? news[0].stepOff : dotCount(news[newBefore]);
  const wanted = earliest + olds[place].stepOff - dotCount(olds[oldBefore]);
  return news
    .slice(newBefore + 1, newAfter + 1)
    .reduce(
      (nearest, { stepOff }) =>
        Math.abs(stepOff - wanted) < Math.abs(nearest - wanted)
          ? stepOff
          : nearest,
      earliest,
    );
}

/** Each of staff's tempos stays with the move that it starts on. */
export function movedTempos(
  old: DrillExport,
  olds: ExportSet[],
  news: ExportSet[],
  matches: Map<number, number>,
): DrillExport['tempoChanges'] {
  const moved = new Map<number, number>();
  for (const { fromCount, bpm } of old.tempoChanges) {
    const place = olds.findIndex(
      ({ set, stepOff }) => set.counts > 0 && stepOff === fromCount,
    );
    moved.set(
      place < 0 ? fromCount : newStepOff(olds, news, matches, place),
      bpm,
    );
  }
  return [...moved]
    .sort(([a], [b]) => a - b)
    .map(([fromCount, bpm]) => ({ fromCount, bpm }));
}
