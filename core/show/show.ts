/** A show as the server keeps it: its songs, and the files and staff settings that they come from. */
import type { Song } from '../drill/show';
import type { PywareKind } from '../pyware/identify';
import type { SyncTimes } from '../pyware/readSnc';

/** Rises whenever the same file would import differently, so that stored files are read again. */
export const PARSE_VERSION = 1;

export type StoredFile = {
  /** Chosen by the server. No part of it comes from the upload. */
  path: string;
  /** As the user knows it. */
  name: string;
  sizeBytes: number;
};

/** A file of an upload, told by its content. */
export type UploadedFile = StoredFile & {
  kind: PywareKind | 'audio' | 'picture' | 'other';
  /** Why a file of kind "other" is of no use, if more is known than its kind. */
  problem?: string;
  /** Called for drill and sync files only, one at a time. */
  read: () => Uint8Array;
};

/** One `.3da`, and what its songs share. */
export type DrillExport = {
  id: string;
  file: StoredFile;
  title: string;
  firstSet: number;
  tempoBpm: number;
  /** Staff's tempos, each from the move that steps off on a count of the file, by rising count. */
  tempoChanges: { fromCount: number; bpm: number }[];
  /** In the file's order. A part stays listed after its song is removed. */
  parts: { songId: string; importedTitle: string; firstCount: number }[];
  audio: StoredFile | null;
  sync: (StoredFile & SyncTimes) | null;
  notices: string[];
};

export type Show = {
  title: string;
  songs: Song[];
  exports: DrillExport[];
  /** Each with the name by which the drill asks for it. */
  pictures: (StoredFile & { pictureName: string })[];
  /** What the last upload held that was not used, and why. */
  skipped: string[];
};

export type NewId = () => string;

/** A change that cannot be made. The message says why, for the user. */
export class RefusedChange extends Error {}

export const storedFile = ({
  path,
  name,
  sizeBytes,
}: StoredFile): StoredFile => ({
  path,
  name,
  sizeBytes,
});

const distinct = (files: (StoredFile | null)[]): StoredFile[] => [
  ...new Map(
    files.flatMap(file =>
      file ? [[file.path, storedFile(file)] as const] : [],
    ),
  ).values(),
];

/** The audio and pictures that phones download. */
export const mediaOf = (
  show: Pick<Show, 'exports' | 'pictures'>,
): StoredFile[] =>
  distinct([...show.exports.map(each => each.audio), ...show.pictures]);

/** Every file that the show needs kept. */
export const filesOf = (
  show: Pick<Show, 'exports' | 'pictures'>,
): StoredFile[] =>
  distinct([
    ...show.exports.flatMap(each => [each.file, each.sync]),
    ...mediaOf(show),
  ]);

export function songIn(show: Show, songId: string) {
  const song = show.songs.find(each => each.id === songId);
  const source = show.exports.find(each => each.id === song?.exportId);
  const part = source?.parts.find(each => each.songId === songId);
  if (!song || !source || !part) {
    throw new RefusedChange('That song is no longer in the show.');
  }
  return { song, source, part };
}

/** The sets of one export in the file's order, each with the file's count at its step-off. */
export function setsOfExport(songs: Song[], source: DrillExport) {
  return source.parts.flatMap(part => {
    const song = songs.find(each => each.id === part.songId);
    let next = part.firstCount;
    return (
      song?.sets.map((set, setIndex) => {
        const stepOff = next;
        next += set.counts;
        return { song, set, setIndex, stepOff };
      }) ?? []
    );
  });
}
export type ExportSet = ReturnType<typeof setsOfExport>[number];

export const withExport = (show: Show, source: DrillExport): Show => ({
  ...show,
  exports: show.exports.map(each => (each.id === source.id ? source : each)),
});
