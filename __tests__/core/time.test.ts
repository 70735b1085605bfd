import { locate, songCountAt, timelineOf } from '@core/drill/timing';
import { changeSong } from '@core/show/editing';

import { drill, measured, rowsAt, showOf, sync } from './support/drill';

const timesOf = show =>
  show.songs
    .flatMap(song => song.sets)
    .slice(1)
    .map(set => [set.startMs, set.tempoBpm]);

describe('without a sync file', () => {
  const show = showOf(drill({ sheet: measured('1', '2', '1') }));
  const [{ id, sets }] = show.songs;

  test("counts follow at the file's tempo, on through a later part", () => {
    expect(timesOf(show)).toEqual([
      [0, 120],
      [4000, 120],
      [8000, 120],
    ]);
  });

  test('where the music starts shifts everything once', () => {
    expect(timesOf(changeSong(show, id, { audioStartMs: 750 }))).toEqual([
      [750, 120],
      [4750, 120],
      [8750, 120],
    ]);
  });

  test('a tempo holds from its set on, until it is taken back', () => {
    const slower = changeSong(show, id, {
      tempo: { setId: sets[2].id, bpm: 60 },
    });
    expect(timesOf(slower)).toEqual([
      [0, 120],
      [4000, 60],
      [12_000, 60],
    ]);
    expect(
      changeSong(slower, id, { tempo: { setId: sets[2].id, bpm: null } }),
    ).toEqual(show);
  });

  test('count 1 lands at startMs, a beat after the step-off', () => {
    const { landingsMs, setCounts } = timelineOf(sets);
    const placeAt = ms => locate(setCounts, songCountAt(landingsMs, ms));
    expect([-900, -250, 0, 3500, 4000, 99_000].map(placeAt)).toEqual([
      { setIndex: 0, count: 0 },
      { setIndex: 1, count: 0.5 },
      { setIndex: 1, count: 1 },
      { setIndex: 1, count: 8 },
      { setIndex: 2, count: 1 },
      { setIndex: 2, count: 8 },
    ]);
  });
});

describe('with a sync file', () => {
  const synced = (sheet, seconds) =>
    showOf(drill({ sheet }), sync('Opener.snc', '', seconds));

  test('each count lands on its own entry, and the tempo is the average', () => {
    const show = synced(rowsAt(0, 2, 4), [1, 1.4, 2, 3.1, 4]);
    expect(timesOf(show)).toEqual([
      [1400, 120],
      [3100, 60],
    ]);
    expect(timelineOf(show.songs[0].sets).landingsMs.slice(1)).toEqual([
      1400, 2000, 3100, 4000,
    ]);
  });

  test('counts past its end keep the pace of its last 8', () => {
    const seconds = [0, 3, 3.2, 3.4, 3.6, 3.8, 4.4, 5, 5.6, 6.2];
    expect(timesOf(synced(rowsAt(0, 12, 16), seconds))[1]).toEqual([7800, 150]);
  });

  test('staff set no timing until they remove it', () => {
    const show = synced(rowsAt(0, 8), [1, 2]);
    const [{ id }] = show.songs;
    expect(() => changeSong(show, id, { audioStartMs: 5 })).toThrow(
      'Opener.snc times this song',
    );
    expect(timesOf(changeSong(show, id, { detach: 'sync' }))).toEqual([
      [0, 120],
    ]);
  });

  test.each([
    [[1], 'It times no counts.'],
    [[1, 3, 2], 'Its counts are not in order of time.'],
    [[1, NaN], 'Its counts are not in order of time.'],
  ])('one that holds %j is skipped', (seconds, cause) => {
    expect(synced(rowsAt(0, 8), seconds).skipped).toEqual([
      `Opener.snc was skipped. ${cause}`,
    ]);
  });
});
