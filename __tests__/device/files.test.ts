import { Buffer } from 'node:buffer';

import { StorageFullError } from '@/services/device/device';

import { disk, DOCUMENTS, resetDisk } from './support/nativeDisk';

const { files } = require('@/services/device/files');

describe.each(['android', 'ios'])('on %s', os => {
  beforeEach(() => void resetDisk(os));

  test('text is written into new folders that are not backed up', async () => {
    await files.writeText('shows/a/show.json', 'Día de los 🎺');
    expect(await files.readText('shows/a/show.json')).toBe('Día de los 🎺');
    expect(await files.list('shows')).toEqual(['a']);
    expect(disk.notBackedUp).toContain(`${DOCUMENTS}/stepoff/shows/a`);
  });

  test('a download grows by pieces and replaces the earlier file', async () => {
    await files.writeText('song.mp3', 'earlier');
    await files.appendBytes('parts/song', Uint8Array.of(0, 255));
    await files.appendBytes('parts/song', Uint8Array.of(9, 128, 7).subarray(1));
    await files.move('parts/song', 'song.mp3');

    const { pathname } = new URL(await files.uriOf('song.mp3'));
    expect([...disk.files.get(pathname)]).toEqual([0, 255, 128, 7]);
    expect(await files.sizeOf('song.mp3')).toBe(4);
    expect(await files.sizeOf('parts/song')).toBeNull();
  });

  test('a folder can be removed twice at once, and then lists nothing', async () => {
    await files.writeText('shows/a/show.json', '{}');
    await Promise.all([files.remove('shows'), files.remove('shows')]);
    expect(await files.list('shows')).toEqual([]);
    expect(disk.files.size).toBe(0);
  });

  test.each([
    ['file:///tmp/Band%20Camp.jpg', '/tmp/Band Camp.jpg'],
    [
      'content://media/document/image%3A12',
      'content://media/document/image%3A12',
    ],
  ])('a photo is copied in from %s', async (uri, nativePath) => {
    disk.files.set(nativePath, Buffer.from('photo'));
    await files.copyIn(uri, 'photos/1.jpg');
    expect(await files.readText('photos/1.jpg')).toBe('photo');
  });

  test.each([
    ['writeText', () => files.writeText('a', 'text')],
    ['appendBytes', () => files.appendBytes('a', Uint8Array.of(1))],
    ['copyIn', () => files.copyIn('file:///tmp/photo.jpg', 'a')],
  ])('%s names a full disk', async (_name, write) => {
    disk.files.set('/tmp/photo.jpg', Buffer.from('photo'));
    disk.full = true;
    await expect(write()).rejects.toBeInstanceOf(StorageFullError);
  });

  test('a missing photo is not blamed on the disk', async () => {
    await expect(
      files.copyIn('file:///tmp/gone.jpg', 'a'),
    ).rejects.toMatchObject({ code: 'ENOENT' });
  });
});
