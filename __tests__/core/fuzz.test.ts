import fc from 'fast-check';

import { parsedDrillSchema } from '@core/contract/drillFiles';
import { pageOf } from '@core/drill/page';
import { pageSentence } from '@core/drill/pageWords';
import { timelineOf } from '@core/drill/timing';
import { range } from '@core/lists';
import { UnreadableFile } from '@core/pyware/refusal';
import { summaryOf } from '@core/show/summary';
import { writeSnc } from '@dev/writer/writeSnc';

import {
  bytesOf,
  castOf,
  circling,
  drill,
  fileOf,
  march,
  measured,
  showOf,
  visual,
} from './support/drill';

const RUNS = { seed: 1618, numRuns: 300 };

const HEADING = ['UNIT 0', 'GRID 8 5 8 5', 'BORD -50 -26 50 26'];
const draft = {
  grid: [...HEADING, 'VTMJ 5 1 `', 'HZHS 8 `'],
  cast: castOf(
    { label: '1', at: circling(9, 6) },
    { label: '', at: march([2, 0, 10], [12, 9, 30], [20, 0, 30]) },
  ),
  sheet: measured('5-8', '1-4'),
  frameCount: 20,
  visualsAt: count =>
    count % 9 === 0 ? [visual({ text: count ? '/tarp.png' : 'Go' })] : [],
};

/** A good file with a few bytes changed, and sometimes its end cut off. */
const damaged = good =>
  fc
    .tuple(
      fc.array(fc.tuple(fc.noBias(fc.nat(good.length - 1)), fc.nat(255)), {
        minLength: 1,
        maxLength: 4,
      }),
      fc.oneof(
        { weight: 9, arbitrary: fc.constant(good.length) },
        { weight: 1, arbitrary: fc.nat(good.length) },
      ),
    )
    .map(([edits, length]) => {
      const bytes = Uint8Array.from(good);
      edits.forEach(([at, value]) => (bytes[at] = value));
      return bytes.subarray(0, length);
    });

function outcomeOf(...files) {
  let show;
  try {
    show = showOf(...files);
  } catch (error) {
    expect(error).toBeInstanceOf(UnreadableFile);
    return 'refused';
  }
  const { songs } = parsedDrillSchema.parse(
    JSON.parse(JSON.stringify({ revision: 1, songs: show.songs })),
  );
  const sentences = songs.flatMap(song =>
    song.performers.flatMap(performer =>
      song.sets.map((_, set) =>
        pageSentence(
          song.surface,
          pageOf(songs, song.index, set, performer),
          'from',
        ),
      ),
    ),
  );
  const times = songs.flatMap(song => timelineOf(song.sets).landingsMs);
  expect(
    [...sentences, ...times, ...summaryOf(show).notices].join(),
  ).not.toMatch(/NaN|Infinity|undefined/);
  return show.skipped.length > 0 ? 'refused' : 'read';
}

function expectBothOutcomes(inputs, filesOf) {
  const outcomes = new Set();
  fc.assert(
    fc.property(inputs, input => {
      outcomes.add(outcomeOf(...filesOf(input)));
    }),
    RUNS,
  );
  expect(outcomes).toEqual(new Set(['read', 'refused']));
}

describe('a whole show or a clean refusal comes of', () => {
  test('a damaged export', () => {
    expectBothOutcomes(damaged(bytesOf(draft)), bytes => [
      fileOf('Opener.3da', bytes, 'drill'),
    ]);
  });

  test('a damaged sync file', () => {
    const good = writeSnc(
      'file:/Mix%20A.wav',
      range(1, 12).map(count => count / 2),
    );
    expectBothOutcomes(damaged(good), bytes => [
      drill(draft),
      fileOf('Opener.snc', bytes, 'sync'),
    ]);
  });

  test('any grid', () => {
    const key = fc.constantFrom(
      'UNIT',
      'GRID',
      'BORD',
      'VTMJ',
      'HZMJ',
      'HZHS',
      'VTHS',
      'COVR',
    );
    const value = fc.constantFrom(
      '-60',
      '-26',
      '-5',
      '0',
      '1',
      '2',
      '0.001',
      '26',
      '60',
      '1e9',
      '`',
    );
    const line = fc
      .tuple(key, value, value, value, value)
      .map(parts => parts.join(' '));
    expectBothOutcomes(fc.array(line, { maxLength: 6 }), lines => [
      drill({ ...draft, grid: [...lines, ...HEADING] }),
    ]);
  });

  test('any production sheet', () => {
    const row = fc.record({
      count: fc.nat(20),
      subSet: fc.boolean(),
      measures: fc.oneof(
        fc.constantFrom('0', '1', '2-3'),
        fc.string({ unit: 'grapheme' }),
      ),
    });
    expectBothOutcomes(fc.array(row, { maxLength: 6 }), sheet => [
      drill({ ...draft, sheet }),
    ]);
  });
});
