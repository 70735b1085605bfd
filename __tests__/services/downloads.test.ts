import { MEGABYTE } from '@core/contract/limits';

import { namesIn } from './support/disk';
import { digestOf, drill, music, photo } from './support/files';
import { until } from './support/phone';
import { rehearsal, server } from './support/world';

const LONG_MUSIC = music(2.5 * MEGABYTE);
const RANGES = [
  'bytes=0-1048575',
  'bytes=1048576-2097151',
  'bytes=2097152-2621439',
];

const rangesHeard = () => server.heard(/GET \/files/).map(({ range }) => range);
const dropSecondRange = () =>
  server.fail('offline', ({ range }) => range === RANGES[1]);

describe('new drill', () => {
  it('downloads by itself, in ranges and with progress', async () => {
    const { phone, addShow } = await rehearsal();
    const show = await addShow([drill(), LONG_MUSIC]);
    const shown = new Set();
    phone.app.syncSoon();
    await until(phone.app.drill.holdings, () => {
      shown.add(phone.holding(show).progress);
      return phone.holding(show).copy?.whole;
    });
    expect([...shown]).toEqual([undefined, 0, 0.4, 0.8]);
    expect(rangesHeard()).toEqual(RANGES);
    expect(digestOf(await phone.musicOf(show))).toBe(
      digestOf(LONG_MUSIC.bytes),
    );
  });

  it('opens without its half of the music, and resumes after a restart', async () => {
    const { phone, addShow } = await rehearsal();
    const show = await addShow([drill(), LONG_MUSIC]);
    dropSecondRange();
    await phone.sync();
    await phone.launch();
    expect(phone.holding(show).copy.whole).toBe(false);
    expect(await phone.labelsIn(show)).toEqual(['T3']);
    expect(await phone.musicOf(show)).toBeNull();

    server.mend();
    server.forget();
    await phone.sync();
    expect(rangesHeard()).toEqual(RANGES.slice(1));
    expect(digestOf(await phone.musicOf(show))).toBe(
      digestOf(LONG_MUSIC.bytes),
    );
  });

  it('takes no range that is cut short', async () => {
    const { phone, addShow } = await rehearsal();
    const show = await addShow([drill(), music()]);
    jest
      .spyOn(phone.app.api, 'fileBytes')
      .mockResolvedValueOnce(new Uint8Array(9));
    await phone.sync();
    expect(phone.holding(show)).toMatchObject({
      copy: { whole: false },
      problem: 'The download came out damaged. Try again.',
    });
    await phone.sync();
    expect(await phone.musicOf(show)).toEqual(music().bytes);
  });

  it('is not held up by another show that is refused', async () => {
    const { phone, addShow } = await rehearsal();
    const older = await addShow([drill()]);
    const refused = await addShow([drill()]);
    server.fail('refused', new RegExp(refused.id));
    await phone.sync();
    expect(phone.holding(refused).problem).toMatch('permission');
    expect(phone.holding(older).copy.whole).toBe(true);
  });
});

describe('a downloaded show', () => {
  it('opens with its music when the app starts with no connection', async () => {
    const { phone, show } = await rehearsal([drill(), music()]);
    server.fail('offline');
    await phone.launch();
    expect(phone.app.standing.get().drillFiles).toMatchObject([
      { title: 'Opener' },
    ]);
    expect(await phone.labelsIn(show)).toEqual(['T3']);
    expect((await phone.open(show)).backdrops[0]).toHaveLength(2);
    expect(await phone.musicOf(show)).toEqual(music().bytes);
    expect(server.heard(/./)).toEqual([]);
  });

  it('is neither fetched nor redrawn by a sync that brings nothing', async () => {
    const { phone } = await rehearsal([drill(), music()]);
    const { standing, drill: cache, notes, settings } = phone.app;
    const redraw = jest.fn();
    [
      standing,
      cache.holdings,
      notes.entries,
      notes.photoUris,
      settings.current,
    ].forEach(each => each.subscribe(redraw));
    await phone.sync();
    expect(server.heard(/./)).toMatchObject([{ route: 'GET /sync' }]);
    expect(redraw).not.toHaveBeenCalled();
  });

  it('leaves the phone with its notes, photos and bookmark once deleted', async () => {
    const { phone, show, director } = await rehearsal([drill(), music()]);
    await phone.write(show, 'Sent', { photos: [await photo(31)] });
    await phone.app.bookmarks.write({
      [show.id]: { setId: show.sets[1].id, count: 3, picked: null },
    });
    await phone.sync();
    await director.deleteShow(show.id);
    await phone.write(show, 'Unsent', { photos: [await photo(32)] });
    await phone.sync();
    expect(phone.holding(show).copy).toBeUndefined();
    expect(phone.entries).toEqual([]);
    expect([...phone.disk.files.keys()]).toEqual([]);
    expect(JSON.stringify([...phone.disk.records])).not.toContain(show.id);
  });
});

describe('a change of role or link', () => {
  it('replaces the drill, and keeps the music', async () => {
    const { phone, show, changeStudent } = await rehearsal([drill(), music()]);
    for (const [change, labels] of [
      [{ performerLabel: 'B7' }, ['B7']],
      [{ role: 'leader' }, ['T3', 'T4', 'B7']],
      [{ role: 'student', performerLabel: null }, []],
    ]) {
      await changeStudent(change);
      await phone.sync();
      expect(await phone.labelsIn(show)).toEqual(labels);
    }
    expect(await phone.musicOf(show)).toEqual(music().bytes);
    expect(rangesHeard()).toEqual([]);
  });

  it('takes the old drill off the phone even if the new cannot come', async () => {
    const { phone, show, changeStudent } = await rehearsal();
    await changeStudent({ performerLabel: 'B7' });
    server.fail('offline', /parsed/);
    await phone.sync();
    expect(phone.holding(show).copy).toBeUndefined();
    expect([...phone.disk.files.keys()]).toEqual([]);
  });

  it("that is soon taken back leaves no one else's drill as the student's", async () => {
    const { phone, addShow, changeStudent } = await rehearsal();
    const show = await addShow([drill()]);
    server.fail('offline', /parsed/);
    await phone.sync();
    server.mend();
    await changeStudent({ performerLabel: 'B7' });
    await phone.app.drill.refresh();
    await changeStudent({ performerLabel: 'T3' });
    await phone.sync();
    expect(await phone.labelsIn(show)).toEqual(['T3']);
  });

  it('leaves a removed member no drill', async () => {
    const { phone, show, student, director } = await rehearsal([
      drill(),
      music(),
    ]);
    await director.removeMember(student.memberId);
    await phone.sync();
    expect(phone.holding(show).copy).toBeUndefined();
    expect([...phone.disk.files.keys()]).toEqual([]);
  });
});

describe('a rewrite', () => {
  it('leaves the old copy, out of date, until the new one is whole', async () => {
    const { phone, show, rewrite } = await rehearsal([drill(), music()]);
    const isOutOfDate = () =>
      phone.holding(show).copy.revision <
      phone.app.standing.get().drillFiles[0].revision;
    await rewrite([drill([-20, -15, -10, -5, 0, 10]), LONG_MUSIC]);
    dropSecondRange();
    await phone.sync();
    await phone.sync();
    await phone.launch();
    expect(isOutOfDate()).toBe(true);
    expect((await phone.open(show)).songs[0].sets).toHaveLength(5);
    expect(await phone.musicOf(show)).toEqual(music().bytes);
    expect(namesIn(phone.disk.files, /parsed/)).toHaveLength(1);

    server.mend();
    await phone.sync();
    expect(isOutOfDate()).toBe(false);
    expect((await phone.open(show)).songs[0].sets).toHaveLength(6);
    expect(digestOf(await phone.musicOf(show))).toBe(
      digestOf(LONG_MUSIC.bytes),
    );
    expect(phone.disk.files.size).toBe(3);
  });
});
