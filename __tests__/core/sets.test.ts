import { measureSpanText, measuresText } from '@core/drill/measures';
import { moveOf } from '@core/drill/move';

import {
  drill,
  march,
  measured,
  rowsAt,
  showOf,
  songOf,
  songsOf,
  visual,
} from './support/drill';

const outline = song =>
  song.sets.map(set => `${set.number}:${set.counts}`).join(' ');

describe('sets', () => {
  const kinds = (...subSets) =>
    subSets.map((subSet, row) => ({ count: row * 4, subSet }));

  test('sub-sets take letters', () => {
    const sheet = kinds(false, false, true, true, false);
    expect(outline(songOf({ firstSet: 18, sheet }))).toBe(
      '18:0 19:4 19A:4 19B:4 20:4',
    );
  });

  test('a file can open on a sub-set', () => {
    const sheet = kinds(true, true, false);
    expect(outline(songOf({ firstSet: 8, sheet }))).toBe('8A:0 8B:4 9:4');
  });

  test('an opening set is added, with only a dot', () => {
    const song = songOf({ sheet: rowsAt(8, 24) });
    expect(outline(song)).toBe('1:0 2:8 3:16');
    expect(moveOf(song, song.performers[0], 0)).toMatchObject({
      dot: { x: 80, y: 10 },
      legs: [],
      crossings: [],
      midway: null,
    });
  });

  test.each([
    ['nobody moves', 0, '1:0 2:8'],
    ['somebody snaps to the grid', 0.1, '1:0 2:8'],
    ['somebody marches', 4, '1:0 2:8 End:6'],
  ])('after the last set, %s', (_, steps, sets) => {
    const cast = [{ label: 'T1', at: march([10, 0, 10], [14, steps, 10]) }];
    expect(outline(songOf({ cast, frameCount: 30 }))).toBe(sets);
  });
});

describe('production notes', () => {
  const notesOf = draft => songOf(draft).sets.map(set => set.productionNotes);

  test('are the columns and then the text boxes, each once', () => {
    const sheet = [
      { count: 0 },
      { count: 8, notes: ['Plié ♪', '', 'Halt'] },
      { count: 16 },
    ];
    const boxes = ['Flags up', 'Halt', 'C:\\Props\\tarp.png', ''].map(
      (text, id) => visual({ id, text }),
    );
    const visualsAt = count => (count >= 1 && count <= 8 ? boxes : []);
    expect(notesOf({ sheet, visualsAt })).toEqual([
      [],
      ['Plié ♪', 'Halt', 'Flags up'],
      [],
    ]);
  });

  test("list a set's text boxes in the order in which they show", () => {
    const texts = { 0: 'Horns up', 2: 'Kneel', 6: 'Horns up' };
    const visualsAt = count =>
      texts[count] ? [visual({ text: texts[count] })] : [];
    expect(notesOf({ visualsAt })).toEqual([
      ['Horns up'],
      ['Kneel', 'Horns up'],
    ]);
  });
});

describe('measures', () => {
  test.each([
    ['3-6', 3, 6],
    ['5 - 6.5', 5, 6],
    ['m. 9', 9, 9],
    ['mm.12–15', 12, 15],
    ['１２－１５', 12, 15],
    ['46 to End', 46, null],
    ['1-4 (2nd time)', 1, 4],
    ['17-20 ♩=132', 17, 20],
    ['Intro, 8 counts', null, null],
    ['', null, null],
  ])('"%s" runs from %s to %s', (measures, startMeasure, endMeasure) => {
    expect(songOf({ sheet: measured(measures) }).sets[1]).toMatchObject({
      measures,
      startMeasure,
      endMeasure,
    });
  });

  test('are shown as typed, and as a span for the song', () => {
    const { sets } = songOf({ sheet: measured('3-6', 'm. 7', '8 to End') });
    expect(sets.map(measuresText)).toEqual([
      '',
      'm. 3-6',
      'm. 7',
      'm. 8 to End',
    ]);
    expect(
      [1, 3, 4].map(length => measureSpanText(sets.slice(0, length))),
    ).toEqual(['', 'm. 3–7', 'm. 3–End']);
  });
});

describe('songs', () => {
  test.each([
    [['1-4', '5-8', '1-4'], 2],
    [['1-4', '5-8', '', 'm. 0'], 2],
    [['5-8', '1', '2', '1-End'], 3],
    [['1-4', '1-4'], 1],
    [['1-4', '5-8', '3-4'], 1],
    [['1-4', '5-8', '1.5-4'], 1],
    [['1-4', '5-8', '1-4 (2nd time)', '5-8'], 1],
  ])('measures %j make %d', (measures, songs) => {
    expect(songsOf({ sheet: measured(...measures) })).toHaveLength(songs);
  });

  test('a later part opens with the move from the one before', () => {
    const cast = [{ label: 'T1', at: march([0, 0, 10], [24, 24, 10]) }];
    const songs = songsOf({ cast, sheet: measured('1-2', '3-4', '1-2') });
    expect(songs.map(song => song.title)).toEqual([
      'Opener, part 1',
      'Opener, part 2',
    ]);
    expect(songs.map(outline)).toEqual(['1:0 2:8 3:8', '4:8']);
    const { spots } = moveOf(songs[1], songs[1].performers[0], 0);
    expect([spots[0].x, spots[8].x]).toEqual([96, 104]);
  });

  test('files go by first set and then by name, which stands in for a title', () => {
    const { songs } = showOf(
      drill({ title: '', firstSet: 20 }, 'Closer.3da'),
      drill({ title: '' }, 'Mvt 10.3da'),
      drill({ title: '' }, 'mvt 2.3da'),
    );
    expect(songs.map(song => song.title)).toEqual([
      'mvt 2',
      'Mvt 10',
      'Closer',
    ]);
  });
});
