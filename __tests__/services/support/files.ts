import { createHash } from 'node:crypto';

import sharp from 'sharp';

import { through } from '@dev/writer/paths';
import { write3da } from '@dev/writer/write3da';
import { writeWav } from '@dev/writer/writeWav';

/** An export in which T3, T4 and B7 stop at each of `stops` (yards from the 50), 8 counts apart. */
export const drill = (stops = [-20, -15, -5, 0, 10]) => ({
  name: 'Opener.3da',
  bytes: write3da({
    title: 'Opener',
    cast: ['T3', 'T4', 'B7'].map((label, row) => ({
      label,
      at: through(...stops.map((x, set) => [set * 8, x, row * 2.5])),
    })),
    sheet: stops.map((_, set) => ({ count: set * 8 })),
  }),
});

/** A rising tone, in which no stretch of bytes is like another. */
export function music(sizeBytes = 4000) {
  const samples = new Float32Array(sizeBytes / 2 - 22);
  const { sin } = Math;
  const tone = samples.map((_, index) => sin((index * index) / 1e6));
  return { name: 'Opener.wav', bytes: writeWav(tone, 8000) };
}

export const digestOf = bytes =>
  createHash('sha256').update(bytes).digest('hex');

export const picked = bytes => ({
  uri: URL.createObjectURL(new Blob([bytes])),
});

/** A picked photo, known by its width on any phone. */
export const photo = async width =>
  picked(
    await sharp({
      create: { width, height: 20, channels: 3, background: 'teal' },
    })
      .jpeg()
      .toBuffer(),
  );

/** Decodes each photo in full, so that half of one does not pass. */
export const widthsOf = photos =>
  Promise.all(
    photos.map(async bytes => {
      const decoding = sharp(bytes).raw().toBuffer({ resolveWithObject: true });
      return (await decoding).info.width;
    }),
  );
