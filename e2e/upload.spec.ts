import { truncate, writeFile } from 'node:fs/promises';
import type { Socket } from 'node:net';

import { finderZip } from '@dev/api/zips';
import { writeSnc } from '@dev/writer/writeSnc';

import {
  closer,
  opener,
  openerMusic,
  RE_EXPORT,
  textFile,
} from './support/drill';
import { playToCountOne } from './support/music';
import { expect, shows, test } from './support/test';

test.beforeEach(async ({ phone, band }) => phone.signIn(band.director));

test('several files make one show, timed by its sync file', async ({
  phone,
}) => {
  const seconds = Array.from({ length: 60 }, (_, count) => 2 + count * 0.4);
  await phone.pick('Add file', [
    closer(),
    openerMusic('Take 4.wav'),
    {
      name: 'embers_opener.snc',
      bytes: writeSnc('C:\\Music\\Take 4.wav', seconds),
    },
    opener(),
  ]);

  await phone.isOn('Embers');
  await phone.sees(
    /^Songs\s*2$/,
    /^Sets\s*9$/,
    /^Performers\s*6$/,
    'Embers Closer: In other songs but not this one: F1.',
  );
  await expect(phone.control(/^Embers/)).toContainText([
    'Sets 1–6 · m. 1–15 · with music',
    'Sets 7–9 · m. 16–17 · no music',
  ]);
  await phone.tap('Open show', 'Field View');
  expect((await playToCountOne(phone)).positionMs).toBeCloseTo(2400, -2);
});

test('a zip is opened, and a stray file in it is named', async ({ phone }) => {
  const zip = await finderZip('Fall', [
    opener(),
    openerMusic(),
    textFile('Charts.pdf', '%PDF-1.7'),
  ]);
  await phone.pick('Add file', [zip]);

  await shows(
    phone.control(/^Embers Opener Sets/),
    'Sets 1–6 · m. 1–15 · with music',
  );
  await expect(phone.text(/was skipped/)).toHaveText([
    /^Charts\.pdf was skipped/,
  ]);
});

test('a damaged export is kept as failed until a good one replaces it', async ({
  phone,
  band,
}) => {
  const { name, bytes } = opener();
  await phone.pick('Add file', [{ name, bytes: bytes.subarray(0, 2000) }]);
  await phone.sees(
    'Failed',
    RE_EXPORT,
    'Embers Opener.3da: It is cut short or damaged.',
  );

  await phone.pick('Pick files again', [opener()]);
  await phone.sees('Show summary');
  expect(await band.director.api.shows()).toMatchObject([{ status: 'ready' }]);
});

test('a working file is refused with what to ask the designer for', async ({
  phone,
}) => {
  await phone.pick('Add file', [textFile('Embers.3dj', '3DJV and so on')]);

  await phone.sees(
    'Failed',
    RE_EXPORT,
    "Embers.3dj: It is the designer's working file. Ask the designer for the .3da export.",
  );
});

test('a file over its limit is refused before it is sent', async ({
  phone,
}) => {
  await phone.isOn('Drill Library');
  const posts: string[] = [];
  phone.page.on(
    'request',
    request => request.method() === 'POST' && posts.push(request.url()),
  );
  async function pickOneByteOver(name, megabytes) {
    const path = test.info().outputPath(name);
    await writeFile(path, '');
    await truncate(path, megabytes * 2 ** 20 + 1);
    await phone.pick('Add file', path);
  }

  await pickOneByteOver('Huge.3da', 100);
  await phone.sees('Huge.3da is 101 MB. A drill file can be up to 100 MB.');
  await pickOneByteOver('Long.wav', 50);
  await phone.sees('Long.wav is 51 MB. An audio file can be up to 50 MB.');
  expect(posts).toEqual([]);
});

test.describe('an upload under way', () => {
  const sockets = new Set<Socket>();

  test.beforeEach(async ({ phone, band, host }) => {
    await phone.isOn('Drill Library');
    host.api.fail('none', ({ socket }) => {
      sockets.add(socket);
      return false;
    });
    await phone.limitUploads(5000);
    await phone.pick('Add file', [opener(), openerMusic()]);
    await phone.sees(/^Uploading, \d+%$/);
    await expect
      .poll(band.director.api.shows)
      .toMatchObject([{ status: 'uploading' }]);
  });

  test('can be canceled, which leaves nothing', async ({ phone, band }) => {
    await phone.tap('Cancel upload');

    await expect(phone.control('Add file')).toBeEnabled();
    await phone.sees(/^No drill yet/);
    await expect(phone.front.getByRole('alert')).toHaveCount(0);
    expect(await band.director.api.shows()).toEqual([]);
  });

  test('that is dropped stays unfinished and can be retried', async ({
    phone,
    band,
  }) => {
    phone.setNetwork('offline');
    sockets.forEach(socket => socket.destroy());
    await phone.limitUploads(null);
    await phone.sees("You're offline");

    phone.setNetwork('none');
    await phone.tap('Refresh');
    await phone.sees('Embers Opener', 'Upload unfinished');

    await phone.pick('Pick files again', [opener(), openerMusic()]);
    await phone.sees('Show summary');
    expect(await band.director.api.shows()).toMatchObject([
      { status: 'ready' },
    ]);
  });
});
