import type { DrillSet, Song } from '../drill/show';
import { shapesOf, type Shape } from '../drill/surface';
import { beatMs } from '../drill/timing';
import { range } from '../lists';

import { songIn, type DrillExport, type Show } from './show';

type Times = Pick<DrillSet, 'tempoBpm' | 'startMs' | 'landingsMs'>;

const PACE_COUNTS = 8;

const toTenths = (value: number) => Math.round(value * 10) / 10;

function syncedTimes(
  landingsMs: number[],
  stepOff: number,
  counts: number,
): Times {
  const last = landingsMs.length - 1;
  const paceCounts = Math.min(PACE_COUNTS, last);
  const paceMs =
    (landingsMs[last] - landingsMs[last - paceCounts]) / paceCounts;
  const landing = (count: number) =>
    landingsMs[count] ?? landingsMs[last] + (count - last) * paceMs;

  const timed = Math.max(counts, 1);
  const averageMs = (landing(stepOff + timed) - landing(stepOff)) / timed;
  return {
    tempoBpm: Math.max(0.1, toTenths(60_000 / averageMs)),
    startMs: Math.round(landing(stepOff + 1)),
    landingsMs: range(stepOff + 1, stepOff + counts).map(count =>
      Math.round(landing(count)),
    ),
  };
}

function metronomeTimes(
  source: DrillExport,
  audioStartMs: number,
  stepOff: number,
): Times {
  let { tempoBpm } = source;
  let startMs = audioStartMs;
  let count = 0;
  for (const change of source.tempoChanges) {
    if (change.fromCount <= stepOff) {
      startMs += (change.fromCount - count) * beatMs(tempoBpm);
      count = change.fromCount;
      tempoBpm = change.bpm;
    }
  }
  startMs += (stepOff - count) * beatMs(tempoBpm);
  return { tempoBpm, startMs: Math.round(startMs), landingsMs: null };
}

function settleSong(show: Show, songId: string, index: number): Song {
  const { song, source, part } = songIn(show, songId);
  const { floorCover, props } = song.surface;
  const withPicture = (shape: Shape): Shape => ({
    ...shape,
    picturePath:
      show.pictures.find(each => each.pictureName === shape.pictureName)
        ?.path ?? null,
  });

  let next = part.firstCount;
  return {
    ...song,
    index,
    audioPath: source.audio?.path ?? null,
    surface: {
      ...song.surface,
      floorCover: floorCover && {
        ...floorCover,
        shapes: floorCover.shapes.map(withPicture),
      },
      props: props.map(withPicture),
    },
    sets: song.sets.map(set => {
      const stepOff = next;
      next += set.counts;
      return {
        ...set,
        ...(source.sync
          ? syncedTimes(source.sync.landingsMs, stepOff, set.counts)
          : metronomeTimes(source, song.audioStartMs, stepOff)),
      };
    }),
  };
}

export const pictureNamesOf = (songs: Song[]): string[] => [
  ...new Set(
    songs.flatMap(song =>
      shapesOf(song.surface).flatMap(shape => shape.pictureName ?? []),
    ),
  ),
];

/**
 * Works out again everything that follows from a show's files and settings:
 * song order, audio, times and pictures. Files that nothing uses are dropped.
 */
export function settle(show: Show): Show {
  const pictureNames = pictureNamesOf(show.songs);
  return {
    ...show,
    songs: show.songs.map((song, index) => settleSong(show, song.id, index)),
    exports: show.exports.filter(source =>
      show.songs.some(song => song.exportId === source.id),
    ),
    pictures: show.pictures.filter(picture =>
      pictureNames.includes(picture.pictureName),
    ),
  };
}
