import sharp from 'sharp';

import { clickTrack } from '@dev/writer/clickTrack';
import { indoorGrid } from '@dev/writer/grids';
import { through } from '@dev/writer/paths';
import { write3da } from '@dev/writer/write3da';
import { writeSnc } from '@dev/writer/writeSnc';

/** An export in which a file of performers stops at each of `stops` (yards from the 50), 8 counts apart. */
export function drill({
  title = 'Opener',
  labels = ['T3', 'T4', 'B7'],
  stops = [-20, -15, -5, 0, 10],
  ...draft
} = {}) {
  const bytes = write3da({
    title,
    cast: labels.map((label, row) => ({
      label,
      at: through(...stops.map((x, set) => [set * 8, x, row * 2.5])),
    })),
    sheet: stops.map((_, set) => ({ count: set * 8 })),
    ...draft,
  });
  return { name: `${title}.3da`, bytes };
}

/** An export that asks for the floor cover Floor.png. */
export const floorDrill = () =>
  drill({
    grid: indoorGrid({
      unit: 'feet',
      width: 90,
      depth: 60,
      stepLength: 2,
      lineSpacing: 10,
      cover: 'C:\\Covers\\Floor.png',
    }),
  });

export const audio = (name = 'Opener.wav', durationMs = 500) => ({
  name,
  bytes: clickTrack([0], durationMs),
});

export const syncFile = () => ({
  name: 'Opener.snc',
  bytes: writeSnc('Opener.wav', [1, 1.4, 1.8, 2.2]),
});

export const canvas = (width = 40, height = 20) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } });

export const picture = async (name, image = canvas().png()) => ({
  name,
  bytes: await image.toBuffer(),
});

export const textFile = (name, text = 'Not drill at all.') => ({
  name,
  bytes: Buffer.from(text),
});

export const padded = ({ name, bytes }, size) => ({
  name,
  bytes: Buffer.concat([bytes], size),
});
