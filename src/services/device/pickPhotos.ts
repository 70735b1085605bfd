import {
  CachesDirectoryPath,
  readdir,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { Platform, Settings } from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type Asset,
  type ImagePickerResponse,
} from 'react-native-image-picker';

import {
  PermissionRefusedError,
  type LocalFile,
  type PhotoSource,
} from './device';

const LONGEST_SIDE_PX = 1600;

const OPTIONS = {
  mediaType: 'photo',
  maxWidth: LONGEST_SIDE_PX,
  maxHeight: LONGEST_SIDE_PX,
  // Below 1, even a small photo is encoded anew: HEIC becomes JPEG and the location is dropped.
  quality: 0.8,
} as const;

/**
 * Set by `AppDelegate.swift`, as the library answers a refusal with a black viewfinder.
 * Android's camera app and both systems' photo pickers need no permission.
 */
const isRefused = (source: PhotoSource) =>
  source === 'camera' &&
  Platform.OS === 'ios' &&
  Boolean(Settings.get('cameraRefused'));

const cachedPhotos = async () =>
  (await readdir(CachesDirectoryPath))
    .filter(name => name.startsWith('rn_image_picker_lib_temp_'))
    .map(name => `file://${CachesDirectoryPath}/${name}`);

/** On Android the library also caches each original, location included. Those are deleted. */
async function launch(
  source: PhotoSource,
  limit: number,
): Promise<ImagePickerResponse> {
  const earlier = await cachedPhotos();
  const response = await (source === 'camera'
    ? launchCamera(OPTIONS)
    : launchImageLibrary({ ...OPTIONS, selectionLimit: limit }));

  const wanted = [...earlier, ...(response.assets ?? []).map(({ uri }) => uri)];
  const originals = (await cachedPhotos()).filter(uri => !wanted.includes(uri));
  await Promise.all(originals.map(uri => unlink(uri)));
  return response;
}

function fileOf({ uri, type, width = 0, height = 0 }: Asset): LocalFile {
  // When the library cannot decode or shrink a photo, it hands over the original.
  const side = Math.max(width, height);
  if (!uri || side <= 0 || side > LONGEST_SIDE_PX) {
    throw new Error('That photo could not be read. Try another one.');
  }
  // Android goes on calling a photo HEIC or WebP after making it a JPEG.
  return { uri, name: type === 'image/png' ? 'photo.png' : 'photo.jpg' };
}

export async function pickPhotos(
  source: PhotoSource,
  limit: number,
): Promise<LocalFile[]> {
  if (isRefused(source)) {
    throw new PermissionRefusedError();
  }
  const { assets = [], errorCode } = await launch(source, limit);
  if (errorCode === 'permission' || isRefused(source)) {
    throw new PermissionRefusedError();
  }
  if (errorCode) {
    throw new Error(
      source === 'camera'
        ? 'The camera is not available. Choose a photo from your library instead.'
        : 'Those photos could not be opened. Try again.',
    );
  }
  // The picker of older Android versions ignores the limit.
  return assets.slice(0, limit).map(fileOf);
}
