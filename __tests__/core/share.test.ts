import { backdropOf, studentShare } from '@core/show/share';

import { castOf, drill, march, showOf, songsOf } from './support/drill';

const { songs } = showOf(
  drill({ cast: castOf('T1', 'T3', 'B7') }),
  drill({ title: 'Closer', firstSet: 9, cast: castOf('B7') }),
);

test.each([
  ['T3', [['T3'], []]],
  ['Z9', [[], []]],
  [null, [[], []]],
])('a student linked to %s receives %j', (label, labels) => {
  expect(
    studentShare(songs, label).map(song =>
      song.performers.map(each => each.label),
    ),
  ).toEqual(labels);
});

test('a dot of the backdrop tells its section and nothing else about who it is', () => {
  const [{ dots }] = backdropOf(songs, ['T', null]);
  expect(dots.map(dot => [dot.symbol, dot.inSection])).toEqual([
    ['B', false],
    ['T', true],
    ['T', true],
  ]);
  expect(Object.keys(dots[0]).sort()).toEqual([
    'color',
    'inSection',
    'positions',
    'restyles',
    'symbol',
  ]);
});

test('the order of the dots owes nothing to the cast, even if all start on one spot', () => {
  const cast = [1, 2, 3].map(x => ({
    label: `T${x}`,
    at: march([0, 0, 0], [8, x, 8]),
  }));
  const dotsOf = members =>
    backdropOf(songsOf({ cast: members }), [null])[0].dots;
  expect(dotsOf([...cast].reverse())).toEqual(dotsOf(cast));
});
