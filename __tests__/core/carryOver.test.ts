import { changeShow, changeSong, removeSong } from '@core/show/editing';

import {
  audio,
  drill,
  floor,
  measured,
  picture,
  showOf,
} from './support/drill';
import { lineDraft, rewrite } from './support/rewrites';

test('titles, order, audio, covers and where the music starts survive a rewrite', () => {
  const grid = floor({ cover: '/Floors/sun.png' });
  const [music, cover] = [audio('Opener.wav'), picture('sun.png')];
  const imported = showOf(
    drill({ ...lineDraft([0, 8]), grid }),
    drill({ title: 'Closer', firstSet: 9 }),
    music,
    cover,
  );
  const [opener, closer] = imported.songs.map(song => song.id);
  const edited = changeSong(
    changeShow(imported, { title: 'Sunrise', songOrder: [closer, opener] }),
    opener,
    { title: 'Dawn', audioStartMs: 900 },
  );

  const { show, preview } = rewrite(edited, { ...lineDraft([0, 4, 8]), grid });
  expect(show).toMatchObject({
    title: 'Sunrise',
    songs: [
      { id: closer },
      {
        id: opener,
        title: 'Dawn',
        audioPath: music.path,
        audioStartMs: 900,
        surface: { floorCover: { shapes: [{ picturePath: cover.path }] } },
      },
    ],
  });
  expect(preview.notices[0]).toContain('goes from 8 to 16 counts');
});

test('a rewrite may bring new audio', () => {
  const music = audio('Take 2.wav');
  const { show } = rewrite(showOf(drill(), audio('Take 1.wav')), {}, music);
  expect(show.songs[0].audioPath).toBe(music.path);
});

describe('a tempo of 60 from set 3 on', () => {
  const imported = showOf(
    drill(lineDraft([0, 8, 16, 24], { at: [0, 8, 12, 28] })),
  );
  const [{ id, sets }] = imported.songs;
  const before = changeSong(imported, id, {
    tempo: { setId: sets[2].id, bpm: 60 },
  });

  test.each([
    [
      'a set is inserted earlier',
      [0, 3, 8, 16, 24],
      [0, 8, 16, 20, 36],
      [120, 120, 60, 60],
    ],
    [
      'its move is split in two',
      [0, 8, 11, 16, 24],
      [0, 8, 10, 12, 28],
      [120, 60, 60, 60],
    ],
    ['its set is removed', [0, 8, 24], [0, 8, 28], [120, 60]],
    ['the ending is cut', [0, 8], [0, 8], [120]],
  ])('stays with its music when %s', (_, stops, at, tempos) => {
    const { show } = rewrite(before, lineDraft(stops, { at }));
    expect(show.songs[0].sets.slice(1).map(set => set.tempoBpm)).toEqual(
      tempos,
    );
  });
});

describe('a file of several parts', () => {
  const inParts = (stops, ...measures) => ({
    ...lineDraft(stops),
    sheet: measured(...measures),
  });
  const twoParts = inParts([0, 8, 16, 24, 32], '1', '2', '1', '2');
  const imported = showOf(drill(twoParts));
  const ballad = imported.songs[1].id;
  const before = changeSong(imported, ballad, { title: 'Ballad' });
  const titlesIn = ({ show }) => show.songs.map(song => song.title);
  const setIdsIn = show =>
    show.songs.flatMap(song => song.sets.map(set => set.id));

  test('keeps a removed part out', () => {
    expect(
      titlesIn(rewrite(removeSong(before, before.songs[0].id), twoParts)),
    ).toEqual(['Ballad']);
  });

  test('keeps a title with its sets when a part is added before them', () => {
    const result = rewrite(
      before,
      inParts([0, 8, 16, 18, 20, 24, 32], '1', '2', '1', '2', '1', '2'),
    );
    expect(titlesIn(result)).toEqual([
      'Opener, part 1',
      'Opener, part 2',
      'Ballad',
    ]);
    expect(result.show.songs[2].id).toBe(ballad);
  });

  test('keeps every set when the parts are joined, and when they are split again', () => {
    const joined = rewrite(
      before,
      inParts([0, 8, 16, 24, 32], '1', '2', '3', '4'),
    );
    const split = rewrite(joined.show, twoParts);
    expect([joined, split].map(titlesIn)).toEqual([
      ['Opener'],
      ['Opener, part 1', 'Opener, part 2'],
    ]);
    expect(setIdsIn(joined.show)).toEqual(setIdsIn(before));
    expect(setIdsIn(split.show)).toEqual(setIdsIn(before));
  });
});
