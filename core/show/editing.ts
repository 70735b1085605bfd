/** What staff can do to a show short of a rewrite. Each gives a new show or throws `RefusedChange`. */
import type {
  AdditionQuery,
  ShowChange,
  SongChange,
} from '../contract/showEditing';

import { attach } from './attach';
import { readDrills, type ReadDrill } from './readDrill';
import { settle } from './settle';
import {
  RefusedChange,
  setsOfExport,
  songIn,
  withExport,
  type DrillExport,
  type NewId,
  type Show,
  type UploadedFile,
} from './show';

export function changeShow(show: Show, { title, songOrder }: ShowChange): Show {
  const songs =
    songOrder?.map(songId => songIn(show, songId).song) ?? show.songs;
  if (
    songs.length !== show.songs.length ||
    new Set(songs).size !== songs.length
  ) {
    throw new RefusedChange('The new order must list each song once.');
  }
  return settle({ ...show, title: title ?? show.title, songs });
}

function withTempo(
  show: Show,
  source: DrillExport,
  tempo: NonNullable<SongChange['tempo']>,
): Show {
  const from = setsOfExport(show.songs, source).find(
    ({ set }) => set.id === tempo.setId,
  );
  if (!from) {
    throw new RefusedChange('That set is no longer in the song.');
  }
  const tempoChanges = source.tempoChanges.filter(
    change => change.fromCount !== from.stepOff,
  );
  if (tempo.bpm !== null) {
    tempoChanges.push({ fromCount: from.stepOff, bpm: tempo.bpm });
  }
  tempoChanges.sort((a, b) => a.fromCount - b.fromCount);
  return withExport(show, { ...source, tempoChanges });
}

export function changeSong(
  show: Show,
  songId: string,
  change: SongChange,
): Show {
  const { source } = songIn(show, songId);
  const { title, audioStartMs, tempo } = change;
  if (source.sync && (tempo || audioStartMs !== undefined)) {
    throw new RefusedChange(
      `${source.sync.name} times this song. Remove the sync file to set the timing yourself.`,
    );
  }
  const songs = show.songs.map(song => ({
    ...song,
    ...(song.id === songId && title !== undefined && { title }),
    ...(song.exportId === source.id &&
      audioStartMs !== undefined && { audioStartMs }),
  }));
  const kept = change.detach ? { ...source, [change.detach]: null } : source;
  const changed = withExport({ ...show, songs }, kept);
  return settle(tempo ? withTempo(changed, kept, tempo) : changed);
}

export function removeSong(show: Show, songId: string): Show {
  const { song } = songIn(show, songId);
  if (show.songs.length === 1) {
    throw new RefusedChange('A show needs a song. Delete the show instead.');
  }
  return settle({ ...show, songs: show.songs.filter(each => each !== song) });
}

/** A new export goes before the first song that starts on a later set. */
function withDrill(show: Show, { source, songs }: ReadDrill): Show {
  if (
    show.exports.some(
      each =>
        each.file.name === source.file.name && each.title === source.title,
    )
  ) {
    throw new RefusedChange(
      `${source.file.name} is already in this show. For a rewrite, open that song and replace its drill.`,
    );
  }
  const later = show.songs.findIndex(
    song => songIn(show, song.id).source.firstSet > source.firstSet,
  );
  const at = later < 0 ? show.songs.length : later;
  return {
    ...show,
    exports: [...show.exports, source],
    songs: [...show.songs.slice(0, at), ...songs, ...show.songs.slice(at)],
  };
}

/** Adds songs, audio, sync files or pictures. A `.3da` that cannot be read throws `UnreadableFile`. */
export function addFiles(
  show: Show,
  files: UploadedFile[],
  { songId, pictureName }: AdditionQuery,
  newId: NewId,
): Show {
  const drills = readDrills(files, newId);
  if (drills.length > 0 && (songId || pictureName)) {
    throw new RefusedChange(
      `${drills[0].source.file.name} is drill. Add it as a song, or replace a song's drill with it.`,
    );
  }
  const existing = songId ? [songIn(show, songId).source] : show.exports;
  const targets =
    drills.length > 0 ? drills.map(drill => drill.source) : existing;
  const added = attach(drills.reduce(withDrill, show), files, {
    exportIds: targets.map(source => source.id),
    othersToo: !songId,
    pictureName,
  });
  if (added.skipped.length === files.length) {
    throw new RefusedChange(
      added.skipped.slice(0, 3).join('\n') || 'There was nothing to add.',
    );
  }
  return added;
}
