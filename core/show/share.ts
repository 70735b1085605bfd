/** What a student receives of a show. */
import type { Backdrop } from '../contract/drillFiles';
import { performersByLabel } from '../drill/labels';
import type { Song } from '../drill/show';
import { spotAt } from '../drill/track';
import { unpack } from '../drill/unpacking';

/** The songs with only the linked performer in them, or nobody. */
export function studentShare(songs: Song[], label: string | null): Song[] {
  const own = label === null ? [] : performersByLabel(songs, label);
  return songs.map((song, index) => {
    const performer = own[index];
    return { ...song, performers: performer ? [performer] : [] };
  });
}

/**
 * Everybody as unlabeled dots, ordered by where they start. It depends only on
 * the student's section in each song, so one copy serves a whole section, and
 * each phone leaves out the dot that is its own.
 */
export const backdropOf = (
  songs: Song[],
  sections: (string | null)[],
): Backdrop['songs'] =>
  songs.map((song, index) => ({
    songId: song.id,
    dots: song.performers
      .map(performer => ({
        performer,
        start: spotAt(unpack(performer.positions, song.sets.slice(0, 1)), 0, 0),
      }))
      .sort(
        (a, b) =>
          b.start.x - a.start.x ||
          b.start.y - a.start.y ||
          (a.performer.positions < b.performer.positions ? -1 : 1),
      )
      .map(
        ({ performer: { symbol, color, restyles, positions, section } }) => ({
          symbol,
          color,
          restyles,
          inSection: section === sections[index],
          positions,
        }),
      ),
  }));
