import { write3da } from '@dev/writer/write3da';

import { generatedShow } from '../../bench/inputs/generatedShow';

const SMALL = { performers: 30, sets: 10, counts: 120, seed: 1 };
const LARGE = { performers: 300, sets: 150, counts: 1800, seed: 1 };
const TOLERANCE_YARDS = 0.003;

const apart = (a, b) => Math.hypot(a.x - b.x, a.y - b.y) > TOLERANCE_YARDS;

function kindOf(path) {
  const [start, end] = [path[0], path.at(-1)];
  if (!path.some(spot => apart(spot, start))) {
    return 'hold';
  }
  const strays = path.some((spot, count) => {
    const share = count / (path.length - 1);
    return apart(spot, {
      x: start.x + (end.x - start.x) * share,
      y: start.y + (end.y - start.y) * share,
    });
  });
  return strays ? 'uneven' : 'even';
}

it.each([SMALL, LARGE, { ...SMALL, counts: 13 }])(
  'has $performers performers, $sets sets and $counts counts',
  size => {
    const { cast, sheet } = generatedShow(size);
    const labels = cast.map(member => member.label);

    expect(new Set(labels).size).toBe(size.performers);
    expect(labels).toEqual(expect.arrayContaining(['T3', 'B7']));
    expect(new Set(sheet.map(row => row.count)).size).toBe(size.sets);
    expect(sheet.at(-1).count).toBe(size.counts);
  },
);

it('depends on its seed alone', () => {
  const bytesOf = seed => write3da(generatedShow({ ...SMALL, seed }));

  expect(bytesOf(1).equals(bytesOf(1))).toBe(true);
  expect(bytesOf(1).equals(bytesOf(2))).toBe(false);
});

it('is close to the real export, with no more holds and no fewer uneven moves', () => {
  const { cast, sheet } = generatedShow(LARGE);
  const kinds = cast.flatMap(({ at }) =>
    sheet.slice(1).map((row, set) => {
      const stepOff = sheet[set].count;
      return kindOf(
        Array.from({ length: row.count - stepOff + 1 }, (_, count) =>
          at(stepOff + count),
        ),
      );
    }),
  );
  const shareOf = wanted =>
    kinds.filter(kind => kind === wanted).length / kinds.length;

  expect(shareOf('hold')).toBeGreaterThan(0.43);
  expect(shareOf('hold')).toBeLessThan(0.481);
  expect(shareOf('uneven')).toBeGreaterThan(0.18);
  expect(shareOf('uneven')).toBeLessThan(0.23);
});
