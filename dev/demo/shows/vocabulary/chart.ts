import type { CastDraft, SheetRowDraft } from '@dev/writer/write3da';

import type { Form } from './forms';
import { hold, type Move, snapped } from './moves';

export const COUNTS_PER_MEASURE = 4;

export type Performer = Omit<CastDraft, 'at'>;

/** A set and the way into it. A group with no move holds. */
export type ChartSet<Group extends string> = Pick<
  SheetRowDraft,
  'title' | 'subSet' | 'notes'
> & {
  counts: number;
  moves?: Partial<Record<Group, Move>>;
};

type Chart<Group extends string> = {
  /** The length of a step in the grid's unit. */
  stepLength: number;
  /** Who moves together, in the order in which they fill a form. */
  groups: Record<Group, Performer[]>;
  opening: Record<Group, Form>;
  sets: ChartSet<Group>[];
};

type Charted<Group extends string> = {
  cast: CastDraft[];
  sheet: SheetRowDraft[];
  /** The last picture, from which the next song opens. */
  closing: Record<Group, Form>;
};

export const section = (
  letter: string,
  name: string,
  size: number,
  color: string,
): Performer[] =>
  Array.from({ length: size }, (_, index) => ({
    label: `${letter}${index + 1}`,
    name,
    color,
  }));

export const countsIn = (sets: { counts: number }[]): number =>
  sets.reduce((sum, set) => sum + set.counts, 0);

/** Turns forms and moves into everybody's spot on every count, and the production sheet. */
export function chart<Group extends string>({
  stepLength,
  groups,
  opening,
  sets,
}: Chart<Group>): Charted<Group> {
  const sheet = productionSheet(sets);
  const setOfCount = [
    0,
    ...sets.flatMap((set, index) => Array<number>(set.counts).fill(index)),
  ];
  const totalCounts = countsIn(sets);
  const closing = { ...opening };

  const cast = (Object.keys(groups) as Group[]).flatMap(group => {
    let dots = snapped(opening[group](groups[group].length));
    const paths = sets.map(({ counts, moves }) => {
      const spotOf = (moves?.[group] ?? hold)(dots, counts);
      dots = dots.map((_, member) => spotOf(member, counts));
      return spotOf;
    });
    closing[group] = () => dots;

    return groups[group].map((performer, member) => ({
      ...performer,
      at: (frame: number) => {
        const count = Math.min(frame, totalCounts);
        const set = setOfCount[Math.ceil(count)];
        const [x, y] = paths[set](member, count - sheet[set].count);
        return { x: x * stepLength, y: y * stepLength };
      },
    }));
  });
  return { cast, sheet, closing };
}

function productionSheet<Group extends string>(
  sets: ChartSet<Group>[],
): SheetRowDraft[] {
  const sheet: SheetRowDraft[] = [{ count: 0 }];
  sets.forEach(({ counts, title, subSet, notes }, index) => {
    const stepOff = sheet[index].count;
    const count = stepOff + counts;
    const first = Math.floor(stepOff / COUNTS_PER_MEASURE) + 1;
    const last = Math.ceil(count / COUNTS_PER_MEASURE);
    const measures = first === last ? `${first}` : `${first}-${last}`;
    sheet.push({ count, measures, title, subSet, notes });
  });
  return sheet;
}
