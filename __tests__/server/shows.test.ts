import { randomUUID } from 'node:crypto';

import {
  backdropSchema,
  parsedDrillSchema,
  UNREADABLE_MESSAGE,
} from '@core/contract/drillFiles';
import { importShow } from '@core/show/importShow';

import {
  audio,
  drill,
  floorDrill,
  padded,
  picture,
  syncFile,
} from './support/files';
import { addNote, newDirector, noteOn, refusal } from './support/people';
import { onEachStore } from './support/servers';

const withoutIds = value =>
  JSON.parse(
    JSON.stringify(value, (key, each) =>
      /^(id|exportId)$/.test(key) ? undefined : each,
    ),
  );

onEachStore(server => {
  const closer = drill({ title: 'Closer', firstSet: 5 });
  let director;
  let show;
  beforeEach(async () => {
    director = await newDirector(server);
    show = await director.addShow([drill(), closer, audio(), syncFile()]);
  });
  const parsed = (user = director) => user.call(`GET ${show.path}/parsed`);
  const song = index => `${show.path}/songs/${show.songs[index].id}`;

  describe("a member's share", () => {
    const labelsFor = async user =>
      (await parsed(user)).songs[0].performers.map(each => each.label);

    test('is, for a director, just what the import made', async () => {
      const { name, bytes } = floorDrill();
      const { songs } = importShow(
        [{ name, kind: 'drill', read: () => bytes }],
        randomUUID,
      );
      show = await director.addShow([{ name, bytes }]);
      expect(withoutIds(show.songs)).toEqual(withoutIds(songs));
      expect(await parsed()).toEqual(parsedDrillSchema.parse(show));
    });

    test('follows their role and link at once', async () => {
      const user = await director.admit('student');
      const change = body =>
        director.call(`PATCH /members/${user.member.id}`, body);
      expect(await labelsFor(user)).toEqual([]);
      await change({ performerLabel: 'whole' });
      expect(await labelsFor(user)).toEqual([]);
      await change({ performerLabel: 'T3' });
      expect(await labelsFor(user)).toEqual(['T3']);
      await change({ role: 'leader' });
      expect(await labelsFor(user)).toEqual(['T3', 'T4', 'B7']);
      await change({ role: 'student', performerLabel: 'B7' });
      expect(await labelsFor(user)).toEqual(['B7']);
    });

    test('has a backdrop of unlabeled dots that marks their section', async () => {
      for (const [label, sectionSize] of [
        ['T3', 2],
        ['B7', 1],
        [null, 0],
      ]) {
        const student = await director.admit('student', label);
        const backdrop = await student.call(`GET ${show.path}/backdrop`);
        const { dots } = backdrop.songs[0];
        expect(backdrop).toEqual(backdropSchema.parse(backdrop));
        expect(dots).toHaveLength(3);
        expect(dots.filter(dot => dot.inSection)).toHaveLength(sectionSize);
      }
    });

    test.each([
      ['br, gzip', 'gzip'],
      ['identity', null],
      ['gzip;q=0', null],
    ])(
      'is encoded for a client that accepts "%s"',
      async (accepted, encoding) => {
        const { headers, body } = await director.send(
          `GET ${show.path}/parsed`,
          undefined,
          { 'accept-encoding': accepted },
        );
        expect(headers.get('content-encoding')).toBe(encoding);
        expect(headers.get('cache-control')).toBe('no-store');
        expect(body.songs).toEqual(show.songs);
      },
    );
  });

  describe('stored files', () => {
    test('are sent whole or by range', async () => {
      const { bytes } = audio();
      const get = headers =>
        director.send(`GET /files/${show.audioPaths[0]}`, undefined, headers);
      expect((await get()).body).toEqual(bytes);
      const part = await get({ range: 'bytes=100-199' });
      expect([part.status, part.body]).toEqual([206, bytes.subarray(100, 200)]);
      expect(part.headers.get('content-range')).toBe(
        `bytes 100-199/${bytes.length}`,
      );
      const beyond = await get({ range: `bytes=${bytes.length}-` });
      expect([beyond.status, beyond.headers.get('content-range')]).toEqual([
        416,
        `bytes */${bytes.length}`,
      ]);
    });

    test.each([
      ['staff', 200],
      ['leader', 404],
      ['student', 404],
    ])('that hold drill give %s a %d', async (role, status) => {
      const user = await director.admit(role, 'T3');
      const sources = server
        .stored(show.blobPath)
        .filter(path => !path.endsWith('.wav'));
      expect(
        await Promise.all(
          sources.map(path => user.status(`GET /files/${path}`)),
        ),
      ).toEqual([status, status, status]);
    });

    test('cannot be reached by a roundabout path', async () => {
      const student = await director.admit('student', 'T3');
      const source = server
        .stored(show.blobPath)
        .find(path => path.endsWith('.3da'));
      const roundabout = `photos/${student.member.userId}/..%2F..%2F${source}`;
      for (const path of [roundabout, show.blobPath, '%00']) {
        expect(await student.status(`GET /files/${path}`)).toBe(404);
      }
    });
  });

  describe('editing', () => {
    test('renames the show and reorders its songs, as a new revision', async () => {
      const songOrder = show.songs.map(each => each.id).reverse();
      const revision = show.revision + 1;
      expect(
        await director.call(`PATCH ${show.path}`, {
          title: 'Finals',
          songOrder,
        }),
      ).toMatchObject({ title: 'Finals', revision });
      expect(await director.call('GET /drill-files')).toMatchObject([
        { title: 'Finals', revision },
      ]);
      expect(await parsed()).toMatchObject({
        revision,
        songs: [{ title: 'Closer' }, { title: 'Opener' }],
      });
    });

    test('keeps every one of several changes made at once', async () => {
      const changes = [
        { title: 'Finale' },
        { audioStartMs: 250 },
        { tempo: { setId: show.songs[1].sets[2].id, bpm: 60 } },
      ];
      await Promise.all(
        changes.map(change => director.call(`PATCH ${song(1)}`, change)),
      );
      const { revision, songs } = await parsed();
      expect([revision, songs[1].title]).toEqual([show.revision + 3, 'Finale']);
      expect(songs[1].sets.map(set => set.startMs)).toEqual([
        250, 250, 4250, 12_250, 20_250,
      ]);
    });

    test('writes only the rows that change', async () => {
      const written = [];
      const { transaction } = server.store;
      jest.spyOn(server.store, 'transaction').mockImplementation(work =>
        transaction(tx =>
          work({
            ...tx,
            put(table, rows) {
              written.push(...rows.map(() => table));
              return tx.put(table, rows);
            },
          }),
        ),
      );
      await director.call(`PATCH ${song(1)}`, { title: 'Finale' });
      expect(written).toEqual(['songs']);
    });

    test('replaces and removes audio, and deletes the file that it had', async () => {
      const wavs = () =>
        server.stored(show.blobPath).filter(path => path.endsWith('.wav'));
      const { songs } = await director.call(
        `POST ${show.path}/files?songId=${show.songs[0].id}`,
        [audio('Take 2.wav')],
      );
      expect(songs[0].audioName).toBe('Take 2.wav');
      expect(wavs()).toEqual([(await parsed()).songs[0].audioPath]);
      expect(wavs()).not.toEqual(show.audioPaths);

      await director.call(`PATCH ${song(0)}`, { detach: 'audio' });
      expect(wavs()).toEqual([]);
      expect(await director.call('GET /drill-files')).toMatchObject([
        { audioPaths: [], media: [] },
      ]);
    });

    test('attaches a picture under the name that the drill asks for', async () => {
      show = await director.addShow([floorDrill()]);
      await director.call(`POST ${show.path}/files?pictureName=Floor.png`, [
        await picture('IMG_1.png'),
      ]);
      const student = await director.admit('student', 'T3');
      const [{ picturePath }] = (await parsed(student)).songs[0].surface
        .floorCover.shapes;
      expect(await student.status(`GET /files/${picturePath}`)).toBe(200);
    });

    test('adds a song in its place', async () => {
      await director.call(`POST ${show.path}/files`, [
        drill({ title: 'Ballad', firstSet: 3 }),
      ]);
      expect((await parsed()).songs.map(each => each.title)).toEqual([
        'Opener',
        'Ballad',
        'Closer',
      ]);
    });

    test('removes a song with its files and its notes, and no others', async () => {
      const gone = await addNote(director, show);
      const kept = await addNote(director, show, {
        setId: show.songs[1].sets[0].id,
      });
      await director.call(`DELETE ${song(0)}`);
      expect(await director.call('GET /sync')).toMatchObject({
        drillFiles: [{ songCount: 1 }],
        notes: [kept],
        deletedNoteIds: [gone.id],
      });
      expect(server.stored(show.blobPath)).toHaveLength(1);
      expect(
        await director.status(`PUT /notes/${randomUUID()}`, noteOn(show)),
      ).toBe(410);
      expect(await director.send(`DELETE ${song(1)}`)).toMatchObject(
        refusal(409, /needs a song/),
      );
    });

    test.each([
      [
        padded(drill({ title: 'Ballad' }), 200),
        refusal(422, `^${UNREADABLE_MESSAGE}\nBallad.3da: `),
      ],
      [closer, refusal(409, /already in this show/)],
    ])(
      'changes nothing when a file is refused (%#)',
      async (file, expected) => {
        const before = server.stored();
        expect(
          await director.send(`POST ${show.path}/files`, [file]),
        ).toMatchObject(expected);
        expect((await parsed()).revision).toBe(show.revision);
        expect(server.stored()).toEqual(before);
      },
    );
  });
});
