import { findByLabel, performersByLabel, searchCast } from '@core/drill/labels';
import { moveOf } from '@core/drill/move';

import {
  bytesOf,
  castOf,
  drill,
  fileOf,
  measured,
  showOf,
  songOf,
  songsOf,
  spot,
} from './support/drill';

const performersOf = (...members) =>
  songOf({ cast: castOf(...members) }).performers;
const bare = (label, symbol, name = '') => ({ label, symbol, name });
const named = (label, name) => ({ label, name });

test.each([
  ['are trimmed', [' T1 ', '4'], ['T1', '4']],
  [
    'take symbols if a number repeats',
    [bare('4', 'M'), bare('4', 'T'), bare('5', 'T'), bare('6', '7'), 'G1'],
    ['M4', 'T4', 'T5', '6', 'G1'],
  ],
  ['are made up for blanks', ['', ' '], ['Unlabeled 1', 'Unlabeled 2']],
  ['are numbered if repeated', ['G1', 'G1', 'G1'], ['G1', 'G1 (2)', 'G1 (3)']],
  [
    "never take somebody else's",
    ['G1', 'G1', 'G1 (2)'],
    ['G1', 'G1 (3)', 'G1 (2)'],
  ],
  [
    'may repeat with their symbols',
    [bare('1', 'X'), bare('1', 'X')],
    ['X1', 'X1 (2)'],
  ],
])('labels %s', (_, members, labels) => {
  expect(performersOf(...members).map(each => each.label)).toEqual(labels);
});

test.each([
  [
    'by letters as typed',
    ['AS1', 'AS-2', 'T1', 't1', 'T2b'],
    ['AS', 'AS', 'T', 't', 'T'],
  ],
  [
    'under the name that most share',
    [named('T1', 'Trumpet 1'), named('T2', 'Trumpet 2'), named('T3', 'Ana')],
    ['Trumpet', 'Trumpet', 'Trumpet'],
  ],
  [
    'under no name that only half have',
    [named('T1', 'Ana'), named('T2', 'Ben')],
    ['T', 'T'],
  ],
  ['under the name of their only member', [named('U1', 'Tuba')], ['Tuba']],
  [
    'by a shared name, else by symbol',
    [
      bare('1', 'X', 'Bass 1'),
      bare('2', 'O', 'Bass 3'),
      bare('3', 'X', 'Ana'),
      bare('4', 'X', 'Ben'),
    ],
    ['Bass', 'Bass', 'X', 'X'],
  ],
  [
    'by symbol for punctuated numbers',
    [bare('1-2', 'X'), bare('#3', 'O')],
    ['X', 'O'],
  ],
  ['apart for blanks', [named('', 'Ana')], ['Unlabeled']],
])('sections go %s', (_, members, sections) => {
  expect(performersOf(...members).map(each => each.section)).toEqual(sections);
});

describe('frames', () => {
  const stepsOf = (song, place) =>
    moveOf(song, song.performers[place], 1).spots.map(({ x }) => x - 80);

  test.each([[[]], [['T2']]])(
    'somebody missing stays put, beside %j',
    others => {
      const at = count => ([2, 3, 6].includes(count) ? spot(count, 10) : null);
      const song = songOf({ cast: castOf({ label: 'T1', at }, ...others) });
      expect(stepsOf(song, 0)).toEqual([2, 2, 2, 3, 3, 3, 6, 6, 6]);
    },
  );

  test('are joined to the cast by id, in any order', () => {
    const bytes = bytesOf({
      cast: castOf({ label: 'T1', id: 900 }, { label: 'T2', id: 7 }),
    });
    for (const frame of [0, 3, 4]) {
      const start = bytes.indexOf('PAGE') + 12 + frame * 32;
      const entries = bytes.subarray(start, start + 28);
      entries.set([...entries.subarray(14), ...entries.subarray(0, 14)]);
    }
    const [song] = showOf(fileOf('Opener.3da', bytes)).songs;
    expect(stepsOf(song, 0)).toEqual(Array(9).fill(0));
    expect(stepsOf(song, 1)).toEqual(Array(9).fill(2));
  });

  test('colors and symbols change on counts of their own song', () => {
    const at = count => ({
      ...spot(0, 10),
      color: count < 5 ? '#000000' : '#ff8000',
      symbol: count < 20 ? 'T' : 'O',
    });
    const songs = songsOf({
      cast: [{ label: 'T1', at }],
      sheet: measured('1', '2', '1'),
    });
    expect(songs.map(song => song.performers[0])).toMatchObject([
      {
        color: '#000000',
        restyles: [{ fromCount: 5, color: '#ff8000', symbol: 'T' }],
      },
      { color: '#ff8000', restyles: [{ fromCount: 4, symbol: 'O' }] },
    ]);
  });
});

describe('finding a performer', () => {
  const across = (label, ...casts) => {
    const files = casts.map((cast, index) =>
      drill({ title: `Song ${index}`, cast: castOf(...cast) }),
    );
    return performersByLabel(showOf(...files).songs, label).map(
      each => each?.label,
    );
  };

  test.each(['T3', 't3', ' T 3', 'T–3', 'Ｔ３'])('"%s" finds T3', typed => {
    expect(across(typed, ['T3', 'T30'], ['B1'], ['T3'])).toEqual([
      'T3',
      undefined,
      'T3',
    ]);
  });

  test('never guesses between two', () => {
    expect(findByLabel(performersOf('t1', 'T1'), 't 1')).toBeUndefined();
    expect(findByLabel(performersOf('11-1'), '1-11')).toBeUndefined();
  });

  test('never gives t1 the drill of T1 in a song that t1 sits out', () => {
    expect(across('t1', ['t1', 'T1'], ['T1'])).toEqual(['t1', undefined]);
  });

  test('a made-up label holds within its own file only', () => {
    expect(across('Unlabeled 1', [''], [''])).toEqual([
      'Unlabeled 1',
      undefined,
    ]);
    expect(across('G1 (2)', ['G1', 'G1'], ['G1', 'G1'])).toEqual([
      'G1 (2)',
      undefined,
    ]);
    const parts = songsOf({ cast: castOf(''), sheet: measured('2', '1') });
    expect(performersByLabel(parts, 'Unlabeled 1')).toEqual(
      parts.map(part => part.performers[0]),
    );
  });

  test('a search groups by section, with T2 before T10', () => {
    const cast = performersOf('T10', 'T2', named('B1', 'Baritone'));
    const search = typed =>
      searchCast(cast, typed).map(({ entries }) =>
        entries.map(each => each.label),
      );
    expect(search('')).toEqual([['B1'], ['T2', 'T10']]);
    expect(search('t 1')).toEqual([['T10']]);
    expect(search('bari')).toEqual([['B1']]);
  });
});
