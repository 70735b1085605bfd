import { legsText, moveSummary, paceText, whenText } from '@core/drill/phrases';
import { footballGrid } from '@dev/writer/grids';
import { through } from '@dev/writer/paths';

import { floor, moveAlong, moveOfStrides, moveThrough } from './support/drill';

describe('step size', () => {
  test.each([
    [16, 16, '8 to 5', false],
    [12, 16, '10.7 to 5', false],
    [16, 8, '4 to 5', false],
    [16.1, 8, '4 to 5', false],
    [16.5, 8, '3.9 to 5', true],
    [0.64, 16, '200 to 5 (0.75 steps)', false],
    [0.16, 8, 'Hold', false],
    [0, 8, 'Hold', false],
  ])('%d steps in %d counts is %s', (steps, counts, text, largeStep) => {
    const move = moveThrough([0, 0, 10], [counts, steps, 10]);
    expect([paceText(move), move.largeStep]).toEqual([text, largeStep]);
  });

  test('goes by real distance on any grid', () => {
    const sizeOf = (distance, grid) =>
      moveAlong(through([0, 0, 0], [8, distance, 0]), 8, grid).stepSize;
    expect(sizeOf(5, footballGrid({ stepsPerFiveYards: 6 }))).toBe(8);
    expect(sizeOf(15, floor())).toBe(8);
    expect(sizeOf(4.572, floor({ unit: 'meters' }))).toBe(8);
  });

  test('goes by the length of the path around a corner', () => {
    expect(moveThrough([0, 0, 10], [8, 8, 10], [16, 8, 18]).stepSize).toBe(8);
  });

  test("is that of the set's largest step", () => {
    expect(moveOfStrides(0.5, 0.5, 2, 2, 0).stepSize).toBe(4);
  });
});

describe('legs', () => {
  test.each([
    ['a hold first', [0, 0, 1, 1, 1], 'Hold 2, then 3 at 8 to 5'],
    ['a hold in a set of two counts', [0, 1], 'Hold 1, then 1 at 8 to 5'],
    ['a change of pace', [1, 1, 0.5, 0.5], '2 at 8 to 5, then 2 at 16 to 5'],
    [
      'an odd count between paces',
      [1, 1, 0.8, 0.4, 0.4],
      '2 at 8 to 5, then 3 at 15 to 5',
    ],
    ['two odd counts between paces', [1, 1, 0.8, 0.6, 0.4, 0.4], null],
    ['a change of 15%', [1, 1, 1.15, 1.15], null],
    ['an odd last stride', [1, 1, 1, 0.4], null],
    ['a snap before a hold', [1, 1, 0.1, 0], '2 at 8 to 5, then hold 2'],
    [
      'a short step before a hold',
      [0.35, 0.35, 0.1, 0],
      '3 at 30 to 5, then hold 1',
    ],
    ['a snap within a hold', [0, 0.15, 0, 1, 1], 'Hold 3, then 2 at 8 to 5'],
    [
      'many legs',
      [1, 0, 1, 0, 2, 0],
      '3 short moves between 4 to 5 and 8 to 5, holding 3 counts in all',
    ],
  ])('with %s', (_, strides, text) => {
    expect(legsText(moveOfStrides(...strides).legs)).toBe(text);
  });

  test.each([-40, -17, 0, 3, 29])(
    'a change of exactly 20%% starts none, from %d',
    x => {
      expect(
        moveThrough([0, x, 10], [5, x + 5, 10], [10, x + 9, 10]).legs,
      ).toHaveLength(1);
      expect(
        moveThrough([0, x, 10], [5, x + 5, 10], [10, x + 11, 10]).legs,
      ).toHaveLength(1);
    },
  );

  test('are part of the summary of a move', () => {
    expect(moveSummary(moveOfStrides(0, 0, 1, 1))).toBe(
      '4 counts, straight, hold 2, then 2 at 8 to 5',
    );
    expect(moveSummary(moveOfStrides(0))).toBe('1 count, hold');
  });
});

describe('the midway', () => {
  test('is the spot at half the counts', () => {
    const move = moveThrough([0, 0, 10], [16, 16, 10]);
    expect(move.midway).toEqual({ count: 8, x: 88, y: 10 });
    expect(move.marchingMidway).toBeNull();
  });

  test('falls between two counts of an odd set', () => {
    expect(moveThrough([0, 0, 10], [15, 15, 10]).midway).toEqual({
      count: 7.5,
      x: 87.5,
      y: 10,
    });
    expect([8, 7.5].map(whenText)).toEqual([
      'count 8',
      'between counts 7 and 8',
    ]);
  });

  test('has a second for the part of a set that moves', () => {
    expect(moveThrough([0, 0, 10], [8, 0, 10], [16, 8, 10])).toMatchObject({
      midway: { count: 8, x: 80 },
      marchingMidway: { count: 12, x: 84 },
    });
  });

  test('is absent from a hold', () => {
    expect(moveOfStrides(0, 0)).toMatchObject({
      midway: null,
      marchingMidway: null,
    });
  });
});
