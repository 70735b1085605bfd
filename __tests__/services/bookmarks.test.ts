import { bookmarkOf, placeOf } from '@/services/drill/bookmarks';

/** Each song is given as the counts of its sets, by their ids. */
const songsOf = (...songs) =>
  songs.map(song => ({
    sets: Object.entries(song).map(([id, counts]) => ({ id, counts })),
  }));
const at = (songIndex, setIndex, count) => ({ songIndex, setIndex, count });

const SONGS = songsOf({ a: 0, b: 8 }, { c: 0, d: 16 });

it.each([
  ['is as it was', SONGS, 12, at(1, 1, 12)],
  ['has moved', songsOf({ c: 0, x: 4, d: 16 }), 12, at(0, 2, 12)],
  ['is now too short for the count', songsOf({ c: 0, d: 8 }), 12, at(0, 1, 8)],
  ['has grown past the dot', songsOf({ c: 0, d: 24 }), 16, at(0, 1, 24)],
  ['is gone', songsOf({ x: 32, y: 8 }), 12, at(0, 0, 32)],
])('a bookmark opens on a set that %s', (_, rewritten, count, place) => {
  const bookmark = bookmarkOf(SONGS, at(1, 1, count), null);
  expect(placeOf(rewritten, bookmark)).toEqual(place);
});

it('a bookmark whose set was cut stays where that set stood in its song', () => {
  const named = songs =>
    songs.map((song, id) => ({ ...song, id: `song ${id}` }));
  const bookmark = bookmarkOf(named(SONGS), at(1, 1, 12), null);
  expect(
    placeOf(named(songsOf({ a: 0 }, { c: 0, e: 4, f: 8 })), bookmark),
  ).toEqual(at(1, 1, 4));
  expect(placeOf(named(songsOf({ a: 0 }, { c: 0 })), bookmark)).toEqual(
    at(1, 0, 0),
  );
});

it('a show with no bookmark opens on its first set', () => {
  expect(placeOf(SONGS, null)).toEqual(at(0, 0, 0));
});
