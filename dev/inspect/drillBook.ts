import { coordinateOf } from '@core/drill/coordinates';
import type { Crossing } from '@core/drill/crossings';
import { moveOf } from '@core/drill/move';
import { SHAPE_TEXT, stepSizeText, whenText } from '@core/drill/phrases';
import type { Performer, Song } from '@core/drill/show';
import type { Waypoint } from '@core/drill/track';
import type { Show } from '@core/show/show';
import { summaryOf } from '@core/show/summary';

const linesAndCounts = (crossings: Crossing[]) =>
  crossings.map(({ line, count }) => ({ line, count }));

function pageOf(song: Song, performer: Performer, setIndex: number) {
  const move = moveOf(song, performer, setIndex);
  const coordinate = coordinateOf(song.surface, move.dot);
  const moment = (at: Waypoint | null) =>
    at && { when: whenText(at.count), ...coordinateOf(song.surface, at) };
  const followsLeader = move.shape === 'followLeader';

  return move.counts === 0
    ? coordinate
    : {
        ...coordinate,
        shape: SHAPE_TEXT[followsLeader ? 'curve' : move.shape],
        followsLeader,
        stepSize: stepSizeText(move.stepSize),
        largeStep: move.largeStep,
        legs: move.legs.map(leg => ({
          counts: leg.counts,
          stepSize: stepSizeText(leg.stepSize),
        })),
        turns: move.turns,
        crossings: linesAndCounts(move.crossings),
        hashCrossings: linesAndCounts(move.hashCrossings),
        landings: linesAndCounts(move.landings),
        midway: moment(move.midway),
        marchingMidway: moment(move.marchingMidway),
      };
}

/** Every page of everybody's drill book, as plain data. */
export const drillBookOf = (show: Show) => ({
  title: show.title,
  notices: summaryOf(show).notices,
  songs: show.songs.map(song => ({
    title: song.title,
    surface: song.surface.type,
    sets: song.sets.map(set => ({
      number: set.number,
      counts: set.counts,
      measures: set.measures,
      title: set.title,
      notes: set.productionNotes,
      tempoBpm: set.tempoBpm,
      startMs: set.startMs,
    })),
    performers: song.performers.map(performer => ({
      label: performer.label,
      section: performer.section,
      sets: song.sets.map((_, setIndex) => pageOf(song, performer, setIndex)),
    })),
  })),
});
