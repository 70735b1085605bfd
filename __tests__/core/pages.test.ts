import { pageOf } from '@core/drill/page';
import { changeText, countEvents, pageSentence } from '@core/drill/pageWords';
import { stepCount, turnPage } from '@core/drill/places';
import { range } from '@core/lists';
import { removeSong } from '@core/show/editing';

import { drill, march, measured, moveThrough, showOf } from './support/drill';

// Sets 1 and 2, sets 3 and 4, and set 5 are three parts of one file. Sets 9 and 10 are another.
const show = showOf(
  drill({
    cast: [{ label: 'T1', at: march([0, 12, 10], [32, 44, 10]) }],
    sheet: measured('3-4', '1-2', '3-4', '1-2'),
  }),
  drill({ title: 'Closer', firstSet: 9 }),
);
const { surface } = show.songs[0];
const page = (songIndex, setIndex, { songs } = show) =>
  pageOf(songs, songIndex, setIndex, songs[songIndex].performers[0]);

describe('a page', () => {
  const neighbors = ({ previousSet, next }) => [
    previousSet?.number,
    next?.set.number,
  ];

  test('reaches across the parts of a file, but not into another file', () => {
    expect(neighbors(page(0, 0))).toEqual([undefined, '2']);
    expect(neighbors(page(0, 1))).toEqual(['1', '3']);
    expect(neighbors(page(2, 0))).toEqual(['4', undefined]);
    expect(neighbors(page(3, 0))).toEqual([undefined, '10']);
  });

  test('does not reach over a part that staff removed', () => {
    const cut = removeSong(show, show.songs[1].id);
    expect(neighbors(page(0, 1, cut))).toEqual(['1', undefined]);
    expect(neighbors(page(1, 0, cut))).toEqual([undefined, undefined]);
  });

  test('is read out as sentences', () => {
    expect(pageSentence(surface, page(0, 1), 'insideOutside')).toBe(
      'Set 2, measures 3-4. Side 2: 4 steps outside 40, 10 steps behind front sideline. ' +
        '8 counts, straight, 8 to 5. Crosses Side 2 40 on count 4. ' +
        'Midway, count 4: Side 2: On 40, 10 steps behind front sideline. Next, set 3: 8 counts.',
    );
  });

  test.each([
    [null, null],
    [{ setIndex: 1, was: null }, 'New set'],
    [
      { setIndex: 1, was: { x: 100, y: 10 } },
      'Changed: same dot, new path or counts',
    ],
    [
      { setIndex: 1, was: { x: 80, y: 28 } },
      'Changed. Was On 50 · On front hash',
    ],
  ])('words the change %j as %s', (change, text) => {
    expect(changeText(surface, { ...page(0, 1), change }, 'from')).toBe(text);
  });
});

test('each count says what happens on it', () => {
  const move = moveThrough(
    [0, 14.5, 26],
    [1, 14.5, 26],
    [4, 17.5, 26],
    [6, 17.5, 28],
  );
  expect(range(0, 6).map(count => countEvents(move, count).text)).toEqual([
    'step off',
    'hold',
    '',
    'crossing the 40 at 2.5, midway',
    'turn',
    '',
    'landing on the front hash',
  ]);
});

describe('places', () => {
  const place = (songIndex, setIndex, count) => ({
    songIndex,
    setIndex,
    count,
  });

  test('pages turn across songs, and stop at the ends of the show', () => {
    expect(turnPage(show.songs, place(0, 0, 0), 1)).toEqual(place(0, 1, 8));
    expect(turnPage(show.songs, place(2, 0, 3), 1)).toEqual(place(3, 0, 0));
    expect(turnPage(show.songs, place(1, 0, 3), -1)).toEqual(place(0, 1, 8));
    expect(turnPage(show.songs, place(0, 0, 0), -1)).toBeNull();
    expect(turnPage(show.songs, place(3, 1, 8), 1)).toBeNull();
  });

  test('counts step on into the next set, and back into the one before', () => {
    expect(stepCount(show.songs, place(0, 1, 3), 1)).toEqual(place(0, 1, 4));
    expect(stepCount(show.songs, place(0, 1, 8), 1)).toEqual(place(1, 0, 1));
    expect(stepCount(show.songs, place(2, 0, 8), 1)).toEqual(place(3, 0, 0));
    expect(stepCount(show.songs, place(1, 1, 0), -1)).toEqual(place(1, 0, 8));
    expect(stepCount(show.songs, place(3, 1, 8), 1)).toBeNull();
  });
});
