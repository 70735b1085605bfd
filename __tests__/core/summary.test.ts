import { summaryOf } from '@core/show/summary';

import {
  audio,
  castOf,
  drill,
  fileOf,
  floor,
  march,
  measured,
  showOf,
  sync,
} from './support/drill';

const sheet = measured('1-2');
const noticesOf = (...files) => summaryOf(showOf(...files)).notices;

test('a whole upload is summed up with no notices', () => {
  const show = showOf(
    drill({ sheet, cast: castOf('T1', 'T2') }),
    audio('Mix.wav'),
  );
  expect(summaryOf(show)).toMatchObject({
    title: 'Opener',
    performerCount: 2,
    notices: [],
    songs: [
      {
        drillName: 'Opener.3da',
        audioName: 'Mix.wav',
        measures: 'm. 1–2',
        sets: [{ counts: 0 }, { counts: 8 }],
      },
    ],
  });
});

test.each([
  ['The production sheet gives no measures.', { sheet: measured('') }],
  [
    'The measures start again, so the file became 2 songs.',
    { sheet: measured('2', '1') },
  ],
  ['The file gives no tempo, so 120 stands in for it.', { tempoBpm: 0 }],
  [
    'The cast uses a label more than once. Renamed: G1 (2).',
    { cast: castOf('G1', 'G1') },
  ],
  ['1 performer had no label: now Unlabeled 1.', { cast: castOf('') }],
  [
    'In the cast but never on the field, so left out: T2.',
    { cast: castOf('T1', { label: 'T2', at: () => null }), frameCount: 12 },
  ],
  [
    'People move after the last set, so a set called End was added.',
    {
      cast: [{ label: 'T1', at: march([8, 0, 0], [9, 1, 0]) }],
      frameCount: 12,
    },
  ],
  [
    'Missing, and drawn as an outline: sun.png.',
    { grid: floor({ cover: '/Floors/sun.png' }) },
  ],
])('says "%s"', (notice, draft) => {
  expect(noticesOf(drill({ sheet, ...draft }), audio('Mix.wav'))).toEqual([
    notice,
  ]);
});

test('says what was skipped, and what is amiss with the music', () => {
  const short = sync('Opener.snc', 'Mix.wav');
  expect(
    noticesOf(
      drill({ sheet }),
      short,
      fileOf('Charts.pdf', Buffer.from('%PDF-1.4')),
    ),
  ).toEqual([
    'Charts.pdf was skipped. It is not a .3da export, a sync file, music or a picture.',
    'Its music, Mix.wav, is missing. The drill plays in silence.',
    'Opener.snc stops 7 counts before the drill does. The rest carry on at its last pace.',
  ]);
  expect(noticesOf(drill({ sheet }), short, audio('Live.wav'))[0]).toContain(
    'was timed to Mix.wav, not Live.wav',
  );
});

test('lists the labels that a song lacks, and counts a made-up label for each file', () => {
  const summary = summaryOf(
    showOf(
      drill({ cast: castOf('T10', 'T2', 't1', 'T1', '') }),
      drill({ title: 'Closer', cast: castOf('T1', '') }),
    ),
  );
  expect(
    summary.notices.filter(notice => notice.includes('In other songs')),
  ).toEqual(['Closer: In other songs but not this one: t1, T2 and T10.']);
  expect(summary.performerCount).toBe(6);
});

test.each([
  [['Aurora Mvt 1', 'Aurora Mvt 2'], 'Aurora'],
  [['AuroraMov1', 'AuroraMov2'], 'Aurora'],
  [['The Fall', 'The Rise'], 'The Fall and The Rise'],
  [['Air', 'Earth', 'Fire'], 'Air and 2 more'],
])('songs %j make a show called %s', (titles, showTitle) => {
  expect(showOf(...titles.map(title => drill({ title }))).title).toBe(
    showTitle,
  );
});
