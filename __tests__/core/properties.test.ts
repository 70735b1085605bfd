import fc from 'fast-check';

import { distance } from '@core/drill/geometry';
import { moveOf } from '@core/drill/move';
import { range } from '@core/lists';

import {
  bezier,
  circling,
  march,
  moveAlong,
  moveThrough,
  rowsAt,
  songOf,
} from './support/drill';

const RUNS = { seed: 2718, numRuns: 200 };
const COUNTS = 24;
const NEVER = COUNTS + 1;
/** A spot nearer than this to a line reads "On". */
const ON_STEPS = 0.124;
/** In steps from side 1's goal line. */
const YARD_LINES = range(0, 20).map(line => line * 8);

const between = (least, most, parts) =>
  fc.integer({ min: least * parts, max: most * parts }).map(n => n / parts);
const steps = reach =>
  fc.oneof(
    between(-reach, reach, 1 / 4),
    between(-reach, reach, 4),
    between(-reach, reach, 1000),
  );
const point = fc.tuple(steps(24), steps(24));

/** Straight stretches of a few counts each, some of them holds. */
const corners = fc
  .tuple(
    point,
    fc.array(fc.tuple(between(1, 8, 1), fc.option(point)), { maxLength: 6 }),
  )
  .map(([start, stretches]) => {
    const knots = [[0, ...start]];
    for (const [counts, to] of stretches) {
      const [count, ...from] = knots[knots.length - 1];
      knots.push([count + counts, ...(to ?? from)]);
    }
    return knots;
  });

// Paths are drawn as plain numbers, so that a failure prints them.
const anyPath = fc.oneof(
  fc.record({ knots: corners }),
  fc.record({ curve: fc.tuple(point, point, point) }),
  fc.record({
    arc: fc.tuple(
      between(0, 30, 100),
      between(-20, 20, 10),
      between(0, 360, 1),
    ),
  }),
);
function pathOf({ knots, curve, arc }: any) {
  if (knots) {
    return march(...knots);
  }
  return curve
    ? bezier(curve[0], curve[1], curve[2], COUNTS)
    : circling(arc[0], arc[1], arc[2]);
}

const asWritten = yards => Math.round(yards * 1000) / 1000;
const inSteps = ({ x, y }) => ({
  x: 80 + asWritten(x) * 1.6,
  y: 42 - asWritten(y) * 1.6,
});

test('an import keeps every count within 0.005 step, through gaps in the frames too', () => {
  const performer = fc.record({
    path: anyPath,
    missing: fc.oneof(
      fc.constant<number[]>([]),
      fc.subarray(range(0, COUNTS), { maxLength: 12 }),
    ),
  });
  fc.assert(
    fc.property(
      fc.array(performer, { minLength: 1, maxLength: 4 }),
      fc.subarray(range(1, COUNTS - 1), { maxLength: 5 }),
      (members, setCounts) => {
        const cast = members.map(({ path, missing }, place) => ({
          label: `T${place}`,
          at: count => (missing.includes(count) ? null : pathOf(path)(count)),
        }));
        const song = songOf({ cast, sheet: rowsAt(0, ...setCounts, COUNTS) });

        cast.forEach(({ at }, place) => {
          const spots = song.sets.flatMap((_, set) =>
            moveOf(song, song.performers[place], set).spots.slice(
              set === 0 ? 0 : 1,
            ),
          );
          let written: any = range(0, COUNTS).map(at).find(Boolean);
          const errors = range(0, COUNTS).map(count => {
            written = at(count) ?? written;
            return distance(spots[count], inSteps(written));
          });
          expect(Math.max(...errors)).toBeLessThanOrEqual(0.005);
        });
      },
    ),
    RUNS,
  );
});

test('an even straight move crosses line L on count n(L − x0) / (x1 − x0)', () => {
  fc.assert(
    // The file holds a fifth of a step exactly.
    fc.property(
      between(-88, 88, 5),
      between(-88, 88, 5),
      between(1, 32, 1),
      (from, to, counts) => {
        const expected = YARD_LINES.map(line => line - 80)
          .filter(line => (line - from) * (line - to) < 0)
          .map(line => (counts * (line - from)) / (to - from))
          .sort((a, b) => a - b)
          .map(count =>
            Math.max(0.5, Math.round(Number((count * 2).toFixed(6))) / 2),
          );
        const { crossings } = moveThrough([0, from, 4], [counts, to, 20]);
        expect(crossings.map(each => each.count)).toEqual(expected);
      },
    ),
    RUNS,
  );
});

/** For each pass over a line, the moments at which the path comes to read "On" and first reaches the line. */
function sampledPasses(samples, line) {
  const passes: { on: number; reached: number }[] = [];
  let [side, on, reached] = [0, NEVER, NEVER];
  for (const { count, x } of samples) {
    on = count < on ? count : on;
    reached = (x - line) * side <= 0 && count < reached ? count : reached;
    const now = Number(x - line >= ON_STEPS) - Number(line - x >= ON_STEPS);
    if (now !== 0) {
      if (now === -side) {
        passes.push({ on, reached });
      }
      side = now;
      on = reached = NEVER;
    }
  }
  return passes;
}

test('crossings agree with a fine sampling of any path', () => {
  fc.assert(
    fc.property(anyPath, path => {
      const at = pathOf(path);
      const xs = range(0, COUNTS + 1).map(count => inSteps(at(count)).x);
      const samples = range(0, COUNTS * 20).map(sample => {
        const [count, whole] = [sample / 20, Math.floor(sample / 20)];
        const onStride =
          xs[whole] + (xs[whole + 1] - xs[whole]) * (count - whole);
        return { count, x: 'curve' in path ? inSteps(at(count)).x : onStride };
      });
      const { crossings } = moveAlong(at, COUNTS);

      for (const line of YARD_LINES) {
        const passes = sampledPasses(samples, line);
        const found = crossings.filter(
          each => Math.abs(each.spot.x - line) < 1,
        );
        expect(found).toHaveLength(passes.length);
        passes.forEach(({ on, reached }, index) => {
          expect(found[index].count).toBeGreaterThan(on - 0.31);
          expect(found[index].count).toBeLessThan(
            Math.max(0.25, reached) + 0.31,
          );
        });
      }
    }),
    RUNS,
  );
});

test('mirroring a move mirrors its crossings', () => {
  const otherSide = line =>
    line.replace(/Side (\d)/, (_, side) => `Side ${3 - side}`);
  fc.assert(
    fc.property(anyPath, path => {
      const at = pathOf(path);
      const [move, mirrored] = [1, -1].map(sign =>
        moveAlong(
          count => ({ ...at(count), x: sign * asWritten(at(count).x) }),
          COUNTS,
        ),
      );
      expect(
        mirrored.crossings.map(({ line, count }) => [line, count]),
      ).toEqual(
        move.crossings.map(({ line, count }) => [otherSide(line), count]),
      );
    }),
    RUNS,
  );
});
