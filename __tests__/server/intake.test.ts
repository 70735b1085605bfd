import { readFileSync } from 'node:fs';
import { extname, join } from 'node:path';
import { crc32 } from 'node:zlib';

import sharp from 'sharp';

import { LIMITS } from '@core/contract/limits';
import { range } from '@core/lists';
import { finderZip, zipOf } from '@dev/api/zips';
import { createAllowance } from '@server/intake/allowance';

import {
  audio,
  canvas,
  drill,
  floorDrill,
  padded,
  picture,
  textFile,
} from './support/files';
import { newDirector, refusal } from './support/people';
import { newStorage, startServer } from './support/servers';

let server;
let director;
beforeAll(async () => {
  server = await startServer(await newStorage(false));
  director = await newDirector(server);
});
afterAll(async () => {
  await server.close();
  await server.remove();
});

async function imported(files) {
  const show = await director.addShow(files);
  const { notices, songs } = await director.call(`GET ${show.path}/summary`);
  return {
    ...show,
    songs,
    skipped: notices.filter(notice => notice.includes('was skipped')),
  };
}

const causeOfFailure = async (files, user = director) =>
  (await user.call('POST /drill-files', files)).message.split('\n')[1];

/** The file with some of its bytes swapped for others. */
const edited = ({ name, bytes }, from, to) => ({
  name,
  bytes: Buffer.from(bytes.toString('latin1').replaceAll(from, to), 'latin1'),
});

describe('a zip', () => {
  const workingFile = textFile('Opener.3dj', '3DJV and the rest');

  test('from Finder is opened, and its litter is dropped without a word', async () => {
    const files = [
      drill({ title: 'Canción' }),
      drill({ title: 'Closer' }),
      audio('Canción.wav'),
      textFile('Thumbs.db'),
    ];
    expect(
      await imported([
        await finderZip('Fall 2026', files),
        textFile('._Closer.3da'),
      ]),
    ).toMatchObject({
      title: 'Fall 2026',
      songs: [
        { drillName: 'Canción.3da', audioName: 'Canción.wav' },
        { audioName: null },
      ],
      skipped: [],
    });
  });

  test('is opened inside another, but not without end', async () => {
    const wrapped = async times =>
      times ? zipOf('Show.zip', [await wrapped(times - 1)]) : drill();
    expect((await imported([await wrapped(3)])).songCount).toBe(1);
    expect(await causeOfFailure([await wrapped(4)])).toMatch(
      /too many other zips/,
    );
  });

  test('that holds a working file is a working file, nested or not', async () => {
    const working = await zipOf('Opener.3dz', [workingFile, audio()]);
    const cause = /^Opener\.3dz.* working file/;
    expect(await causeOfFailure([working])).toMatch(cause);
    expect(await causeOfFailure([await finderZip('Show', [working])])).toMatch(
      /^Show\.zip.* working file/,
    );
    expect(
      await imported([await finderZip('Show', [working, drill()])]),
    ).toMatchObject({
      audioPaths: [],
      skipped: [expect.stringMatching(cause)],
    });
  });

  test('with the export beside the working file is imported', async () => {
    const { skipped } = await imported([
      await finderZip('Show', [workingFile, drill()]),
    ]);
    expect(skipped).toEqual([
      expect.stringMatching(/^Opener\.3dj.* working file/),
    ]);
  });

  test('that is a Word document is not opened', async () => {
    const types =
      '<Types><Override ContentType="application/vnd.openxmlformats-officedocument.wordprocessingml.document.main+xml"/></Types>';
    const document = await zipOf('Notes.docx', [
      await picture('word/media/Floor.png'),
      textFile('[Content_Types].xml', types),
    ]);
    expect(await imported([floorDrill(), document])).toMatchObject({
      media: [],
      skipped: [expect.stringMatching(/^Notes\.docx was skipped/)],
    });
  });

  test('cannot choose where its files go', async () => {
    const zip = await zipOf('Show.zip', [
      { ...drill(), name: 'up/up/Opener.3da' },
    ]);
    const show = await imported([edited(zip, 'up/up/', '../../')]);
    expect(show.songs[0].drillName).toBe('Opener.3da');
    expect(server.stored().filter(path => path.includes('Opener'))).toEqual([]);
  });

  test('is refused if it is cut short or its bytes have changed', async () => {
    const zip = await zipOf('Show.zip', [drill()], false);
    for (const damaged of [padded(zip, 500), edited(zip, 'T4', 'T5')]) {
      expect(await causeOfFailure([damaged])).toMatch(
        /^Show\.zip: The zip is damaged/,
      );
    }
  });

  test('is held to the limits by what it unpacks to', async () => {
    const send = async files =>
      director.send('POST /drill-files', [await zipOf('Show.zip', files)]);
    const many = range(0, LIMITS.filesPerUpload).map(index =>
      textFile(`${index}.txt`),
    );
    expect(await send(many)).toMatchObject(refusal(413, /100 files/));
    expect(await send([padded(audio(), LIMITS.audioBytes + 1)])).toMatchObject(
      refusal(413, /^Opener\.wav .* 50 MB/),
    );
  });
});

test('files that are each within their limit can be too much together', async () => {
  const allowance = createAllowance(server.media);
  allowance.count({ name: 'Others', sizeBytes: LIMITS.uploadBytes - 1 });
  await expect(
    allowance.store('over', 'Last.wav', [Buffer.alloc(2)]),
  ).rejects.toThrow(/^Last\.wav .* 500 MB/);
});

describe('the same file twice', () => {
  test('counts once', async () => {
    const copies = [{ ...drill(), name: 'Final.3da' }, audio('Mix (1).wav')];
    expect(
      await imported([
        ...copies,
        await finderZip('Show', [drill(), audio('Mix.wav')]),
      ]),
    ).toMatchObject({
      songs: [{ audioName: 'Mix.wav' }],
      skipped: [],
    });
  });

  test('serves two songs if it is named for each', async () => {
    const { songs } = await imported([
      drill(),
      drill({ title: 'Closer' }),
      audio(),
      audio('Closer.wav'),
    ]);
    expect(songs.map(song => song.audioName)).toEqual([
      'Closer.wav',
      'Opener.wav',
    ]);
  });
});

describe('audio', () => {
  /** A short sine tone, encoded by FFmpeg, under a name that says nothing of its format. */
  const withSound = name =>
    imported([
      drill(),
      {
        name: 'Music',
        bytes: readFileSync(join(__dirname, 'support/sounds', name)),
      },
    ]);

  test.each([
    ['24-bit.wav', '.wav'],
    ['tone.mp3', '.mp3'],
    ['tone.flac', '.flac'],
    ['tone.ogg', '.ogg'],
    ['tone.aac', '.aac'],
    ['tone.m4a', '.m4a'],
    ['tone.mp4', '.m4a'],
  ])('like %s is stored as %s', async (name, extension) => {
    expect((await withSound(name)).audioPaths.map(extname)).toEqual([
      extension,
    ]);
  });

  test.each([
    ['tone.aiff', /can't play/],
    ['lossless.m4a', /can't play/],
    ['video.mp4', /It is not .* music/],
  ])('like %s is skipped, with the cause', async (name, cause) => {
    expect(await withSound(name)).toMatchObject({
      audioPaths: [],
      skipped: [expect.stringMatching(cause)],
    });
  });

  test('that is cut short is skipped', async () => {
    const { skipped } = await imported([drill(), padded(audio(), 20)]);
    expect(skipped).toEqual([expect.stringMatching(/cut short/)]);
  });
});

describe('a picture', () => {
  test.each([
    [
      'a huge JPEG',
      canvas(4096, 1024).jpeg(),
      '.jpg',
      { format: 'jpeg', width: 2048, height: 512 },
    ],
    [
      'a see-through TIFF',
      canvas().ensureAlpha(0.5).tiff({ compression: 'lzw' }),
      '.png',
      { format: 'png', width: 40, hasAlpha: true },
    ],
  ])('is made fit for phones: %s', async (_, image, extension, expected) => {
    const [{ path, sizeBytes }] = (
      await imported([floorDrill(), await picture('Floor.png', image)])
    ).media;
    const bytes = await director.call(`GET /files/${path}`);
    expect([extname(path), sizeBytes]).toEqual([extension, bytes.length]);
    expect(await sharp(bytes).metadata()).toMatchObject(expected);
  });

  test('is skipped if it is cut short, or claims too many pixels', async () => {
    const cover = await picture('Floor.png');
    const skippedFor = async file =>
      (await imported([floorDrill(), file])).skipped;
    expect(await skippedFor(padded(cover, 70))).toEqual([
      expect.stringMatching(/cut short/),
    ]);

    const [header, width, height, checksum] = [12, 16, 20, 29];
    cover.bytes.writeUInt32BE(20_000, width);
    cover.bytes.writeUInt32BE(20_000, height);
    cover.bytes.writeUInt32BE(
      crc32(cover.bytes.subarray(header, checksum)),
      checksum,
    );
    expect(await skippedFor(cover)).toEqual([
      expect.stringMatching(/150 megapixels/),
    ]);
  });
});

test('an import that runs out of time fails, and says so', async () => {
  const hasty = await startServer({
    mediaDir: server.mediaDir,
    timeLimitMs: 0,
  });
  const cause = await causeOfFailure(
    [await finderZip('Show', [drill(), audio()])],
    await newDirector(hasty),
  );
  await hasty.close();
  expect(cause).toBe('Reading it took too long.');
});
