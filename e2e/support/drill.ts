/**
 * The drill that the tests march. A spot is [x, y] in 8-to-5 steps.
 *
 *   x, from the 50:              -32 side 1's 30, -24 its 35, -16 its 40, -8 its 45, 8 side 2's 45
 *   y, from the front sideline:  28 front hash, 56 back hash
 */
import sharp from 'sharp';

import { clickTrack } from '@dev/writer/clickTrack';
import { indoorGrid } from '@dev/writer/grids';
import { through, type Knot } from '@dev/writer/paths';
import { write3da, type SheetRowDraft } from '@dev/writer/write3da';

/** The move into a set. Each path is its knots, counted from the step-off. Everybody else holds. */
type Move = Omit<SheetRowDraft, 'count'> & {
  counts: number;
  paths: Record<string, Knot[]>;
};

const YARDS_PER_STEP = 5 / 8;
const HALF_DEPTH_STEPS = 42;

export const CAST = [
  { label: 'T10', name: 'Trumpet', color: '#aa0000', start: [-28, 22] },
  { label: 'T2', name: 'Trumpet', color: '#006600', start: [-16, 34] },
  { label: 'T3', name: 'Trumpet', color: '#0000aa', start: [-12, 14] },
  { label: 'F1', name: '', color: '#880088', start: [-22, 25] },
  { label: 'B8', name: 'Baritone', color: '#006666', start: [6, 20] },
  { label: 'B7', name: 'Baritone', color: '#664400', start: [10, 8] },
];

/** Sets 2 to 6, at 120 bpm. */
export const OPENER_MOVES: Move[] = [
  {
    counts: 16,
    measures: '1-4',
    title: 'A',
    paths: { T3: [[16, -12, 30]], B7: [[16, 18, 8]] },
  },
  {
    counts: 8,
    measures: '5-6',
    notes: ['Horns to the box'],
    paths: { T3: [[8, -20, 30]] },
  },
  {
    counts: 12,
    measures: '7-9',
    title: 'B',
    paths: {
      T3: [
        [4, -20, 30],
        [12, -32, 30],
      ],
    },
  },
  {
    counts: 16,
    measures: '10-13',
    paths: {
      T3: [
        [6, -32, 36],
        [16, -22, 36],
      ],
    },
  },
  { counts: 7, measures: '14-15', paths: { T3: [[7, -1, 36]] } },
];

/** Sets 8 and 9. */
const CLOSER_MOVES: Move[] = [
  { counts: 4, measures: '16', paths: { T3: [[4, -12, 10]] } },
  { counts: 4, measures: '17', paths: {} },
];

function song(
  title: string,
  firstSet: number,
  moves: Move[],
  cast,
  relabel = {},
) {
  const sheet: SheetRowDraft[] = [{ count: 0 }];
  moves.forEach((move, index) =>
    sheet.push({ ...move, count: sheet[index].count + move.counts }),
  );

  function pathOf({ label, start: [startX, startY] }) {
    const knots: Knot[] = [[0, startX, startY]];
    moves.forEach(({ paths }, index) => {
      const stepOff = sheet[index].count;
      const [, ...held] = knots[knots.length - 1];
      knots.push([stepOff, ...held]);
      paths[label]?.forEach(([count, x, y]) =>
        knots.push([stepOff + count, x, y]),
      );
    });
    return through(
      ...knots.map(([count, x, y]): Knot => [
        count,
        x * YARDS_PER_STEP,
        (HALF_DEPTH_STEPS - y) * YARDS_PER_STEP,
      ]),
    );
  }

  const bytes = write3da({
    title,
    firstSet,
    sheet,
    cast: cast.map(each => ({
      ...each,
      label: relabel[each.label] ?? each.label,
      at: pathOf(each),
    })),
  });
  return { name: `${title}.3da`, bytes };
}

export const opener = ({ moves = OPENER_MOVES, relabel = {} } = {}) =>
  song('Embers Opener', 1, moves, CAST, relabel);

/** F1 sits this one out. */
export const closer = () =>
  song(
    'Embers Closer',
    7,
    CLOSER_MOVES,
    CAST.filter(({ label }) => label !== 'F1'),
  );

export const openerMusic = (name = 'Embers Opener.wav') => ({
  name,
  bytes: clickTrack(
    Array.from({ length: 59 }, (_, beat) => beat * 500),
    30_000,
  ),
});

/** A floor in feet, with a line every 4 steps. G1 marches 4 steps in and 4 steps back. */
export const floorShow = () => ({
  name: 'Tide.3da',
  bytes: write3da({
    title: 'Tide',
    grid: indoorGrid({
      unit: 'feet',
      width: 80,
      depth: 56,
      stepLength: 2,
      lineSpacing: 8,
      cover: 'Tarp.png',
    }),
    cast: [{ label: 'G1', at: through([0, -22, 14], [8, -14, 6]) }],
    sheet: [{ count: 0 }, { count: 8, measures: '1-2' }],
  }),
});

export const picture = async (name: string) => ({
  name,
  bytes: await sharp({
    create: { width: 80, height: 56, channels: 3, background: '#c8e3e3' },
  })
    .png()
    .toBuffer(),
});

export const textFile = (name: string, text = 'Bring water on Saturday.') => ({
  name,
  bytes: Buffer.from(text),
});

export const RE_EXPORT =
  'This file could not be read. Re-export it from the design program.';
