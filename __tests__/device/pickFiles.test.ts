import { Buffer } from 'node:buffer';

import { NativeModules } from 'react-native';

import { StorageFullError } from '@/services/device/device';

import { CACHES, disk, nativeError, resetDisk } from './support/nativeDisk';

const pick = jest.fn();
NativeModules.RNDocumentPicker = {
  pick,
  async keepLocalCopy({ files }) {
    const folder = `${CACHES}/${disk.files.size}`;
    return files.map(({ uri: sourceUri, fileName }) => {
      if (disk.full || !disk.files.has(sourceUri)) {
        const copyError = disk.full
          ? 'sendfile failed: ENOSPC (No space left on device)'
          : 'No data was copied to the destination file';
        return { status: 'error', sourceUri, copyError };
      }
      disk.files.set(`${folder}/${fileName}`, disk.files.get(sourceUri));
      return {
        status: 'success',
        sourceUri,
        localUri: `file://${folder}/${fileName}`,
      };
    });
  },
};

const { pickFiles } = require('@/services/device/pickFiles');

const OPENER =
  'content://com.android.externalstorage.documents/document/primary%3AShow%2FPart%201.3da';
const FROM_DRIVE =
  'content://com.google.android.apps.docs.storage/document/acc%3D1%3Bdoc%3D42';

beforeEach(() => {
  resetDisk('android');
  disk.files.set(OPENER, Buffer.from('first'));
  pick.mockResolvedValue([{ uri: OPENER, name: 'Part 1.3da', size: 5 }]);
});

test('offers every type of file, several at once', async () => {
  await pickFiles();
  expect(pick.mock.lastCall[0]).toMatchObject({
    type: ['public.item'],
    allowMultiSelection: true,
  });
});

test('content addresses become local files, even two of one name', async () => {
  disk.files.set(FROM_DRIVE, Buffer.from('second'));
  pick.mockResolvedValue([
    { uri: OPENER, name: 'Part 1.3da', size: 5 },
    { uri: FROM_DRIVE, name: 'Part 1.3da', size: 6 },
  ]);
  const picked = await pickFiles();
  expect(
    picked.map(({ uri }) => String(disk.files.get(new URL(uri).pathname))),
  ).toEqual(['first', 'second']);
});

test('finds the name and size that a provider leaves out', async () => {
  pick.mockResolvedValue([{ uri: OPENER, name: null, size: null }]);
  expect(await pickFiles()).toMatchObject([
    { name: 'Part 1.3da', sizeBytes: 5 },
  ]);
});

test('a file too large to upload keeps its size and is not copied', async () => {
  pick.mockResolvedValue([{ uri: OPENER, name: 'Finals.mov', size: 4e9 }]);
  expect(await pickFiles()).toMatchObject([{ sizeBytes: 4e9 }]);
  expect(disk.files.size).toBe(1);
});

test('canceling picks nothing', async () => {
  pick.mockRejectedValue(nativeError('OPERATION_CANCELED', 'user canceled'));
  expect(await pickFiles()).toEqual([]);
});

test('a picker that fails is put into plain words', async () => {
  pick.mockRejectedValue(
    nativeError('NULL_PRESENTER', 'RCTPresentedViewController was nil'),
  );
  await expect(pickFiles()).rejects.toThrow('Your files could not be opened.');
});

test('an unreadable file is named', async () => {
  pick.mockResolvedValue([{ uri: FROM_DRIVE, name: 'Closer.snc', size: 80 }]);
  await expect(pickFiles()).rejects.toThrow(
    '“Closer.snc” is empty or could not be opened.',
  );
});

test('a full disk is named', async () => {
  disk.full = true;
  await expect(pickFiles()).rejects.toBeInstanceOf(StorageFullError);
});
