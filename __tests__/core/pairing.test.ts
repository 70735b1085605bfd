import { randomUUID } from 'node:crypto';

import { addFiles } from '@core/show/editing';

import { audio, drill, measured, showOf, sync } from './support/drill';

const opener = drill({ title: 'Rise Up!' }, 'Mvt 1.3da');
const closer = drill({ title: 'Café Finale' }, 'Mvt 2.3da');

/** The audio and sync file of each export. */
const pairsIn = show =>
  show.exports.map(each =>
    [each.audio?.name, each.sync?.name].filter(Boolean).join(' + '),
  );

test.each([
  [
    'by title',
    [audio('cafe%20finale.mp3'), audio('RISE_UP.wav')],
    ['RISE_UP.wav', 'cafe%20finale.mp3'],
  ],
  ['by file name', [audio('mvt-2.mp3')], ['', 'mvt-2.mp3']],
  [
    'by the name in the sync file first',
    [
      sync('Mvt 1.snc', 'C:\\Mvt 2.wav'),
      audio('Mvt 1.wav'),
      audio('Mvt 2.wav'),
    ],
    ['Mvt 1.wav', 'Mvt 2.wav + Mvt 1.snc'],
  ],
  [
    'with audio saved in another format',
    [
      sync('Mvt 1.snc', '/Music/Take 3.wav'),
      audio('take 3.mp3'),
      audio('Mvt 1.wav'),
    ],
    ['take 3.mp3 + Mvt 1.snc', ''],
  ],
  [
    'with audio named as the sync file is',
    [sync('Final.snc', 'Rise Up.wav'), audio('Final.wav')],
    ['Final.wav + Final.snc', ''],
  ],
  [
    'with one recording that both name',
    [
      sync('Mvt 1.snc', 'All.wav'),
      sync('Mvt 2.snc', 'All.wav'),
      audio('All.wav'),
    ],
    ['All.wav + Mvt 1.snc', 'All.wav + Mvt 2.snc'],
  ],
  ['not between two songs', [audio('Track.wav')], ['', '']],
  ['not between two files', [audio('Mvt 1.wav'), audio('Mvt 1.mp3')], ['', '']],
  [
    'not by what is left over',
    [audio('Mvt 1.wav'), audio('Track.wav')],
    ['Mvt 1.wav', ''],
  ],
])('two songs are paired %s', (_, files, pairs) => {
  expect(pairsIn(showOf(closer, ...files, opener))).toEqual(pairs);
});

test('a lone audio file goes with a lone drill, and with each of its parts', () => {
  const track = audio('Track.wav');
  const { songs } = showOf(drill({ sheet: measured('2', '1') }), track);
  expect(songs.map(song => song.audioPath)).toEqual([track.path, track.path]);
});

test('a percent sign that encodes nothing is kept', () => {
  const { exports } = showOf(opener, sync('x.snc', 'C:\\100%Beats.wav'));
  expect(exports[0].sync?.audioName).toBe('100%Beats.wav');
});

test('two audio files that name nothing are both skipped', () => {
  expect(showOf(opener, audio('A.wav'), audio('B.wav')).skipped).toEqual([
    expect.stringContaining("A.wav was skipped. It isn't clear which song"),
    expect.stringContaining('B.wav was skipped.'),
  ]);
});

describe('files added later', () => {
  const add = (show, files, query = {}) =>
    pairsIn(addFiles(show, files, query, randomUUID));

  test('a lone audio file goes with a new song, unless it is named for an old one', () => {
    expect(add(showOf(opener), [closer, audio('Track.wav')])).toEqual([
      '',
      'Track.wav',
    ]);
    expect(add(showOf(opener), [closer, audio('Rise Up.wav')])).toEqual([
      'Rise Up.wav',
      '',
    ]);
  });

  test('a file goes to the song that staff chose, whatever its name', () => {
    const show = showOf(opener, closer);
    expect(
      add(show, [audio('Rise Up.wav')], { songId: show.songs[1].id }),
    ).toEqual(['', 'Rise Up.wav']);
  });

  test('a sync file finds the song that has its audio', () => {
    const show = addFiles(
      showOf(opener, audio('Track.wav')),
      [closer],
      {},
      randomUUID,
    );
    expect(add(show, [sync('x.snc', 'Track.wav')])).toEqual([
      'Track.wav + x.snc',
      '',
    ]);
  });

  test('an addition of which nothing is used is refused', () => {
    expect(() => add(showOf(opener, closer), [audio('Track.wav')])).toThrow(
      'Track.wav was skipped.',
    );
  });
});
