import type { RewritePreview } from '../contract/showEditing';
import { distance } from '../drill/geometry';
import { compareNaturally } from '../drill/labels';
import type { Performer, Song } from '../drill/show';
import { spotAt } from '../drill/track';
import { trackOf } from '../drill/unpacking';
import { range, sum, unique } from '../lists';

import { attach } from './attach';
import { matchSets, nearestSet, onSurface } from './matchSets';
import { noDrillIn, readDrills, type ReadDrill } from './readDrill';
import {
  RefusedChange,
  setsOfExport,
  songIn,
  withExport,
  type DrillExport,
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

/** The new drill under the old export's ids, with the titles, music and removals that staff chose. */
function inPlaceOf(show: Show, old: DrillExport, drill: ReadDrill): ReadDrill {
  const sameParts = old.parts.length === drill.songs.length;
  const parts = drill.source.parts.map((part, index) => ({
    ...part,
    songId: old.parts.at(index)?.songId ?? part.songId,
  }));
  const { audioStartMs } = setsOfExport(show.songs, old)[0].song;
  const songs = drill.songs.flatMap((song, index) => {
    const before = show.songs.find(each => each.id === parts[index].songId);
    const renamed = before && before.title !== old.parts[index].importedTitle;
    return sameParts && !before
      ? []
      : {
          ...song,
          id: parts[index].songId,
          exportId: old.id,
          title: renamed ? before.title : song.title,
          audioStartMs,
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

/** A tempo starts where its set's move does, even if that move has been split in two. */
function movedTempos(
  old: DrillExport,
  olds: ExportSet[],
  news: ExportSet[],
  successors: number[],
) {
  const moved = new Map<number, number>();
  for (const { fromCount, bpm } of old.tempoChanges) {
    const place = olds.findIndex(
      ({ set, stepOff }) => set.counts > 0 && stepOff === fromCount,
    );
    if (place < 0) {
      moved.set(fromCount, bpm);
    } else {
      const { set, stepOff } = news[successors[place]];
      const asLong = stepOff + set.counts - olds[place].set.counts;
      const inserted = news.slice(
        (successors[place - 1] ?? -1) + 1,
        successors[place],
      );
      moved.set(
        inserted.some(each => each.stepOff === asLong) ? asLong : stepOff,
        bpm,
      );
    }
  }
  return [...moved]
    .sort(([a], [b]) => a - b)
    .map(([fromCount, bpm]) => ({ fromCount, bpm }));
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

  // Each song keeps its place in staff's order, and new parts follow the last of them.
  const lastOld = show.songs.filter(song => song.exportId === old.id).pop();
  const newParts = songs.filter(
    song => !show.songs.some(each => each.id === song.id),
  );
  const ordered = show.songs.flatMap(song =>
    song.exportId === old.id
      ? [
          ...songs.filter(each => each.id === song.id),
          ...(song === lastOld ? newParts : []),
        ]
      : song,
  );
  const source = {
    ...drill.source,
    tempoChanges: movedTempos(old, olds, news, successors),
  };
  const rewritten = attach(
    withExport({ ...show, songs: ordered }, source),
    files,
    [old.id],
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
        ...exportNotices(rewritten, settled),
      ]),
    },
  };
}
