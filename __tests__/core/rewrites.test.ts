import { randomUUID } from 'node:crypto';

import { rewriteSong } from '@core/show/rewrite';
import { footballGrid } from '@dev/writer/grids';

import { audio, bytesOf, drill, fileOf, march, showOf } from './support/drill';
import { lineDraft, rewrite } from './support/rewrites';

const STOPS = [0, 8, 16, 24];
const original = showOf(drill(lineDraft(STOPS)));

/** The number that each set had before, or "new". */
const origins = ({ show }, before = original) =>
  show.songs[0].sets
    .map(
      set =>
        before.songs[0].sets.find(old => old.id === set.id)?.number ?? 'new',
    )
    .join(' ');
const marksOf = ({ show }) =>
  show.songs[0].performers.map(each => each.changes);

test('an identical file changes nothing', () => {
  const { show, preview, retiredSets } = rewrite(original, lineDraft(STOPS));
  expect(show.songs).toEqual(original.songs);
  expect(preview).toMatchObject({
    setsAdded: [],
    setsRemoved: [],
    performersChanged: 0,
  });
  expect(retiredSets).toEqual([]);
});

test('the same spots on another grid are no change', () => {
  const grid = footballGrid({ stepsPerFiveYards: 6 });
  expect(marksOf(rewrite(original, { ...lineDraft(STOPS), grid }))).toEqual([
    [],
    [],
    [],
  ]);
});

test.each([
  ['inserted', [0, 8, 11, 16, 24], '1 2 new 3 4'],
  ['inserted first', [-8, 0, 8, 16, 24], 'new 1 2 3 4'],
  ['removed', [0, 16, 24], '1 3 4'],
  ['redrawn', [0, 8, 19, 24], '1 2 3 4'],
  ['redrawn after an insertion', [0, 3, 8, 19, 24], '1 new 2 3 4'],
  ['swapped', [0, 16, 8, 24], '1 3 2 4'],
  ['all redrawn', [1, 9, 17], '1 2 3'],
])('sets keep their ids when one is %s', (_, stops, expected) => {
  expect(origins(rewrite(original, lineDraft(stops)))).toBe(expected);
});

test('a hold is told from the set that it repeats by its counts', () => {
  const held = showOf(drill(lineDraft([0, 8, 8, 16], { at: [0, 8, 24, 32] })));
  const draft = lineDraft([0, 8, 8, 8, 16], { at: [0, 8, 12, 28, 36] });
  expect(origins(rewrite(held, draft), held)).toBe('1 2 new 3 4');
});

test('an inserted set marks itself and the move out of it, until the drill changes again', () => {
  const draft = lineDraft([0, 8, 11, 16, 24]);
  const first = rewrite(original, draft);
  expect(first.preview).toMatchObject({
    setsAdded: ['3'],
    performersChanged: 3,
  });
  expect(marksOf(first)[0]).toEqual([
    { setIndex: 2, was: null },
    { setIndex: 3, was: { x: 96, y: 10 } },
  ]);
  expect(marksOf(rewrite(first.show, draft))).toEqual(marksOf(first));
});

test('a new path to the same dot is marked for that performer only', () => {
  const draft = lineDraft(STOPS);
  draft.cast[1].at = march([0, 0, 12], [4, 4, 15], [8, 8, 12], [24, 24, 12]);
  expect(marksOf(rewrite(original, draft))).toEqual([
    [],
    [{ setIndex: 1, was: { x: 88, y: 12 } }],
    [],
  ]);
});

test("a removed set's notes go to the nearest set", () => {
  const before = showOf(drill(lineDraft(STOPS, { at: [0, 8, 12, 28] })));
  const { sets } = before.songs[0];
  const { retiredSets, preview } = rewrite(
    before,
    lineDraft([0, 8, 24], { at: [0, 8, 28] }),
  );
  expect(retiredSets).toEqual([
    { setId: sets[2].id, number: '3', successorId: sets[1].id },
  ]);
  expect(preview.setsRemoved).toEqual(['3']);
});

test('a relabeled performer is listed, and sets still match if all are', () => {
  expect(
    rewrite(original, lineDraft(STOPS, { labels: ['T1', 'T2', 'M1'] })).preview,
  ).toMatchObject({
    labelsAdded: ['M1'],
    labelsRemoved: ['T3'],
    performersChanged: 0,
  });
  expect(
    origins(
      rewrite(original, lineDraft([0, 16, 24], { labels: ['A', 'B', 'C'] })),
    ),
  ).toBe('1 3 4');
});

test('staff are warned when made-up labels may have passed to other people', () => {
  const blanks = length => lineDraft(STOPS, { labels: Array(length).fill('') });
  const noticesWith = length =>
    rewrite(showOf(drill(blanks(2))), blanks(length)).preview.notices.join();
  expect(noticesWith(1)).toContain('Unlabeled 1 may now be somebody else');
  expect(noticesWith(2)).not.toContain('somebody else');
});

test.each([
  [
    [fileOf('New.3da', bytesOf().subarray(0, 99))],
    'New.3da: It is cut short or damaged.',
  ],
  [[audio('Mix.wav')], 'No drill is among these files.'],
  [[drill(), drill()], 'Pick just one .3da'],
])('a replacement must be one whole export (%#)', (files, message) => {
  expect(() =>
    rewriteSong(original, original.songs[0].id, files, randomUUID),
  ).toThrow(message);
});
