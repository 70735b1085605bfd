import { DeviceEventEmitter, NativeModules } from 'react-native';

import { PermissionRefusedError } from '@/services/device/device';

import { CACHES, disk, resetDisk } from './support/nativeDisk';

const reply = jest.fn();
const launch = (options, callback) => callback(reply(options));
NativeModules.ImagePicker = {
  launchCamera: launch,
  launchImageLibrary: launch,
};
NativeModules.SettingsManager = { getConstants: () => ({ settings: {} }) };

const { pickPhotos } = require('@/services/device/pickPhotos');

const setCameraRefused = cameraRefused =>
  DeviceEventEmitter.emit('settingsUpdated', { cameraRefused });

function cachePhoto(name, details = {}) {
  const path = `${CACHES}/rn_image_picker_lib_temp_${name}`;
  disk.files.set(path, 'photo');
  return {
    uri: `file://${path}`,
    type: 'image/jpeg',
    width: 1600,
    height: 1200,
    ...details,
  };
}

beforeEach(() => {
  resetDisk('android');
  setCameraRefused(false);
  reply.mockReset().mockReturnValue({ didCancel: true });
});

test.each(['camera', 'library'])(
  'canceling the %s picks nothing',
  async source => {
    expect(await pickPhotos(source, 6)).toEqual([]);
  },
);

test.each(['camera', 'library'])(
  'photos from the %s are shrunk and encoded anew',
  async source => {
    await pickPhotos(source, 6);
    const [options] = reply.mock.lastCall;
    expect(options).toMatchObject({
      maxWidth: 1600,
      maxHeight: 1600,
      includeExtra: false,
      saveToPhotos: false,
    });
    expect(options.quality).toBeLessThan(1);
  },
);

test('photos are named for what they hold, and those over the limit are left out', async () => {
  const assets = [
    cachePhoto('1.heic', { type: 'image/heic', fileName: 'IMG_1.heic' }),
    cachePhoto('2.png', { type: 'image/png' }),
    cachePhoto('3.jpg'),
  ];
  reply.mockReturnValue({ assets });
  expect(await pickPhotos('library', 2)).toEqual([
    { uri: assets[0].uri, name: 'photo.jpg' },
    { uri: assets[1].uri, name: 'photo.png' },
  ]);
  expect(reply.mock.lastCall[0].selectionLimit).toBe(2);
});

test('the cached original is deleted, and a photo picked earlier is kept', async () => {
  cachePhoto('earlier.jpg');
  reply.mockImplementation(() => {
    cachePhoto('original.jpg');
    return { assets: [cachePhoto('shrunk.jpg')] };
  });
  await pickPhotos('library', 6);
  expect([...disk.files.keys()]).toEqual([
    expect.stringContaining('earlier'),
    expect.stringContaining('shrunk'),
  ]);
});

test.each([
  ['Android could not shrink', { width: 4032, height: 3024 }],
  ['Android could not decode', { width: -1, height: -1 }],
  ['iOS could not fetch from iCloud', { width: 0, height: 0 }],
])('a photo that %s is refused', async (_name, size) => {
  reply.mockReturnValue({ assets: [cachePhoto('1.jpg', size)] });
  await expect(pickPhotos('library', 6)).rejects.toThrow(
    'That photo could not be read.',
  );
});

test('refusing the camera on iOS is noticed at once, and leaves the library usable', async () => {
  reply.mockImplementationOnce(() => {
    setCameraRefused(true);
    return { didCancel: true };
  });
  await expect(pickPhotos('camera', 6)).rejects.toBeInstanceOf(
    PermissionRefusedError,
  );
  await expect(pickPhotos('camera', 6)).rejects.toBeInstanceOf(
    PermissionRefusedError,
  );
  expect(reply).toHaveBeenCalledTimes(1);
  expect(await pickPhotos('library', 6)).toEqual([]);
});

test.each([
  ['library', 'permission', PermissionRefusedError],
  ['camera', 'camera_unavailable', 'The camera is not available.'],
  ['library', 'others', 'Those photos could not be opened.'],
])('the %s answering "%s" is explained', async (source, errorCode, error) => {
  reply.mockReturnValue({ errorCode });
  await expect(pickPhotos(source, 6)).rejects.toThrow(error);
});
