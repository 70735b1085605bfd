import type { RewritePreview } from '../contract/showEditing';
import { distance } from '../drill/geometry';
import { compareNaturally } from '../drill/labels';
import type { Performer, Song } from '../drill/show';
import { spotAt } from '../drill/track';
import { trackOf } from '../drill/unpacking';
import { range, sum, unique } from '../lists';
import { listOf } from '../words';

import { attach } from './attach';
import { inPlaceOf, inStaffOrder, movedTempos } from './carryOver';
import { matchSets, nearestSet, onSurface } from './matchSets';
import { noDrillIn, readDrills, type ReadDrill } from './readDrill';
import {
  RefusedChange,
  setsOfExport,
  songIn,
  withExport,
  type ExportSet,
  type NewId,
  type Show,
  type UploadedFile,
} from './show';
import { exportNotices } from './summary';

export type Rewrite = {
  /** Sets that stayed keep their ids, so their notes need no change. */
  show: Show;
  preview: Omit<RewritePreview, 'id' | 'brokenLinks'>;
  /** The sets that are gone, each with the set that takes over its notes. */
  retiredSets: { setId: string; number: string; successorId: string }[];
};

/** Above the error of two fitted paths, and far below anything that a marcher could do. */
const SAME_SPOT_STEPS = 0.02;

/** The sets in which a performer does anything new. `oldSets` runs beside the song's sets. */
function changesOf(
  song: Song,
  performer: Performer,
  oldPlace: number,
  oldSets: (ExportSet | undefined)[],
): Performer['changes'] {
  const track = trackOf(performer, song.sets);
  return song.sets.flatMap((set, setIndex): Performer['changes'] => {
    const old = oldSets[setIndex];
    if (!old) {
      return [{ setIndex, was: null }];
    }
    const oldTrack = trackOf(old.song.performers[oldPlace], old.song.sets);
    const oldSpot = (count: number) =>
      onSurface(
        spotAt(oldTrack, old.setIndex, count),
        old.song.surface,
        song.surface,
      );
    const same =
      set.counts === old.set.counts &&
      range(0, set.counts).every(
        count =>
          distance(oldSpot(count), spotAt(track, setIndex, count)) <
          SAME_SPOT_STEPS,
      );
    return same ? [] : [{ setIndex, was: oldSpot(old.set.counts) }];
  });
}

/** Made-up labels go by cast order, so one more or fewer passes the rest on to other people. */
function madeUpLabelNotices(before: Song, after: Song): string[] {
  const [were, are] = [before, after].map(song =>
    song.performers.flatMap(each =>
      each.labelOrigin === 'cast' ? [] : each.label,
    ),
  );
  const kept = are.filter(label => were.includes(label));
  return kept.length > 0 && kept.length < Math.max(were.length, are.length)
    ? [
        `The blank or repeated labels have changed, so ${listOf(kept)} may now be somebody else. Check who is linked.`,
      ]
    : [];
}

function theOneDrill(files: UploadedFile[], newId: NewId): ReadDrill {
  const drills = readDrills(files, newId);
  if (drills.length === 0) {
    throw noDrillIn(files);
  }
  if (drills.length > 1) {
    throw new RefusedChange('Pick just one .3da to replace this song.');
  }
  return drills[0];
}

/**
 * Replaces the export that a song comes from. The upload may bring new audio,
 * sync and pictures as well. Throws `UnreadableFile` or `RefusedChange`.
 */
export function rewriteSong(
  show: Show,
  songId: string,
  files: UploadedFile[],
  newId: NewId,
): Rewrite {
  const old = songIn(show, songId).source;
  const drill = inPlaceOf(show, old, theOneDrill(files, newId));
  const olds = setsOfExport(show.songs, old);
  const news = setsOfExport(drill.songs, drill.source);
  const matches = matchSets(olds, news);
  const successors = olds.map(
    (_, place) => matches.get(place) ?? nearestSet(olds, news, matches, place),
  );
  const oldSetOf = new Map(
    [...matches].map(([from, to]) => [news[to].set, olds[from]]),
  );
  const idOf = ({ set }: Pick<ExportSet, 'set'>) =>
    oldSetOf.get(set)?.set.id ?? set.id;

  const labelsOf = ([{ song }]: ExportSet[]) =>
    song.performers.map(performer => performer.label);
  const [oldLabels, newLabels] = [labelsOf(olds), labelsOf(news)];
  const changes = drill.songs.map(song => {
    const oldSets = song.sets.map(set => oldSetOf.get(set));
    return song.performers.map(performer => {
      const oldPlace = oldLabels.indexOf(performer.label);
      return oldPlace < 0 ? [] : changesOf(song, performer, oldPlace, oldSets);
    });
  });
  const changed = newLabels.filter((_, place) =>
    changes.some(song => song[place].length > 0),
  );
  // Sending the same drill again must not wipe the marks of the rewrite before.
  const sameDrill =
    changed.length === 0 &&
    olds.length === news.length &&
    olds.every((each, place) => each.setIndex === news[place].setIndex);

  const songs = drill.songs.map((song, index): Song => {
    const before = show.songs.find(each => each.id === song.id);
    return {
      ...song,
      sets: song.sets.map(set => ({ ...set, id: idOf({ set }) })),
      performers: song.performers.map((performer, place) => {
        const was =
          before?.performers[oldLabels.indexOf(performer.label)] ?? performer;
        return {
          ...performer,
          id: was.id,
          changes: sameDrill ? was.changes : changes[index][place],
        };
      }),
    };
  });

  const source = {
    ...drill.source,
    tempoChanges: movedTempos(old, olds, news, matches),
  };
  const rewritten = attach(
    withExport({ ...show, songs: inStaffOrder(show, songs) }, source),
    files,
    { exportIds: [old.id] },
  );

  const settled = songIn(rewritten, songs[0].id).source;
  const countsOf = (sets: ExportSet[]) =>
    sum(sets.map(({ set }) => set.counts));
  const keptMusic = [old.sync, old.audio].filter(
    file => file && (file === settled.sync || file === settled.audio),
  );
  const lengthNotice =
    keptMusic.length > 0 && countsOf(olds) !== countsOf(news)
      ? [
          `The drill goes from ${countsOf(olds)} to ${countsOf(news)} counts, with the same music and timing. Check that they still fit.`,
        ]
      : [];
  const lacking = (labels: string[], others: string[]) =>
    labels.filter(label => !others.includes(label)).sort(compareNaturally);
  const retiredSets = olds.flatMap(({ set }, place) =>
    matches.has(place)
      ? []
      : {
          setId: set.id,
          number: set.number,
          successorId: idOf(news[successors[place]]),
        },
  );

  return {
    show: rewritten,
    retiredSets,
    preview: {
      setsAdded: news.flatMap(({ set }) =>
        oldSetOf.has(set) ? [] : set.number,
      ),
      setsRemoved: retiredSets.map(set => set.number),
      performerCount: newLabels.length,
      performersChanged: changed.length,
      labelsAdded: lacking(newLabels, oldLabels),
      labelsRemoved: lacking(oldLabels, newLabels),
      notices: unique([
        ...rewritten.skipped,
        ...lengthNotice,
        ...madeUpLabelNotices(olds[0].song, news[0].song),
        ...exportNotices(rewritten, settled),
      ]),
    },
  };
}
