import { joined } from '@/utils/joined';
import type { Wording } from '@core/drill/coordinates';
import { measuresText } from '@core/drill/measures';
import { isLargeStep, moveOf, type Move } from '@core/drill/move';
import { changeText, countEvents, spotText } from '@core/drill/pageWords';
import {
  crossingsText,
  landingsText,
  legsText,
  paceText,
  turnsText,
  whenText,
} from '@core/drill/phrases';
import type { Performer, Song } from '@core/drill/show';
import type { Point } from '@core/drill/surface';
import { capitalized, quantity } from '@core/words';

export type SheetEntry = {
  title: string;
  subtitle: string;
  spot: Point;
  pace: string | null;
  largeStep: boolean;
  /** The lines crossed, which stand out from the other details. */
  crossings: string | null;
  details: string[];
  change: string | null;
};

export function setEntry(
  song: Song,
  performer: Performer,
  setIndex: number,
  wording: Wording,
): SheetEntry {
  const set = song.sets[setIndex];
  const move = moveOf(song, performer, setIndex);
  const change =
    performer.changes.find(each => each.setIndex === setIndex) ?? null;
  return {
    title: joined(`Set ${set.number}`, set.title),
    subtitle: joined(
      set.counts > 0 ? quantity(set.counts, 'count') : 'Start',
      measuresText(set),
    ),
    spot: move.dot,
    pace: set.counts > 0 ? paceText(move) : null,
    largeStep: move.largeStep,
    crossings:
      move.crossings.length > 0
        ? `Crosses ${crossingsText(move.crossings)}`
        : null,
    details: [
      legsText(move.legs),
      turnsText(move.turns),
      capitalized(crossingsText(move.hashCrossings)),
      landingsText(move),
      move.midway &&
        `Midway, ${whenText(move.midway.count)} · ${spotText(song.surface, move.midway, wording)}`,
    ].flatMap(text => text || []),
    change: changeText(song.surface, { change, move }, wording),
  };
}

export function countEntry(move: Move, count: number): SheetEntry {
  const { leg, crossings, text } = countEvents(move, count);
  const events = text === 'hold' ? '' : capitalized(text);
  return {
    title: `Count ${count}`,
    subtitle: '',
    spot: move.spots[count],
    pace: leg ? paceText(leg) : null,
    largeStep: leg !== undefined && isLargeStep(leg.stepSize),
    crossings: crossings.length > 0 ? events : null,
    details: crossings.length === 0 && events ? [events] : [],
    change: null,
  };
}
