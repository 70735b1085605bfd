import { randomUUID } from 'node:crypto';

import { UNREADABLE_MESSAGE } from '@core/contract/drillFiles';
import { LIMITS } from '@core/contract/limits';
import { range } from '@core/lists';
import { zipOf } from '@dev/api/zips';
import { SHOW_TABLES } from '@server/shows/showRows';

import {
  audio,
  drill,
  padded,
  picture,
  syncFile,
  textFile,
} from './support/files';
import {
  addNote,
  addPhoto,
  newDirector,
  previewRewrite,
  refusal,
} from './support/people';
import { eventually, onEachStore } from './support/servers';

onEachStore(server => {
  let director;
  let upload;
  beforeEach(async () => {
    director = await newDirector(server);
    upload = `/drill-files?id=${randomUUID()}&title=Fall%20show`;
  });
  const library = (user = director) => user.call('GET /drill-files');

  /** An upload whose bytes have begun to reach the disk. */
  async function underWay(user = director) {
    const sending = user.startUpload(upload, drill());
    await eventually(async () =>
      expect(server.stored((await library())[0].blobPath)).toHaveLength(1),
    );
    return { ...sending, ...(await library())[0] };
  }

  test('an upload becomes one show, stored under names that the server made', async () => {
    const files = [
      { ...drill(), name: '..%2F..%2FMy Opener.txt' },
      audio('Opener.mp3'),
      syncFile(),
      textFile('Invoice.pdf'),
    ];
    const file = await director.call(`POST ${upload}`, files);
    expect(file).toMatchObject({
      title: 'Opener',
      status: 'ready',
      message: null,
      songCount: 1,
      uploadedBy: director.member.userId,
      media: [{ path: file.audioPaths[0], sizeBytes: files[1].bytes.length }],
    });
    expect(await library()).toEqual([file]);
    const endings = server
      .stored(file.blobPath)
      .map(path => path.replace(/^shows[/\da-f-]+/, ''));
    expect(endings.sort()).toEqual(['.3da', '.snc', '.wav']);
  });

  test('the same upload, sent again or twice at once, makes one show', async () => {
    const send = title => director.call(`POST ${upload}`, [drill({ title })]);
    const [first, second] = await Promise.all([send('Opener'), send('Opener')]);
    expect([second, await send('Closer')]).toEqual([first, first]);
    expect(await library()).toEqual([first]);
    expect(server.stored(first.blobPath)).toHaveLength(1);
  });

  test("another ensemble cannot take over an upload's id", async () => {
    const failed = await director.call(`POST ${upload}`, [
      textFile('Opener.3da'),
    ]);
    const rival = await newDirector(server);
    expect(await rival.status(`POST ${upload}`, [drill()])).toBe(404);
    expect(await library()).toEqual([failed]);
  });

  test("a deleted show's id can be used for other drill", async () => {
    for (const title of ['Opener', 'Closer']) {
      const { id } = await director.call(`POST ${upload}`, [drill({ title })]);
      expect(
        await director.call(`GET /drill-files/${id}/parsed`),
      ).toMatchObject({ songs: [{ title }] });
      await director.call(`DELETE /drill-files/${id}`);
    }
  });

  test('a file that cannot be read is kept as failed, for staff to see and retry', async () => {
    const bad = textFile('Opener.3da');
    const failed = await director.call(`POST ${upload}`, [bad]);
    expect(failed).toMatchObject({
      title: 'Fall show',
      status: 'failed',
      message: `${UNREADABLE_MESSAGE}\nOpener.3da: It is not a .3da export.`,
    });
    const [kept] = server.stored(failed.blobPath);
    expect(await director.call(`GET /files/${kept}`)).toEqual(bad.bytes);
    expect(await director.status(`GET /drill-files/${failed.id}/parsed`)).toBe(
      409,
    );
    expect(await library(await director.admit('staff'))).toEqual([failed]);
    expect(await library(await director.admit('leader'))).toEqual([]);

    await director.call(`POST ${upload}`, [drill()]);
    expect(await library()).toMatchObject([
      { id: failed.id, status: 'ready', message: null },
    ]);
    expect(server.stored(failed.blobPath)).toEqual([
      expect.stringMatching(/\.3da$/),
    ]);
  });

  test('a failed zip is kept as it was sent', async () => {
    const zip = await zipOf('Show.zip', [padded(drill(), 300), audio()]);
    const failed = await director.call(`POST ${upload}`, [zip]);
    expect(failed.message).toMatch(/\nOpener\.3da: .*cut short/);
    expect(server.stored(failed.blobPath)).toEqual([
      expect.stringMatching(/\.zip$/),
    ]);
  });

  test('a dropped upload stays at uploading, keeps no bytes, and can be retried', async () => {
    const { drop, blobPath } = await underWay();
    drop();
    await eventually(() => expect(server.stored(blobPath)).toEqual([]));
    expect(await library()).toMatchObject([
      { title: 'Fall show', status: 'uploading' },
    ]);
    await director.call(`POST ${upload}`, [drill()]);
    expect(await library()).toMatchObject([{ blobPath, status: 'ready' }]);
  });

  test('a show that is deleted during its upload stays deleted', async () => {
    const { id, blobPath, finish, answer } = await underWay();
    await director.call(`DELETE /drill-files/${id}`);
    finish();
    expect((await answer).status).toBe(404);
    expect(await library()).toEqual([]);
    expect(server.stored(blobPath)).toEqual([]);
  });

  test('staff who lose their role during an upload cannot finish it', async () => {
    const staff = await director.admit('staff');
    const { blobPath, finish, answer } = await underWay(staff);
    await director.call(`PATCH /members/${staff.member.id}`, {
      role: 'student',
    });
    finish();
    expect((await answer).status).toBe(403);
    expect(server.stored(blobPath)).toEqual([]);
  });

  test.each([
    [drill, LIMITS.drillBytes, /^Opener\.3da .* 100 MB/],
    [audio, LIMITS.audioBytes, /^Opener\.wav .* 50 MB/],
    [() => picture('Floor.png'), LIMITS.pictureBytes, /^Floor\.png .* 25 MB/],
  ])(
    'a file past its limit is refused before the upload ends (%#)',
    async (make, limit, words) => {
      const before = server.stored();
      const { answer, drop } = director.startUpload(
        upload,
        padded(await make(), limit + 1),
      );
      expect(await answer).toMatchObject(refusal(413, words));
      drop();
      expect(await library()).toEqual([]);
      expect(server.stored()).toEqual(before);
    },
  );

  test('audio of exactly the limit is taken', async () => {
    const { media } = await director.addShow([
      drill(),
      padded(audio(), LIMITS.audioBytes),
    ]);
    expect(media).toMatchObject([{ sizeBytes: LIMITS.audioBytes }]);
  });

  test.each([
    [
      'too many files',
      range(0, LIMITS.filesPerUpload).map(index => textFile(`${index}.txt`)),
      refusal(413, /100 files/),
    ],
    ['no files', [], refusal(400, /at least one file/)],
    [
      'no multipart body',
      { files: 'Opener.3da' },
      refusal(400, /at least one file/),
    ],
  ])(
    'an upload with %s leaves nothing in the library',
    async (_, body, expected) => {
      expect(await director.send(`POST ${upload}`, body)).toMatchObject(
        expected,
      );
      expect(await library()).toEqual([]);
    },
  );

  test('full storage is reported, harms no show, and leaves no part of a file', async () => {
    const show = await director.addShow();
    const before = server.stored();
    const { write } = server.media;
    const full = jest
      .spyOn(server.media, 'write')
      .mockImplementation(async path => {
        await write(path, Buffer.from('The part that fit'));
        throw Object.assign(new Error('No space left on device'), {
          code: 'ENOSPC',
          syscall: 'write',
        });
      });
    for (const route of [
      `POST ${upload}`,
      `POST ${show.path}/files`,
      `POST ${show.path}/songs/${show.songs[0].id}/rewrites`,
      `PUT /photos/${randomUUID()}`,
    ]) {
      expect(await director.send(route, [drill()])).toMatchObject(
        refusal(507, /storage is full/),
      );
    }
    expect(server.stored()).toEqual(before);
    expect(await library()).toMatchObject([
      { status: 'uploading' },
      { status: 'ready', revision: show.revision },
    ]);

    full.mockRestore();
    expect(await director.call(`POST ${upload}`, [drill()])).toMatchObject({
      status: 'ready',
    });
  });

  test('deleting a show removes its files, rows, notes and photos', async () => {
    const show = await director.addShow([drill(), audio()]);
    const student = await director.admit('student', 'T3');
    const photo = await addPhoto(student);
    const note = await addNote(student, show, { photos: [photo] });
    await previewRewrite(director, show, [drill()]);
    const { cursor } = await student.call('GET /sync');

    expect(await director.status(`DELETE ${show.path}`)).toBe(204);
    expect(await director.status(`DELETE ${show.path}`)).toBe(204);
    expect([...server.stored(show.blobPath), ...server.stored(photo)]).toEqual(
      [],
    );
    for (const table of [...SHOW_TABLES, 'notes', 'rewrites']) {
      expect(await server.store.find(table, { drillFileId: show.id })).toEqual(
        [],
      );
    }
    expect(await student.status(`GET ${show.path}/parsed`)).toBe(404);
    expect(await student.call(`GET /sync?since=${cursor}`)).toMatchObject({
      drillFiles: [],
      deletedNoteIds: [note.id],
    });
  });
});
