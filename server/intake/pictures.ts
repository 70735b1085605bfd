import { randomUUID } from 'node:crypto';
import { join, posix } from 'node:path';

import sharp, { type Sharp } from 'sharp';

import type { StoredFile } from '@core/show/show';

import type { MediaStorage } from '../media/mediaStorage';
import { Refusal } from '../refusal';

import { formatOf, type Format } from './formats';

const READABLE = ['jpg', 'png', 'apng', 'webp', 'gif', 'tif', 'avif'];
const MOST_MEGAPIXELS = 150;
/** Decoded, a picture of this size takes 16 MB of a phone's memory. */
const LONGEST_SIDE_PIXELS = 2048;

const ENCODERS = {
  jpg: (image: Sharp) =>
    image.flatten({ background: 'white' }).jpeg({ quality: 85 }),
  png: (image: Sharp) => image.png(),
};

// Each picture is read once, and a cache would keep deleted files open.
sharp.cache(false);

/** The picture upright, downsized and with no metadata, or else why it cannot be used. */
async function redrawn(
  diskPath: string,
  as: keyof typeof ENCODERS,
): Promise<Buffer | string> {
  try {
    const image = sharp(diskPath, {
      autoOrient: true,
      failOn: 'error',
      limitInputPixels: false,
    });
    const { width, height } = await image.metadata();
    if (width * height > MOST_MEGAPIXELS * 1e6) {
      return `It has more than ${MOST_MEGAPIXELS} megapixels. Save a smaller copy.`;
    }
    image.resize(LONGEST_SIDE_PIXELS, LONGEST_SIDE_PIXELS, {
      fit: 'inside',
      withoutEnlargement: true,
    });
    return await ENCODERS[as](image).toBuffer();
  } catch {
    return 'The picture is cut short or damaged.';
  }
}

/** Stores a copy that every phone can show beside the original. Only a JPEG has no transparency to keep. */
export async function preparePicture(
  media: MediaStorage,
  file: StoredFile,
  { extension }: Format,
  as: keyof typeof ENCODERS = extension === 'jpg' ? 'jpg' : 'png',
): Promise<StoredFile & { problem?: string }> {
  const picture = READABLE.includes(extension)
    ? await redrawn(join(media.root, file.path), as)
    : 'It is not a kind of picture that Stepoff shows. Save it as PNG or JPEG.';
  if (typeof picture === 'string') {
    return { ...file, problem: picture };
  }
  const path = `${posix.dirname(file.path)}/${randomUUID()}.${as}`;
  await media.write(path, picture);
  return { path, name: file.name, sizeBytes: picture.length };
}

export async function preparePhoto(
  media: MediaStorage,
  sent: StoredFile,
): Promise<StoredFile> {
  const format = await formatOf(join(media.root, sent.path));
  const photo = await preparePicture(media, sent, format, 'jpg');
  if (photo.problem) {
    throw new Refusal(422, `That photo can't be used. ${photo.problem}`);
  }
  return photo;
}
