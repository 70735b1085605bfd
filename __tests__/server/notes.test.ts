import { randomUUID } from 'node:crypto';

import sharp from 'sharp';

import { LIMITS } from '@core/contract/limits';
import { photoPath } from '@core/contract/notes';
import { range } from '@core/lists';

import { canvas, picture, textFile } from './support/files';
import {
  addNote,
  addPhoto,
  minutesAgo,
  newDirector,
  noteOn,
  refusal,
} from './support/people';
import { letMinutesPass, onEachStore } from './support/servers';

onEachStore(server => {
  let director;
  let show;
  let student;
  let id;
  beforeAll(async () => {
    director = await newDirector(server);
    show = await director.addShow();
  });
  beforeEach(async () => {
    student = await director.admit('student', 'T3');
    id = randomUUID();
  });
  const save = (fields, user = student) =>
    user.send(`PUT /notes/${id}`, noteOn(show, fields));
  const sync = (since = '') => student.call(`GET /sync?since=${since}`);

  describe('a note', () => {
    test('comes back as it was written, to its writer alone', async () => {
      const written = noteOn(show, {
        text: `'); -- "Más" <b>🎺</b>\n\\`,
        diagram: {
          strokes: [{ points: [[1.5, -2]], color: '#ff0000', width: 3 }],
        },
      });
      const expected = {
        ...written,
        id,
        userId: student.member.userId,
        movedFromSet: null,
      };
      expect((await save(written)).body).toEqual(expected);
      expect((await director.call('GET /sync')).notes).toEqual([]);

      await save(
        { text: 'Under the same id', updatedAt: minutesAgo(0) },
        director,
      );
      await director.call(`DELETE /notes/${id}`);
      expect(await sync()).toMatchObject({
        notes: [expected],
        deletedNoteIds: [],
      });
    });

    test('may hold the fullest diagram that the app allows', async () => {
      const points = Array(LIMITS.pointsPerStroke).fill([-100 / 3, -200 / 3]);
      const strokes = Array(LIMITS.strokesPerDiagram).fill({
        points,
        color: '#000000',
        width: 2,
      });
      expect((await save({ diagram: { strokes } })).status).toBe(200);
    });

    test('edited on two phones keeps the later edit, whichever arrives last', async () => {
      await save({ text: 'Later', updatedAt: '2020-09-01T08:00:00-05:00' });
      const { body } = await save({
        text: 'Earlier',
        updatedAt: '2020-09-01T12:00:00Z',
      });
      expect(body).toMatchObject({
        text: 'Later',
        updatedAt: '2020-09-01T13:00:00.000Z',
      });

      await Promise.all(
        range(1, 8).map(age =>
          save({ text: `${age} min`, updatedAt: minutesAgo(age) }),
        ),
      );
      expect((await sync()).notes).toMatchObject([{ text: '1 min' }]);
    });

    test.each(['2999-01-01T00:00:00Z', '0000-01-01T00:00:00Z'])(
      'dated %s by a wrong clock can still be edited',
      async updatedAt => {
        expect((await save({ updatedAt })).status).toBe(200);
        expect(
          (await save({ text: 'Edited', updatedAt: minutesAgo(0) })).body.text,
        ).toBe('Edited');
      },
    );

    test.each([
      ['after it arrived', save],
      ['before it arrived', () => {}],
    ])('that was deleted %s does not come back', async (_, arrive) => {
      await arrive();
      await student.call(`DELETE /notes/${id}`);
      await student.call(`DELETE /notes/${id}`);
      expect((await save({ updatedAt: minutesAgo(-5) })).status).toBe(410);
      expect(await sync()).toMatchObject({ notes: [], deletedNoteIds: [id] });
    });
  });

  describe('the cursor', () => {
    test('brings only what has changed since', async () => {
      await addNote(student, show);
      await save();
      const { cursor } = await sync();
      const added = await addNote(student, show);
      await student.call(`DELETE /notes/${id}`);
      const next = await sync(cursor);
      expect(next).toMatchObject({ notes: [added], deletedNoteIds: [id] });
      expect(await sync(next.cursor)).toMatchObject({
        notes: [],
        deletedNoteIds: [],
      });
      expect((await sync('damaged')).notes).toHaveLength(2);
    });

    test('skips no write that is made during a sync', async () => {
      let written;
      const writing = Promise.all(
        range(1, 40).map(() => addNote(student, show)),
      ).then(notes => (written = notes));
      const seen = new Set();
      let cursor;
      for (let isLast = false; !isLast;) {
        isLast = Boolean(written);
        const answer = await sync(cursor);
        answer.notes.forEach(note => seen.add(note.id));
        cursor = answer.cursor;
      }
      expect(seen).toEqual(new Set((await writing).map(note => note.id)));
    });

    test('skips nothing that was withheld from a removed or waiting member', async () => {
      const before = await sync();
      await save();
      await director.call(`DELETE /members/${student.member.id}`);
      const removed = await sync(before.cursor);
      await student.call('POST /ensembles/join', {
        inviteCode: director.inviteCode,
      });
      const waiting = await sync(removed.cursor);
      const nothing = { drillFiles: [], notes: [] };
      expect([removed, waiting]).toMatchObject([
        { ...nothing, ensemble: null },
        nothing,
      ]);

      await director.call(`PATCH /members/${waiting.member.id}`, {
        role: 'student',
      });
      expect((await sync(waiting.cursor)).notes).toMatchObject([{ id }]);
    });
  });

  describe('a photo', () => {
    const ownPhotos = () => server.stored(`photos/${student.member.userId}`);

    test('is stored once: upright, downsized, and with no location', async () => {
      const sideways = canvas(3000, 1500)
        .withExif({
          IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '39/1 45/1 36/1' },
        })
        .withMetadata({ orientation: 6 });
      await student.call(`PUT /photos/${id}`, [
        await picture('IMG_1.jpg', sideways.jpeg()),
      ]);
      await student.call(`PUT /photos/${id}`, [await picture('Another.png')]);
      const path = photoPath(student.member.userId, id);
      const { format, width, height, exif } = await sharp(
        await student.call(`GET /files/${path}`),
      ).metadata();
      expect([format, width, height, exif]).toEqual([
        'jpeg',
        1024,
        2048,
        undefined,
      ]);
      expect(ownPhotos()).toEqual([path]);
      expect(await director.status(`GET /files/${path}`)).toBe(404);
    });

    test('must be a picture', async () => {
      expect(
        await student.send(`PUT /photos/${id}`, [textFile('photo.jpg')]),
      ).toMatchObject(refusal(422, /can't be used/));
      expect(ownPhotos()).toEqual([]);
      expect(
        await student.status(
          `GET /files/${photoPath(student.member.userId, id)}`,
        ),
      ).toBe(404);
    });

    test("must be sent before its note, by the note's writer", async () => {
      for (const photo of [
        photoPath(student.member.userId, randomUUID()),
        await addPhoto(director),
        '../..',
      ]) {
        expect((await save({ photos: [photo] })).status).toBe(409);
      }
      expect((await sync()).notes).toEqual([]);
    });

    test('is one of six at most', async () => {
      const photos = Array(7).fill(await addPhoto(student));
      expect(await save({ photos })).toMatchObject(
        refusal(400, /up to 6 photos/),
      );
    });

    test('is deleted when the last note lets go of it', async () => {
      const [dropped, shared] = [
        await addPhoto(student),
        await addPhoto(student),
      ];
      await save({ photos: [dropped, shared] });
      const other = await addNote(student, show, { photos: [shared] });
      await save({ photos: [], updatedAt: minutesAgo(1) });
      expect(ownPhotos()).toEqual([shared]);
      await student.call(`DELETE /notes/${other.id}`);
      expect(ownPhotos()).toEqual([]);
    });

    test('is cleared away if its note never comes, but not if it is sent again after it', async () => {
      await addPhoto(student);
      const send = async () =>
        student.call(`PUT /photos/${id}`, [await picture('photo.png')]);
      const used = photoPath(student.member.userId, id);
      await send();
      await save({ photos: [used] });
      await send();
      letMinutesPass(31 * 24 * 60);
      await newDirector(server);
      expect(ownPhotos()).toEqual([used]);
    });
  });
});
