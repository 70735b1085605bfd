import { UNREADABLE_MESSAGE } from '@core/contract/drillFiles';
import { PARSE_VERSION } from '@core/show/show';
import { rereadOldShows } from '@server/rewrites/reread';
import { createShowCache } from '@server/shows/showCache';

import { audio, drill, padded } from './support/files';
import {
  addNote,
  minutesAgo,
  newDirector,
  previewRewrite,
  refusal,
} from './support/people';
import { letMinutesPass, onEachStore } from './support/servers';

const WITH_A_SET_INSERTED = drill({ stops: [-20, -15, -10, -5, 0, 10] });
const WITHOUT_SET_3 = drill({ stops: [-20, -15, 0, 10] });
const WITHOUT_SETS_3_AND_4 = drill({ stops: [-20, -15, 10] });

onEachStore(server => {
  let director;
  let student;
  let show;
  beforeEach(async () => {
    director = await newDirector(server);
    student = await director.admit('student', 'T3', 'Ana');
    show = await director.addShow([drill(), audio()]);
  });

  const oldSet = number => show.songs[0].sets[number - 1].id;
  const preview = file => previewRewrite(director, show, [file]);
  const apply = ({ id }) =>
    director.send(`POST ${show.path}/rewrites/${id}/apply`);
  const ownSong = async () =>
    (await student.call(`GET ${show.path}/parsed`)).songs[0];
  const drillNow = () => director.call(`GET ${show.path}/parsed`);
  const untouched = () => ({ revision: show.revision, songs: show.songs });
  async function rewrite(file) {
    const changes = await preview(file);
    expect((await apply(changes)).status).toBe(200);
    return changes;
  }

  test('a set inserted in the middle renumbers those after it, and their notes follow', async () => {
    const note = await addNote(student, show, { setId: oldSet(4) });
    expect(await rewrite(WITH_A_SET_INSERTED)).toMatchObject({
      setsAdded: ['3'],
      setsRemoved: [],
      performersChanged: 3,
    });
    const { sets, performers } = await ownSong();
    expect(sets.find(set => set.id === note.setId).number).toBe('5');
    expect(performers[0].changes).toContainEqual({ setIndex: 2, was: null });
    expect((await student.call('GET /sync')).notes).toEqual([note]);
  });

  test('a note on a removed set moves to the nearest, and says so at the next sync', async () => {
    const note = await addNote(student, show, { setId: oldSet(3) });
    const { cursor } = await student.call('GET /sync');
    expect(await rewrite(WITHOUT_SET_3)).toMatchObject({
      setsAdded: [],
      setsRemoved: ['3'],
    });
    const moved = { ...note, setId: oldSet(4), movedFromSet: '3' };
    expect((await student.call(`GET /sync?since=${cursor}`)).notes).toEqual([
      moved,
    ]);

    const edit = { ...moved, text: 'Edited since', updatedAt: minutesAgo(1) };
    expect(await student.call(`PUT /notes/${note.id}`, edit)).toEqual(edit);
  });

  test('notes written and edited offline land on the new drill, two rewrites later', async () => {
    const note = await addNote(student, show, { setId: oldSet(3) });
    const edit = {
      ...note,
      text: 'Edited on the bus',
      updatedAt: minutesAgo(5),
    };
    await rewrite(WITHOUT_SET_3);
    await rewrite(WITHOUT_SETS_3_AND_4);
    const landing = { setId: oldSet(5), movedFromSet: '3' };
    expect((await student.call('GET /sync')).notes).toMatchObject([landing]);
    expect(await student.call(`PUT /notes/${note.id}`, edit)).toEqual({
      ...edit,
      ...landing,
    });
    expect(await addNote(student, show, { setId: oldSet(3) })).toMatchObject(
      landing,
    );
  });

  test('a relabeled performer is reported, and no link moves', async () => {
    await director.admit('student', 'B7');
    await director.admit('student', 'Never in the cast');
    expect(await rewrite(drill({ labels: ['T9', 'T4', 'B7'] }))).toMatchObject({
      labelsAdded: ['T9'],
      labelsRemoved: ['T3'],
      brokenLinks: [{ label: 'T3', member: 'Ana' }],
    });
    expect((await student.call('GET /sync')).member.performerLabel).toBe('T3');
    expect((await ownSong()).performers).toEqual([]);
  });

  test('a link that would slide to another spelling is reported', async () => {
    const { brokenLinks } = await rewrite(
      drill({ labels: ['T9', 't3', 'B7'] }),
    );
    expect(brokenLinks).toEqual([{ label: 'T3', member: 'Ana' }]);
  });

  test('an identical file marks nothing as changed', async () => {
    expect(await rewrite(drill())).toMatchObject({
      setsAdded: [],
      setsRemoved: [],
      performersChanged: 0,
      brokenLinks: [],
    });
    expect(await drillNow()).toEqual({
      ...untouched(),
      revision: show.revision + 1,
    });
    expect(server.stored(show.blobPath)).toHaveLength(2);
  });

  test('a broken file leaves the old drill whole', async () => {
    const before = server.stored();
    expect(
      await director.send(
        `POST ${show.path}/songs/${show.songs[0].id}/rewrites`,
        [padded(drill(), 400)],
      ),
    ).toMatchObject(refusal(422, `^${UNREADABLE_MESSAGE}\n.*cut short`));
    expect(await drillNow()).toEqual(untouched());
    expect(server.stored()).toEqual(before);
  });

  test('what staff set survives', async () => {
    const settings = { title: 'Fanfare', audioStartMs: 750 };
    await director.call(`PATCH ${show.path}/songs/${show.songs[0].id}`, {
      ...settings,
      tempo: { setId: oldSet(5), bpm: 90 },
    });
    await rewrite(WITH_A_SET_INSERTED);
    const song = await ownSong();
    expect(song).toMatchObject({ ...settings, audioPath: show.audioPaths[0] });
    expect(song.sets.map(set => set.tempoBpm)).toEqual([
      120, 120, 120, 120, 120, 90,
    ]);
    expect(await student.status(`GET /files/${song.audioPath}`)).toBe(200);
  });

  test('of two previews only one applies, however often it is asked for', async () => {
    const previews = [
      await preview(WITH_A_SET_INSERTED),
      await preview(WITHOUT_SET_3),
    ];
    const statuses = (await Promise.all(previews.map(apply))).map(
      answer => answer.status,
    );
    expect([...statuses].sort()).toEqual([200, 409]);
    const winner = statuses.indexOf(200);
    expect((await apply(previews[winner])).body.revision).toBe(
      show.revision + 1,
    );
    expect((await ownSong()).sets).toHaveLength([6, 4][winner]);
  });

  test('a preview from before an edit is refused', async () => {
    const stale = await preview(WITHOUT_SET_3);
    await director.call(`PATCH ${show.path}`, { title: 'Finals' });
    expect(await apply(stale)).toMatchObject(
      refusal(409, /changed since this preview/),
    );
  });

  test('a discarded preview leaves nothing', async () => {
    const before = server.stored();
    const { id } = await preview(WITHOUT_SET_3);
    await director.call(`DELETE ${show.path}/rewrites/${id}`);
    expect((await apply({ id })).status).toBe(404);
    expect(await drillNow()).toEqual(untouched());
    expect(server.stored()).toEqual(before);
  });

  test('a preview that is forgotten is cleared away after a day', async () => {
    await preview(WITHOUT_SET_3);
    expect(server.stored(show.blobPath)).toHaveLength(3);
    letMinutesPass(25 * 60);
    await newDirector(server);
    expect(server.stored(show.blobPath)).toHaveLength(2);
  });

  describe('a show that an older release imported', () => {
    /** Swapping the stored file stands in for a reader that makes something else of it. */
    async function rereadAs({ bytes }) {
      const { store, media } = server;
      const log = { error: jest.fn() };
      await media.write(
        server.stored(show.blobPath).find(path => path.endsWith('.3da')),
        bytes,
      );
      await store.transaction(tx =>
        tx.update(
          'drillFiles',
          { id: show.id },
          { parseVersion: PARSE_VERSION - 1 },
        ),
      );
      await rereadOldShows({ ...server, log, shows: createShowCache(store) });
      return log;
    }

    test('is read again as a rewrite', async () => {
      await addNote(student, show, { setId: oldSet(3) });
      await rereadAs(WITHOUT_SET_3);
      expect(await student.call('GET /sync')).toMatchObject({
        drillFiles: [
          {
            parseVersion: PARSE_VERSION,
            revision: show.revision + 1,
            audioPaths: show.audioPaths,
          },
        ],
        notes: [{ setId: oldSet(4), movedFromSet: '3' }],
      });
      expect(server.stored(show.blobPath)).toHaveLength(2);
    });

    test('stays as it was if it can no longer be read', async () => {
      const log = await rereadAs(padded(drill(), 400));
      expect(log.error).toHaveBeenCalledTimes(1);
      expect(await drillNow()).toEqual(untouched());
    });
  });
});
