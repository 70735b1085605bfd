/** Builds drill for tests: written as a `.3da`, and read back by the real import. */
import { randomUUID } from 'node:crypto';

import { coordinateOf } from '@core/drill/coordinates';
import { moveOf } from '@core/drill/move';
import { identify } from '@core/pyware/identify';
import { importShow } from '@core/show/importShow';
import type { UploadedFile } from '@core/show/show';
import { footballGrid, indoorGrid } from '@dev/writer/grids';
import { through, type Knot } from '@dev/writer/paths';
import { write3da, type DrillDraft } from '@dev/writer/write3da';
import { writeSnc } from '@dev/writer/writeSnc';

type Draft = Partial<DrillDraft>;

/** A spot in 8-to-5 steps: `x` from the 50, negative on side 1, and `y` behind the front sideline. */
export const spot = (x, y) => ({ x: x * 0.625, y: 26.25 - y * 0.625 });

/** A path through knots of [count, x, y], in the steps of `spot`. */
export const march =
  (...knots: number[][]) =>
  count => {
    const { x, y } = through(...(knots as Knot[]))(count);
    return spot(x, y);
  };

export const standAt = (x, y) => march([0, x, y]);

export const rowsAt = (...counts) => counts.map(count => ({ count }));

/** Performers who stand in a line. Each is a label, or any fields of a cast member. */
export const castOf = (...members) =>
  members.map((member, place) => ({
    at: standAt(place * 2, 10),
    ...(typeof member === 'string' ? { label: member } : member),
  }));

/** 80 by 48 feet, with 2-foot steps and a line every 8 feet. */
export const floor = (options = {}) =>
  indoorGrid({
    unit: 'feet',
    width: 80,
    depth: 48,
    stepLength: 2,
    lineSpacing: 8,
    ...options,
  });

/** A high school field with more lines. The first of a key counts, so these also override. */
export const fieldWith = (...lines) => [...lines, ...footballGrid()];

export const bytesOf = (draft: Draft = {}) =>
  write3da({
    title: 'Opener',
    cast: castOf('T1'),
    sheet: rowsAt(0, 8),
    ...draft,
  });

export const fileOf = (
  name,
  bytes: Uint8Array,
  kind: UploadedFile['kind'] = identify(bytes, bytes.length) ?? 'other',
): UploadedFile => ({
  name,
  kind,
  path: randomUUID(),
  sizeBytes: bytes.length,
  read: () => bytes,
});

export const drill = (
  draft: Draft = {},
  name = `${draft.title ?? 'Opener'}.3da`,
) => fileOf(name, bytesOf(draft));
export const audio = name => fileOf(name, Buffer.alloc(1), 'audio');
export const picture = name => fileOf(name, Buffer.alloc(1), 'picture');
export const sync = (name, audioPath = '', seconds = [0, 0.5]) =>
  fileOf(name, writeSnc(audioPath, seconds));

export const showOf = (...files) => importShow(files, randomUUID);
export const songsOf = (draft: Draft) => showOf(drill(draft)).songs;
export const songOf = (draft: Draft) => songsOf(draft)[0];

/** An opening set, and then a set of 8 counts for each of these measures. */
export const measured = (...measures) => [
  { count: 0 },
  ...measures.map((text, index) => ({
    count: 8 * (index + 1),
    measures: text,
  })),
];

export const visual = (fields = {}) => ({
  id: 1,
  x1: 0,
  y1: 0,
  x2: 5,
  y2: 5,
  ...fields,
});

/** The one move of a performer who takes this path. */
export function moveAlong(at, counts, grid?: string[]) {
  const song = songOf({
    grid,
    cast: [{ label: 'T1', at }],
    sheet: rowsAt(0, counts),
  });
  return moveOf(song, song.performers[0], 1);
}

export const moveThrough = (...knots: number[][]) =>
  moveAlong(march(...knots), knots[knots.length - 1][0]);

/** A straight move with these strides, in steps. */
export function moveOfStrides(...strides) {
  let x = 1;
  return moveThrough(
    [0, x, 10],
    ...strides.map((stride, index) => [index + 1, (x += stride), 10]),
  );
}

/** The coordinate of a spot that is given in the grid's unit. */
export function coordinateAt(place, grid?: string[], wording?) {
  const song = songOf({ grid, cast: [{ label: 'T1', at: () => place }] });
  return coordinateOf(
    song.surface,
    moveOf(song, song.performers[0], 0).dot,
    wording,
  );
}

/** Around a center, by so many degrees a count. */
export const circling =
  (radius, degreesPerCount, startDegrees = 0) =>
  count => {
    const radians = ((startDegrees + degreesPerCount * count) * Math.PI) / 180;
    return spot(radius * Math.cos(radians), 14 + radius * Math.sin(radians));
  };

export const bezier = (from, control, to, counts) => count => {
  const t = count / counts;
  const [x, y] = [0, 1].map(
    axis =>
      (1 - t) ** 2 * from[axis] +
      2 * t * (1 - t) * control[axis] +
      t ** 2 * to[axis],
  );
  return spot(x, y);
};
