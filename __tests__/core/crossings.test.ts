import { crossingsText, landingsText } from '@core/drill/phrases';
import { through } from '@dev/writer/paths';

import {
  bezier,
  fieldWith,
  floor,
  march,
  moveAlong,
  moveThrough,
} from './support/drill';

/** Side to side through knots of [count, steps from the 50]. Side 2's 40 is at 16. */
const across = knots => moveThrough(...knots.map(knot => [...knot, 10]));

describe('crossings', () => {
  test.each([
    [
      'an even move',
      [
        [0, 12],
        [8, 20],
      ],
      'Side 2 40 on count 4',
    ],
    [
      'several lines',
      [
        [0, 10],
        [20, -10],
      ],
      'Side 2 45 on count 2, 50 on count 10 and Side 1 45 on count 18',
    ],
    [
      'a hold first',
      [
        [0, 12],
        [8, 12],
        [16, 20],
      ],
      'Side 2 40 on count 12',
    ],
    [
      'over and back',
      [
        [0, 14],
        [4, 18],
        [8, 14],
      ],
      'Side 2 40 on count 2 and Side 2 40 on count 6',
    ],
    [
      'a wait on the line',
      [
        [0, 12],
        [4, 16],
        [8, 16],
        [12, 20],
      ],
      'Side 2 40 on count 4',
    ],
    [
      'a wait a hair short of the line',
      [
        [0, 12],
        [4, 15.9],
        [8, 15.9],
        [12, 20],
      ],
      'Side 2 40 on count 4',
    ],
    [
      'a line met at once',
      [
        [0, 15.8],
        [4, 22],
      ],
      'Side 2 40 on count 0.5',
    ],
    [
      'leaving a line',
      [
        [0, 15.9],
        [4, 20],
      ],
      '',
    ],
    [
      'arriving on a line',
      [
        [0, 12],
        [4, 16.1],
      ],
      '',
    ],
    [
      'touching a line',
      [
        [0, 12],
        [4, 16.1],
        [8, 12],
      ],
      '',
    ],
  ])('%s', (_, knots, text) => {
    expect(crossingsText(across(knots).crossings)).toBe(text);
  });

  test('marching along a line counts only if it leads across', () => {
    expect(moveThrough([0, 15.9, 4], [8, 16.1, 12]).crossings).toEqual([]);
    expect(
      moveThrough([0, 14, 4], [2, 16, 4], [6, 16, 8], [8, 18, 8]).crossings,
    ).toMatchObject([{ count: 2 }]);
  });

  test('count 3.5 falls in the step to count 4', () => {
    expect(moveThrough([0, 12.5, 10], [8, 20.5, 10]).crossings).toMatchObject([
      { count: 3.5, stepCount: 4, spot: { x: expect.closeTo(96), y: 10 } },
    ]);
  });

  test('a Bézier crosses a line that neither end is beyond', () => {
    const { crossings } = moveAlong(
      bezier([13, 4], [21, 10], [13, 16], 16),
      16,
    );
    expect(crossings.map(each => each.count)).toEqual([4, 12]);
  });

  test('no line past the goal line is listed', () => {
    const grid = fieldWith('BORD -60 -26.25 60 26.25', 'VTMJ 55 1 `');
    const { crossings } = moveAlong(march([0, 76, 10], [16, 92, 10]), 16, grid);
    expect(crossingsText(crossings)).toBe('Side 2 goal line on count 4');
  });

  test('hashes and sidelines are a second list', () => {
    const move = moveThrough([0, -2, -2], [32, 2, 30]);
    expect(crossingsText(move.crossings)).toBe('50 on count 16');
    expect(crossingsText(move.hashCrossings)).toBe(
      'front sideline on count 2 and front hash on count 30',
    );
  });

  test('a floor lists both directions together', () => {
    const move = moveAlong(through([0, -22, 12], [12, -10, -4]), 12, floor());
    expect(crossingsText(move.crossings)).toBe(
      'line C on count 3, Side 1 line 3 on count 6 and line D on count 9',
    );
    expect(move.hashCrossings).toEqual([]);
  });
});

describe('landings', () => {
  test.each([
    [
      'on the last count',
      [
        [0, 20],
        [8, 24],
      ],
      'Lands on the 35',
    ],
    [
      'before a hold',
      [
        [0, 20],
        [4, 24],
        [8, 24],
      ],
      'Lands on the 35 on count 4',
    ],
    [
      'slowly, a hair past the line',
      [
        [0, 23],
        [16, 24.1],
      ],
      'Lands on the 35',
    ],
    [
      'away and back',
      [
        [0, 24],
        [4, 26],
        [8, 24],
      ],
      'Lands on the 35',
    ],
    [
      'a hold on a line',
      [
        [0, 24],
        [8, 24],
      ],
      null,
    ],
    [
      'a quarter step short',
      [
        [0, 20],
        [8, 23.75],
      ],
      null,
    ],
  ])('%s', (_, knots, text) => {
    expect(landingsText(across(knots))).toBe(text);
  });

  test('two landings on different counts each name theirs', () => {
    expect(
      landingsText(moveThrough([0, -28, 32], [4, -24, 32], [8, -24, 28])),
    ).toBe('Lands on the 35 on count 4 and the front hash on count 8');
  });

  test('marching along a yard line lands only on the hash', () => {
    expect(landingsText(moveThrough([0, 24, 20], [8, 24, 28]))).toBe(
      'Lands on the front hash',
    );
  });
});
