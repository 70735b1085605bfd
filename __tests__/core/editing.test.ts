import { randomUUID } from 'node:crypto';

import {
  addFiles,
  changeShow,
  changeSong,
  removeSong,
} from '@core/show/editing';
import { filesOf, RefusedChange } from '@core/show/show';

import { audio, drill, floor, picture, showOf } from './support/drill';

const show = showOf(
  drill({ grid: floor({ cover: '/Floors/sun.png' }) }),
  drill({ title: 'Closer', firstSet: 40 }),
  audio('Closer.wav'),
);
const [opener, closer] = show.songs.map(song => song.id);
const titlesIn = ({ songs }) =>
  songs.map(song => `${song.index} ${song.title}`);

test('staff rename the show and its songs', () => {
  expect(changeShow(show, { title: 'Sunrise' }).title).toBe('Sunrise');
  expect(titlesIn(changeSong(show, closer, { title: 'Finale' }))).toEqual([
    '0 Opener',
    '1 Finale',
  ]);
});

test('a new order lists each song once', () => {
  expect(titlesIn(changeShow(show, { songOrder: [closer, opener] }))).toEqual([
    '0 Closer',
    '1 Opener',
  ]);
  for (const songOrder of [[opener], [opener, opener], [opener, 'gone']]) {
    expect(() => changeShow(show, { songOrder })).toThrow(RefusedChange);
  }
});

test('a removed song takes its files with it, but the last song stays', () => {
  const rest = removeSong(show, closer);
  expect(filesOf(rest).map(file => file.name)).toEqual(['Opener.3da']);
  expect(() => removeSong(rest, opener)).toThrow('A show needs a song.');
});

test('an added song goes in by its first set', () => {
  const ballad = drill({ title: 'Ballad', firstSet: 20 });
  expect(titlesIn(addFiles(show, [ballad], {}, randomUUID))).toEqual([
    '0 Opener',
    '1 Ballad',
    '2 Closer',
  ]);
});

test('drill is neither added twice nor attached to a song', () => {
  expect(() => addFiles(show, [drill()], {}, randomUUID)).toThrow(
    'Opener.3da is already in this show.',
  );
  expect(() =>
    addFiles(show, [drill()], { songId: closer }, randomUUID),
  ).toThrow('Opener.3da is drill.');
});

test('any picture can stand for a missing one', () => {
  const file = picture('IMG_1.jpg');
  const { songs } = addFiles(
    show,
    [file],
    { pictureName: 'sun.png' },
    randomUUID,
  );
  expect(songs[0].surface.floorCover?.shapes[0].picturePath).toBe(file.path);
});

test("a tempo for another song's set is refused", () => {
  const tempo = { setId: show.songs[1].sets[1].id, bpm: 90 };
  expect(() => changeSong(show, opener, { tempo })).toThrow(
    'That set is no longer in the song.',
  );
});
