import { compareNaturally } from '../drill/labels';
import type { Song } from '../drill/show';
import { withoutExtension } from '../pyware/fileNames';
import { readExport } from '../pyware/readExport';
import { EXPORT_LIMITS, UnreadableFile } from '../pyware/refusal';

import {
  storedFile,
  type DrillExport,
  type NewId,
  type UploadedFile,
} from './show';

/** An export and its songs. Their times, audio and pictures wait for `settle`. */
export type ReadDrill = { source: DrillExport; songs: Song[] };

const ASK_FOR_EXPORT = 'Ask the designer for the .3da export.';

const isMedia = ({ kind }: UploadedFile): boolean =>
  kind === 'audio' || kind === 'sync' || kind === 'picture';

/** Why a file is no drill that we read. */
export function whyNotDrill(file: UploadedFile): string {
  if (file.kind === 'workingFile') {
    return `It is the designer's working file. ${ASK_FOR_EXPORT}`;
  }
  if (file.kind === 'otherAppExport') {
    return `It is an export for another app. ${ASK_FOR_EXPORT}`;
  }
  if (file.sizeBytes === 0) {
    return 'It is empty.';
  }
  return (
    file.problem ?? 'It is not a .3da export, a sync file, music or a picture.'
  );
}

function readOne(file: UploadedFile, newId: NewId): ReadDrill {
  const drill = readExport(file.read());
  const exportId = newId();
  const title = drill.title || withoutExtension(file.name) || 'Untitled';
  const songs = drill.parts.map((part, index): Song => ({
    id: newId(),
    index,
    title: drill.parts.length > 1 ? `${title}, part ${index + 1}` : title,
    exportId,
    audioPath: null,
    audioStartMs: 0,
    surface: part.surface,
    sets: part.sets.map(set => ({
      id: newId(),
      ...set,
      tempoBpm: drill.tempoBpm,
      startMs: 0,
      landingsMs: null,
    })),
    performers: part.performers.map(performer => ({
      id: newId(),
      ...performer,
      changes: [],
    })),
  }));
  return {
    songs,
    source: {
      id: exportId,
      file: storedFile(file),
      title,
      firstSet: drill.firstSet,
      tempoBpm: drill.tempoBpm,
      tempoChanges: [],
      parts: songs.map((song, index) => ({
        songId: song.id,
        importedTitle: song.title,
        firstCount: drill.parts[index].firstCount,
      })),
      audio: null,
      sync: null,
      notices: drill.notices,
    },
  };
}

/**
 * Reads every `.3da` of an upload, in show order. One that cannot be read
 * refuses them all, so that no show quietly lacks a song.
 */
export function readDrills(files: UploadedFile[], newId: NewId): ReadDrill[] {
  const meant = files.filter(
    file =>
      file.kind === 'drill' || (!isMedia(file) && /\.3da$/i.test(file.name)),
  );
  let songCount = 0;
  const drills = meant.map(file => {
    try {
      if (file.kind !== 'drill') {
        throw new UnreadableFile(
          file.kind === 'other' && file.sizeBytes > 0
            ? 'It is not a .3da export.'
            : whyNotDrill(file),
        );
      }
      const drill = readOne(file, newId);
      songCount += drill.songs.length;
      if (songCount > EXPORT_LIMITS.songs) {
        throw new UnreadableFile(
          `It takes this upload past its limit of ${EXPORT_LIMITS.songs} songs.`,
        );
      }
      return drill;
    } catch (error) {
      throw error instanceof UnreadableFile
        ? new UnreadableFile(`${file.name}: ${error.message}`)
        : error;
    }
  });
  return drills.sort(
    ({ source: a }, { source: b }) =>
      a.firstSet - b.firstSet || compareNaturally(a.file.name, b.file.name),
  );
}

/** The refusal for an upload that should have held drill and holds none. */
export function noDrillIn(files: UploadedFile[]): UnreadableFile {
  const culprit =
    files.find(
      ({ kind }) => kind === 'workingFile' || kind === 'otherAppExport',
    ) ?? files.find(file => file.problem);
  return new UnreadableFile(
    culprit
      ? `${culprit.name}: ${whyNotDrill(culprit)}`
      : `No drill is among these files. ${ASK_FOR_EXPORT}`,
  );
}
