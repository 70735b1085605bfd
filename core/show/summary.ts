import type { ShowSummary } from '../contract/showEditing';
import { compareNaturally } from '../drill/labels';
import { measureSpanText } from '../drill/measures';
import type { Song } from '../drill/show';
import { unique } from '../lists';
import { nameKey, withoutExtension } from '../pyware/fileNames';
import { listOf, quantity } from '../words';

import { pictureNamesOf } from './settle';
import { setsOfExport, songIn, type DrillExport, type Show } from './show';

/** How many people a show takes. A made-up label stands for somebody else in each export. */
const performerCountOf = (songs: Song[]): number =>
  new Set(
    songs.flatMap(song =>
      song.performers.map(({ label, labelOrigin }) =>
        labelOrigin === 'cast' ? label : `${song.exportId} ${label}`,
      ),
    ),
  ).size;

/** What a director should know of one export, without its title. */
export function exportNotices(show: Show, source: DrillExport): string[] {
  const { audio, sync } = source;
  const sets = setsOfExport(show.songs, source);
  const last = sets[sets.length - 1];
  const untimed = sync
    ? last.stepOff + last.set.counts - (sync.landingsMs.length - 1)
    : 0;
  const stemKey = (name: string) => nameKey(withoutExtension(name));
  const missingPictures = pictureNamesOf(
    unique(sets.map(each => each.song)),
  ).filter(
    name => !show.pictures.some(picture => picture.pictureName === name),
  );

  return [
    ...source.notices,
    !audio &&
      (sync?.audioName
        ? `Its music, ${sync.audioName}, is missing. The drill plays in silence.`
        : 'There is no music yet. The drill plays in silence.'),
    audio &&
      sync?.audioName &&
      stemKey(audio.name) !== stemKey(sync.audioName) &&
      `${sync.name} was timed to ${sync.audioName}, not ${audio.name}. Check that the counts fit the music.`,
    untimed > 0 &&
      `${sync?.name} stops ${quantity(untimed, 'count')} before the drill does. The rest carry on at its last pace.`,
    sets.every(({ set }) => !set.measures) &&
      'The production sheet gives no measures.',
    missingPictures.length > 0 &&
      `Missing, and drawn as an outline: ${listOf(missingPictures)}.`,
  ].flatMap(notice => notice || []);
}

function absenceNotices(songs: Song[]): string[] {
  const labels = unique(
    songs.flatMap(song =>
      song.performers.flatMap(each =>
        each.labelOrigin === 'cast' ? each.label : [],
      ),
    ),
  );
  return songs.flatMap(song => {
    const own = new Set(song.performers.map(each => each.label));
    const absent = labels.filter(label => !own.has(label));
    return absent.length > 0
      ? `${song.title}: In other songs but not this one: ${listOf(absent.sort(compareNaturally), 40)}.`
      : [];
  });
}

export function summaryOf(show: Show): Omit<ShowSummary, 'id' | 'revision'> {
  return {
    title: show.title,
    performerCount: performerCountOf(show.songs),
    notices: [
      ...show.skipped,
      ...show.exports.flatMap(source =>
        exportNotices(show, source).map(notice =>
          show.exports.length > 1 ? `${source.file.name}: ${notice}` : notice,
        ),
      ),
      ...absenceNotices(show.songs),
    ],
    songs: show.songs.map(song => {
      const { source } = songIn(show, song.id);
      return {
        id: song.id,
        title: song.title,
        exportId: source.id,
        drillName: source.file.name,
        audioName: source.audio?.name ?? null,
        syncName: source.sync?.name ?? null,
        audioStartMs: song.audioStartMs,
        performerCount: song.performers.length,
        measures: measureSpanText(song.sets),
        pictures: pictureNamesOf([song]).map(name => ({
          name,
          attached: show.pictures.some(picture => picture.pictureName === name),
        })),
        sets: setsOfExport([song], source).map(({ set, stepOff }) => ({
          id: set.id,
          number: set.number,
          counts: set.counts,
          tempoBpm: set.tempoBpm,
          staffTempoBpm:
            source.tempoChanges.find(
              change => set.counts > 0 && change.fromCount === stepOff,
            )?.bpm ?? null,
        })),
      };
    }),
  };
}
