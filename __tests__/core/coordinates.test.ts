import { footballGrid } from '@dev/writer/grids';

import { coordinateAt, fieldWith, floor, spot } from './support/drill';

describe('on a field', () => {
  test.each([
    [-21.75, 'Side 1: 2.25 steps inside 35'],
    [17, 'Side 2: 1 step outside 40'],
    [16, 'Side 2: On 40'],
    [16.12, 'Side 2: On 40'],
    [16.125, 'Side 2: 0.25 steps outside 40'],
    [-0.1, 'On 50'],
    [-3, 'Side 1: 3 steps outside 50'],
    [-12, 'Side 1: 4 steps inside 40'],
    [12, 'Side 2: 4 steps outside 45'],
    [4, 'Side 2: 4 steps outside 50'],
    [12.05, 'Side 2: 4 steps inside 40'],
    [-88, 'Side 1: 8 steps outside goal line'],
  ])('%d steps from the 50 is %s', (x, text) => {
    expect(coordinateAt(spot(x, 10)).sideToSide).toBe(text);
  });

  test.each([
    [29, '1 step behind front hash'],
    [84, 'On back sideline'],
    [-3, '3 steps in front of front sideline'],
    [90, '6 steps behind back sideline'],
    [14, '14 steps behind front sideline'],
    [42, '14 steps in front of back hash'],
    [70, '14 steps in front of back sideline'],
  ])('%d steps from the front is %s', (y, text) => {
    expect(coordinateAt(spot(0, y)).frontToBack).toBe(text);
  });

  test.each([
    [-21.75, 'Side 1: 2.25 steps from 35, toward 40'],
    [2, 'Side 2: 2 steps from 50, toward 45'],
    [74, 'Side 2: 2 steps from 5, toward goal line'],
    [-82, 'Side 1: 2 steps from goal line, toward end zone'],
    [16, 'Side 2: On 40'],
  ])('%d steps from the 50 is also %s', (x, text) => {
    expect(coordinateAt(spot(x, 10), undefined, 'from').sideToSide).toBe(text);
  });

  test.each([
    [[-6.25, 6.25], 7.5, '2 steps in front of front hash'],
    [[-3.083, 3.083], -3.708, '1 step behind back hash'],
    [[-9.666667, 8.75], -9.667, 'On back hash'],
    [[-8.75, -6.25, 6.25, 8.75], 6.25, 'On front college hash'],
    [[-8.75, -6.25, 6.25, 8.75], 7.5, '2 steps in front of front college hash'],
    [[-8.75, -6.25, 6.25, 8.75], -8.75, 'On back high school hash'],
    [[-6.667, -3.083, 3.083, 6.667], 3.083, 'On front pro hash'],
    [[], 20, '10 steps behind front sideline'],
  ])('with hashes at %j, %d yards is %s', (hashes, y, text) => {
    expect(
      coordinateAt({ x: 0, y }, footballGrid({ hashes })).frontToBack,
    ).toBe(text);
  });

  test('nothing is measured from the end zone or from past the sidelines', () => {
    const grid = fieldWith(
      'BORD -60 -30 65 40',
      'VTMJ -60 1 `',
      'VTMJ -55 1 `',
      'HZMJ 40 0 `',
    );
    expect(coordinateAt(spot(-95, -20), grid)).toEqual({
      sideToSide: 'Side 1: 15 steps outside goal line',
      frontToBack: '20 steps in front of front sideline',
    });
    expect(coordinateAt(spot(0, 14), grid)).toEqual({
      sideToSide: 'On 50',
      frontToBack: '14 steps behind front sideline',
    });
  });

  test('nothing is measured from a minor hash or a tick', () => {
    const grid = fieldWith('HZHM 20 `', 'HZTK 20', 'VTTK 1.25');
    expect(coordinateAt(spot(2, 10), grid)).toEqual({
      sideToSide: 'Side 2: 2 steps outside 50',
      frontToBack: '10 steps behind front sideline',
    });
  });

  test("steps are the grid's own in each direction", () => {
    expect(
      coordinateAt({ x: -6.25, y: 21.25 }, fieldWith('GRID 6 5 8 5')),
    ).toEqual({
      sideToSide: 'Side 1: 2 steps outside 45',
      frontToBack: '6 steps behind front sideline',
    });
  });
});

describe('on a floor', () => {
  const plain = floor({ labeled: false });
  const metric = floor({
    unit: 'meters',
    width: 24,
    depth: 16,
    stepLength: 0.5,
    lineSpacing: 4,
    labeled: false,
  });
  const lineless = ['UNIT 2', 'GRID 1 2 1 2', 'BORD -30 -20 40 24'];

  test.each([
    [
      'Side 1: 1 step inside line 2',
      '2 steps in front of line C',
      -22,
      12,
      floor(),
    ],
    ['On line 5', '2 steps behind line A', 0, 20, floor()],
    ['On center line', 'On front edge', 0, 24, plain],
    ['Side 2: 1 step outside 16 ft line', 'On 8 ft line', 18, 16, plain],
    [
      'Side 1: 2 steps outside edge',
      '1 step behind 40 ft line',
      -44,
      -18,
      plain,
    ],
    [
      'Side 1: 2 steps outside 4 m line',
      '1 step behind center line',
      -5,
      -0.5,
      metric,
    ],
    ['Side 2: 2 steps outside center line', 'On back edge', 4, -20, lineless],
  ])('%s, %s', (sideToSide, frontToBack, x, y, grid) => {
    expect(coordinateAt({ x, y }, grid)).toEqual({ sideToSide, frontToBack });
  });

  test('two lines with one label are told apart', () => {
    const grid = [...lineless, 'HZMJ 12 1 1', 'HZMJ -12 1 1'];
    expect(coordinateAt({ x: 0, y: -12 }, grid).frontToBack).toBe(
      'On back line 1',
    );
  });
});
