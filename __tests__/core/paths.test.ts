import { moveOf } from '@core/drill/move';
import { turnsText } from '@core/drill/phrases';
import { positionAt } from '@core/drill/track';
import { trackOf } from '@core/drill/unpacking';

import {
  bezier,
  castOf,
  circling,
  march,
  moveAlong,
  moveThrough,
  rowsAt,
  songOf,
  standAt,
} from './support/drill';

const songOfPaths = (paths, counts = 16) =>
  songOf({
    cast: castOf(...paths.map((at, place) => ({ label: `T${place}`, at }))),
    sheet: rowsAt(0, counts),
  });

describe('a path takes its simplest form', () => {
  function positionOf(at) {
    const { performers, sets } = songOfPaths([at]);
    return positionAt(trackOf(performers[0], sets), 1);
  }

  test('a line', () => {
    expect(positionOf(march([0, 0, 10], [16, 7, 13]))).toEqual({
      x: 87,
      y: 13,
      pathType: 'straight',
    });
  });

  test('a Bézier', () => {
    expect(positionOf(bezier([0, 10], [8, 20], [16, 10], 16))).toEqual({
      x: 96,
      y: 10,
      pathType: 'curve',
      control: { x: expect.closeTo(88), y: expect.closeTo(20) },
    });
  });

  test('waypoints', () => {
    expect(
      positionOf(march([0, 0, 10], [4, 0, 10], [9, 7, 10], [16, 7, 13]))
        .waypoints,
    ).toEqual([
      { count: 4, x: 80, y: 10 },
      { count: 9, x: 87, y: 10 },
    ]);
  });
});

test.each([
  ['a bow of 0.19 step', [4, 4, 10.19], 'straight'],
  ['a bow of 0.21 step', [4, 4, 10.21], 'curve'],
  ['an overshoot of 0.1 step', [4, 8.1, 10], 'straight'],
  ['an overshoot of 0.15 step', [4, 8.15, 10], 'curve'],
  ['a hold', [4, 0, 10], 'straight'],
])('the shape of a move with %s', (_, knot, shape) => {
  expect(moveThrough([0, 0, 10], knot, [8, 8, 10]).shape).toBe(shape);
});

describe('turns', () => {
  test.each([
    [
      'a flank',
      [
        [12, 12, 10],
        [16, 12, 14],
      ],
      'Turn on count 12',
    ],
    [
      'two flanks',
      [
        [4, 4, 10],
        [8, 4, 14],
        [12, 8, 14],
      ],
      'Turn on counts 4 and 8',
    ],
    [
      'a turn to the rear',
      [
        [4, 4, 10],
        [8, 0, 10],
      ],
      'Turn on count 4',
    ],
    [
      'a corner with a hold in it',
      [
        [4, 4, 10],
        [8, 4, 10],
        [12, 4, 14],
      ],
      'Turn on count 4',
    ],
    [
      'a corner between counts',
      [
        [4.5, 4.5, 10],
        [8, 4.5, 13.5],
      ],
      'Turn on counts 4–5',
    ],
    [
      'a bend of 27°',
      [
        [4, 4, 10],
        [8, 8, 12],
      ],
      null,
    ],
    [
      'a bend of 32°',
      [
        [4, 4, 10],
        [8, 8, 12.5],
      ],
      'Turn on count 4',
    ],
    [
      'a sideways snap',
      [
        [7, 7, 10],
        [8, 7, 10.1],
      ],
      null,
    ],
  ])('%s', (_, knots, text) => {
    expect(turnsText(moveThrough([0, 0, 10], ...knots).turns)).toBe(text);
  });

  test.each([1.5, 2, 3])('a 12-count circle of radius %d has none', radius => {
    expect(moveAlong(circling(radius, 30, 7), 12).turns).toEqual([]);
  });
});

describe('follow the leader', () => {
  function shapesOf(...paths) {
    const song = songOfPaths(paths);
    return song.performers.map(performer => moveOf(song, performer, 1).shape);
  }
  const corner = march([-40, -40, 10], [0, 0, 10], [40, 0, 50]);
  const behindCorner = steps => count => corner(count - steps);

  test('is everybody but the leader, whatever the cast order', () => {
    expect(shapesOf(...[7, 3, 5].map(behindCorner))).toEqual([
      'followLeader',
      'curve',
      'followLeader',
    ]);
  });

  test('holds where the corner falls between counts', () => {
    expect(shapesOf(...[3.5, 5.75, 8.1].map(behindCorner))).toEqual([
      'curve',
      'followLeader',
      'followLeader',
    ]);
  });

  test('holds behind a leader who is already past the corner', () => {
    expect(shapesOf(...[0, 2].map(behindCorner))).toEqual([
      'straight',
      'followLeader',
    ]);
  });

  test('holds along an arc', () => {
    expect(shapesOf(circling(10, 5, 12), circling(10, 5))).toEqual([
      'curve',
      'followLeader',
    ]);
  });

  test('is not a gate, or a block that flanks or turns back together', () => {
    const flank = x => march([0, x, 10], [8, x + 8, 10], [16, x + 8, 18]);
    const turnBack = x => march([0, x, 10], [14, x + 14, 10], [16, x + 12, 10]);
    expect(shapesOf(circling(10, 5), circling(12, 5))).toEqual([
      'curve',
      'curve',
    ]);
    expect(shapesOf(flank(0), flank(2))).toEqual(['curve', 'curve']);
    expect(shapesOf(turnBack(0), turnBack(2))).toEqual(['curve', 'curve']);
  });

  test('is not passing somebody who stands', () => {
    expect(shapesOf(behindCorner(4), standAt(0, 12))).toEqual([
      'curve',
      'hold',
    ]);
  });
});
