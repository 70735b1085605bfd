/** A phone's copy of a show: its record, its files, and how it opens. */
import { z } from 'zod';

import {
  backdropSchema,
  drillFileSchema,
  parsedDrillSchema,
  type BackdropDot,
} from '@core/contract/drillFiles';
import { can, type Member } from '@core/contract/members';
import type { Song } from '@core/drill/show';

import { fileNameOf, type Locker } from '../locker';

export const copySchema = drillFileSchema
  .pick({ id: true, revision: true, media: true })
  .extend({
    /** Whose share of the drill it holds, from `shareOf`. */
    share: z.string(),
    /** Names its drill files, so that a new copy is never written over the one in use. */
    stamp: z.string(),
    /** False while its music or pictures are still to come. */
    whole: z.boolean(),
  });
export type Copy = z.infer<typeof copySchema>;

export type OpenShow = {
  id: string;
  songs: Song[];
  /** For a student, everybody else in each song. Empty for those whose songs hold every performer. */
  backdrops: BackdropDot[][];
  /** Where each downloaded audio file and picture is, by its server path. */
  mediaUris: Record<string, string | undefined>;
};

const EVERYBODY = 'everybody';

export const shareOf = (member: Member | null): string =>
  can(member?.role, 'seeEveryPerformer')
    ? EVERYBODY
    : `only ${member?.performerLabel ?? ''}`;

type DrillPart = 'parsed' | 'backdrop';

export const partsOf = (share: string): DrillPart[] =>
  share === EVERYBODY ? ['parsed'] : ['parsed', 'backdrop'];

export const folderOf = (locker: Locker, showId: string): string =>
  locker.folder(`drill/${showId}`);

/** In the order of `partsOf`. */
export const partNames = (copy: Copy): string[] =>
  partsOf(copy.share).map(part => `${part}-${copy.stamp}.json`);

/** A copy as far as its files bear it out. A restored backup has the records without the files. */
export async function asFound(
  locker: Locker,
  copy: Copy,
): Promise<Copy | null> {
  const sizeOf = (name: string) =>
    locker.files.sizeOf(`${folderOf(locker, copy.id)}/${name}`);
  const partSizes = await Promise.all(partNames(copy).map(sizeOf));
  const mediaFound = await Promise.all(
    copy.media.map(
      async file => (await sizeOf(fileNameOf(file.path))) === file.sizeBytes,
    ),
  );
  return partSizes.every(Boolean)
    ? { ...copy, whole: mediaFound.every(Boolean) }
    : null;
}

/** Reads the texts of `partsOf`. It throws on a damaged one, and gives null if they are not both of this revision. */
export function readDrill(
  [parsedText, backdropText]: string[],
  revision: number,
) {
  const parsed = parsedDrillSchema.parse(JSON.parse(parsedText));
  const backdrop =
    backdropText === undefined
      ? null
      : backdropSchema.parse(JSON.parse(backdropText));
  if (
    parsed.revision !== revision ||
    (backdrop && backdrop.revision !== revision)
  ) {
    return null;
  }
  const backdrops = parsed.songs.map(song => {
    const dots =
      backdrop?.songs.find(each => each.songId === song.id)?.dots ?? [];
    const own = dots.findIndex(
      dot =>
        dot.inSection && dot.positions === song.performers.at(0)?.positions,
    );
    return dots.filter((_, index) => index !== own);
  });
  return { songs: parsed.songs, backdrops };
}

/** Null if the copy's drill is missing or damaged. Media that is not whole is left out. */
export async function openCopy(
  locker: Locker,
  copy: Copy,
): Promise<OpenShow | null> {
  const { files } = locker;
  const folder = folderOf(locker, copy.id);
  const reading = Promise.all(
    partNames(copy).map(name => files.readText(`${folder}/${name}`)),
  )
    .then(texts => readDrill(texts, copy.revision))
    .catch(() => null);
  const media = await Promise.all(
    copy.media.map(async ({ path, sizeBytes }) => {
      const local = `${folder}/${fileNameOf(path)}`;
      const whole = (await files.sizeOf(local)) === sizeBytes;
      return [path, whole ? await files.uriOf(local) : undefined] as const;
    }),
  );
  const drill = await reading;
  return (
    drill && { id: copy.id, ...drill, mediaUris: Object.fromEntries(media) }
  );
}
